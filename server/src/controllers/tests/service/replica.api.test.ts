import { changesSince, emptyReplica, KEPT_SUBJECTS, tagsOf, withChanges } from '@tds/contract';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { block, drivers } from '../../../../testing/activities';
import { testServer } from '../../../../testing/harness';
import { befriend, hostActivity, say } from '../../../../testing/safety';
import { admit } from '../../../model/accounts/admission';
import { forgetOldIntents } from '../../../model/replica/intents';
import { catchUp } from '../../../model/replica/replica';
import { digest } from '../../../utils/secrets';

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

test('a session keeps only its latest subjects', async () => {
  const [driver, other] = await drivers(server, 2);
  await setBio(other, 'Hi', 'bio 1');
  await setBio(driver, 'Hi', 'bio 5000');
  const { db } = server.world;
  await sql`insert into intents select session_id, n, n, false from intents, generate_series(1, 1500) n where number = 5000`.execute(
    db,
  );
  await forgetOldIntents(server.world);
  const { rows } = await sql`select count(*)::int from intents group by session_id order by 1 desc limit 1`.execute(db);
  expect([rows, await settle(driver, 5000), await settle(other, 1)]).toEqual([[{ count: KEPT_SUBJECTS }], true, true]);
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

test('drivers who catch up together share their statements, and each gets what they would alone', async () => {
  const { world } = server;
  const all = await drivers(server, 5);
  const [host, blocker, blocked, friend, stranger] = all;
  const { chatGroupId } = await hostActivity(host, [blocker, blocked, friend]);
  for (const driver of [host, blocker, blocked, friend]) await say(driver, chatGroupId, driver.id);
  await befriend(friend, blocked);
  await block(blocker, blocked);
  const admitted = await Promise.all(all.map(({ token }) => admit(world, digest(token), 'driver')));
  let statements = 0;
  const db = world.db.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => (statements++, result),
  });
  const replicaOf = async (driver) => (await catchUp({ ...world, db }, driver, '', [])).changed;

  const together = await Promise.all(admitted.map(replicaOf));
  const shared = statements;
  for (const [at, driver] of admitted.entries()) expect(together[at]).toEqual(await replicaOf(driver));
  expect(shared).toBeLessThan((statements - shared) / 2);

  const readBy = (driver) => together[all.indexOf(driver)].transcripts?.[chatGroupId].messages.map(({ body }) => body);
  expect([blocker, blocked, friend, stranger].map(readBy)).toEqual([
    [host.id, blocker.id, friend.id],
    [host.id, blocked.id, friend.id],
    [host.id, blocker.id, blocked.id, friend.id],
    undefined,
  ]);
});

test("a chat's messages end where its row says, though more arrive between the catch-up's statements", async () => {
  const { world } = server;
  const [reader, writer] = await drivers(server, 2);
  const chat = await befriend(reader, writer);
  const db = world.db.withTables();
  db.executeQuery = (query) => say(writer, chat, 'One more').then(() => world.db.executeQuery(query));
  const { changed } = await catchUp({ ...world, db }, await admit(world, digest(reader.token), 'driver'), '', []);
  const [{ lastSeq }] = changed.chats.conversations;
  const stored = (await reader.get(`/conversations/${chat}/messages`)).body.messages;
  expect(stored.length).toBeGreaterThan(lastSeq);
  expect(changed.transcripts[chat].messages).toEqual(stored.slice(0, lastSeq));
});
