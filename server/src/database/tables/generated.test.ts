import { join } from 'node:path';
import { generate, PostgresDialect } from 'kysely-codegen';
import { format, resolveConfig } from 'prettier';
import { expect, onTestFinished, test } from 'vitest';
import { openInMemory } from '../engine/embedded';
import { migrate } from '../engine/migrate';

const FILE = join(import.meta.dirname, 'generated.ts');
const HOW_TO_RENEW = '// After a new migration, run `npx vitest run --project unit tables/generated --update`.\n';

const NOTICE = { kind: 'NoticeKind', details: 'Generated<NoticeDetails>' };

/** What SQL cannot say: the words that a text may hold, the shape of JSON, and what a trigger fills in. */
const NARROWER = {
  activities: { audience: 'Generated<Audience>', category: 'Category', closed_as: `'cancelled' | 'removed' | null` },
  activity_standings: { ask: `'waiting' | 'unheard' | 'declined' | null`, invited_by: `'host' | 'guest' | null` },
  call_sessions: { media: 'CallMedia', state: 'CallState' },
  conversations: { kind: `'direct' | 'activity'` },
  friend_requests: { state: 'RequestState' },
  locations: { interest_mask: 'Generated<number>' },
  mailings: { topic: 'Topic' },
  moderation_actions: { action: `Verdict | 'lift'` },
  notices: NOTICE,
  plan_mailings: { topic: 'Topic' },
  plan_notices: NOTICE,
  plans: { places: `JSONColumnType<Plan['places']>`, path: `JSONColumnType<Plan['path']>` },
  reports: { state: 'ReportState', target_type: 'ReportTarget', verdicts: 'Generated<Verdict[]>' },
  stops: { kind: `StoredStop['kind']` },
  users: {
    interests: 'Generated<Interest[]>',
    status: `Generated<Me['status']>`,
    truck_type: 'TruckType | null',
    units: 'Generated<Units>',
    visibility: 'Generated<Visibility>',
  },
};

const IMPORTS = {
  '@tds/contract': `Audience CallMedia CallState Category Interest Me NoticeKind Plan ReportState ReportTarget
    RequestState TruckType Units Verdict Visibility`,
  '../../places/stops/stop': 'StoredStop',
  './chat': 'NoticeDetails Topic',
};

const columns = Object.entries(NARROWER).flatMap(([table, types]) =>
  Object.entries(types).map(([column, type]) => [`${table}.${column}`, type]),
);
const imports = Object.entries(IMPORTS).flatMap(([from, names]) => names.split(/\s+/).map((name) => [name, from]));

test("the tables' types are those of the migrations", async () => {
  const db = await openInMemory();
  onTestFinished(() => db.destroy());
  await migrate(db);
  const types = await generate({
    db: db.withoutPlugins(),
    dialect: new PostgresDialect(),
    camelCase: true,
    typeMapping: { int8: 'number', timestamptz: 'Date', bytea: 'Uint8Array' },
    overrides: { columns: Object.fromEntries(columns) },
    customImports: Object.fromEntries(imports),
    outFile: null,
  });
  const formatted = await format(HOW_TO_RENEW + types, { ...(await resolveConfig(FILE)), filepath: FILE });
  await expect(formatted).toMatchFileSnapshot(FILE);
});
