import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityCard } from '@/components/activity/ActivityCard';
import { Button } from '@/components/shared/Button';
import { Empty } from '@/components/shared/Empty';
import { List } from '@/components/shared/List';
import { Remote } from '@/components/shared/Remote';
import { useListInArea } from '@/hooks/map/useActivitiesInArea';
import type { Area } from '@/utils/map-area';
import type { MapFilter } from '@/utils/map-filter';

export function AreaList({
  area,
  filter,
  room,
  onCreate,
}: {
  area: Area;
  filter: MapFilter;
  /** What floats over the list's lower edge. */
  room: number;
  onCreate(): void;
}): ReactElement {
  const { t } = useTranslation();
  const list = useListInArea(area, filter);
  const more = (): void => void (list.hasNextPage && list.fetchNextPage({ cancelRefetch: false }));
  return (
    <Remote query={list}>
      {({ pages }) => (
        <List
          data={pages.flatMap((page) => page.activities)}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ paddingBottom: room }}
          onEndReached={more}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => (
            <View className="px-3 py-1.5">
              <ActivityCard activity={item} />
            </View>
          )}
          ListEmptyComponent={
            <Empty
              icon="calendar-outline"
              title={t('map.list.empty')}
              hint={t('map.list.emptyHint')}
              action={{ label: t('map.create'), onPress: onCreate }}
            />
          }
          ListFooterComponent={
            list.hasNextPage ? (
              <Button kind="plain" label={t('map.list.more')} busy={list.isFetchingNextPage} onPress={more} />
            ) : null
          }
        />
      )}
    </Remote>
  );
}
