import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileEditor } from '@/components/profile/ProfileEditor';
import { useSession } from '@/context/session';
import { useProfileForm } from '@/hooks/accounts/useProfileForm';

export default function EditProfileRoute(): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useSession();
  const navigation = useNavigation();
  const form = useProfileForm();
  usePreventRemove(form.changed, async ({ data }) => {
    const question = {
      title: t('account.discardTitle'),
      confirmLabel: t('account.discard'),
      cancelLabel: t('account.keepEditing'),
    };
    if (await feedback.confirm({ ...question, destructive: true })) navigation.dispatch(data.action);
  });
  return <ProfileEditor form={form} title={t('account.editTitle')} />;
}
