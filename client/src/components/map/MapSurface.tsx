import { useIsFocused } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_MS } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import type { Area } from '@/utils/map-area';
import { toArea, toLatLng, toPoint, toRegion } from './google-region';
import { googleStyle } from './google-style';
import { GoogleMarkers } from './GoogleMarkers';
import type { MapCamera, MapSurfaceProps } from './surface';

function GoogleMap({
  ref,
  start,
  coveredBelow,
  onAreaChange,
  onPress,
  onLongPress,
  ...pins
}: MapSurfaceProps): ReactElement {
  const palette = usePalette();
  const style = useMemo(() => googleStyle(palette), [palette]);
  const duration = useReducedMotion() ? 1 : MOTION_MS;
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(start));
  const shown = useRef(start);
  const [ready, setReady] = useState(false);

  useImperativeHandle<MapCamera | null, MapCamera | null>(ref, () => {
    if (!ready) return null;
    return {
      show: (area) => map.current?.animateToRegion(toRegion(area), duration),
      zoomBy: (levels) =>
        void map.current
          ?.getCamera()
          .then(({ zoom = 0 }) => map.current?.animateCamera({ zoom: zoom + levels }, { duration })),
      bringTo({ lat, lng }, fromTop) {
        const center = toLatLng({ lat: lat - (0.5 - fromTop) * toRegion(shown.current).latitudeDelta, lng });
        map.current?.animateCamera({ center }, { duration });
      },
    };
  }, [ready, duration]);

  function settle(area: Area): void {
    shown.current = area;
    onAreaChange(area);
  }

  return (
    <MapView
      ref={map}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={style}
      initialRegion={initialRegion}
      // Android can crash on padding that is set before the map is ready.
      mapPadding={ready ? { top: 0, right: 0, bottom: coveredBelow, left: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => {
        setReady(true);
        settle(shown.current);
      }}
      onRegionChangeComplete={(region) => settle(toArea(region))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress(toPoint(nativeEvent.coordinate));
      }}
      onPoiClick={({ nativeEvent }) => onPress(toPoint(nativeEvent.coordinate))}
      onLongPress={({ nativeEvent }) => onLongPress(toPoint(nativeEvent.coordinate))}
    >
      <GoogleMarkers {...pins} />
    </MapView>
  );
}

export function MapSurface(props: MapSurfaceProps): ReactElement | null {
  // Google's map ends the whole app when it is made without a key.
  const keyless = Constants.expoConfig?.extra?.withoutMapsKey?.[Platform.OS] === true;
  const giveUp = useRef(props.onUnavailable);
  useEffect(() => void (keyless && giveUp.current()), [keyless]);

  // Behind another screen, Android's map loses track of its markers. It is made anew where it was left.
  const away = !useIsFocused() && Platform.OS === 'android';
  const [left, setLeft] = useState(props.start);
  function remember(area: Area): void {
    setLeft(area);
    props.onAreaChange(area);
  }
  return keyless || away ? null : <GoogleMap {...props} start={left} onAreaChange={remember} />;
}
