import { PLACE_LABEL_LENGTH, type Point } from '@tds/contract';
import { roadName } from '../../places/stops/road-names';
import { brandAmong, chainCalled, signWords } from '../../places/stops/signs';
import { KIND_NAMES, labelOfStop, type StopRecord } from '../../places/stops/stop';
import { townsOfStop } from './town';

/** What a file says of one stop or exit, in its own words. */
export interface Entry extends Partial<Record<'name' | 'brand' | 'ref' | 'road' | 'town', string>> {
  kind: StopRecord['kind'];
}

/** Why something was left out. It reads on from a count: "3 without coordinates". */
export type Skip = string;

export const NO_COORDINATES: Skip = 'without coordinates';
export const NOT_DEGREES: Skip = 'with coordinates that are not latitude and longitude in degrees';
export const NO_NUMBER: Skip = 'that are exits without a number';

/** What a reader hands its findings to. */
export interface Sink {
  take(entry: Entry | Skip, point: Point | Skip): void;
  /** What the format's licence asks for. */
  credit(text: string): void;
  /** How far the current pass over the file has come, from 0 to 1. */
  progress(share: number, pass?: string): void;
}

const NUMBER_IN_NAME = / ?# ?(\d+)/;
/** Anything longer is a key in somebody's database, and on no sign. */
const ON_A_SIGN = /^[a-z]?\d{1,5}(?:[-/;a-z][-/;a-z\d]{0,8})?$/i;
/** What surveys, the US DOT's among them, write where a site has no name. */
const NO_NAME = /^(unknown|unnamed|no name)$|rest stop or truck facility/i;
const LONGEST_TEXT = 200;

function tidy(text = ''): string {
  return text
    .slice(0, LONGEST_TEXT)
    .normalize('NFC')
    .replace(/[^\P{Cf}\p{Join_Control}]|\p{Cs}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** A spreadsheet may have made "1,035.00" of store 1035. */
function numberOf(text: string): string | null {
  const plain = text.replace(/^(?:#|no\.?|exit|')|[.,]0{1,2}$|[ ,.'’](?=\d{3}\b)| /gi, '');
  return ON_A_SIGN.test(plain) ? plain.toUpperCase().replaceAll(';', '/') : null;
}

function signOf({ kind, name = '', brand = '' }: Entry): Pick<StopRecord, 'name' | 'brand'> {
  if (kind === 'exit') return { name: KIND_NAMES.exit, brand: null };
  if (NO_NAME.test(name)) return { name: KIND_NAMES[kind], brand: name };
  const chain = chainCalled(name) ?? chainCalled(brand);
  if (!chain) return { name: name || brand || KIND_NAMES[kind], brand: brand || null };
  if (!name || chainCalled(name)) return { name: chain, brand: chain };
  return { name: brandAmong(signWords(name)) ? name : `${chain} ${name}`, brand: chain };
}

export function recordOf(entry: Entry, point: Point): StopRecord | Skip {
  // What a list has where nobody looked the place up.
  if (point.lat === 0 && point.lng === 0) return NO_COORDINATES;
  const name = tidy(entry.name);
  const ref = numberOf(NUMBER_IN_NAME.exec(name)?.[1] ?? tidy(entry.ref));
  if (entry.kind === 'exit' && !ref) return NO_NUMBER;
  const record: StopRecord = {
    kind: entry.kind,
    ...signOf({ kind: entry.kind, name: name.replace(NUMBER_IN_NAME, '').trim(), brand: tidy(entry.brand) }),
    ref,
    road: roadName(tidy(entry.road)) || null,
    ...townsOfStop(point, tidy(entry.town)),
    lat: point.lat,
    lng: point.lng,
  };
  const over = labelOfStop(record).length - PLACE_LABEL_LENGTH.max;
  return over > 0 ? { ...record, name: `${tidy(record.name.slice(0, -over - 1)) || record.name}…` } : record;
}
