import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NotificationToggles } from '@/components/notices/NotificationToggles';
import { MilesSwitch } from '@/components/privacy/MilesOffer';
import { PublicPages } from '@/components/safety/PublicPages';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Page, Scroll } from '@/components/shared/Page';
import { SettingRow } from '@/components/shared/SettingRow';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { useSession } from '@/context/session';
import { useMe } from '@/hooks/accounts/useMe';
import { useSignOut } from '@/hooks/accounts/useSignOut';
import { useIntent } from '@/hooks/intents/useIntent';
import { usePrivacyStatus } from '@/hooks/location/usePrivacyStatus';
import { useReplica } from '@/hooks/replica/useHeld';

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useSession();
  const me = useMe();
  const openReports = useReplica((held) => held.openReports);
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
        <Card tight>
          <Tappable
            role="link"
            onPress={() => router.push('/edit-profile')}
            className="flex-row items-center gap-3 pr-1 active:opacity-70"
          >
            <Avatar person={me} size={64} />
            <View className="flex-1">
              <Words kind="heading" role={undefined}>
                {me.displayName}
              </Words>
              <Words kind="label" tone="brand">
                {t('account.editTitle')}
              </Words>
            </View>
            <Icon name="chevron-forward" tone="muted" />
          </Tappable>
        </Card>
        <Card>
          {me.role === 'moderator' && (
            <SettingRow
              icon="shield-checkmark"
              title={t('account.moderation')}
              count={openReports}
              onPress={() => router.push('/moderation')}
            />
          )}
          <SettingRow
            icon="eye"
            title={t('account.whoCanFind')}
            detail={line}
            onPress={() => router.push('/visibility')}
          />
          <SettingRow icon="ban" title={t('account.blocked')} onPress={() => router.push('/blocked')} />
          <MilesSwitch />
        </Card>
        <NotificationToggles />
        <Card>
          <SettingRow
            icon="help-buoy"
            title={t('help.title')}
            detail={t('help.summary')}
            onPress={() => router.push('/help')}
          />
          <PublicPages />
        </Card>
        <Card>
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
