import {
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  toAsciiLowerCaseTransformer,
} from 'obscenity';
import { Refusal } from '../../utils/refusal';

const MESSAGE = 'Remove the offensive word';

// The lists are model-written. The library's own would refuse swearing, hundreds of towns, and a truck's retarder.
const WITHIN_WORDS = 'africoon chingchong faggot nigga nigger towelhead';
const WHOLE_WORDS = 'beaner chink dyke fag gook kike paki raghead retard retarded shemale spic wetback';
const INNOCENT = ['snigger', 'niggard', 'van dyke', 'spic and span', 'chink in', 'en retard', 'de retard', 'du retard'];
/** These pass when they are written as a name. */
const NAMES = /\b(Dykes?|Kike|Pakis?)\b/g;

const reading = { ...englishRecommendedTransformers, whitelistedTerms: INNOCENT };

const withinWords = new RegExpMatcher({
  ...reading,
  blacklistedTerms: WITHIN_WORDS.split(' ').map((word, id) => ({ id, pattern: parseRawPattern(word) })),
});

/** Digits and signs are not read as letters here: "row F46" is no slur, and a "!" ends a word. */
const wholeWords = new RegExpMatcher({
  ...reading,
  blacklistedTerms: WHOLE_WORDS.split(' ').map((word, id) => ({ id, pattern: parseRawPattern(`|${word}[s]|`) })),
  blacklistMatcherTransformers: [resolveConfusablesTransformer(), toAsciiLowerCaseTransformer()],
});

export function holdsSlur(text: string): boolean {
  const bare = text.normalize('NFKD').replace(/[\p{M}\p{Cf}]/gu, '');
  return withinWords.hasMatch(bare) || wholeWords.hasMatch(bare.replace(NAMES, ''));
}

/** Refuses text that strangers will read if it holds a slur, with an error at each field that does. */
export function assertDecent(fields: Record<string, string | null | undefined>): void {
  const faults = Object.entries(fields).flatMap(([name, text]) => (text && holdsSlur(text) ? [[name, MESSAGE]] : []));
  if (faults.length > 0) throw new Refusal('invalid_input', { message: MESSAGE, fields: Object.fromEntries(faults) });
}
