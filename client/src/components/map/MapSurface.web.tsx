import type { Point } from '@tds/contract';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { MOTION_MS } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { ZOOM, type MapView } from '@/utils/map-view';
import { Bearings, Loading } from './browser/Bearings';
import { LibreMarker } from './browser/LibreMarker';
import { openLibre, type Libre } from './browser/open';
import { toPoint, watchPresses } from './browser/presses';
import { useMapStyle } from './browser/useMapStyle';
import { useTowns } from './browser/useTowns';
import type { MapSurfaceProps } from './surface';

const ON_TOP = 10;
const FILL = { position: 'absolute', inset: 0, zIndex: 0, overflow: 'hidden', userSelect: 'none' } as const;

export function MapSurface(props: MapSurfaceProps): ReactElement {
  const { view, frame, markers = [], overlays = [], still, label = '', maxZoom = ZOOM.max } = props;
  const palette = usePalette();
  const container = useRef<HTMLDivElement>(null);
  const [libre, setLibre] = useState<Libre | null>();
  const [reported] = useState(() => new WeakSet<MapView>());
  const [resting, setResting] = useState<MapView>();
  const steering = useRef(false);
  const towns = useTowns(view, frame);
  useMapStyle(libre, props, towns);

  const pressed = useEffectEvent((point: Point) => props.onPress?.(point));
  const longPressed = useEffectEvent((point: Point) => props.onLongPress?.(point));
  const failed = useEffectEvent(() => props.onUnavailable?.());
  const settled = useEffectEvent(({ map }: Libre) => {
    // A glide that is cut short by the next one ends nowhere in particular.
    if (steering.current) return;
    const next = { centre: toPoint(map.getCenter()), zoom: map.getZoom() };
    reported.add(next);
    setResting(next);
    props.onView?.(next);
  });
  const options = useEffectEvent(() => {
    const look = { center: view.centre, zoom: view.zoom, maxZoom, locale: { 'Map.Title': label } };
    return container.current && { ...look, container: container.current, interactive: !still };
  });

  useEffect(() => {
    const opening = openLibre(() => options());
    opening.then(
      (opened) => {
        if (!opened) return;
        opened.map.on('movestart', () => setResting(undefined));
        opened.map.on('moveend', () => settled(opened));
        watchPresses(
          opened.map,
          (point) => pressed(point),
          (point) => longPressed(point),
        );
        setLibre(opened);
      },
      () => {
        setLibre(null);
        failed();
      },
    );
    return () => void opening.then((opened) => opened?.map.remove()).catch(() => {});
    // eslint-disable-next-line react-hooks/exhaustive-deps -- this version of the rule does not know effect events
  }, []);

  useEffect(() => {
    if (!libre || reported.has(view)) return;
    steering.current = true;
    libre.map.stop();
    steering.current = false;
    // A long glide would fetch every piece of the map on its way.
    const near = Math.abs(libre.map.getZoom() - view.zoom) <= 2 && libre.map.getBounds().contains(view.centre);
    libre.map.easeTo({ center: view.centre, zoom: view.zoom, duration: near && !still ? MOTION_MS : 0 });
  }, [libre, reported, view, still]);

  return (
    <>
      <div
        ref={container}
        data-testid={still ? 'pin-map' : 'map'}
        data-view={resting === view ? JSON.stringify(view) : undefined}
        aria-busy={!libre}
        style={{ ...FILL, touchAction: still ? 'auto' : 'none', background: palette.mapLand }}
      />
      {libre === undefined && !still && <Loading frame={frame} />}
      {libre && !still && view.zoom >= ZOOM.streets && <Bearings view={view} frame={frame} towns={towns} />}
      {libre && markers.map(({ key, ...marker }) => <LibreMarker key={key} libre={libre} {...marker} />)}
      {libre && overlays.map((drawn) => <LibreMarker key={drawn.label} libre={libre} layer={ON_TOP} {...drawn} />)}
    </>
  );
}
