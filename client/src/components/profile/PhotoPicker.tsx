import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import type { ProfileForm } from '@/hooks/accounts/useProfileForm';

export function PhotoPicker({ values, photoUrl, pickPhoto, removePhoto }: ProfileForm): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-4">
      <Avatar person={{ displayName: values.displayName, photoUrl }} size={104} />
      <View className="flex-1">
        <Button
          kind="soft"
          icon="camera"
          label={t(photoUrl ? 'account.changePhoto' : 'account.addPhoto')}
          onPress={pickPhoto}
        />
        {photoUrl && <Button kind="plain" label={t('account.removePhoto')} onPress={removePhoto} />}
      </View>
    </View>
  );
}
