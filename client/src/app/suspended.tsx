import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Empty } from '@/components/shared/Empty';
import { Page, Scroll } from '@/components/shared/Page';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useServerInfo } from '@/hooks/accounts/useServerInfo';
import { useSignOut } from '@/hooks/accounts/useSignOut';

export default function SuspendedRoute(): ReactElement {
  const { t } = useTranslation();
  const { replica, feedback } = useSession();
  const email = useServerInfo().data?.contactEmail;
  const check = useMutation({
    mutationFn: replica.catchUpAfresh,
    onSuccess() {
      const { failure, held } = replica.state.getState();
      if (failure) feedback.toastError(failure);
      else if (held?.me.status === 'suspended') feedback.toast(t('safety.suspended.still'));
    },
  });
  const { signOut, busy } = useSignOut();
  return (
    <Page title={t('common.appName')} back={false}>
      <Scroll>
        <Empty drawing="map" icon="lock-closed" title={t('safety.suspended.title')} hint={t('safety.suspended.why')} />
        <Card>
          <Words selectable className="text-center">
            {email ? t('safety.suspended.contact', { email }) : t('safety.suspended.contactOperator')}
          </Words>
          <Button kind="plain" label={t('safety.suspended.checkAgain')} busy={check.isPending} onPress={check.mutate} />
        </Card>
        <Button kind="soft" label={t('safety.suspended.signOut')} busy={busy} onPress={signOut} />
        <Button kind="danger" label={t('safety.deletion.title')} onPress={() => router.push('/delete-account')} />
      </Scroll>
    </Page>
  );
}
