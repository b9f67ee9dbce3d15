import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { useMe } from '@/hooks/useMe';
import { usePhoto } from '@/hooks/usePhoto';

export function PhotoPicker({ displayName }: { displayName: string }): ReactElement {
  const { t } = useTranslation();
  const { photoUrl } = useMe();
  const { choose, remove, busy, failure } = usePhoto();
  return (
    <>
      <View className="flex-row items-center gap-4">
        <Avatar person={{ displayName, photoUrl }} size={88} />
        <View className="flex-1">
          <Button
            kind="soft"
            icon="camera"
            label={t(photoUrl ? 'account.changePhoto' : 'account.addPhoto')}
            busy={busy}
            onPress={choose}
          />
          {photoUrl && <Button kind="plain" label={t('account.removePhoto')} onPress={remove} />}
        </View>
      </View>
      {failure && <Banner message={failure} />}
    </>
  );
}
