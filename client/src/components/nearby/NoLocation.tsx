import { MINUTE, REPORT_INTERVAL } from '@tds/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { GoWithout } from '@/components/privacy/GoWithout';
import { PermissionRefused } from '@/components/privacy/PermissionRefused';
import { Empty } from '@/components/shared/Empty';
import { useTabBarRoom } from '@/components/shell/TabPage';
import { useSession } from '@/context/session';
import { useLocationPermission } from '@/hooks/location/useLocationPermission';

function Denied(): ReactElement {
  const { t } = useTranslation();
  const { refused, ask } = useLocationPermission();
  return (
    <>
      <Empty
        drawing="map"
        icon="navigate"
        title={t('privacy.nearby.denied')}
        hint={t('privacy.nearby.deniedHint')}
        action={{ label: t('privacy.permission.allow'), onPress: ask }}
      />
      {refused && (
        <View className="px-4">
          <PermissionRefused why={refused} />
        </View>
      )}
    </>
  );
}

function Reason(): ReactElement {
  const { t } = useTranslation();
  const { reporter } = useSession();
  const { standing, behind } = useStore(reporter.state);
  const retry = { label: t('common.retry'), onPress: reporter.check };
  const browse = { label: t('privacy.nearby.browse'), onPress: () => router.navigate('/activities') };
  const minutes = REPORT_INTERVAL / MINUTE;
  if (standing === 'denied') return <Denied />;
  if (standing === 'off')
    return (
      <Empty
        drawing="map"
        icon="navigate"
        title={t('privacy.nearby.off')}
        hint={t('privacy.permission.refused.off')}
        action={retry}
      />
    );
  if (standing === 'lacking')
    return (
      <>
        <Empty
          icon="home"
          title={t('privacy.nearby.lacking')}
          hint={t('privacy.places.lacking')}
          action={{ label: t('privacy.places.setAgain'), onPress: () => router.push('/visibility') }}
        />
        <GoWithout />
      </>
    );
  if (standing === 'checking') return <Empty drawing="map" icon="locate" title={t('privacy.nearby.locating')} />;
  if (standing === 'private')
    return (
      <Empty icon="home" title={t('privacy.nearby.private')} hint={t('privacy.nearby.privateHint')} action={browse} />
    );
  if (standing === 'unavailable')
    return (
      <Empty
        drawing="map"
        icon="locate"
        title={t('privacy.nearby.unavailable')}
        hint={t('privacy.nearby.unavailableHint')}
        action={retry}
      />
    );
  if (behind)
    return (
      <Empty drawing="signal" title={t('privacy.nearby.unsent')} hint={t('privacy.nearby.unsentHint')} action={retry} />
    );
  return (
    <Empty
      icon="time"
      title={t('privacy.nearby.waiting', { minutes })}
      hint={t('privacy.nearby.waitingHint', { minutes })}
      action={browse}
    />
  );
}

/** Says why there is no list, and what to do about it. */
export function NoLocation(): ReactElement {
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: useTabBarRoom() }}>
      <Reason />
    </ScrollView>
  );
}
