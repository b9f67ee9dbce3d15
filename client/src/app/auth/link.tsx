import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Greeting } from '@/components/auth/Greeting';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Page, Scroll } from '@/components/shared/Page';
import { useEmailSignIn } from '@/hooks/accounts/useEmailSignIn';

/** Opening the link spends nothing, since mail scanners open links too. Only a tap signs in. */
export default function SignInLinkRoute(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ '#'?: string; token?: string }>();
  const token = params.token ?? new URLSearchParams(params['#']).get('token');
  const signIn = useEmailSignIn();
  const failure = token ? signIn.error?.message : t('account.linkBroken');
  const inPhoneBrowser = Platform.OS === 'web' && /Android|iPhone|iPad/.test(navigator.userAgent);
  return (
    <Page title={t('account.linkTitle')} back={false}>
      <Scroll>
        <Greeting message={t('account.linkHint')} />
        {failure && <Banner message={failure} />}
        {token && (
          <Button label={t('account.signIn')} busy={signIn.isPending} onPress={() => signIn.mutate({ token })} />
        )}
        {token && inPhoneBrowser && (
          <Button
            kind="soft"
            label={t('account.openApp')}
            onPress={() => location.assign(`truckdriversocial://auth/link?token=${encodeURIComponent(token)}`)}
          />
        )}
        <Button kind="plain" label={t('account.newLink')} onPress={() => router.replace('/auth/welcome')} />
      </Scroll>
    </Page>
  );
}
