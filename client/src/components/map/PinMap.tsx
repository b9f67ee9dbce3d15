import type { Category, Point } from '@tds/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStops } from '@/hooks/map/useStops';
import { useCredits, useStreets } from '@/hooks/map/useStreets';
import { arrangeSigns } from '@/utils/map-markers';
import { pixelOf, viewAround, ZOOM } from '@/utils/map-view';
import { Credits } from './Credits';
import { MapSurface } from './MapSurface';
import { categoryPin, signMarker } from './markers';

const WITH_STREETS = 13.5;
/** Lowers the pin's tip, so that the whole pin is in the middle. */
const TOP = 48;

interface Props {
  pin: Point;
  category: Category;
  /** Gives it its height. */
  className: string;
}

/** A small, still map of one pin. The pin is there at once, and the ground fills in behind it. */
export function PinMap({ pin: { lat, lng }, category, className }: Props): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const streets = useStreets();
  const frame = useMemo(() => ({ width, height, top: TOP, bottom: 0 }), [width, height]);
  const view = useMemo(
    () => viewAround({ lat, lng }, streets ? WITH_STREETS : ZOOM.region, frame),
    [lat, lng, streets, frame],
  );
  const { stops, credits: forStops } = useStops(width > 0 ? view : undefined, frame);
  const credits = useCredits(streets, view.zoom, forStops);
  const signs = arrangeSigns(stops, [{ lat, lng }], (point) => pixelOf(point, view, frame));
  const { box, face } = categoryPin(category, { large: true });
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className={`overflow-hidden bg-mapLand ${className}`}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {width > 0 && <MapSurface still view={view} frame={frame} streets={streets} markers={signs.map(signMarker)} />}
      <View
        className="absolute left-1/2 top-1/2"
        style={{ width: box.width, height: box.height, marginLeft: -box.x, marginTop: TOP / 2 - box.y }}
      >
        {face}
      </View>
      <Credits credits={credits} className="absolute bottom-0.5 right-1 max-w-[90%]" />
    </View>
  );
}
