import { haversineKm, type Point, type Position } from '@tds/contract';
import { around } from 'geokdbush';
import type KDBush from 'kdbush';
import createGraph, { type Graph } from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { treeOf } from '../geometry';
import { once } from '../once';
import { courseThrough, pointAlong } from './course';
import { positionOf, readRoadLines } from './file';

/** A kilometre across country counts as this many of highway. So a longer detour by highway does not help. */
const OFF_HIGHWAY = 1.5;
/** Where a way may join or leave the highways. */
const RAMPS = { most: 64, withinKm: 250 };
/** A map joins two points with a straight line, which over this distance stays close to the shortest one. */
const LONGEST_STEP_KM = 150;

interface Network {
  /** Each link holds its cost. */
  graph: Graph<Point, number>;
  points: Point[];
  tree: KDBush;
}

const idOf = ({ lat, lng }: Point): string => `${lat},${lng}`;
const toHundredths = (degrees: number): number => Math.round(degrees * 100) / 100;

const network = once((): Network => {
  const graph = createGraph<Point, number>();
  const points: Point[] = [];
  for (const line of readRoadLines())
    line.points.forEach((point, at) => {
      if (!graph.hasNode(idOf(point))) points.push(graph.addNode(idOf(point), point).data);
      const before = line.points[at - 1];
      if (before) graph.addLink(idOf(before), idOf(point), haversineKm(before, point));
    });
  return { graph, points, tree: treeOf(points) };
});

/** The points after `from`. The two places are part of the graph only while this runs. */
function cheapestWay(from: Point, to: Point): Point[] {
  const { graph, points, tree } = network();
  for (const [id, place] of Object.entries({ from, to })) {
    graph.addNode(id, place);
    for (const ramp of around(tree, place.lng, place.lat, RAMPS.most, RAMPS.withinKm).map((at) => points[at]!))
      graph.addLink(id, idOf(ramp), OFF_HIGHWAY * haversineKm(place, ramp));
  }
  graph.addLink('from', 'to', OFF_HIGHWAY * haversineKm(from, to));
  const lastToFirst = aStar(graph, {
    distance: (_from, _to, link) => link.data,
    heuristic: (node, goal) => haversineKm(node.data, goal.data),
  }).find('from', 'to');
  graph.removeNode('from');
  graph.removeNode('to');
  return lastToFirst
    .map((node) => node.data)
    .reverse()
    .slice(1);
}

/** The points after `from`: none if the two are the same. */
function inShortSteps(from: Point, to: Point): Point[] {
  const course = courseThrough([from, to]);
  const steps = Math.ceil(course.km / LONGEST_STEP_KM);
  return Array.from({ length: steps }, (_, step) => {
    if (step === steps - 1) return to;
    const { lat, lng } = pointAlong(course, ((step + 1) * course.km) / steps);
    return { lat: toHundredths(lat), lng: toHundredths(lng) };
  });
}

function filledIn(points: Point[], between: (from: Point, to: Point) => Point[]): Point[] {
  return points.flatMap((point, at) => (at === 0 ? point : between(points[at - 1]!, point)));
}

/** Through the places in order: over the built-in highways, and straight where they do not help or do not reach. */
export function wayThrough(places: Point[]): Position[] {
  return filledIn(filledIn(places, cheapestWay), inShortSteps).map(positionOf);
}
