import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useAccountStage } from '@/hooks/accounts/useAccountStage';
import { useLinkSignIn } from '@/hooks/accounts/useLinkSignIn';
import { useMe } from '@/hooks/accounts/useMe';
import { useAnswer } from '@/hooks/session/useAnswer';

const HOMES = {
  signedOut: '/auth/welcome',
  suspended: '/suspended',
  profile: '/onboarding/profile',
  location: '/onboarding/location',
  ready: '/',
} as const;

/** A sign-in link that is opened while signed in. One that is used up, or for this very account, leads on at once. */
export function SwitchAccount({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useSession();
  const me = useMe();
  const home = HOMES[useAccountStage() ?? 'ready'];
  const {
    data: owner,
    error,
    refetch,
  } = useAnswer('signInLinkOwner', { body: { token } }, { enabled: token !== '', gcTime: 0 });
  const switching = useLinkSignIn(token);
  const current = me.email ?? me.displayName;
  const dead = token === '' || (error !== null && !error.mayPass);
  const own = owner !== undefined && owner.email === me.email;

  useEffect(() => {
    if (!dead && !own) return;
    feedback.toast(t(own ? 'account.switching.same' : 'account.switching.dead', { current }));
    router.dismissTo(home);
  }, [current, dead, feedback, home, own, t]);

  const other = owner && !own && !dead;
  return (
    <>
      <Words kind="heading">{t(other ? 'account.switching.title' : 'account.switching.checking')}</Words>
      {error?.mayPass && <Banner message={error.message} action={{ label: t('common.retry'), onPress: refetch }} />}
      {other && (
        <>
          <Words tone="muted">{t('account.switching.why', { other: owner.email, current })}</Words>
          <Button large label={t('account.switching.yes')} busy={switching.isPending} onPress={switching.mutate} />
        </>
      )}
      <Button
        kind="quiet"
        label={t('account.switching.no')}
        disabled={switching.isPending}
        onPress={() => router.dismissTo(home)}
      />
    </>
  );
}
