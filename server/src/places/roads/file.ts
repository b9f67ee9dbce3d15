import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { roadLines, type Point, type Position, type RoadsFile } from '@tds/contract';
import { BUILD_DIR } from '../../utils/paths';

export const ROADS_FILE = join(BUILD_DIR, 'roads.json');

/** One unbroken stretch of a highway. */
export interface RoadLine {
  ref: string;
  points: Point[];
}

export const pointOf = ([lng, lat]: Position): Point => ({ lat, lng });
export const positionOf = ({ lat, lng }: Point): Position => [lng, lat];

export function readRoadLines(): RoadLine[] {
  const { roads } = JSON.parse(readFileSync(ROADS_FILE, 'utf8')) as RoadsFile;
  return roads.flatMap((road) => roadLines(road).map((line) => ({ ref: road.ref, points: line.map(pointOf) })));
}
