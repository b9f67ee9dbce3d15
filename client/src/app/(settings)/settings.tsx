import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationToggles } from '@/components/notices/NotificationToggles';
import { MilesSwitch } from '@/components/privacy/MilesOffer';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Page, Scroll } from '@/components/shared/Page';
import { SettingRow } from '@/components/shared/SettingRow';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useMe } from '@/hooks/accounts/useMe';
import { useSignOut } from '@/hooks/accounts/useSignOut';
import { useIntent } from '@/hooks/intents/useIntent';
import { usePrivacyStatus } from '@/hooks/location/usePrivacyStatus';

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useSession();
  const me = useMe();
  const { line } = usePrivacyStatus();
  const others = useIntent('signOutOthers');
  const { signOut, busy } = useSignOut();

  async function signOutOthers(): Promise<void> {
    const question = {
      title: t('account.signOutOthersQuestion'),
      message: t('account.signOutOthersWhy'),
      confirmLabel: t('account.signOutOthersYes'),
    };
    if (await feedback.confirm(question)) others.ask({});
  }

  return (
    <Page title={t('common.settings')} subtitle={me.email ?? undefined}>
      <Scroll>
        <Card>
          <SettingRow
            icon="eye"
            title={t('account.whoCanFind')}
            detail={line}
            onPress={() => router.push('/visibility')}
          />
          <SettingRow
            icon="person"
            title={t('account.editTitle')}
            detail={me.displayName}
            onPress={() => router.push('/edit-profile')}
          />
          <MilesSwitch />
        </Card>
        <NotificationToggles />
        <Card>
          <SettingRow icon="ban" title={t('account.blocked')} onPress={() => router.push('/blocked')} />
          {me.role === 'moderator' && (
            <SettingRow
              icon="shield-checkmark"
              title={t('account.moderation')}
              onPress={() => router.push('/moderation')}
            />
          )}
          <SettingRow icon="phone-portrait" title={t('account.signOutOthers')} onPress={signOutOthers} />
          <SettingRow icon="trash" title={t('account.deleteAccount')} onPress={() => router.push('/delete-account')} />
        </Card>
        <Button kind="soft" icon="log-out-outline" label={t('account.signOut')} busy={busy} onPress={signOut} />
        <Words kind="caption" tone="muted" className="text-center">
          {t('account.credits')}
        </Words>
      </Scroll>
    </Page>
  );
}
