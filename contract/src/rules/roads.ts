/** A highway in `roads.json`, which runs are planned over and the browser's map draws. */
export interface Road {
  /** "I-80" or "ON-401". */
  ref: string;
  /** What its shield shows. */
  number: string;
  country: 'US' | 'CA';
  /** Longitudes and latitudes in turn, in hundredths of a degree, each as the change from the point before. */
  lines: number[][];
}

export interface RoadsFile {
  roads: Road[];
}

export type Position = [lng: number, lat: number];

const STEPS_PER_DEGREE = 100;

export function packLine(line: Position[]): number[] {
  const steps = line.flat().map((degrees) => Math.round(degrees * STEPS_PER_DEGREE));
  return steps.map((step, at) => step - (steps[at - 2] ?? 0));
}

/** Two roads meet where they have a point in common. */
export function roadLines({ lines }: Road): Position[][] {
  return lines.map((changes) => {
    let [lng, lat] = [0, 0];
    return Array.from({ length: changes.length / 2 }, (_, at): Position => {
      lng += changes[2 * at]!;
      lat += changes[2 * at + 1]!;
      return [lng / STEPS_PER_DEGREE, lat / STEPS_PER_DEGREE];
    });
  });
}
