import { AT_STOP_KM, haversineKm } from '@tds/contract';
import { boxAround, treeOf } from '../geometry';
import { inTurns } from './in-turns';
import { roadKeys } from './road-names';
import { isChain, signKey } from './signs';
import type { StopRecord } from './stop';

/** An exit has a ramp in each direction. */
const ONE_EXIT_KM = 3;
/** Nearer than the rest area across the highway. */
const ONE_LOT_KM = 0.06;

type Sourced = StopRecord & { sourceId: string };

function sameSign(a: StopRecord, b: StopRecord): boolean {
  return (isChain(a.brand) && a.brand === b.brand) || signKey(a.name) === signKey(b.name);
}

function areOne(a: Sourced, b: Sourced, km: number): boolean {
  if (a.kind === 'exit' || b.kind === 'exit')
    return a.kind === b.kind && a.ref === b.ref && roadKeys(a.road).some((key) => roadKeys(b.road).includes(key));
  const sellFuel = [a, b].filter(({ kind }) => kind === 'fuel').length;
  if (a.sourceId !== b.sourceId) return sameSign(a, b) || (sellFuel === 0 && km <= ONE_LOT_KM);
  // A source that lists two numbers means two stores, and it gives one name to the rest areas of both directions.
  return !(a.ref && b.ref && a.ref !== b.ref) && (sellFuel > 0 || km <= ONE_LOT_KM) && sameSign(a, b);
}

/** One record for each real stop. One that has the number on the sign is kept ahead of one that lacks it. */
export async function mergeStops<S extends Sourced>(records: S[]): Promise<S[]> {
  const ordered = [...records.filter(({ ref }) => ref), ...records.filter(({ ref }) => !ref)];
  const tree = treeOf(ordered);
  const kept = new Uint8Array(ordered.length);
  await inTurns(ordered, (record, at) => {
    const reach = record.kind === 'exit' ? ONE_EXIT_KM : AT_STOP_KM;
    const isTwin = (other: S): boolean => {
      const km = haversineKm(record, other);
      return km <= reach && areOne(record, other, km);
    };
    if (!tree.range(...boxAround(record, reach)).some((other) => kept[other] && isTwin(ordered[other]!))) kept[at] = 1;
  });
  return ordered.filter((_, at) => kept[at]);
}
