import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { RunFacts } from '@/components/runs/RunFacts';
import { Banner } from '@/components/shared/Banner';
import { RoundButton } from '@/components/shared/RoundButton';
import { SlowWarning } from '@/components/shared/SlowWarning';
import type { MapScreen } from '@/hooks/map/useMapScreen';

/** Fingers pinch, so only a mouse gets buttons to zoom with. */
export const hasMouse = (): boolean => Platform.OS === 'web' && window.matchMedia('(pointer: fine)').matches;

export function ZoomButtons({ onZoom }: { onZoom(levels: number): void }): ReactElement | null {
  const { t } = useTranslation();
  if (!hasMouse()) return null;
  return (
    <>
      <RoundButton repeatable kind="floating" icon="add" label={t('map.zoomIn')} onPress={() => onZoom(1)} />
      <RoundButton repeatable kind="floating" icon="remove" label={t('map.zoomOut')} onPress={() => onZoom(-1)} />
    </>
  );
}

/** The round buttons under the search box, and beside them what is holding the map up. */
export function MapControls({ map }: { map: MapScreen }): ReactElement {
  const { t } = useTranslation();
  const { pins, camera } = map;
  return (
    <View pointerEvents="box-none" className="flex-1 flex-row items-start justify-between gap-2 px-3 pt-2">
      <View pointerEvents="box-none" className="max-w-phone flex-1 gap-2">
        {map.run && <RunFacts run={map.run} />}
        {pins.error && (
          <Banner message={t('map.notLoaded')} action={{ label: t('common.retry'), onPress: pins.retry }} />
        )}
        {pins.waiting && <SlowWarning className="" />}
        {map.locating && <Banner kind="note" message={t('map.locating')} />}
      </View>
      <View className="gap-2">
        <RoundButton kind="floating" icon="mci:crosshairs" label={t('map.locate')} onPress={map.locate} />
        <ZoomButtons onZoom={camera.zoomBy} />
      </View>
    </View>
  );
}
