import type { Point } from '@tds/contract';
import { useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng, type MapMarkerProps, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_MS } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { areaAround, centreOf, widthOf, type Area } from '@/utils/map-area';
import { googleStyle } from './google-style';
import { DraftPinFace, markerLabel, markerStatus, PinFace } from './PinFace';
import type { MapCamera, MapSurfaceProps } from './surface';

/** Long enough for an icon's font to load. */
const DRAWING_MS = 600;
const CENTRE = { x: 0.5, y: 0.5 };

const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });
const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function toRegion(area: Area): Region {
  return { ...toLatLng(centreOf(area)), latitudeDelta: area[3] - area[1], longitudeDelta: widthOf(area) };
}

/** A marker that keeps tracking its view is redrawn on every frame, so this one does so only while its `look` is new. */
function StillMarker({ look, ...marker }: MapMarkerProps & { look: string }): ReactElement {
  const wanted = `${useColorScheme()} ${look}`;
  const [drawn, setDrawn] = useState<string>();
  useEffect(() => {
    const drawing = setTimeout(() => setDrawn(wanted), DRAWING_MS);
    return () => clearTimeout(drawing);
  }, [wanted]);
  return <Marker accessibilityRole="button" tracksViewChanges={drawn !== wanted} {...marker} />;
}

export function MapSurface({
  ref,
  start,
  markers,
  chosenKey,
  draftPin,
  coveredBelow,
  ...on
}: MapSurfaceProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const style = useMemo(() => googleStyle(palette), [palette]);
  const duration = useReducedMotion() ? 1 : MOTION_MS;
  const map = useRef<MapView>(null);
  const region = useRef(toRegion(start));
  const [ready, setReady] = useState(false);

  useImperativeHandle<MapCamera | null, MapCamera | null>(ref, () => {
    if (!ready) return null;
    const move = (change: Partial<Region>): void =>
      map.current?.animateToRegion({ ...region.current, ...change }, duration);
    return {
      show: (area) => move(toRegion(area)),
      zoomBy: (levels) =>
        void map.current
          ?.getCamera()
          .then(({ zoom = 0 }) => map.current?.animateCamera({ zoom: zoom + levels }, { duration })),
      bringTo: ({ lat, lng }, fromTop) =>
        move({ latitude: lat - (0.5 - fromTop) * region.current.latitudeDelta, longitude: lng }),
    };
  }, [ready, duration]);

  function settle(next: Region): void {
    // Android reports a negative width across 180°.
    const longitudeDelta = next.longitudeDelta < 0 ? next.longitudeDelta + 360 : next.longitudeDelta;
    region.current = { ...next, longitudeDelta };
    on.onAreaChange(areaAround(toPoint(next), next.latitudeDelta, longitudeDelta));
  }

  return (
    <MapView
      ref={map}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={style}
      initialRegion={toRegion(start)}
      // Android can crash on padding that is set before the map is ready.
      mapPadding={ready ? { top: 0, right: 0, bottom: coveredBelow, left: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        setReady(true);
        settle(region.current);
      }}
      onRegionChangeComplete={settle}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') on.onPress(toPoint(nativeEvent.coordinate));
      }}
      onPoiClick={({ nativeEvent }) => on.onPress(toPoint(nativeEvent.coordinate))}
      onLongPress={({ nativeEvent }) => on.onLongPress(toPoint(nativeEvent.coordinate))}
    >
      {markers.map((marker) => {
        const [label, status, chosen] = [markerLabel(marker, t), markerStatus(marker, t), marker.key === chosenKey];
        return (
          <StillMarker
            key={marker.key}
            look={[label, status, chosen, 'activity' in marker && marker.activity.category].join()}
            coordinate={toLatLng(marker)}
            anchor={CENTRE}
            accessibilityLabel={label}
            accessibilityHint={status}
            onPress={() => on.onMarkerPress(marker)}
          >
            <PinFace marker={marker} chosen={chosen} />
          </StillMarker>
        );
      })}
      {draftPin && (
        <StillMarker
          look="draft"
          draggable
          zIndex={1}
          coordinate={toLatLng(draftPin)}
          accessibilityLabel={t('map.draftPin')}
          onDragEnd={({ nativeEvent }) => on.onDraftMove(toPoint(nativeEvent.coordinate))}
        >
          <DraftPinFace />
        </StillMarker>
      )}
    </MapView>
  );
}
