/** Web Mercator, as both maps draw it. The app works out every view itself, so that it can draw on top of either. */
import { EARTH_RADIUS_KM, radians, type Point } from '@tds/contract';
import { areaBetween, centreOf, widthOf, wrapLongitude, type Area } from './map-area';

/** At zoom 0 the world is this many points wide, and each level doubles that. */
const WORLD = 512;
const LAST_LATITUDE = 85;

export const ZOOM = {
  min: 1,
  stops: 8,
  /** An hour's drive across a phone. */
  region: 8.4,
  /** From here on, the built-in highways would be drawn more than a few points off their true course. */
  streets: 9,
  lot: 15,
  max: 18,
};

export interface MapView {
  centre: Point;
  zoom: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The map's size, and how much of its upper and lower edge is covered. */
export interface Frame extends Size {
  top: number;
  bottom: number;
}

const perDegree = (zoom: number): number => (WORLD * 2 ** zoom) / 360;
const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most);
const northing = (lat: number): number =>
  Math.asinh(Math.tan(radians(clamp(lat, -LAST_LATITUDE, LAST_LATITUDE)))) / radians(1);
const latitudeOf = (north: number): number => Math.atan(Math.sinh(radians(north))) / radians(1);

export function kmPerPoint({ centre, zoom }: MapView): number {
  return (radians(EARTH_RADIUS_KM) * Math.cos(radians(centre.lat))) / perDegree(zoom);
}

export function pixelOf({ lat, lng }: Point, { centre, zoom }: MapView, { width, height }: Size): Pixel {
  return {
    x: width / 2 + wrapLongitude(lng - centre.lng) * perDegree(zoom),
    y: height / 2 - (northing(lat) - northing(centre.lat)) * perDegree(zoom),
  };
}

export function pointAt({ x, y }: Pixel, { centre, zoom }: MapView, { width, height }: Size): Point {
  return {
    lat: latitudeOf(northing(centre.lat) - (y - height / 2) / perDegree(zoom)),
    lng: wrapLongitude(centre.lng + (x - width / 2) / perDegree(zoom)),
  };
}

export function areaOf(view: MapView, size: Size): Area {
  const half = size.width / 2 / perDegree(view.zoom);
  const latitudeAt = (y: number): number => pointAt({ x: 0, y }, view, size).lat;
  return areaBetween(view.centre.lng - half, latitudeAt(size.height), view.centre.lng + half, latitudeAt(0));
}

/** Puts the point in the middle of what is not covered. */
export function viewAround(point: Point, wanted: number, frame: Frame): MapView {
  const zoom = clamp(wanted, ZOOM.min, ZOOM.max);
  const middle = { x: frame.width / 2, y: (frame.height + frame.bottom - frame.top) / 2 };
  return { centre: pointAt(middle, { centre: point, zoom }, frame), zoom };
}

/** The reverse of `viewAround`. */
export function middleOf(view: MapView, frame: Frame): Point {
  return pointAt({ x: frame.width / 2, y: (frame.height + frame.top - frame.bottom) / 2 }, view, frame);
}

/** Fits the area into what is not covered, `margin` points from each side. */
export function viewOf(area: Area, frame: Frame, margin = 0): MapView {
  const [south, north] = [northing(area[1]), northing(area[3])];
  const room = (points: number): number => Math.max(points, 24);
  const scale = Math.min(
    room(frame.width - 2 * margin) / widthOf(area),
    room(frame.height - frame.top - frame.bottom - 24) / (north - south),
  );
  const middle = { lat: latitudeOf((south + north) / 2), lng: centreOf(area).lng };
  return viewAround(middle, Math.min(Math.log2(scale / perDegree(0)), ZOOM.lot), frame);
}
