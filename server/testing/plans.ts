import { expect } from 'vitest';
import { CHICAGO, DENVER } from './activities';

/** From the Tuesday to the Thursday after the harness's clock starts. */
export const runFields = (fields?) => ({ places: [CHICAGO, DENVER], from: '2027-01-12', to: '2027-01-14', ...fields });

/** The plan, with `list()` for its activities and suggestions. */
export async function planRun(driver, fields?) {
  const answer = await driver.post('/plans', runFields(fields));
  expect(answer.status, answer.text).toBe(200);
  return { ...answer.body, list: async () => (await driver.get(`/plans/${answer.body.id}/activities`)).body };
}

export const planNotices = async (driver) =>
  (await driver.get('/notices')).body.notices.filter(({ kind }) => kind === 'activity_on_plan');

export const heldRuns = async (driver) => (await driver.get('/me/replica')).body.changed.plans ?? {};

/** Lets the matching finish first, which would otherwise hold some of the rows. */
export async function clearRoads(server) {
  await server.runJobs();
  for (const table of ['plans', 'activities']) await server.world.db.deleteFrom(table).execute();
}
