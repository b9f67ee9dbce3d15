import { haversineKm, type Place, type Point } from '@tds/contract';
import { gazetteer, regionOf, townAt, type Region } from '../gazetteer';
import { boxAround, boxOfAll } from '../geometry';
import { reachKm } from '../label';
import { wordsOf } from '../spelling';
import { stateCalled } from './states';
import { findTowns, placeOfTown, regionsCalled, type FoundTown, type TownTerms } from './towns';

/** A town, its state and its country. */
const MOST_TOWN_WORDS = 8;
const FIVE_DIGITS = /\b\d{5}\b/g;
/** At the start of an address, five digits are a house number. */
const ENDS_IN_ZIP_CODE = /(?:^|[\s,])\d{5}(?:-\d{4})?[\s,.]*(?:u\.?s\.?a?\.?|united states(?: of america)?)?$/i;
const LETTERED_POSTCODES: Record<string, RegExp> = {
  ca: /\b[a-z]\d[a-z][ -]?\d[a-z]\d\b/i,
  gb: /\b[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}\b/i,
  nl: /\b\d{4} ?(?![NS][EW]|US)[A-Z]{2}\b/,
};

/** A rural code's middle can be empty country, far from its town. Then the town is meant, and both are shown. */
function placeOfZipCode(code: string): Place {
  const [at, lat, lng] = gazetteer().zipCodes[code]!;
  const [town, middle] = [townAt(at), { lat, lng }];
  const place = placeOfTown(town);
  const named = { ...place, kind: 'postcode' as const, label: `${place.label} ${code}` };
  if (haversineKm(town, middle) > reachKm(town))
    return { ...named, bbox: boxOfAll([place.bbox, boxAround(middle, 1)]) };
  return { ...named, ...middle, bbox: boxAround(middle, reachKm(town)) };
}

/** The longest ending that names a town. After a street it needs a comma before it or a region after it. */
function townsAtEnd(text: string, terms: TownTerms): FoundTown[] {
  const parts = text.split(',').map((part) => wordsOf(part).filter((word) => !/^\d+$/.test(word)));
  const words = parts.flat();
  const partStarts = parts.map((_, at) => parts.slice(0, at).flat().length);
  const namesRegion = (from: number): boolean => regionsCalled(words.slice(from).join(''), true).size > 0;
  const endsInRegion = [1, 2, 3].some((length) => namesRegion(-length));
  for (let from = Math.max(0, words.length - MOST_TOWN_WORDS); from < words.length; from++) {
    // "Nowhere, Iowa" is not Iowa, Louisiana.
    if (from > 0 && stateCalled(words.slice(from))) break;
    const towns = endsInRegion || partStarts.includes(from) ? findTowns(words.slice(from), terms) : [];
    if (towns.length > 0) return towns;
  }
  return [];
}

/** The town of an address. A town that is named outweighs a ZIP code, which may be mistyped or another country's. */
export function findAddress(text: string, near?: Point): Place[] {
  const { zipCodes } = gazetteer();
  const code = text.match(FIVE_DIGITS)?.at(-1) ?? '';
  const [zipTown] = zipCodes[code] ?? [];
  const [country, postcode = ''] = Object.entries(LETTERED_POSTCODES).find(([, form]) => form.test(text)) ?? [];
  const zipRegion = zipTown === undefined ? undefined : regionOf(townAt(zipTown));
  const isLikely = (region: Region): boolean =>
    code ? region === zipRegion || region.countryCode !== 'us' : region.countryCode === country;

  const rest = text.replace(postcode, ' ');
  const onlyState = zipRegion && stateCalled(wordsOf(rest.replace(/[\d-]/g, '')))?.code === zipRegion.short;
  const towns = onlyState ? [] : townsAtEnd(rest, { fit: 'whole', near, isLikely });
  if (zipTown === undefined) return towns.map(placeOfTown);
  if (towns.some(({ at }) => at === zipTown)) return [placeOfZipCode(code)];
  const places = towns.map(placeOfTown);
  return ENDS_IN_ZIP_CODE.test(text) ? places.toSpliced(1, 0, placeOfZipCode(code)) : places;
}
