/** What the browser's map draws from an operator's basemap, in Protomaps' tile schema 4. */
import type { ExpressionSpecification as Expression, LayerSpecification as Layer } from 'maplibre-gl';
import { FONTS, type Palette } from '@/constants/theme';
import { ZOOM } from '@/utils/map-view';
import { byZoom, lettering, ofKind, ROUND, shields } from './layers';

const GREEN = ['park', 'national_park', 'nature_reserve', 'forest', 'wood', 'golf_course', 'grass', 'cemetery'];
const LOTS = ['commercial', 'industrial', 'railway', 'aerodrome', 'hospital', 'school', 'university', 'other'];
const AREAS: Expression = ['==', ['geometry-type'], 'Polygon'];
const RAMP: Expression = ['==', ['get', 'kind_detail'], 'motorway_link'];

const from = (layer: string) => ({ source: 'streets', 'source-layer': layer, minzoom: ZOOM.streets });

function area(name: string, layer: string, colour: string, filter = AREAS): Layer {
  return { ...from(layer), id: `street-${name}`, type: 'fill', filter, paint: { 'fill-color': colour } };
}

function road(name: string, kind: string, colour: string, width: Expression): Layer {
  const paint = { 'line-color': colour, 'line-width': width };
  return { ...from('roads'), id: `street-${name}`, type: 'line', filter: ofKind(kind), layout: ROUND, paint };
}

/** They cover the built-in ground wherever the file reaches, which may be one state or one town. */
export function streetLayers(palette: Palette): Layer[] {
  const highway = (edge: number): Expression =>
    byZoom(9, ['case', RAMP, 0, 4 + edge], 13, ['case', RAMP, 2 + edge, 6 + edge], 18, [
      'case',
      RAMP,
      20 + edge,
      44 + edge,
    ]);
  return [
    area('earth', 'earth', palette.mapLand),
    area('parks', 'landuse', palette.mapPark, ofKind(...GREEN)),
    area('lots', 'landuse', palette.mapLot, ofKind(...LOTS)),
    area('water', 'water', palette.mapWater),
    {
      ...from('water'),
      id: 'street-rivers',
      type: 'line',
      filter: ofKind('river'),
      paint: { 'line-color': palette.mapWater, 'line-width': 2 },
    },
    area('buildings', 'buildings', palette.mapBuilding),
    road('minor', 'minor_road', palette.mapRoad, byZoom(11, 0.4, 14, 3, 18, 20)),
    road('major', 'major_road', palette.mapRoad, byZoom(9, 1, 14, 6, 18, 34)),
    road('highway-edges', 'highway', palette.mapHighwayEdge, highway(2)),
    road('highways', 'highway', palette.mapHighway, highway(0)),
    {
      ...from('roads'),
      id: 'street-names',
      type: 'symbol',
      minzoom: 13,
      filter: ofKind('major_road', 'minor_road'),
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'name'],
        'text-font': [FONTS.body],
        'text-size': 13,
        'text-padding': 12,
      },
      paint: lettering(palette),
    },
    {
      ...from('roads'),
      id: 'street-shields',
      type: 'symbol',
      filter: ['all', ['==', ['get', 'network'], 'US:I'], ['has', 'shield_text']],
      layout: {
        ...shields(['concat', 'shield:US:', ['get', 'shield_text']]),
        'icon-padding': 16,
        'symbol-spacing': 220,
      },
    },
  ];
}
