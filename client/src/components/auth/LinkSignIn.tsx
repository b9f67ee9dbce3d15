import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Words } from '@/components/shared/Words';
import { useLinkSignIn } from '@/hooks/accounts/useLinkSignIn';

export function LinkSignIn({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const signIn = useLinkSignIn(token);
  const failure = token ? signIn.error?.message : t('account.linkBroken');
  // Any app can claim the app's own scheme, so the browser does not hand the token over.
  const inPhoneBrowser = Platform.OS === 'web' && /Android|iPhone|iPad/.test(navigator.userAgent);
  return (
    <>
      <Words kind="heading">{t('account.linkTitle')}</Words>
      {failure ? (
        <Banner message={failure} />
      ) : (
        <Words tone="muted">{t(inPhoneBrowser ? 'account.linkInBrowser' : 'account.linkHint')}</Words>
      )}
      {token !== '' && <Button large label={t('account.signIn')} busy={signIn.isPending} onPress={signIn.mutate} />}
      <Button kind="plain" label={t('account.newLink')} onPress={() => router.replace('/auth/welcome')} />
    </>
  );
}
