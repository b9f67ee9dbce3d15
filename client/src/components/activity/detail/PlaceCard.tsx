import type { Activity } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PinMap } from '@/components/map/PinMap';
import { Words } from '@/components/shared/Words';
import { useUnits } from '@/hooks/accounts/useUnits';
import { useAnswer } from '@/hooks/session/useAnswer';
import { useShortScreen } from '@/hooks/useShortScreen';
import { coordinatesText, dotted } from '@/utils/activity-state';
import { DirectionsButton } from './DirectionsButton';

export function PlaceCard({ activity, open }: { activity: Activity; open: boolean }): ReactElement {
  const { t } = useTranslation();
  const [units, short] = [useUnits(), useShortScreen()];
  const { lat, lng, category, placeLabel, distanceKm } = activity;
  const road = useAnswer('reverse', { query: { lat, lng } }, { staleTime: Infinity }).data?.road;
  const bearings = dotted(
    road && t('activity.onRoad', { road }),
    distanceKm !== null && t('activity.away', { distance: units.distance(distanceKm) }),
  );
  return (
    <View className="rounded-2xl bg-surface shadow-sm shadow-shade">
      <View className="overflow-hidden rounded-2xl border border-line">
        <PinMap pin={activity} category={category} className={short ? 'h-[108px]' : 'h-[164px]'} />
        <View className={`flex-row items-center pl-3.5 ${short ? 'py-1.5' : 'py-2.5'}`}>
          <View className="flex-1">
            <Words kind="strong" selectable>
              {units.place(placeLabel)}
            </Words>
            <Words kind="caption" tone="muted">
              {bearings || coordinatesText(activity)}
            </Words>
          </View>
          {open && <DirectionsButton pin={activity} />}
        </View>
      </View>
    </View>
  );
}
