import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Announce } from '@/components/shared/Announce';
import { Button } from '@/components/shared/Button';
import { Semi } from '@/components/shared/Semi';
import { Words } from '@/components/shared/Words';
import { useUnits } from '@/hooks/accounts/useUnits';
import type { MapScreen } from '@/hooks/map/useMapScreen';
import { EVERYTHING } from '@/utils/map-filter';
import { useCardHeight } from './CardStrip';

/** The way out of an empty view: to the nearest activities beyond it, or else to no filter. */
export function useWayOut({ beyond, filter, camera, setFilter }: MapScreen): ReactElement | undefined {
  const { t } = useTranslation();
  const { length } = useUnits();
  if (beyond) {
    const label = t('map.nearest', { length: length(beyond.km), direction: t(`map.compass.${beyond.direction}`) });
    return <Button kind="soft" icon="navigate" label={label} onPress={() => camera.show(beyond.area)} />;
  }
  if (filter.when === 'any' && !filter.category) return undefined;
  return <Button kind="soft" label={t('map.filters.clear')} onPress={() => setFilter(EVERYTHING)} />;
}

/** Takes the cards' place, at their height, so that the part of the map that counts does not change with the count. */
export function NoCards({ map }: { map: MapScreen }): ReactElement {
  const { t } = useTranslation();
  const { count, run } = map;
  const wayOut = useWayOut(map);
  const title =
    count === undefined
      ? t(map.pins.error ? 'common.noSignal' : 'map.counting')
      : t(run ? 'runs.count' : 'map.count', { count });
  const hint = run ? 'runs.willTell' : count ? 'map.crowded' : 'map.beFirst';
  return (
    <View
      className="mx-3 my-2.5 max-w-phone justify-evenly gap-1 rounded-2xl border border-line bg-surface px-4 py-1.5 shadow-md shadow-shade"
      style={{ minHeight: useCardHeight() }}
    >
      <View className="flex-row items-center gap-3">
        <Announce kind="name" maxFontSizeMultiplier={1.3} className="flex-1">
          {title}
        </Announce>
        <Semi width={52} tone="brand" />
      </View>
      {(count === 0 && !run && wayOut) ||
        (count !== undefined && (
          <Words tone="muted" maxFontSizeMultiplier={1.3}>
            {t(hint)}
          </Words>
        ))}
    </View>
  );
}
