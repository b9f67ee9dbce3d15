import type { Point } from '@tds/contract';
import type { LatLng, Region } from 'react-native-maps';
import { areaAround, centreOf, widthOf, type Area } from '@/utils/map-area';

/** The map takes a region by its corners, and those of the whole world would meet. */
const WIDEST = 359;

export const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });
export const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

export function toRegion(area: Area): Region {
  const longitudeDelta = Math.min(widthOf(area), WIDEST);
  return { ...toLatLng(centreOf(area)), latitudeDelta: area[3] - area[1], longitudeDelta };
}

export function toArea(region: Region): Area {
  // Android reports a negative width across 180°.
  const width = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return areaAround(toPoint(region), region.latitudeDelta, width);
}
