import type { Point } from '@tds/contract';
import type { RoadLine } from '../../src/places/roads/file';

/** The road between two towns, and the junctions on it by their share of its length. */
interface Leg {
  from: Point;
  to: Point;
  junctions: { share: number; point: Point }[];
}

function cross(from: Point, to: Point, other: Leg): number {
  return (to.lng - from.lng) * (other.to.lat - other.from.lat) - (to.lat - from.lat) * (other.to.lng - other.from.lng);
}

/** Not a finite number for legs that run side by side. */
function shareAtCrossing(leg: Leg, other: Leg): number {
  return cross(leg.from, other.from, other) / cross(leg.from, leg.to, other);
}

function joinIfCrossing(leg: Leg, other: Leg): void {
  const share = shareAtCrossing(leg, other);
  if (!(share > 0 && share < 1)) return;
  const otherShare = shareAtCrossing(other, leg);
  if (!(otherShare > 0 && otherShare < 1)) return;
  const { from, to } = leg;
  const point = { lat: from.lat + share * (to.lat - from.lat), lng: from.lng + share * (to.lng - from.lng) };
  leg.junctions.push({ share, point });
  other.junctions.push({ share: otherShare, point });
}

/** Lines that name the same town already meet. Two that cross between towns each get the point of the crossing. */
export function withJunctions(lines: RoadLine[]): RoadLine[] {
  const legsByLine = lines.map(({ points }) =>
    points.slice(1).map((to, at): Leg => ({ from: points[at]!, to, junctions: [] })),
  );
  const legs = legsByLine.flat();
  for (let first = 0; first < legs.length; first++)
    for (let second = first + 1; second < legs.length; second++) joinIfCrossing(legs[first]!, legs[second]!);
  const pointsAfterStart = ({ to, junctions }: Leg): Point[] => [
    ...junctions.sort((a, b) => a.share - b.share).map(({ point }) => point),
    to,
  ];
  return lines.map(({ ref, points }, at) => ({
    ref,
    points: [points[0]!, ...legsByLine[at]!.flatMap(pointsAfterStart)],
  }));
}
