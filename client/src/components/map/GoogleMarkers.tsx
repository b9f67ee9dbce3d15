import { CORRIDOR_KM } from '@tds/contract';
import { Fragment, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';
import { useNight } from '@/hooks/useNight';
import { usePalette } from '@/hooks/usePalette';
import { kmPerPoint } from '@/utils/map-view';
import { toLatLng, toPoint } from './google-camera';
import { CORRIDOR_OPACITY, type MapMarker, type MapSurfaceProps } from './surface';

/** Long enough for an icon's font to load. */
const DRAWING_MS = 600;
/** React Native sorts positioned views by `zIndex`, which would mount later markers before earlier ones. */
const UNSORTED = { position: 'static', alignSelf: 'flex-start' } as const;
const WIDEST_BAND = 240;

/** The map shows a snapshot of a marker's view, and takes one on every frame for as long as it tracks the view. */
function StillMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { point, box, layer, label, hint, face, onPress, onMove } = marker;
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const drawing = setTimeout(() => setDrawn(true), DRAWING_MS);
    return () => clearTimeout(drawing);
  }, []);
  return (
    <Marker
      accessibilityRole={onPress || onMove ? 'button' : 'image'}
      accessibilityLabel={label}
      accessibilityHint={hint}
      coordinate={toLatLng(point)}
      anchor={{ x: box.x / box.width, y: box.y / box.height }}
      zIndex={layer}
      style={UNSORTED}
      tracksViewChanges={!drawn}
      draggable={onMove !== undefined}
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onMove?.(toPoint(nativeEvent.coordinate))}
    >
      {/* Android crops the snapshot to the first native child, and a view that only lays out gets no native view. */}
      <View collapsable={false} style={{ width: box.width, height: box.height }}>
        {face}
      </View>
    </Marker>
  );
}

function Corridor({ corridor, view }: Required<Pick<MapSurfaceProps, 'corridor' | 'view'>>): ReactElement {
  const { common, brand } = usePalette();
  const band = common + Math.round(CORRIDOR_OPACITY * 255).toString(16);
  const coordinates = corridor.map(([lng, lat]) => toLatLng({ lat, lng }));
  if (coordinates.length === 1)
    return <Circle center={coordinates[0]!} radius={CORRIDOR_KM * 1000} fillColor={band} strokeColor={band} />;
  const width = Math.min((2 * CORRIDOR_KM) / kmPerPoint(view), WIDEST_BAND);
  const line = { coordinates, lineCap: 'round', lineJoin: 'round' } as const;
  return (
    <>
      <Polyline {...line} strokeColor={band} strokeWidth={Math.max(width, 12)} />
      <Polyline {...line} strokeColor={brand} strokeWidth={3} />
    </>
  );
}

/**
 * On Android, react-native-maps 1.27 forgets the marker at the index where another is inserted, and leaves it on the map
 * for good. So those that stay keep their order, and new ones go last.
 */
function useArrivalOrder(keys: string[]): string[] {
  const [before, setBefore] = useState(keys);
  const wanted = new Set(keys);
  const order = [...new Set([...before.filter((key) => wanted.has(key)), ...keys])];
  if (order.length !== before.length || order.some((key, index) => key !== before[index])) setBefore(order);
  return order;
}

type Props = Pick<MapSurfaceProps, 'markers' | 'corridor' | 'view'>;

/** A marker's key holds all of its looks, since Android takes no new snapshot when only a colour changes. */
export function GoogleMarkers({ markers = [], corridor, view }: Props): ReactElement {
  const night = useNight();
  const wanted = new Map<string, ReactElement>();
  if (corridor) wanted.set(`corridor,${corridor.length}`, <Corridor corridor={corridor} view={view} />);
  for (const marker of markers) wanted.set([marker.key, night, marker.look].join(), <StillMarker marker={marker} />);
  return (
    <>
      {useArrivalOrder([...wanted.keys()]).map((key) => (
        <Fragment key={key}>{wanted.get(key)}</Fragment>
      ))}
    </>
  );
}
