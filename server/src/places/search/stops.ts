import { haversineKm, MOST_PLACES, type Place, type Point } from '@tds/contract';
import { Best } from '../best';
import { boxAround } from '../geometry';
import { nearnessTo, type Atlas } from '../stops/atlas';
import { ANY_TRUCK_STOP, brandAmong, FILLERS, withoutFillers } from '../stops/signs';
import { placeOfStop } from '../stops/stop';
import { stateCalled } from './states';
import { findTowns } from './towns';

/** A stop goes by the name of a town this far away. */
export const STOP_TO_TOWN_KM = 25;
/** Namesakes of a typed town that are tried. */
const MOST_TOWNS = 3;

/** A stop's mark has a bit for each typed word that it has at all, the same again for its sign alone, and one more. */
const MOST_WORDS = 14;
const LAST_WORD_WHOLE = 1 << (2 * MOST_WORDS);

/** Nearness, which runs from -1 to 1, only orders stops of one rank. */
const RANKS = { allWords: 30, nearTypedTown: 20, lastWordBegun: 10 };

type Stops = Atlas['stops'];

/** The bit of each word, which is none for a word that may be left out. */
function bitsOf(words: string[]): number[] {
  const isFiller = (word: string, at: number): boolean => FILLERS.has(word) || (word === 'in' && at < words.length - 1);
  const allAre = words.every(isFiller);
  return words.map((word, at) => (allAre || !isFiller(word, at) ? 1 << at : 0));
}

const union = (bits: number[]): number => bits.reduce((all, bit) => all | bit, 0);

/** Fills `marks`. Gives the bits of the words that are on some stop's sign. */
function markStops({ marks, bySign, byTown }: Stops, words: string[], bits: number[]): number {
  let marked = 0;
  function mark(positions: Int32Array, bit: number): void {
    if (positions.length > 0) marked |= bit;
    for (let at = 0; at < positions.length; at++) marks[positions[at]!]! |= bit;
  }
  marks.fill(0);
  for (const [at, word] of words.entries()) {
    const [bit, isLast] = [bits[at]!, at === words.length - 1];
    if (!bit) continue;
    const onSign = bit | (bit << MOST_WORDS);
    const whole = union(bits.slice(at + 1)) ? 0 : LAST_WORD_WHOLE;
    mark(bySign.whole(word), onSign | whole);
    mark(byTown.whole(word), bit | whole);
    if (isLast) mark(bySign.longerThan(word), onSign);
    if (isLast) mark(byTown.longerThan(word), bit);
    const state = stateCalled(words.slice(at));
    if (state) mark(byTown.whole(state.code.toLowerCase()), union(bits.slice(at)) | LAST_WORD_WHOLE);
  }
  return marked >>> MOST_WORDS;
}

function offerThoseWithAll(stops: Stops, all: number, best: Best, near?: Point): void {
  const { marks } = stops;
  const nearness = nearnessTo(stops, near);
  for (let at = 0; at < marks.length; at++) {
    const mark = marks[at]!;
    if ((mark & all) !== all || !((mark >>> MOST_WORDS) & all)) continue;
    const score = (mark & LAST_WORD_WHOLE ? RANKS.allWords : RANKS.lastWordBegun) + nearness(at);
    if (score > best.floor) best.offer(at, score);
  }
}

function offerThoseNear(stops: Stops, sign: number, town: string[], best: Best, near?: Point): void {
  const { tree, marks, records } = stops;
  for (const [order, centre] of findTowns(town, { fit: 'whole', near }).slice(0, MOST_TOWNS).entries())
    for (const at of tree.range(...boxAround(centre, STOP_TO_TOWN_KM))) {
      if (((marks[at]! >>> MOST_WORDS) & sign) !== sign) continue;
      const share = haversineKm(centre, records[at]!) / STOP_TO_TOWN_KM;
      if (share <= 1) best.offer(at, RANKS.nearTypedTown - order - share);
    }
}

function stopsWith(stops: Stops, words: string[], near?: Point): number[] {
  if (words.length > MOST_WORDS || words.join('').length < 2) return [];
  const bits = bitsOf(words);
  const onSigns = markStops(stops, words, bits) & union(bits);
  if (!onSigns) return [];
  const best = new Best(MOST_PLACES);
  offerThoseWithAll(stops, union(bits), best, near);
  const trySplit = (sign: number, town: string[]): void => {
    if (sign && (sign & onSigns) === sign && sign !== union(bits)) offerThoseNear(stops, sign, town, best, near);
  };
  for (let cut = 1; cut < words.length; cut++) {
    trySplit(union(bits.slice(0, cut)), words.slice(cut));
    trySplit(union(bits.slice(cut)), words.slice(0, cut));
  }
  return best.positions();
}

/** What to try when the words find nothing as they stand. */
function* loosened(words: string[]): Generator<string> {
  const [text, last = ''] = [words.join(' '), words.at(-1)];
  const isHalfFiller = !FILLERS.has(last) && [...FILLERS].some((filler) => filler.startsWith(last));
  if (isHalfFiller && last.length > 2) yield words.slice(0, -1).join(' ');
  // Our list may lack the store's number.
  const lettered = words.filter((word) => !/^\d+$/.test(word));
  if (withoutFillers(brandAmong(lettered)?.others ?? []).length > 0) yield lettered.join(' ');
  // The company's name, whose stops have one half of it each.
  for (const half of ['pilot', 'flying j']) yield text.replace('pilot flying j', half);
  yield text.replace(/\btruck ?stops?\b/, ANY_TRUCK_STOP);
}

/** By any of the words on the sign, with or without a town or state before or after them. The nearest come first. */
export function findStops({ stops }: Atlas, words: string[], near?: Point): Place[] {
  for (const attempt of new Set([words.join(' '), ...loosened(words)])) {
    const found = stopsWith(stops, attempt.split(' '), near);
    if (found.length > 0) return found.map((at) => placeOfStop(stops.records[at]!));
  }
  return [];
}
