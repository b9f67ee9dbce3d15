import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailSignIn } from '@/components/auth/EmailSignIn';
import { ProviderSignIn } from '@/components/auth/ProviderSignIn';
import { SamplePicker } from '@/components/auth/SamplePicker';
import { ScenePage } from '@/components/auth/ScenePage';
import { WaitingLink } from '@/components/links/WaitingLink';
import { Banner } from '@/components/shared/Banner';
import { useServerInfo } from '@/hooks/accounts/useServerInfo';

export default function WelcomeRoute(): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useServerInfo();
  return (
    <ScenePage long={data?.demo}>
      <WaitingLink />
      {error && <Banner message={error.message} action={{ label: t('common.retry'), onPress: refetch }} />}
      {data?.demo ? (
        <SamplePicker />
      ) : (
        <EmailSignIn>
          <ProviderSignIn />
        </EmailSignIn>
      )}
    </ScenePage>
  );
}
