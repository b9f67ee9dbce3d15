import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { httpClient } from '../../../../testing/harness';
import { freshDatabase } from '../../../../testing/postgres';
import { report } from '../../../../testing/safety';
import { openServer } from '../../../admin/open';
import { readSettings } from '../../../config/settings';
import { openInMemory } from '../../../database/engine/embedded';
import { migrate } from '../../../database/engine/migrate';
import { openPostgres } from '../../../database/engine/postgres';
import { identityHash, mailboxSpellings } from '../../../model/accounts/identities';
import { openSession } from '../../../model/accounts/sign-in';
import { createLogger } from '../../../utils/logger';
import { digest } from '../../../utils/secrets';

const address = fc.stringMatching(/^[ab.+]{1,6}@(gmail\.com|googlemail\.com|mail\.example)$/);
const GENERATED = [...new Set(fc.sample(address, { seed: 14, numRuns: 60 }))];
let server;
const as = (id) => httpClient(server.url, id);

// What the first release stored. Each account's session token is its id.
beforeAll(async () => {
  const postgres = inject('postgresUrl');
  const db = postgres ? openPostgres(await freshDatabase(postgres), createLogger('silent')) : await openInMemory();
  await migrate(db, '0005');
  const hashOf = (email) => identityHash({ db } as any, 'email', email);
  const named = { victim: 'victim@example.com', rude: 'r.ude+old@gmail.com', mod: 'mod@example.com' };
  for (const [id, email] of [...Object.entries(named), ...GENERATED.map((email) => [email, email])])
    await sql`with account as (insert into users (id, email, display_name, interests, visibility, created_at)
        values (${id}, ${email}, initcap(${id}), '{coffee}', 'all', '2020-01-01')),
      session as (insert into sessions values (${digest(id)}, ${id}, '2020-01-01'))
      insert into identities values (${await hashOf(email)}, ${id})`.execute(db);
  await sql`insert into suspensions values (${await hashOf('erased@example.com')}, 'case')`.execute(db);
  await sql`insert into blocks values ('victim', 'rude', now());
    insert into conversations (id, kind, user_a, user_b, last_seq) values ('chat', 'direct', 'rude', 'victim', 1);
    insert into messages values ('threat', 'chat', 1, 'rude', 'one', 'A threat', now());
    insert into reports values ('report', 'victim', 'rude', 'user', 'rude', 'Abuse', 'Rude', 'actioned', now());
    insert into moderation_actions values ('action', 'mod', 'remove', 'rude', 'report', now())`.execute(db);
  server = await openServer(readSettings({ PORT: '0', MODERATOR_EMAILS: named.mod }), { db });
});
afterAll(() => server.close());

test('each stored address has exactly the identities that a sign-in gives it', async () => {
  const stored = await server.world.db.selectFrom('identities').selectAll().execute();
  for (const email of GENERATED) {
    const wanted = await Promise.all(mailboxSpellings(email).map((one) => identityHash(server.world, 'email', one)));
    const hashes = stored.filter(({ userId }) => userId === email).map(({ hash }) => hash);
    expect(hashes.sort(), email).toEqual(wanted.sort());
  }
});

test('an old session works, a stored block has its name, and the chat that it closed can be reported', async () => {
  expect((await as('victim').get('/blocks')).body).toEqual({ blocked: [{ id: 'rude', displayName: 'Rude' }] });
  expect((await as('victim').get('/closed-chats')).body.chats).toHaveLength(1);
  expect((await report(as('victim'), 'message', 'threat')).status).toBe(200);
  expect((await as('mod').post('/moderation/reports/report/remove')).body.code).toBe('report_closed');
});

test('a stored block and a stored suspension are inherited', async () => {
  const heir = as((await openSession(server.world, 'rude+new@gmail.com')).token);
  await heir.put('/me', { displayName: 'Heir', interests: ['coffee'] });
  expect([(await heir.get('/users/victim')).status, (await heir.get('/users/mod')).status]).toEqual([404, 200]);
  expect((await openSession(server.world, 'erased+1@example.com')).user.status).toBe('suspended');
});
