import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileEditor } from '@/components/profile/ProfileEditor';
import { RoundButton } from '@/components/shared/RoundButton';
import { StepDots } from '@/components/shared/StepDots';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useSignOut } from '@/hooks/useSignOut';
import { preferences } from '@/services/preferences';

export default function FirstProfileRoute(): ReactElement {
  const { t } = useTranslation();
  const form = useProfileForm();
  const { signOut } = useSignOut();
  useEffect(() => void preferences.setState({ locationStepDue: true }), []);
  return (
    <ProfileEditor
      form={form}
      title={t('account.setupTitle')}
      subtitle={t('account.setupHint')}
      back={false}
      progress={<StepDots step={1} />}
      actions={<RoundButton kind="header" icon="log-out-outline" label={t('account.signOut')} onPress={signOut} />}
    />
  );
}
