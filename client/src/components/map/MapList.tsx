import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RunFacts } from '@/components/runs/RunFacts';
import { Button } from '@/components/shared/Button';
import { Empty } from '@/components/shared/Empty';
import { List } from '@/components/shared/List';
import { Remote } from '@/components/shared/Remote';
import { Words } from '@/components/shared/Words';
import { useListInArea } from '@/hooks/map/useActivitiesInArea';
import { entryOf, type Entry } from '@/hooks/map/useMapContents';
import type { MapScreen } from '@/hooks/map/useMapScreen';
import type { Area } from '@/utils/map-area';
import { EntryCard } from './EntryCard';
import { useWayOut } from './NoCards';

interface Props {
  map: MapScreen;
  /** What floats over the list's lower edge. */
  room: number;
  /** The map is in sight, so the cards and the pins follow each other. */
  beside?: boolean;
}

type Paging = Pick<FlashListProps<Entry>, 'onEndReached' | 'ListFooterComponent'>;

function Entries({ map, room, beside, entries, ...paging }: Props & Paging & { entries: Entry[] }): ReactElement {
  const { t } = useTranslation();
  const wayOut = useWayOut(map);
  const list = useRef<FlashListRef<Entry>>(null);
  const pointedAt = useRef<string>(undefined);
  const chosenId = beside ? map.chosenId : undefined;
  const index = entries.findIndex(({ id }) => id === chosenId);
  useEffect(() => {
    if (index >= 0 && chosenId !== pointedAt.current) void list.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }, [index, chosenId]);
  function point(entry?: Entry): void {
    pointedAt.current = entry?.id;
    if (entry && beside) map.choose(entry);
  }
  return (
    <List
      ref={list}
      data={entries}
      extraData={chosenId}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingTop: 6, paddingBottom: room }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => (
        <View className="px-2" onPointerEnter={() => point(item)} onPointerLeave={() => point()}>
          <View
            className={`rounded-[21px] border-2 p-[3px] ${item.id === chosenId ? 'border-brand' : 'border-transparent'}`}
          >
            <EntryCard entry={item} />
          </View>
        </View>
      )}
      ListHeaderComponent={
        map.run && !beside ? (
          <View className="px-3 py-1">
            <RunFacts run={map.run} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <View className="items-center">
          <Empty drawing="map" title={t('map.list.empty')} hint={t('map.list.emptyHint')} />
          {wayOut}
        </View>
      }
      ListFooterComponent={
        map.run && (
          <Words tone="muted" className="p-4 text-center">
            {t('runs.willTell')}
          </Words>
        )
      }
      {...paging}
    />
  );
}

function Crowd({ box, ...props }: Props & { box: Area }): ReactElement {
  const { t } = useTranslation();
  const list = useListInArea(box, props.map.filter);
  const more = (): void => void (list.hasNextPage && list.fetchNextPage({ cancelRefetch: false }));
  const button = <Button kind="plain" label={t('common.showMore')} busy={list.isFetchingNextPage} onPress={more} />;
  return (
    <Remote query={list}>
      {({ pages }) => (
        <Entries
          {...props}
          entries={pages.flatMap((page) => page.activities.map(entryOf))}
          onEndReached={more}
          ListFooterComponent={list.hasNextPage ? button : null}
        />
      )}
    </Remote>
  );
}

/** Lists what the map holds. It asks the server only for a crowd that was just counted. */
export function MapList(props: Props): ReactElement {
  const { crowd, count, entries, pins } = props.map;
  if (crowd && count) return <Crowd {...props} box={crowd} />;
  const query = { data: count === undefined ? undefined : entries, error: pins.error, refetch: pins.retry };
  return <Remote query={query}>{(held) => <Entries {...props} entries={held} />}</Remote>;
}
