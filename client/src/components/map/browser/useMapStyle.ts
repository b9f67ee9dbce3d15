import { useQuery } from '@tanstack/react-query';
import { BASEMAP_PATH, roadLines, type Point, type Position, type RoadsFile } from '@tds/contract';
import type { Feature, Geometry } from 'geojson';
import type { GeoJSONSource, VectorSourceSpecification, VectorTileSource } from 'maplibre-gl';
import { useEffect, useMemo, useState } from 'react';
import { fetchPart } from '@/components/shared/deferred';
import { usePalette } from '@/hooks/usePalette';
import { wrapLongitude } from '@/utils/map-area';
import { ZOOM } from '@/utils/map-view';
import type { MapMarker, MapSurfaceProps } from '../surface';
import { APP_FOLDER, mapFile, RETRY_MS } from './files';
import { corridorLayers, groundLayers, highwayLayers, nameLayers } from './layers';
import type { Libre } from './open';
import { streetLayers } from './street-layers';
import type { Town } from './useTowns';

/** Written by scripts/build-basemap.js. */
const OUTLINES: VectorSourceSpecification = {
  type: 'vector',
  tiles: [`${APP_FOLDER}/basemap/outlines/{z}_{x}_{y}.pbf`],
  maxzoom: 5,
};
const STREETS: VectorSourceSpecification = {
  type: 'vector',
  url: `pmtiles://${window.location.origin}${BASEMAP_PATH}`,
};
/** A marker's box is larger than its face, for the thumb's sake. */
const SLACK = 10;
const CORNER_DEGREES = 0.03;

const feature = (geometry: Geometry, properties = {}): Feature => ({ type: 'Feature', geometry, properties });
const spot = ({ lat, lng }: Point, properties: object): Feature =>
  feature({ type: 'Point', coordinates: [lng, lat] }, properties);

function roomOf({ point, box }: MapMarker): Feature {
  const image = `blank:${box.width - 2 * SLACK}:${box.height - 2 * SLACK}`;
  return spot(point, { image, offset: [SLACK - box.x, SLACK - box.y] });
}

/** A highway is a list of towns, with a corner at each. This cuts the corners, by far less than the line's error. */
function eased(line: Position[]): Position[] {
  function towards([lng, lat]: Position, [toLng, toLat]: Position): Position {
    const share = Math.min(0.25, CORNER_DEGREES / Math.hypot(toLng - lng, toLat - lat));
    return [lng + (toLng - lng) * share, lat + (toLat - lat) * share];
  }
  return line.flatMap((corner, at) => {
    const [before, after] = [line[at - 1], line[at + 1]];
    return before && after ? [towards(corner, before), towards(corner, after)] : [corner];
  });
}

/** Runs on past 180°. Its tiny last step makes a disc of a run with one place. */
function wayOf(path: Position[]): Feature {
  let previous = path[0]![0];
  const coordinates = path.map(([lng, lat]) => [(previous += wrapLongitude(lng - previous)), lat]);
  return feature({ type: 'LineString', coordinates: [...coordinates, [previous + 0.005, path.at(-1)![1]]] });
}

function useFeatures(libre: Libre | null | undefined, source: string, features: Feature[]): void {
  useEffect(() => {
    const data = { type: 'FeatureCollection', features } as const;
    const known = libre?.map.getSource<GeoJSONSource>(source);
    if (known) void known.setData(data);
    else libre?.map.addSource(source, { type: 'geojson', data, tolerance: 0 });
  }, [libre, source, features]);
}

/** MapLibre does not ask again for a piece that failed. */
function useOutlines(libre: Libre | null | undefined): void {
  useEffect(() => {
    if (!libre) return undefined;
    libre.map.addSource('outlines', OUTLINES);
    return afterFailure(libre, 'outlines', () => libre.map.refreshTiles('outlines'));
  }, [libre]);
}

function afterFailure({ map }: Libre, source: string, retry: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const failures = map.on('error', (event) => {
    if (!('sourceId' in event)) return console.error(event.error);
    if (event.sourceId !== source) return;
    clearTimeout(timer);
    timer = setTimeout(retry, RETRY_MS);
  });
  return () => {
    clearTimeout(timer);
    failures.unsubscribe();
  };
}

/** The reader is fetched at the first close view. It remembers a failure, so each try gets a new one. */
function useStreetSource(libre: Libre | null | undefined, wanted: boolean): boolean {
  const [reader, setReader] = useState<typeof import('pmtiles')>();
  useEffect(() => void (wanted && !reader && fetchPart(() => import('pmtiles')).then(setReader)), [wanted, reader]);
  useEffect(() => {
    if (!libre || !reader) return undefined;
    const { map, addProtocol } = libre;
    const connect = (): void => addProtocol('pmtiles', new reader.Protocol().tile);
    connect();
    map.addSource('streets', STREETS);
    return afterFailure(libre, 'streets', () => {
      connect();
      map.getSource<VectorTileSource>('streets')!.setUrl(STREETS.url!);
    });
  }, [libre, reader]);
  return reader !== undefined;
}

/** Keeps the map's sources and layers in step with what it is to show, by day and by night. */
export function useMapStyle(libre: Libre | null | undefined, props: MapSurfaceProps, towns: Town[]): void {
  const { view, corridor, markers = [], streets = false } = props;
  const palette = usePalette();
  const { data: { roads } = {} } = useQuery(mapFile<RoadsFile>('roads'));
  const taken = JSON.stringify(markers.map(roomOf));
  const highways = useMemo(
    () =>
      (roads ?? []).map((road) =>
        feature(
          { type: 'MultiLineString', coordinates: roadLines(road).map((line) => eased(eased(line))) },
          { number: road.number, country: road.country },
        ),
      ),
    [roads],
  );
  const named = useMemo(() => towns.map((town) => spot(town, town)), [towns]);
  const way = useMemo(() => (corridor ? [wayOf(corridor)] : []), [corridor]);
  const rooms = useMemo((): Feature[] => JSON.parse(taken), [taken]);
  useOutlines(libre);
  useFeatures(libre, 'highways', highways);
  useFeatures(libre, 'towns', named);
  useFeatures(libre, 'corridor', way);
  useFeatures(libre, 'taken', rooms);
  const withStreets = useStreetSource(libre, streets && view.zoom >= ZOOM.streets);

  const lat = corridor?.[0]?.[1] ?? 0;
  useEffect(() => {
    if (!libre) return;
    const layers = [
      ...groundLayers(palette),
      ...(withStreets ? streetLayers(palette) : []),
      ...highwayLayers(palette),
      ...corridorLayers(palette, lat),
      ...nameLayers(palette),
    ];
    for (const id of libre.map.getLayersOrder()) libre.map.removeLayer(id);
    for (const layer of layers) libre.map.addLayer(layer);
  }, [libre, palette, withStreets, lat]);
}
