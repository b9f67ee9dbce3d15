import type { FeatureCollection } from 'geojson';
import type {
  ExpressionSpecification,
  GeoJSONSource,
  LayerSpecification,
  Map as LibreMap,
  StyleSpecification,
} from 'maplibre-gl';
import { FONTS, type Palette } from '@/constants/theme';
import { wrapLongitude } from '@/utils/map-area';

/** The files that scripts/build-basemap.js writes. */
const FOLDER = `${window.location.origin}${process.env.EXPO_BASE_URL ?? ''}/basemap`;
const TOWN_ZOOM = 6;

type Town = [name: string, lng: number, lat: number, population: number];
interface TownIndex {
  cities: Town[];
  tileDegrees: number;
  tiles: string[];
}

const ofKind = (kind: string): ExpressionSpecification => ['==', ['get', 'kind'], kind];
const POPULATION: ExpressionSpecification = ['get', 'population'];

/** Until the outlines have arrived the ground is land, where a truck is more likely to be than at sea. */
export function basemapLayers(palette: Palette, outlined: boolean): LayerSpecification[] {
  const bigEnough: ExpressionSpecification = [
    '>=',
    POPULATION,
    ['step', ['zoom'], 1_000_000, 3, 400_000, 5, 100_000, TOWN_ZOOM, 15_000, 7, 2_500, 8, 0],
  ];
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': outlined ? palette.mapWater : palette.mapLand } },
    { id: 'land', type: 'fill', source: 'outlines', filter: ofKind('land'), paint: { 'fill-color': palette.mapLand } },
    {
      id: 'counties',
      type: 'line',
      source: 'counties',
      minzoom: TOWN_ZOOM,
      paint: { 'line-color': palette.mapRoad, 'line-width': 1.5 },
    },
    {
      id: 'lakes',
      type: 'fill',
      source: 'outlines',
      filter: ofKind('lake'),
      paint: { 'fill-color': palette.mapWater },
    },
    // Close up, these rivers are kilometres off their true course.
    {
      id: 'rivers',
      type: 'line',
      source: 'outlines',
      maxzoom: 8,
      filter: ofKind('river'),
      paint: { 'line-color': palette.mapWater, 'line-width': 1.5 },
    },
    {
      id: 'borders',
      type: 'line',
      source: 'outlines',
      filter: ofKind('border'),
      paint: { 'line-color': palette.mapBorder },
    },
    {
      id: 'dots',
      type: 'circle',
      source: 'towns',
      minzoom: TOWN_ZOOM,
      filter: bigEnough,
      paint: { 'circle-color': palette.mapBorder, 'circle-radius': ['step', POPULATION, 2.5, 20_000, 4] },
    },
    {
      id: 'names',
      type: 'symbol',
      source: 'towns',
      filter: bigEnough,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [FONTS.body],
        'text-size': ['step', POPULATION, 13, 50_000, 15],
        'text-anchor': 'top',
        'text-offset': [0, 0.35],
        'text-padding': 8,
        'symbol-sort-key': ['-', 0, POPULATION],
      },
      paint: { 'text-color': palette.mapLabel, 'text-halo-color': palette.mapLand, 'text-halo-width': 1.5 },
    },
  ];
}

function asFeatures(towns: Town[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: towns.map(([name, lng, lat, population]) => ({
      type: 'Feature',
      properties: { name, population },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  };
}

/** With no `glyphs` address, names are drawn in the app's own font. */
export function basemapStyle(palette: Palette): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      outlines: { type: 'geojson', data: `${FOLDER}/outlines.json` },
      counties: { type: 'geojson', data: `${FOLDER}/counties.json` },
      towns: { type: 'geojson', data: asFeatures([]) },
    },
    layers: basemapLayers(palette, false),
  };
}

const fetched = new Map<string, Promise<unknown>>();

/** Resolves to nothing on a failure, which the next move of the map tries again. */
function load<T>(name: string): Promise<T | undefined> {
  const file =
    fetched.get(name) ??
    fetch(`${FOLDER}/${name}.json`)
      .then((answer) => (answer.ok ? answer.json() : Promise.reject(new Error(name))))
      .catch(() => void fetched.delete(name));
  fetched.set(name, file);
  return file as Promise<T | undefined>;
}

function tilesInView(map: LibreMap, { tileDegrees: step, tiles }: TownIndex): string[] {
  if (map.getZoom() < TOWN_ZOOM) return [];
  const view = map.getBounds();
  const names = [];
  for (let lng = Math.floor(view.getWest() / step) * step; lng < view.getEast(); lng += step) {
    for (let lat = Math.floor(view.getSouth() / step) * step; lat < view.getNorth(); lat += step) {
      names.push(`${lng === 180 ? -180 : wrapLongitude(lng)}_${lat}`);
    }
  }
  return names.filter((name) => tiles.includes(name));
}

/** Resolves to whether the land can be drawn. The files are large, and take many seconds on a weak signal. */
export function outlinesArrive(map: LibreMap): Promise<boolean> {
  return new Promise((resolve) => {
    map.on(
      'sourcedata',
      ({ sourceId, tile, isSourceLoaded }) => sourceId === 'outlines' && tile && isSourceLoaded && resolve(true),
    );
    map.on('error', (event) => {
      if ('sourceId' in event && event.sourceId === 'outlines') resolve(false);
    });
  });
}

/** Names the cities everywhere, and the small towns of the view. */
export function keepTownsNamed(map: LibreMap): void {
  let shown: string | undefined;
  let latest = 0;
  async function update(): Promise<void> {
    const turn = ++latest;
    const index = await load<TownIndex>('towns');
    if (!index) return;
    const names = tilesInView(map, index);
    if (names.join() === shown) return;
    const tiles = await Promise.all(names.map((name) => load<Town[]>(`towns/${name}`)));
    if (turn !== latest) return;
    shown = tiles.every(Boolean) ? names.join() : undefined;
    map
      .getSource<GeoJSONSource>('towns')
      ?.setData(asFeatures([...index.cities, ...tiles.flatMap((towns) => towns ?? [])]));
  }
  map.on('remove', () => latest++);
  map.on('moveend', update);
  void update();
}
