/** What the browser's map draws from the files that come with the app, bottom first. */
import { CORRIDOR_KM } from '@tds/contract';
import type {
  ExpressionSpecification as Expression,
  LayerSpecification as Layer,
  SymbolLayerSpecification as Symbols,
} from 'maplibre-gl';
import { FONTS, type Palette } from '@/constants/theme';
import { kmPerPoint, ZOOM } from '@/utils/map-view';
import { CORRIDOR_OPACITY } from '../surface';
import { TOWN_ZOOM } from './useTowns';

const POPULATION: Expression = ['get', 'population'];
const CITY = 50_000;
export const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

export const ofKind = (...kinds: string[]): Expression => ['in', ['get', 'kind'], ['literal', kinds]];

/** Takes zooms and values in turn. */
export const byZoom = (...stops: (number | Expression)[]): Expression =>
  ['interpolate', ['exponential', 1.5], ['zoom'], ...stops] as Expression;

export const lettering = (palette: Palette): Symbols['paint'] => ({
  'text-color': palette.mapLabel,
  'text-halo-color': palette.mapLand,
  'text-halo-width': 1.5,
});

export const shields = (image: Expression): Symbols['layout'] => ({
  'icon-image': image,
  'symbol-placement': 'line',
  'symbol-spacing': 130,
  'icon-rotation-alignment': 'viewport',
  'icon-size': byZoom(4, 0.8, 7, 1),
  'icon-padding': byZoom(5, 20, 8, 4),
});

/** Until a piece has arrived the ground is land, where a truck is more likely to be than at sea. */
export function groundLayers(palette: Palette): Layer[] {
  const outline = (kind: string) => ({
    id: kind,
    source: 'outlines',
    'source-layer': 'outlines',
    filter: ofKind(kind),
  });
  return [
    { id: 'ground', type: 'background', paint: { 'background-color': palette.mapLand } },
    { ...outline('sea'), type: 'fill', paint: { 'fill-color': palette.mapWater, 'fill-antialias': false } },
    { ...outline('land'), type: 'fill', paint: { 'fill-color': palette.mapLand } },
    {
      id: 'built-up',
      type: 'circle',
      source: 'towns',
      minzoom: 7,
      maxzoom: 12,
      filter: ['>=', POPULATION, 2500],
      paint: {
        'circle-color': palette.mapTown,
        'circle-blur': 0.3,
        'circle-opacity': byZoom(11, 1, 12, 0),
        'circle-radius': [
          'interpolate',
          ['exponential', 2],
          ['zoom'],
          7,
          ['/', ['sqrt', POPULATION], 26],
          12,
          ['*', ['sqrt', POPULATION], 32 / 26],
        ],
      },
    },
    {
      ...outline('county'),
      type: 'line',
      minzoom: TOWN_ZOOM,
      paint: { 'line-color': palette.mapRoad, 'line-width': 1.5 },
    },
    // Gives a close view that has nothing else in it something to move.
    {
      ...outline('land'),
      id: 'grain',
      type: 'fill',
      minzoom: 11,
      paint: { 'fill-pattern': `dot:${palette.mapBuilding}:32` },
    },
    { ...outline('lake'), type: 'fill', paint: { 'fill-color': palette.mapWater } },
    // Close up, these rivers are as far off their true course as the highways.
    {
      ...outline('river'),
      type: 'line',
      maxzoom: ZOOM.streets,
      layout: ROUND,
      paint: { 'line-color': palette.mapWater, 'line-width': byZoom(3, 1, 9, 6) },
    },
    {
      ...outline('border'),
      type: 'line',
      paint: { 'line-color': palette.mapBorder, 'line-width': byZoom(2, 0.5, 6, 1) },
    },
  ];
}

export function highwayLayers(palette: Palette): Layer[] {
  const road = { type: 'line', source: 'highways', maxzoom: ZOOM.streets, layout: ROUND } as const;
  return [
    {
      ...road,
      id: 'highway-edges',
      minzoom: 5,
      paint: { 'line-color': palette.mapHighwayEdge, 'line-width': byZoom(5, 2.5, 8.5, 10) },
    },
    {
      ...road,
      id: 'highways',
      paint: { 'line-color': palette.mapHighway, 'line-width': byZoom(2, 0.8, 5, 1.8, 8.5, 8) },
    },
  ];
}

export function corridorLayers(palette: Palette, lat: number): Layer[] {
  const across = (zoom: number): number => (2 * CORRIDOR_KM) / kmPerPoint({ centre: { lat, lng: 0 }, zoom });
  const line = { type: 'line', source: 'corridor', maxzoom: 10, layout: ROUND } as const;
  const width: Expression = ['interpolate', ['exponential', 2], ['zoom'], 4, across(4), 10, across(10)];
  return [
    {
      ...line,
      id: 'corridor',
      paint: { 'line-color': palette.common, 'line-opacity': CORRIDOR_OPACITY, 'line-width': width },
    },
    { ...line, id: 'way', maxzoom: ZOOM.streets, paint: { 'line-color': palette.brand, 'line-width': 3 } },
  ];
}

/** With no `glyphs` address, names are drawn in the app's own font. A later layer has first claim on the room. */
export function nameLayers(palette: Palette): Layer[] {
  const layout: Symbols['layout'] = {
    'text-field': ['get', 'name'],
    'text-font': [FONTS.body],
    'text-size': 13,
    'text-padding': 7,
    'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
    'text-radial-offset': 0.45,
    'icon-image': `dot:${palette.mapLabel}:6`,
    'symbol-sort-key': ['-', 0, POPULATION],
  };
  const names = { type: 'symbol', layout, paint: lettering(palette) } as const;
  const bigEnough: Expression = ['>=', POPULATION, ['step', ['zoom'], 100_000, 6, 15_000, 7, 5000, 8, 1500, 9, 0]];
  return [
    { ...names, id: 'towns', source: 'towns', minzoom: TOWN_ZOOM, filter: ['all', bigEnough, ['<', POPULATION, CITY]] },
    {
      id: 'shields',
      type: 'symbol',
      source: 'highways',
      minzoom: 4,
      maxzoom: ZOOM.streets,
      layout: shields(['concat', 'shield:', ['get', 'country'], ':', ['get', 'number']]),
    },
    {
      ...names,
      id: 'far-cities',
      source: 'outlines',
      'source-layer': 'outlines',
      maxzoom: TOWN_ZOOM,
      filter: ['all', ofKind('city'), bigEnough],
    },
    {
      ...names,
      id: 'cities',
      source: 'towns',
      minzoom: TOWN_ZOOM,
      filter: ['>=', POPULATION, CITY],
      // A city keeps its name beside a pin that stands on it.
      layout: { ...layout, 'text-font': [FONTS.strong], 'text-size': 15, 'icon-optional': true },
      paint: { ...names.paint, 'text-color': palette.ink },
    },
    {
      id: 'taken',
      type: 'symbol',
      source: 'taken',
      layout: {
        'icon-image': ['get', 'image'],
        'icon-anchor': 'top-left',
        'icon-offset': ['array', 'number', 2, ['get', 'offset']],
        'icon-allow-overlap': true,
        'icon-padding': 0,
      },
    },
  ];
}
