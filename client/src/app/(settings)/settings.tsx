import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { NotificationToggles } from '@/components/notices/NotificationToggles';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Page, Scroll } from '@/components/shared/Page';
import { SettingRow } from '@/components/shared/SettingRow';
import { Words } from '@/components/shared/Words';
import { useMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignOut';
import { preferences } from '@/services/preferences';

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const miles = useStore(preferences).units === 'mi';
  const { signOut, busy } = useSignOut();
  return (
    <Page title={t('common.settings')} subtitle={me.email ?? undefined}>
      <Scroll>
        <Card>
          <SettingRow
            icon="eye"
            title={t('account.whoCanFind')}
            detail={t('account.whoCanFindHint')}
            onPress={() => router.push('/visibility')}
          />
          <SettingRow
            icon="person"
            title={t('account.editTitle')}
            detail={me.displayName}
            onPress={() => router.push('/edit-profile')}
          />
          <SettingRow
            icon="speedometer"
            role="switch"
            title={t('account.miles')}
            checked={miles}
            onPress={() => preferences.setState({ units: miles ? 'km' : 'mi' })}
          />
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
