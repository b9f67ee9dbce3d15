import { expect, test } from 'vitest';
import { testServer } from '../../testing/harness';
import { heldPlans } from '../model/plans/held';
import { seed } from './demo/seed';

const server = testServer();

test(
  'each of the demo’s drivers has a run with several activities, and somewhere to host',
  { timeout: 120_000 },
  async () => {
    for (const { driver } of await seed(server.world)) {
      const [run] = Object.values((await heldPlans(server.world, driver)).plans);
      expect(run.places.map(({ label }) => label).join(' to ')).toMatch(
        /^(Chicago, IL to Denver, CO|Memphis, TN to Flagstaff, AZ)$/,
      );
      expect(run.activities.length).toBeGreaterThan(5);
      expect(run.suggestions.length).toBeGreaterThan(0);
    }
  },
);
