import { MOST_PLACES, type Place, type Point } from '@tds/contract';
import { Best } from '../best';
import { nearnessTo, type Atlas } from '../stops/atlas';
import { placeOfStop } from '../stops/stop';
import { stateCalled } from './states';
import { findTowns, placeOfTown } from './towns';

const HEADING = '(?: ?(?:[nsew]b?|(?:north|south|east|west)(?:bound)?))?';
const ROAD = String.raw`(?<letters>[a-z]{0,10}?) ?(?<road>\d{1,4})${HEADING}`;
const NUMBER = String.raw`(?<number>\d{1,4}(?: ?[a-d])?)(?: [b-d])*`;
const WHERE = '(?: (?:in |near )?(?<where>.+))?';
const FORMS = [
  `exit ?${NUMBER}(?: (?:on |of |off |at )?${ROAD})?`,
  `${ROAD} (?:at )?(?:(?:exit|ex|x) ?)?${NUMBER}`,
].map((form) => new RegExp(`^${form}${WHERE}$`));
/** The last ones say nothing about whose road it is. */
const ROAD_WORDS = new Map(Object.entries({ interstate: 'i', highway: '', hwy: '', route: '', rt: '', sr: '' }));

/** Enough to lead the exits next to it, and too little to put another state ahead. */
const EXACT = 1e-4;

export interface ExitTerms {
  /** "i83", "83" or nothing. */
  road: string;
  number: string;
  /** A state or a town, since numbers start again in each state. */
  where: string[];
}

/** "I-83 exit 48", "i83 48" or "exit 48 on I 83", any of them with a state or a town after it. */
export function readExit(words: string[]): ExitTerms | undefined {
  const typed = FORMS.map((form) => form.exec(words.join(' '))?.groups).find(Boolean);
  if (!typed) return undefined;
  const { letters = '', road = '', number = '', where } = typed;
  return {
    road: (ROAD_WORDS.get(letters) ?? letters) + road,
    number: number.replace(' ', ''),
    where: where?.split(' ') ?? [],
  };
}

/** The nearest first, and 48 itself ahead of 48A. An exit that we lack leads to the town, if one is named. */
export function findExits({ exits }: Atlas, { road, number, where }: ExitTerms, near?: Point): Place[] {
  const state = stateCalled(where);
  const [town] = state ? [] : findTowns(where, { fit: 'whole', near });
  const nearness = nearnessTo(exits, town ?? near);
  const best = new Best(MOST_PLACES);
  for (const at of exits.byNumber.whole(`${road} ${number}`)) {
    const { ref, region } = exits.records[at]!;
    if (!state || state.code === region) best.offer(at, nearness(at) + (ref?.toLowerCase() === number ? EXACT : 0));
  }
  const found = best.positions().map((at) => placeOfStop(exits.records[at]!));
  return found.length > 0 || !town ? found : [{ ...placeOfTown(town), insteadOf: `Exit ${number.toUpperCase()}` }];
}
