import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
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

test('calls gather while a statement is under way, but do not wait long for one that is stuck', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const batches = [];
  const echo = batched(async (_, words: string[]) => (batches.push(words) > 1 ? words : new Promise(() => {})));
  const calls = [];
  for (const word of ['stuck', 'a', 'b']) {
    calls.push(echo(db, word));
    await nextTurn().then(nextTurn);
  }
  expect(batches).toEqual([['stuck']]);
  vi.runAllTimers();
  expect(await Promise.all(calls.slice(1))).toEqual(['a', 'b']);
  expect(batches).toEqual([['stuck'], ['a', 'b']]);
});
