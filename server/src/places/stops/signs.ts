import { wordsOf } from '../spelling';

/** Model-written: brands whose every site serves trucks. */
// prettier-ignore
const CHAINS = [
  "Love's", 'Pilot Flying J', 'Pilot', 'Flying J', 'TA Petro', 'TA', 'Petro-Pass', 'Petro', 'Sapp Bros', 'Road Ranger',
  'ONE9', 'AMBEST', "Roady's", 'Mr. Fuel', 'Bosselman', 'AS 24',
];

/** Model-written: brands with truck lanes at some of their sites. */
// prettier-ignore
const MIXED_BRANDS = [
  'Kwik Trip', 'Kwik Star', 'QuikTrip', 'Speedway', "Casey's", 'Sheetz', 'Maverik', 'Circle K', 'RaceTrac', "Rutter's",
  'Town Pump', 'Cenex', 'Husky', 'Irving', 'Shell', 'Exxon', 'Esso', 'Chevron', 'Sunoco', 'Valero', 'Sinclair',
];

const OTHER_SPELLINGS: [RegExp, string][] = [
  [/\b(ta )?travel ?cent(er|re)s? of america\b|\bt a\b/, 'ta'],
  [/\bflying ?j(s|ay)?\b|\bfj\b/, 'flying j'],
  [/\blove( s)?\b/, 'loves'],
  [/\bsapp brothers\b/, 'sapp bros'],
  [/\bone (9|nine)\b/, 'one9'],
  [/\ba ?m best\b/, 'ambest'],
  [/\b(i|us) (?=\d)/g, '$1'],
];

/** Drivers and lists add or leave out these words as they please. */
// prettier-ignore
export const FILLERS = new Set([
  'travel', 'truck', 'trucks', 'truckstop', 'travelcenter', 'stop', 'stops', 'stopping', 'center', 'centers', 'centre',
  'plaza', 'station', 'store', 'country', 'express', 'dealer', 'diesel', 'gas', 'fuel', 'the', 'at', 'near', 'number',
]);

/** Each fuel stop is listed under this word too, since "truck" and "stop" are fillers. */
export const ANY_TRUCK_STOP = 'truckstops';

export const withoutFillers = (words: string[]): string[] => words.filter((word) => !FILLERS.has(word));

/** The words of a stop's name, with each chain spelled one way. */
export function signWords(text: string): string[] {
  const plain = OTHER_SPELLINGS.reduce((name, [other, usual]) => name.replace(other, usual), wordsOf(text).join(' '));
  return plain ? plain.split(' ') : [];
}

/** The same for "Pilot Travel Center" and "PILOT". */
export const signKey = (name: string): string => withoutFillers(signWords(name)).join(' ');

const CHAINS_BY_KEY = new Map(CHAINS.map((chain) => [signKey(chain), chain]));
const CHAIN_NAMES = new Set<string | null>(CHAINS);

export const isChain = (brand: string | null): boolean => CHAIN_NAMES.has(brand);

/** The chain that a name is and no more: not "Petro-Canada", nor "Pilot Knob Market". */
export const chainCalled = (name: string): string | undefined => CHAINS_BY_KEY.get(signKey(name));

const BRANDS = [...CHAINS, ...MIXED_BRANDS].map((brand) => ({ brand, key: ` ${signWords(brand).join(' ')} ` }));

/** The brand that the words mention, and the words around it. */
export function brandAmong(words: string[]): { brand: string; others: string[] } | undefined {
  const text = ` ${words.join(' ')} `;
  const found = BRANDS.find(({ key }) => text.includes(key));
  return found && { brand: found.brand, others: text.replace(found.key, ' ').split(' ').filter(Boolean) };
}
