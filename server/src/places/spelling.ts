/** Unicode decomposition leaves these letters whole. */
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
};

const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'saint',
    sankt: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    jct: 'junction',
    spgs: 'springs',
    hts: 'heights',
    twp: 'township',
    sgt: 'sergeant',
  }),
);
const DIRECTIONS = new Map(Object.entries({ n: 'north', e: 'east', s: 'south', w: 'west' }));

/** Lower-case words without accents or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’‘`ʻ]/gu, '')
    .replace(/[łøßđðþæœı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** One key for all spellings of a name. It has no spaces, so "La Salle" and "LaSalle" meet. */
export function keyOf(words: string[]): string {
  const spelledOut = (word: string, at: number): string | undefined =>
    at === 0 && words.length > 1 ? DIRECTIONS.get(word) : undefined;
  return words.map((word, at) => ABBREVIATIONS.get(word) ?? spelledOut(word, at) ?? word).join('');
}
