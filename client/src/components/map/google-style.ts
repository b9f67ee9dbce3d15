import type { MapStyleElement } from 'react-native-maps';
import type { Palette } from '@/constants/theme';

const paint = (featureType: string, elementType: string, color: string): MapStyleElement => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

/** Muted, so that activities stand out. Lots and buildings share one type, and only their outlines tell them apart. */
export function googleStyle(palette: Palette): MapStyleElement[] {
  return [
    { elementType: 'labels.icon', stylers: [{ saturation: -100 }] },
    { featureType: 'road.highway', elementType: 'labels.icon', stylers: [{ saturation: 0 }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    paint('all', 'labels.text.fill', palette.mapLabel),
    paint('all', 'labels.text.stroke', palette.mapLand),
    paint('administrative', 'geometry.stroke', palette.mapBorder),
    paint('landscape.natural', 'geometry', palette.mapLand),
    paint('landscape.man_made', 'geometry.fill', palette.mapLot),
    paint('landscape.man_made', 'geometry.stroke', palette.mapBorder),
    paint('poi', 'geometry.fill', palette.mapBuilding),
    paint('poi.park', 'geometry.fill', palette.mapPark),
    paint('road', 'geometry', palette.mapRoad),
    paint('road.highway', 'geometry.fill', palette.mapHighway),
    paint('road.highway', 'geometry.stroke', palette.mapHighwayEdge),
    paint('water', 'geometry', palette.mapWater),
  ];
}
