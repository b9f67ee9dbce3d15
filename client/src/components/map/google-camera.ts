import type { Point } from '@tds/contract';
import type { Camera, LatLng } from 'react-native-maps';
import { middleOf, viewAround, type Frame, type MapView } from '@/utils/map-view';

/** What padding always leaves of the map. */
const LEAST_ROOM = 96;

export const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });
export const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

/** Google's world is half as wide as ours at each level. */
export const googleZoom = (zoom: number): number => zoom + 1;

/** Padding lifts Google's logo above what covers the map's lower edge. */
export function paddedFrame(frame: Frame): Frame {
  return { ...frame, top: 0, bottom: Math.round(Math.max(0, Math.min(frame.bottom, frame.height - LEAST_ROOM))) };
}

/** Google's camera points at the middle of what the padding leaves. */
export function toCamera(view: MapView, padded: Frame): Camera {
  return { center: toLatLng(middleOf(view, padded)), zoom: googleZoom(view.zoom), heading: 0, pitch: 0 };
}

export function toView({ center, zoom = 0 }: Camera, padded: Frame): MapView {
  return viewAround(toPoint(center), zoom - googleZoom(0), padded);
}
