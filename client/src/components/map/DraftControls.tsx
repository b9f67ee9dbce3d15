import { AT_STOP_KM, haversineKm, type Point, type Stop } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { RoundButton } from '@/components/shared/RoundButton';
import { useSession } from '@/context/session';
import type { MapScreen } from '@/hooks/map/useMapScreen';
import { kmPerPoint } from '@/utils/map-view';
import { Credits } from './Credits';
import { Pill } from './Pill';

/** A pin within a thumb's width of a stop, or a short walk, was probably meant for it. */
const NEAR = { points: 48, km: 1.5 };

function stopToOffer(stops: Stop[], pin: Point, reachKm: number): Stop | undefined {
  const [nearest] = stops.map((stop) => ({ stop, km: haversineKm(stop, pin) })).sort((a, b) => a.km - b.km);
  // Any closer, the pin has the stop's name already.
  return nearest && nearest.km > AT_STOP_KM && nearest.km <= reachKm ? nearest.stop : undefined;
}

/** What floats on the map above the composer. */
export function DraftControls({ map, pin }: { map: MapScreen; pin: Point }): ReactElement {
  const { t } = useTranslation();
  const { composer } = useSession();
  const { view } = map.camera;
  const stop = view && stopToOffer(map.stops, pin, Math.max(NEAR.km, NEAR.points * kmPerPoint(view)));
  return (
    <View pointerEvents="box-none" className="flex-row items-start justify-between p-3">
      <RoundButton kind="floating" icon="close" label={t('common.close')} onPress={composer.close} />
      {stop ? (
        <Pill
          icon="arrow-redo"
          text={stop.name}
          label={t('map.moveTo', { stop: stop.name })}
          className="max-w-[41%]"
          onPress={() => map.pressStop(stop)}
        />
      ) : (
        <Credits
          credits={[t(Platform.OS === 'web' ? 'map.drag' : 'map.holdAndDrag')]}
          className="max-w-[40%] !rounded-xl !px-2 py-1"
        />
      )}
    </View>
  );
}
