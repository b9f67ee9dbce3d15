import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/shared/Empty';
import { List } from '@/components/shared/List';
import { Remote } from '@/components/shared/Remote';
import { useTabBarRoom } from '@/components/shell/TabPage';
import type { useNearbyDrivers } from '@/hooks/people/useNearbyDrivers';
import { DriverRow } from './DriverRow';
import { OldDistances } from './OldDistances';

interface Props extends ReturnType<typeof useNearbyDrivers> {
  /** Given while the list is filtered. */
  clearFilter?(): void;
}

export function NearbyDrivers({ query, refreshing, refresh, clearFilter }: Props): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useTabBarRoom();
  const nextStep = clearFilter
    ? {
        hint: t('privacy.nearby.emptyFilteredHint'),
        action: { label: t('privacy.nearby.clearFilter'), onPress: clearFilter },
      }
    : {
        hint: t('privacy.nearby.emptyHint'),
        action: { label: t('privacy.nearby.browse'), onPress: () => router.navigate('/activities') },
      };
  return (
    <Remote query={query}>
      {({ drivers, locatedAt }) => (
        <List
          data={drivers}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <DriverRow driver={item} />}
          refreshing={refreshing}
          onRefresh={refresh}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
          ListHeaderComponent={<OldDistances locatedAt={locatedAt} />}
          ListEmptyComponent={<Empty icon="people" title={t('privacy.nearby.empty')} {...nextStep} />}
        />
      )}
    </Remote>
  );
}
