import { DAY, ERASURE_DAYS } from '@tds/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { testProviders } from '../../../../testing/providers';
import { addPhoto, befriend, findInTables, heardBy, hostActivity, report, say, STOP } from '../../../../testing/safety';
import { openSession } from '../../../model/accounts/sign-in';

const server = testServer({ env: { MODERATOR_EMAILS: 'mod@example.com,zebra@icloud.com' } });
const providers = testProviders(server);
const drivers = (...names) => Promise.all(names.map((displayName) => server.driver({ displayName, at: STOP })));

const tablesHolding = (text) => findInTables(server.world.db, text);

test('deletion signs out, hides the profile, cancels hosted activities and frees places, all at once', async () => {
  const [ann, bo] = await drivers('Annika', 'Bo');
  const photoUrl = await addPhoto(ann);
  await befriend(ann, bo);
  const hosted = await hostActivity(ann, [bo]);
  const joined = await hostActivity(bo, [ann]);
  const socket = await ann.connect();
  expect(await tablesHolding(ann.id)).toContain('locations');
  expect((await ann.delete('/me')).status).toBe(202);

  expect((await ann.get('/me')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
  expect((await fetch(photoUrl)).status).toBe(404);
  expect(await tablesHolding(ann.id)).not.toContain('locations');
  expect((await bo.get(`/users/${ann.id}`)).status).toBe(404);
  expect((await bo.get('/friends')).body.friends).toEqual([]);
  const cancelled = await bo.get(`/activities/${hosted.id}`);
  expect(cancelled.body.state).toBe('cancelled');
  expect(cancelled.text).not.toContain('Annika');
  expect((await bo.get('/notices')).body.notices).toContainEqual(
    expect.objectContaining({ kind: 'activity_cancelled', activityId: hosted.id }),
  );
  expect((await bo.get(`/activities/${joined.id}`)).body.participantCount).toBe(1);
  expect((await openSession(server.world, ann.email)).user).toMatchObject({ status: 'active', profileComplete: false });
});

test('after the job, no table holds the id, name, address or words of a driver who used everything', async () => {
  const zebra = await server.driver({ email: 'zebra@icloud.com', displayName: 'Zebra', bio: 'Zebra bio', at: STOP });
  const moderator = await server.driver({ email: 'mod@example.com' });
  const [friend, former, asked, blocked, blocker] = await drivers('Friend', 'Former', 'Asked', 'Blocked', 'Blocker');
  await addPhoto(zebra);
  const { refreshToken } = await providers.signIn('apple', { sub: 'zebra-apple', email: zebra.email });
  await providers.signIn('google', { sub: 'zebra-google', email: zebra.email, hd: 'icloud.com' });
  await server.visitor.post('/auth/email', { email: zebra.email });
  const direct = await say(zebra, await befriend(zebra, friend), 'Zebra direct');
  await (await zebra.connect()).emitWithAck('call:invite', { calleeId: friend.id, media: 'audio' });
  await say(former, await befriend(zebra, former), 'Hello Zebra');
  await zebra.delete(`/friends/${former.id}`);
  await zebra.post('/friend-requests', { toId: asked.id });
  await zebra.post('/blocks', { userId: blocked.id });
  await blocker.post('/blocks', { userId: zebra.id });
  const hosted = await hostActivity(zebra, [friend, asked], {
    title: 'Zebra meal',
    description: 'Zebra cooks',
    placeLabel: 'Zebra lot',
  });
  await zebra.delete(`/activities/${hosted.id}/participants/${asked.id}`);
  const joined = await hostActivity(friend, [zebra]);
  await say(zebra, joined.chatGroupId, 'Zebra in a group');
  await say(friend, joined.chatGroupId, 'These words stay');
  await zebra.patch(`/activities/${hosted.id}`, { title: 'Zebra feast', meetingNote: 'Zebra truck' });
  const [stranger] = await drivers('Stranger');
  for (const path of ['/me/link', `/activities/${hosted.id}/link`])
    await stranger.post('/links/open', { key: (await zebra.post(path)).body.key });
  await zebra.post('/links/open', { key: (await friend.post(`/activities/${joined.id}/link`)).body.key });
  await hostActivity(stranger, [zebra], { audience: 'ask' });
  await zebra.delete('/me/publications/zebra-draft');
  await zebra.post('/plans', { places: [STOP], from: '2027-01-06', to: '2027-01-19' });
  await hostActivity(stranger);
  await server.runJobs();
  await report(zebra, 'user', friend.id, 'Zebra complains');
  await report(friend, 'message', direct.id);
  await report(friend, 'activity', hosted.id);
  await zebra.post(`/moderation/reports/${(await report(friend, 'user', asked.id)).body.id}/dismiss`);
  const erasedAtOnce = ['links', 'locations', 'photos', 'plan_notices', 'plans', 'sessions'];
  expect(await tablesHolding(zebra.id)).toEqual(expect.arrayContaining([...erasedAtOnce, 'activity_standings']));
  const filed = await report(friend, 'user', zebra.id);
  for (const verdict of ['remove', 'suspend']) await moderator.post(`/moderation/reports/${filed.body.id}/${verdict}`);
  const withWords =
    'activities blocks closed_chats friendships messages notices reports sign_in_mails users withdrawn_publications';
  expect(await tablesHolding('zebra')).toEqual(withWords.split(' '));
  expect(await tablesHolding(zebra.id)).toEqual(
    expect.arrayContaining(['apple_tokens', 'blocked_identities', 'call_sessions', 'identities', 'removed_bios']),
  );
  await zebra.delete('/me');
  expect((await tablesHolding(zebra.id)).filter((table) => erasedAtOnce.includes(table))).toEqual([]);

  const request = server.world.db.selectFrom('deletionRequests').selectAll().where('userId', '=', zebra.id);
  server.advance(ERASURE_DAYS * DAY - 1);
  await server.runJobs();
  expect((await request.executeTakeFirst()).completedAt).toBeNull();
  server.advance(1);
  await server.runJobs();
  expect((await request.executeTakeFirst()).completedAt).toEqual(server.time);
  expect(await tablesHolding('zebra')).toEqual([]);
  expect(await tablesHolding(zebra.id)).toEqual(['deletion_requests']);
  expect(providers.revoked).toEqual([refreshToken]);
  expect(await tablesHolding('These words stay')).toEqual(['messages']);
  expect((await friend.get('/conversations')).status).toBe(200);
});

test("the erasure takes a cancelled activity off its guest's phone", async () => {
  const [host, guest] = await drivers('Host', 'Guest');
  const { id } = await hostActivity(host, [guest]);
  await host.delete('/me');
  server.advance(ERASURE_DAYS * DAY);
  expect((await guest.get('/me/replica')).text).toContain(id);
  expect(await heardBy(guest, server.runJobs)).toContain('replica:changed');
  expect((await guest.get('/me/replica')).text).not.toContain(id);
});

test('the rows of every table follow their driver by a foreign key, but for these', async () => {
  const { rows } = await sql<any>`
    with recursive follower (id) as (
      select 'users'::regclass::oid
      union select conrelid from pg_constraint join follower on id = confrelid where confdeltype in ('c', 'n')
    )
    select relname as name from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace
      and relname not like 'kysely%' and oid not in (select id from follower)`.execute(server.world.db);
  const impersonal = ['activity_tiles', 'identity_key', 'plan_queue', 'spent_nonces', 'stop_sources', 'stops'];
  const handledByName = ['deletion_requests', 'sign_in_mails', 'suspensions'];
  expect(rows.map(({ name }) => name).sort()).toEqual([...impersonal, ...handledByName].sort());
});

test('a driver with more friends than PostgreSQL has locks can still delete the account', async () => {
  const [star] = await drivers('Star');
  const fans = sql`(select ('fan-' || n) collate "C" as fan from generate_series(1, 20000) n) fans`;
  const { db } = server.world;
  await sql`insert into users (id, created_at) select fan, now() from ${fans}`.execute(db);
  await sql`insert into friendships select least(fan, ${star.id}), greatest(fan, ${star.id}), now() from ${fans}`.execute(
    db,
  );
  expect((await star.delete('/me')).status).toBe(202);
  expect(await tablesHolding(star.id)).not.toContain('friendships');
});
