import { wordsOf } from '../../places/spelling';
import type { Entry } from './entry';

/** The headings of each field without case or punctuation, the surest first. GIS programs cut them to ten letters. */
const HEADINGS = {
  lat: [/^(gps)?lat(itude)?(dd|deg|degrees|n)?$/, /latitude/, /^(point)?y(coord)?$/],
  lng: [/^(gps)?(lng|lon|long|longitude)(dd|deg|degrees|e)?$/, /longitude/, /^(point)?x(coord)?$/],
  point: [/^(coordinates|coords|gps|lat(itude)?(lng|lon|long|longitude))$/],
  name: [
    /^name$/,
    /^(truck)?(stop|site|store|facility|location|business|place|station)name$/,
    /^(title|(truck)?stop|site)$/,
  ],
  brand: [/^(brand|chain)(name)?$/],
  ref: [/^(ref|number|no|store|(store|site)(number|num|no))$/],
  exit: [/^exit(number|num|no|ref)?$/],
  road: [/^(road|route|highway|hwy|interstate)(name|ro|route|number)?$/],
  town: [/^(addr)?(town|city|municipali(ty)?)$/],
  kind: [/^(kind|type|category)$/],
  spaces: [/spaces|spots|^numberof/],
};
const NEVER_A_NAME = /^(state|province|region|count(r?y)|source|addr|street|phone|web|url|note|comment|date)|id$/;

export type Columns = Partial<Record<keyof typeof HEADINGS, number>>;

const KIND_WORDS: [Entry['kind'], RegExp][] = [
  ['rest_area', /\brest\b|welcome|visitor|tourist|information|picnic/i],
  ['services', /\bservices\b|service (area|plaza)/i],
  ['parking', /parking|weigh|turn ?out|pull ?o(ut|ff)/i],
  ['fuel', /fuel|truck ?stop|travel (cent|plaza|stop)/i],
];

const plain = (heading: string): string => wordsOf(heading).join('');

export function findColumns(headings: string[]): Columns {
  const plains = headings.map(plain);
  const found = Object.entries(HEADINGS).map(([field, forms]) => [
    field,
    forms.map((form) => plains.findIndex((heading) => form.test(heading))).find((at) => at >= 0),
  ]);
  return Object.fromEntries(found);
}

/** For a list that heads its names with something like "NHS_Rest_S": the first column of words that is nothing else. */
export function guessNameColumn(headings: string[], columns: Columns, cells: string[]): number | undefined {
  if (columns.brand !== undefined) return undefined;
  const taken = Object.values(columns);
  const at = headings.findIndex(
    (heading, at) => !taken.includes(at) && !NEVER_A_NAME.test(plain(heading)) && /\p{L}{2}/u.test(cells[at] ?? ''),
  );
  return at < 0 ? undefined : at;
}

export function entryOfRow(columns: Columns, cells: string[]): Entry {
  const cell = (field: keyof Columns): string =>
    (cells[columns[field] ?? -1] ?? '').trim().replace(/^(#?n\/?a|null|none|nan|-+)$/i, '');
  const entry = { name: cell('name'), brand: cell('brand'), ref: cell('ref'), road: cell('road'), town: cell('town') };
  // A list of stops may also say which exit each is at.
  if (/^(exit|junction)$/i.test(cell('kind')) || (cell('exit') && !entry.name && !entry.brand))
    return { ...entry, kind: 'exit', ref: cell('exit') || entry.ref };
  const kindIn = (text: string): Entry['kind'] | undefined =>
    KIND_WORDS.find(([, form]) => form.test(text.replaceAll('_', ' ')))?.[0];
  const usual = columns.spaces === undefined || entry.brand ? 'fuel' : 'parking';
  return { ...entry, kind: kindIn(cell('kind')) ?? kindIn(entry.name) ?? usual };
}
