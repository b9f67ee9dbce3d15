import { changesSince, emptyReplica, tagsOf, withChanges } from '@tds/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';

const server = testServer();

async function setBio(driver, bio, intent) {
  const headers = { authorization: `Bearer ${driver.token}`, intent };
  const answer = await fetch(`${server.url}/me`, { method: 'PUT', headers, body: JSON.stringify({ bio }) });
  return (await answer.json()).code ?? 'ok';
}

const settle = async (driver, number) =>
  (await driver.post('/me/intents/settle', { subject: 'bio', number })).body.done;
const bioOf = async (driver) => (await driver.get('/me')).body.bio;

test('a repeated or late intent changes nothing, and each device counts for itself', async () => {
  const driver = await server.driver();
  const outcomes = [
    await setBio(driver, 'Two', 'bio 2'),
    await setBio(driver, 'Again', 'bio 2'),
    await setBio(driver, 'One', 'bio 1'),
  ];
  expect([outcomes, await bioOf(driver), await settle(driver, 2)]).toEqual([
    ['ok', 'already_done', 'intent_outdated'],
    'Two',
    true,
  ]);
  expect(await setBio(await server.driver({ email: driver.email }), 'Other', 'bio 1')).toBe('ok');
});

test('a refused intent is not done, and a header that cannot be read is refused', async () => {
  const driver = await server.driver();
  expect([await setBio(driver, 'x'.repeat(301), 'bio 1'), await settle(driver, 1)]).toEqual(['invalid_input', false]);
  for (const header of ['bio', 'bio 1.5', 'bio -1', '<b> 1'])
    expect(await setBio(driver, 'Hi', header)).toBe('invalid_input');
  expect(await bioOf(driver)).toBe('');
});

test('settling that races its intent tells the truth', async () => {
  const driver = await server.driver();
  for (let number = 1; number <= 30; number++) {
    const racers = [() => setBio(driver, `${number}`, `bio ${number}`), () => settle(driver, number)];
    const results = await Promise.all((number % 2 ? racers : racers.toReversed()).map((run) => run()));
    expect(results.includes(true)).toBe((await bioOf(driver)) === `${number}`);
  }
});

test('any held replica becomes the current one through the changes that its tags call for', async () => {
  const me = (await (await server.driver()).get('/me')).body;
  const entries = fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.record({ revision: fc.nat(2) }));
  const replica = fc.record({
    activities: entries,
    transcripts: entries,
    notices: fc.array(fc.nat(1), { maxLength: 2 }),
  });
  const converges = fc.property(replica, replica, (...parts) => {
    const [held, current] = parts.map((part) => ({ ...emptyReplica(me), ...part }));
    expect(withChanges(held, changesSince(tagsOf(held), current))).toEqual(current);
    expect(changesSince(tagsOf(current), current)).toEqual({ changed: {}, outdated: [] });
  });
  fc.assert(converges, { seed: 1, numRuns: 300 });
});
