import type { MapStyleElement } from 'react-native-maps';
import type { Palette } from '@/constants/theme';

/** Greys, so that the only colour on the map is an activity. Roads and businesses keep their names. */
export function googleStyle(palette: Palette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: palette.mapLand }] },
    { elementType: 'labels.icon', stylers: [{ saturation: -100 }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.mapLabel }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.mapLand }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: palette.mapBorder }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.mapRoad }] },
    { featureType: 'road.highway', elementType: 'geometry.stroke', stylers: [{ color: palette.mapBorder }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.mapWater }] },
  ];
}
