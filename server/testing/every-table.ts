import { sql } from 'kysely';
import { withDatabase } from '../src/admin/backup';
import { seed } from '../src/admin/demo/seed';
import { STOPS } from '../src/admin/demo/stops';
import { openServer } from '../src/admin/open';
import { readSettings } from '../src/config/settings';
import { saveLocation } from '../src/database/people/locations';

const ask = async (db, text) => (await sql.raw<any>(text).execute(db.withoutPlugins())).rows;

/** Every row of every table as JSON text, sorted. */
export async function contentsOf(db) {
  const contents = {};
  const tables = `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`;
  for (const { tablename } of await ask(db, tables))
    contents[tablename] = (await ask(db, `select to_jsonb(t.*)::text as row from ${tablename} t`))
      .map(({ row }) => row)
      .sort();
  return contents;
}

/** What a backup of these contents should bring back. */
export function withoutWhereabouts(contents) {
  const leftOut = [
    'locations',
    'presences',
    'plans',
    ...Object.keys(contents).filter((table) => table.startsWith('plan')),
  ];
  return { ...contents, ...Object.fromEntries(leftOut.map((table) => [table, []])) };
}

/** A value that the column's foreign key, list of allowed words or type accepts. */
function valueFor({ type, parent, parentColumn, rule, position }) {
  if (parent)
    return `(select ${parentColumn} from ${parent} order by 1 offset ${position} % (select count(*) from ${parent}) limit 1)`;
  const allowed = /'[^']*'/.exec(rule ?? '');
  if (allowed) return allowed[0];
  if (type === 'text') return `e'Tab\\t, line\\n, \\u2028, "quotes", \\\\ and 🚚'`;
  if (type === 'bytea') return `'\\x000aff'`;
  if (type.startsWith('timestamp')) return `'2099-01-02 03:04:05.678901+00'`;
  return type.endsWith('[]') ? `'{}'` : `'1'`;
}

/** Columns that may be null, but not together with another. */
const ALSO_NEEDED = { links: 'owner_id' };

async function addRow(db, table) {
  const columns = await ask(
    db,
    `select a.attname as name, a.attnum as position, format_type(a.atttypid, null) as type,
       nullif(f.confrelid, 0)::regclass::text as parent, p.attname as "parentColumn",
       (select min(pg_get_constraintdef(oid)) from pg_constraint
        where conrelid = a.attrelid and contype = 'c' and conkey = array[a.attnum]) as rule
     from pg_attribute a
     left join pg_constraint f on f.conrelid = a.attrelid and f.contype = 'f' and f.conkey = array[a.attnum]
     left join pg_attribute p on p.attrelid = f.confrelid and p.attnum = f.confkey[1]
     where a.attrelid = '${table}'::regclass and a.attnum > 0
       and (a.attnotnull and not a.atthasdef or a.attname = '${ALSO_NEEDED[table]}')`,
  );
  await ask(db, `insert into ${table} (${columns.map(({ name }) => name)}) values (${columns.map(valueFor)})`);
}

/** The demo's records, then a made-up row in each table that those leave empty, so that a new table counts too. */
export async function fillEveryTable(env) {
  const settings = readSettings({ PORT: '0', ...env });
  const server = await openServer(settings, { mail: async () => {} });
  const samples = await seed(server.world, STOPS.slice(0, 2)).finally(server.close);
  // With the server closed, so that no job changes a row after it has been read.
  return withDatabase(settings, async (db) => {
    const inOrderMade = `select relname from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace order by oid`;
    const contents = await contentsOf(db);
    for (const { relname } of await ask(db, inOrderMade))
      if (contents[relname]?.length === 0) await addRow(db, relname);
    await placeSecretly(db, samples);
    return contentsOf(db);
  });
}

const SECRET_POINTS = {
  replaced: { lat: 44.123457, lng: -101.765431 },
  present: { lat: 38.246813, lng: -95.864209 },
};

/** Moves a driver twice, which leaves a dead row as well as a live one. */
async function placeSecretly(db, [{ driver }]) {
  for (const point of Object.values(SECRET_POINTS)) await saveLocation(db, driver.id, point, new Date());
}

/** Names those points of which the bytes hold a coordinate, as text or as a number in either byte order. */
export function tracesIn(bytes) {
  const forms = (degrees) => {
    const stored = Buffer.from(Float64Array.of(degrees).buffer);
    return [String(degrees), stored, Buffer.from(stored).reverse()];
  };
  const isThere = (name) =>
    Object.values(SECRET_POINTS[name])
      .flatMap(forms)
      .some((form) => bytes.includes(form));
  return Object.keys(SECRET_POINTS).filter(isThere);
}
