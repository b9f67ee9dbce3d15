import { keysEqualTo, keysStartingWith, type Span } from '../sorted-keys';
import { inTurns } from './in-turns';

/** Gives the positions of the items that have a word. */
export interface WordIndex {
  whole(word: string): Int32Array;
  /** The words that start like this and go on. */
  longerThan(start: string): Int32Array;
}

export async function indexWords<T>(items: T[], wordsIn: (item: T) => string[]): Promise<WordIndex> {
  const lists = new Map<string, number[]>();
  await inTurns(items, (item, at) => {
    for (const word of new Set(wordsIn(item))) if (!lists.get(word)?.push(at)) lists.set(word, [at]);
  });
  // The lists lie end to end in the order of their words, so that all words with one start are one stretch.
  const words = [...lists.keys()].sort();
  const starts = [0];
  for (const word of words) starts.push(starts.at(-1)! + lists.get(word)!.length);
  const positions = new Int32Array(starts.at(-1)!);
  words.forEach((word, at) => positions.set(lists.get(word)!, starts[at]));
  const stretch = ([from, to]: Span): Int32Array => positions.subarray(starts[from], starts[to]);
  return {
    whole: (word) => stretch(keysEqualTo(words, word)),
    longerThan: (start) => stretch([keysEqualTo(words, start)[1], keysStartingWith(words, start)[1]]),
  };
}
