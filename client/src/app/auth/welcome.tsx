import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailSignIn } from '@/components/auth/EmailSignIn';
import { Greeting } from '@/components/auth/Greeting';
import { ProviderSignIn } from '@/components/auth/ProviderSignIn';
import { SamplePicker } from '@/components/auth/SamplePicker';
import { Banner } from '@/components/shared/Banner';
import { Page, Scroll } from '@/components/shared/Page';
import { useServerInfo } from '@/hooks/accounts/useServerInfo';

export default function WelcomeRoute(): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useServerInfo();
  const greeting = <Greeting message={t('account.pitch')} />;
  return (
    <Page title={t('common.appName')} back={false}>
      <Scroll>
        {error && <Banner message={error.message} action={{ label: t('common.retry'), onPress: refetch }} />}
        {data?.demo ? (
          <>
            {greeting}
            <SamplePicker />
          </>
        ) : (
          <EmailSignIn greeting={greeting}>
            <ProviderSignIn />
          </EmailSignIn>
        )}
      </Scroll>
    </Page>
  );
}
