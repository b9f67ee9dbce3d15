import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export interface Range {
  readonly min: number;
  readonly max: number;
}

/** Room for the longest emoji sequences, while one letter under a tower of accents is refused. */
const UNITS_PER_CHARACTER = 16;

/** Control characters and halves of surrogate pairs, which PostgreSQL or UTF-8 cannot hold. */
const UNSTORABLE = /[^\P{Cc}\n\t]|\p{Cs}/u;
/** Spaces, format characters and fillers draw nothing, and neither does an accent or a variation selector alone. */
const VISIBLE = /[^\s\p{Cf}\p{Mn}\p{Me}\u115F\u1160\u2800\u3164\uFFA0]/u;
const LETTERS = /[\p{L}\p{Mc}]/gu;

/** Counts what a person sees as characters: an emoji is one. */
export function countCharacters(value: string): number {
  return countGraphemes(value.trim());
}

/** For the lower limit. What cannot be seen does not count, and letters that join into one shape, as in श्री, all do. */
function countVisible(value: string): number {
  const seen = Array.from(splitGraphemes(value), (character) => (VISIBLE.test(character) ? character : ' ')).join('');
  return Math.max(countCharacters(seen), seen.match(LETTERS)?.length ?? 0);
}

function bounded({ min, max }: Range, tidy: (value: string) => string): z.ZodString {
  const message = min > 0 ? `Use ${min} to ${max} characters` : `Use at most ${max} characters`;
  const longEnough = (value: string): boolean =>
    min > 1 ? countVisible(value) >= min : min === 0 || VISIBLE.test(value);
  const fits = (value: string): boolean => longEnough(value) && countCharacters(value) <= max;
  return z
    .string(message)
    .refine((value) => value.length <= max * UNITS_PER_CHARACTER, { message, abort: true })
    .overwrite((value) => tidy(value.normalize('NFC')).trim())
    .refine((value) => !UNSTORABLE.test(value), 'Remove the characters that cannot be shown')
    .refine(fits, message)
    .meta({ description: `${min} to ${max} characters as a person counts them, after trimming` });
}

/** Text for one line, such as a name: pasted line breaks and runs of spaces become one space. */
export function line(range: Range): z.ZodString {
  return bounded(range, (value) => value.replace(/\s+/g, ' '));
}

/** Text that keeps its line breaks. */
export function paragraph(range: Range): z.ZodString {
  return bounded(range, (value) => value.replace(/\r\n?/g, '\n'));
}
