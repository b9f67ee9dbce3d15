import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import { toLatLng, toPoint } from './google-region';
import { DraftPinFace, markerLabel, markerStatus, PinFace } from './PinFace';
import type { MapSurfaceProps } from './surface';

/** Long enough for an icon's font to load. */
const DRAWING_MS = 600;
const CENTRE = { x: 0.5, y: 0.5 };
/** React Native sorts positioned views by `zIndex`, which would mount later markers before this one. */
const UNSORTED = { position: 'static', alignSelf: 'flex-start' } as const;

/** The map shows a snapshot of a marker's view, and takes one on every frame for as long as it tracks the view. */
function StillMarker({ children, ...marker }: MapMarkerProps): ReactElement {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const drawing = setTimeout(() => setDrawn(true), DRAWING_MS);
    return () => clearTimeout(drawing);
  }, []);
  return (
    <Marker accessibilityRole="button" tracksViewChanges={!drawn} {...marker}>
      {/* Android crops the snapshot to the first native child, and a view that only lays out gets no native view. */}
      <View collapsable={false}>{children}</View>
    </Marker>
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

type Props = Pick<MapSurfaceProps, 'markers' | 'chosenKey' | 'draftPin' | 'onMarkerPress' | 'onDraftMove'>;

/** A marker's key holds all of its looks, since Android takes no new snapshot when only a colour changes. */
export function GoogleMarkers({ markers, chosenKey, draftPin, onMarkerPress, onDraftMove }: Props): ReactElement {
  const { t } = useTranslation();
  const scheme = useColorScheme();
  const wanted = new Map<string, MapMarkerProps>();
  for (const marker of markers) {
    const [label, status, chosen] = [markerLabel(marker, t), markerStatus(marker, t), marker.key === chosenKey];
    const face = 'activity' in marker ? marker.activity.category : marker.cluster.count;
    wanted.set([marker.key, scheme, face, status, chosen].join(), {
      coordinate: toLatLng(marker),
      anchor: CENTRE,
      accessibilityLabel: label,
      accessibilityHint: status,
      onPress: () => onMarkerPress(marker),
      children: <PinFace marker={marker} chosen={chosen} />,
    });
  }
  if (draftPin)
    wanted.set(`draft,${scheme}`, {
      coordinate: toLatLng(draftPin),
      draggable: true,
      zIndex: 1,
      style: UNSORTED,
      accessibilityLabel: t('map.draftPin'),
      onDragEnd: ({ nativeEvent }) => onDraftMove(toPoint(nativeEvent.coordinate)),
      children: <DraftPinFace />,
    });
  return (
    <>
      {useArrivalOrder([...wanted.keys()]).map((key) => {
        const marker = wanted.get(key);
        return marker && <StillMarker key={key} {...marker} />;
      })}
    </>
  );
}
