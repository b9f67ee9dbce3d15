import { haversineKm, KM_PER_MILE } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Words } from '@/components/shared/Words';
import { useSettings } from '@/hooks/accounts/useSettings';
import { useUnits } from '@/hooks/accounts/useUnits';
import { usePalette } from '@/hooks/usePalette';
import { compassTo } from '@/utils/map-area';
import { kmPerPoint, middleOf, type Frame, type MapView } from '@/utils/map-view';
import type { Town } from './useTowns';

const LONGEST_BAR = 80;
const KM_IN = { km: 1, m: 0.001, mi: KM_PER_MILE, yd: KM_PER_MILE / 1760 };

export function Loading({ frame }: { frame: Frame }): ReactElement {
  const { t } = useTranslation();
  const { brand } = usePalette();
  return (
    <View pointerEvents="none" className="absolute inset-x-0 items-center" style={{ top: frame.top }}>
      <View className="flex-row items-center gap-2 rounded-full border border-line bg-surface px-3 py-1.5">
        <ActivityIndicator aria-label={t('map.loading')} size={16} color={brand} />
        <Words maxFontSizeMultiplier={1.3} kind="caption" tone="muted">
          {t('map.loading')}
        </Words>
      </View>
    </View>
  );
}

function ScaleBar({ view }: { view: MapView }): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const mostKm = LONGEST_BAR * kmPerPoint(view);
  const unit = mostKm >= KM_IN[units] ? units : units === 'km' ? 'm' : 'yd';
  const most = mostKm / KM_IN[unit];
  const length = [5, 2, 1].map((digit) => digit * 10 ** Math.floor(Math.log10(most))).find((round) => round <= most)!;
  return (
    <View testID="scale" className="flex-row items-center gap-1.5">
      <View className="h-1.5 border-x-2 border-b-2 border-mapLabel" style={{ width: (LONGEST_BAR * length) / most }} />
      <Words maxFontSizeMultiplier={1.3} kind="caption" tone="mapLabel">
        {t(`common.lengths.${unit}`, { length })}
      </Words>
    </View>
  );
}

/** A close view may have no name in it at all. This gives its scale, and the way to the nearest town. */
export function Bearings({ view, frame, towns }: { view: MapView; frame: Frame; towns: Town[] }): ReactElement {
  const { t } = useTranslation();
  const { length } = useUnits();
  const middle = middleOf(view, frame);
  const away = (town: Town): number => haversineKm(middle, town);
  const town = towns.length > 0 && towns.reduce((best, next) => (away(next) < away(best) ? next : best));
  const outOfSight = town && away(town) > (Math.min(frame.width, frame.height - frame.bottom) / 3) * kmPerPoint(view);
  return (
    <View
      pointerEvents="none"
      className="absolute left-2 rounded-lg bg-mapLand px-1.5"
      style={{ bottom: frame.bottom }}
    >
      {outOfSight && (
        <Words maxFontSizeMultiplier={1.3} kind="label" tone="mapLabel">
          {t('map.towards', {
            town: town.name,
            length: length(away(town)),
            direction: t(`map.compass.${compassTo(middle, town)}`),
          })}
        </Words>
      )}
      <ScaleBar view={view} />
    </View>
  );
}
