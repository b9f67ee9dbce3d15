import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createGate, unlessAbandoned } from './gate';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

test('however work arrives, little runs or waits at once, none waits long, and what is refused never runs', async () => {
  const limits = { atOnce: 2, mostWaiting: 3, longestWaitMs: 50 };
  const arrival = fc.record({ after: fc.nat(100), takes: fc.nat(80) });
  const bounded = fc.asyncProperty(fc.array(arrival, { maxLength: 30, size: 'max' }), async (arrivals) => {
    const gate = createGate(limits);
    let running = 0;
    const outcomes = arrivals.map(async ({ after, takes }) => {
      await pause(after);
      const outcome: any = { from: Date.now() };
      const work = async () => {
        Object.assign(outcome, { until: Date.now(), among: ++running });
        await pause(takes).then(() => running--);
      };
      await gate(work).catch(({ status }) => Object.assign(outcome, { until: Date.now(), status }));
      return outcome;
    });
    await vi.runAllTimersAsync();
    const all = await Promise.all(outcomes);
    for (const { from, until, among, status } of all) {
      expect(status).toBe(among ? undefined : 503);
      expect(among ?? 0).toBeLessThanOrEqual(limits.atOnce);
      expect(until - from).toBeLessThanOrEqual(limits.longestWaitMs);
      expect(all.filter((other) => other.from <= from && from < other.until).length).toBeLessThanOrEqual(
        limits.mostWaiting,
      );
    }
    expect(await gate(async () => 'free again')).toBe('free again');
  });
  await fc.assert(bounded, { seed: 5, numRuns: 40 });
});

test.each([
  [0, true, 1],
  [2000, false, 1],
  [2000, true, 0],
])('after a wait of %i ms, with its caller gone: %s, work runs %i times', async (wait, gone, runs) => {
  const work = vi.fn(async () => {});
  const wanted = unlessAbandoned(work, () => gone);
  vi.advanceTimersByTime(wait);
  await Promise.allSettled([wanted()]);
  expect(work).toHaveBeenCalledTimes(runs);
});
