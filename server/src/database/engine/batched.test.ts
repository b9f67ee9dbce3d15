import fc from 'fast-check';
import { expect, test } from 'vitest';
import { batched } from './batched';

const [db, otherDb] = [{}, {}] as never[];

test('each caller gets their own result, however the calls fall into batches', async () => {
  const double = batched(async (_, numbers: number[]) => numbers.map((number) => 2 * number));
  await fc.assert(
    fc.asyncProperty(fc.array(fc.integer(), { maxLength: 500, size: 'max' }), async (numbers) => {
      expect(await Promise.all(numbers.map((number) => double(db, number)))).toEqual(numbers.map((one) => 2 * one));
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('only the calls of one turn on one connection share a batch, and a failure stays in its own', async () => {
  const batches = [];
  const echo = batched(async (_, words: string[]) => {
    batches.push(words);
    if (words.includes('fail')) throw new Error('Failed');
    return words;
  });
  const outcomes = await Promise.allSettled([echo(db, 'a'), echo(otherDb, 'b'), echo(db, 'fail')]);
  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'rejected']);
  expect(await echo(db, 'c')).toBe('c');
  expect(batches).toEqual([['a', 'fail'], ['b'], ['c']]);
});
