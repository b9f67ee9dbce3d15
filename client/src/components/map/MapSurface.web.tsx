import type { LngLatBoundsLike, Map as LibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MOTION_MS } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { areaBetween, widthOf, type Area } from '@/utils/map-area';
import { basemapLayers, basemapStyle, keepTownsNamed, outlinesArrive } from './browser/basemap';
import { LibreMarker, type Libre } from './browser/LibreMarker';
import { MapNote } from './browser/MapNote';
import { watchPresses } from './browser/presses';
import { DraftPinFace, markerLabel, markerStatus, PinFace } from './PinFace';
import { ZOOM, type MapCamera, type MapSurfaceProps } from './surface';

const toBounds = (area: Area): LngLatBoundsLike => [area[0], area[1], area[0] + widthOf(area), area[3]];

function cameraOf(map: LibreMap): MapCamera {
  const motion = { duration: MOTION_MS };
  return {
    show: (area) => map.fitBounds(toBounds(area), { ...motion, linear: true }),
    zoomBy: (levels) => map.zoomTo(map.getZoom() + levels, motion),
    bringTo: (center, fromTop) =>
      // The header folds away as the composer opens, and the map may not have noticed yet.
      map.resize().easeTo({ ...motion, center, offset: [0, (fromTop - 0.5) * map.getContainer().clientHeight] }),
  };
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
  const container = useRef<HTMLDivElement>(null);
  const [libre, setLibre] = useState<Libre>();
  const [outlined, setOutlined] = useState<boolean>();
  const pressed = useEffectEvent(on.onPress);
  const longPressed = useEffectEvent(on.onLongPress);
  const failed = useEffectEvent(on.onUnavailable);
  const settled = useEffectEvent((map: LibreMap) => {
    // A tab that is out of sight has no size.
    if (!map.getContainer().clientWidth) return;
    const view = map.getBounds();
    on.onAreaChange(areaBetween(view.getWest(), view.getSouth(), view.getEast(), view.getNorth()));
  });
  const options = useEffectEvent(() => ({
    style: basemapStyle(palette),
    bounds: toBounds(start),
    locale: { 'Map.Title': t('map.label') },
  }));

  useEffect(() => {
    let opened: LibreMap | undefined;
    async function open(): Promise<void> {
      const { Map, Marker } = await import('maplibre-gl');
      if (!container.current) return;
      const map = (opened = new Map({
        ...options(),
        container: container.current,
        minZoom: ZOOM.min,
        maxZoom: ZOOM.max,
        attributionControl: false,
        fadeDuration: 0,
        dragRotate: false,
        touchPitch: false,
      }));
      map.touchZoomRotate.disableRotation();
      map.keyboard.disableRotation();
      map.on('moveend', () => settled(map));
      watchPresses(
        map,
        (point) => pressed(point),
        (point) => longPressed(point),
      );
      settled(map);
      void outlinesArrive(map).then(setOutlined);
      await map.once('style.load');
      keepTownsNamed(map);
      setLibre({ map, Marker });
    }
    open().catch(() => {
      setOutlined(false);
      failed();
    });
    return () => opened?.remove();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- this version of the rule does not know effect events
  }, []);

  useEffect(() => {
    for (const { id, paint = {} } of basemapLayers(palette, outlined === true)) {
      for (const [name, value] of Object.entries(paint)) libre?.map.setPaintProperty(id, name, value);
    }
  }, [libre, palette, outlined]);

  useImperativeHandle<MapCamera | null, MapCamera | null>(ref, () => (libre ? cameraOf(libre.map) : null), [libre]);

  return (
    <>
      <div
        ref={container}
        data-testid="map"
        aria-busy={!libre}
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          overflow: 'hidden',
          touchAction: 'none',
          userSelect: 'none',
          background: palette.mapLand,
        }}
      />
      <MapNote loading={outlined === undefined} bottom={coveredBelow - 16} />
      {libre &&
        markers.map((marker) => (
          <LibreMarker
            key={marker.key}
            libre={libre}
            point={marker}
            label={markerLabel(marker, t)}
            status={markerStatus(marker, t)}
            onPress={() => on.onMarkerPress(marker)}
          >
            <PinFace marker={marker} chosen={marker.key === chosenKey} />
          </LibreMarker>
        ))}
      {libre && draftPin && (
        <LibreMarker libre={libre} point={draftPin} label={t('map.draftPin')} onMove={on.onDraftMove}>
          <DraftPinFace />
        </LibreMarker>
      )}
    </>
  );
}
