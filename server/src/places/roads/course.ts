import { EARTH_RADIUS_KM, radians, type Point, type Position } from '@tds/contract';
import { pointOf } from './file';

type Vector = [x: number, y: number, z: number];

/** A piece of a great circle, so that 180° and the poles are like anywhere else. */
interface Leg {
  start: Vector;
  /** The direction in which it leaves its start. */
  ahead: Vector;
  fromKm: number;
  toKm: number;
}

/** A line that can be measured along. A course of one point has one leg of no length. */
export interface Course {
  legs: Leg[];
  km: number;
}

/** Where a course comes nearest to a point. */
export interface Passing {
  alongKm: number;
  offKm: number;
}

/** Two passings within a metre are equally near, so that there and back again gives the first. */
export const SAME_KM = 0.001;

const dot = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
const degrees = (angle: number): number => (angle * 180) / Math.PI;

/** On a globe of radius 1. */
export function onGlobe({ lat, lng }: Point): Vector {
  const width = Math.cos(radians(lat));
  return [width * Math.cos(radians(lng)), width * Math.sin(radians(lng)), Math.sin(radians(lat))];
}

function mix(a: Vector, ofA: number, b: Vector, ofB: number): Vector {
  return [a[0] * ofA + b[0] * ofB, a[1] * ofA + b[1] * ofB, a[2] * ofA + b[2] * ofB];
}

function chord(a: Vector, b: Vector): number {
  return Math.sqrt((a[0] - b[0]) * (a[0] - b[0]) + (a[1] - b[1]) * (a[1] - b[1]) + (a[2] - b[2]) * (a[2] - b[2]));
}

function kmBetween(a: Vector, b: Vector): number {
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chord(a, b) / 2));
}

/** Towards the same point or the opposite one, every direction is as good as east. */
function direction(start: Vector, end: Vector): Vector {
  const towards = mix(end, 1, start, -dot(start, end));
  const ahead: Vector = dot(towards, towards) > 1e-18 ? towards : [-start[1], start[0], 0];
  return mix(ahead, 1 / Math.sqrt(dot(ahead, ahead)), start, 0);
}

export function courseThrough(points: Point[]): Course {
  const vectors = points.map(onGlobe);
  let km = 0;
  const legs = (vectors.length > 1 ? vectors.slice(1) : vectors).map((end, at): Leg => {
    const [start, fromKm] = [vectors[at]!, km];
    km += kmBetween(start, end);
    return { start, ahead: direction(start, end), fromKm, toKm: km };
  });
  return { legs, km };
}

export function courseOf(path: Position[]): Course {
  return courseThrough(path.map(pointOf));
}

/** The position of the first leg that reaches `km`, or one past the last. */
function legAt({ legs }: Course, km: number): number {
  let low = 0;
  for (let high = legs.length; low < high;) {
    const middle = (low + high) >>> 1;
    if (legs[middle]!.toKm < km) low = middle + 1;
    else high = middle;
  }
  return low;
}

function vectorAt({ start, ahead, fromKm }: Leg, km: number): Vector {
  const angle = (km - fromKm) / EARTH_RADIUS_KM;
  return mix(start, Math.cos(angle), ahead, Math.sin(angle));
}

/** Beyond an end of the course, it gives that end. */
export function pointAlong(course: Course, km: number): Point {
  const within = Math.max(0, Math.min(course.km, km));
  const [x, y, z] = vectorAt(course.legs[legAt(course, within)]!, within);
  return { lat: degrees(Math.atan2(z, Math.sqrt(x * x + y * y))), lng: degrees(Math.atan2(y, x)) };
}

function passingOn(leg: Leg, target: Vector): Passing {
  const abreastKm = EARTH_RADIUS_KM * Math.atan2(dot(target, leg.ahead), dot(target, leg.start));
  const alongKm = Math.min(leg.toKm, leg.fromKm + Math.max(0, abreastKm));
  return { alongKm, offKm: kmBetween(vectorAt(leg, alongKm), target) };
}

/** Undefined if the course stays farther off than `reachKm`. */
export function passing(course: Course, point: Point, reachKm: number): Passing | undefined {
  const target = onGlobe(point);
  let nearest: Passing | undefined;
  for (let at = 0; at < course.legs.length;) {
    const leg = course.legs[at++]!;
    const toBeatKm = nearest ? nearest.offKm - SAME_KM : reachKm;
    // From 500 km away, a course needs 475 km to come within 25. The legs before that are skipped.
    const soonestKm = leg.fromKm + EARTH_RADIUS_KM * chord(leg.start, target) - toBeatKm;
    if (soonestKm > leg.toKm) at = legAt(course, soonestKm);
    else if (soonestKm <= leg.fromKm || dot(target, leg.ahead) > 0) {
      const found = passingOn(leg, target);
      if (found.offKm <= toBeatKm) nearest = found;
    }
  }
  return nearest;
}
