import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileEditor } from '@/components/profile/ProfileEditor';
import { RoundButton } from '@/components/shared/RoundButton';
import { StepDots } from '@/components/shared/StepDots';
import { useSession } from '@/context/session';
import { useProfileForm } from '@/hooks/accounts/useProfileForm';
import { useSignOut } from '@/hooks/accounts/useSignOut';

export default function FirstProfileRoute(): ReactElement {
  const { t } = useTranslation();
  const { onboarding } = useSession();
  const form = useProfileForm();
  const { signOut } = useSignOut();
  useEffect(() => onboarding.setState({ locationStepDue: true }), [onboarding]);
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
