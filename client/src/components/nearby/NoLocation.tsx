import { MINUTE, REPORT_INTERVAL } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PermissionRefused } from '@/components/privacy/PermissionRefused';
import { Empty } from '@/components/shared/Empty';
import { useTabBarRoom } from '@/components/shell/TabPage';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { syncLocation, type LocationStatus } from '@/services/location';

function Denied(): ReactElement {
  const { t } = useTranslation();
  const { refused, ask } = useLocationPermission(syncLocation);
  return (
    <>
      <Empty
        icon="location-outline"
        title={t('privacy.nearby.denied')}
        hint={t('privacy.nearby.deniedHint')}
        action={{ label: t('privacy.permission.allow'), onPress: ask }}
      />
      {refused && (
        <View className="px-4">
          <PermissionRefused />
        </View>
      )}
    </>
  );
}

function Reason({ standing, failed }: LocationStatus): ReactElement {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), onPress: syncLocation };
  const browse = { label: t('privacy.nearby.browse'), onPress: () => router.navigate('/activities') };
  const minutes = REPORT_INTERVAL / MINUTE;
  if (standing === 'denied') return <Denied />;
  if (standing === 'checking') return <Empty icon="locate-outline" title={t('privacy.nearby.locating')} />;
  if (standing === 'private')
    return (
      <Empty
        icon="home-outline"
        title={t('privacy.nearby.private')}
        hint={t('privacy.nearby.privateHint')}
        action={browse}
      />
    );
  if (standing === 'unavailable')
    return (
      <Empty
        icon="locate-outline"
        title={t('privacy.nearby.unavailable')}
        hint={t('privacy.nearby.unavailableHint')}
        action={retry}
      />
    );
  if (failed)
    return (
      <Empty
        icon="cloud-offline-outline"
        title={t('privacy.nearby.unsent')}
        hint={t('privacy.nearby.unsentHint')}
        action={retry}
      />
    );
  return (
    <Empty
      icon="time-outline"
      title={t('privacy.nearby.waiting', { minutes })}
      hint={t('privacy.nearby.waitingHint', { minutes })}
      action={browse}
    />
  );
}

/** Says why there is no list, and what to do about it. */
export function NoLocation({ status }: { status: LocationStatus }): ReactElement {
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: useTabBarRoom() }}>
      <Reason {...status} />
    </ScrollView>
  );
}
