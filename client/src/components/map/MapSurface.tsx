import { useIsFocused } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from '@/components/shared/motion';
import { MOTION_MS } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { ZOOM } from '@/utils/map-view';
import { googleZoom, paddedFrame, toCamera, toPoint, toView } from './google-camera';
import { googleStyle } from './google-style';
import { GoogleMarkers } from './GoogleMarkers';
import { OwnOverlay } from './OwnOverlay';
import type { MapSurfaceProps } from './surface';

/**
 * It is moved by cameras alone. Android fits a region with `newLatLngBounds`, which throws before the first layout and
 * where padding leaves no room, and the region that it reports leaves out the padded strip.
 */
function GoogleMap({ view, frame, overlays = [], still, maxZoom = ZOOM.max, ...props }: MapSurfaceProps): ReactElement {
  const palette = usePalette();
  const style = useMemo(() => googleStyle(palette), [palette]);
  const calm = useReducedMotion() || still;
  const map = useRef<MapView>(null);
  const padded = paddedFrame(frame);
  const [initialCamera] = useState(() => toCamera(view, { ...padded, bottom: 0 }));
  const [reported] = useState(() => new WeakSet());
  const [ready, setReady] = useState(false);
  const [moving, setMoving] = useState(false);
  const moves = useRef(0);

  const shape = ready && [padded.width, padded.height, padded.bottom].join();
  const lastShape = useRef(shape);
  const follow = useEffectEvent(() => {
    // New padding shifts the picture, and ends a glide on Android.
    const reshaped = lastShape.current !== shape;
    lastShape.current = shape;
    if (!ready || (!reshaped && reported.has(view))) return;
    moves.current++;
    if (reshaped || calm) map.current?.setCamera(toCamera(view, padded));
    else map.current?.animateCamera(toCamera(view, padded), { duration: MOTION_MS });
  });
  // eslint-disable-next-line react-hooks/exhaustive-deps -- this version of the rule does not know effect events
  useEffect(() => follow(), [view, shape]);

  async function settle(): Promise<void> {
    const before = moves.current;
    // It rejects when the map has gone meanwhile.
    const camera = await map.current?.getCamera().catch(() => undefined);
    setMoving(false);
    if (!camera || before !== moves.current) return;
    const next = toView(camera, padded);
    reported.add(next);
    props.onView?.(next);
  }

  return (
    <>
      <MapView
        ref={map}
        testID={still ? 'pin-map' : 'map'}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        customMapStyle={style}
        initialCamera={initialCamera}
        // Android can crash on padding that is set before the map is ready.
        mapPadding={ready ? { top: 0, right: 0, bottom: padded.bottom, left: 0 } : undefined}
        minZoomLevel={googleZoom(ZOOM.min)}
        maxZoomLevel={googleZoom(maxZoom)}
        liteMode={still}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        // For Android only. On iOS the map glides to a tapped marker, and reports that view like any other.
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onRegionChangeStart={() => setMoving(true)}
        onRegionChangeComplete={() => void settle()}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press') props.onPress?.(toPoint(nativeEvent.coordinate));
        }}
        onPoiClick={({ nativeEvent }) => props.onPress?.(toPoint(nativeEvent.coordinate))}
        onLongPress={({ nativeEvent }) => props.onLongPress?.(toPoint(nativeEvent.coordinate))}
      >
        <GoogleMarkers markers={props.markers} corridor={props.corridor} view={view} />
      </MapView>
      {!moving && overlays.map((drawn) => <OwnOverlay key={drawn.label} drawn={drawn} view={view} size={frame} />)}
    </>
  );
}

export function MapSurface(props: MapSurfaceProps): ReactElement | null {
  // Google's map ends the whole app when it is made without a key.
  const keyless = Constants.expoConfig?.extra?.withoutMapsKey?.[Platform.OS] === true;
  const giveUp = useRef(props.onUnavailable);
  useEffect(() => void (keyless && giveUp.current?.()), [keyless]);

  // Behind another screen, Android's map loses track of its markers. It is made anew where it was left.
  const away = !useIsFocused() && Platform.OS === 'android';
  return keyless || away ? null : <GoogleMap {...props} />;
}
