import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';

/** Where drivers are and will be, and who is connected. A copy would outlive the time for which these are kept. */
export const NEVER_DUMPED = /^(locations|presences|plan.*)$/;

const ROWS_AT_ONCE = 200;

/** The JSON stays text, since JavaScript would round a large number. */
export type DumpedRow = [table: string, json: string];

async function rowsOf<Row>(db: Db, query: RawBuilder<Row>): Promise<Row[]> {
  return (await query.execute(db)).rows;
}

/** The tables that a dump holds, each with the columns that are not computed from others. */
async function storedColumns(db: Db): Promise<Map<string, string[]>> {
  const tables = await rowsOf(
    db,
    sql<{ name: string; columns: string[] }>`
      select table_name as name, array_agg(column_name::text) as columns
      from information_schema.tables join information_schema.columns using (table_schema, table_name)
      where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
        and table_name !~ ${NEVER_DUMPED.source} and table_name not like 'kysely%'
      group by table_name order by table_name`,
  );
  return new Map(tables.map(({ name, columns }) => [name, columns]));
}

/** Only live rows: a copy of the files would also hold deleted ones, and the write-ahead log. It needs a transaction. */
export async function* dumpRows(db: Db): AsyncGenerator<DumpedRow> {
  for (const table of (await storedColumns(db)).keys()) {
    await sql`declare dump cursor for select to_jsonb(t.*)::text as json from ${sql.id(table)} t`.execute(db);
    const next = sql<{ json: string }>`fetch ${sql.lit(ROWS_AT_ONCE)} from dump`;
    for (let rows = await rowsOf(db, next); rows.length > 0; rows = await rowsOf(db, next))
      for (const { json } of rows) yield [table, json];
    await sql`close dump`.execute(db);
  }
}

async function* inBatches(rows: AsyncIterable<DumpedRow>): AsyncGenerator<{ table: string; rows: string[] }> {
  let batch: { table: string; rows: string[] } | undefined;
  for await (const [table, json] of rows) {
    if (batch?.table !== table || batch.rows.length === ROWS_AT_ONCE) {
      if (batch) yield batch;
      batch = { table, rows: [] };
    }
    batch.rows.push(json);
  }
  if (batch) yield batch;
}

/**
 * Turns off foreign keys and triggers, in ways that the tables' owner may, and gives the statements that turn them on.
 * Rows come in any order, and already hold what triggers wrote.
 */
async function suspendRules(db: Db): Promise<string[]> {
  const rules = await rowsOf(
    db,
    sql<{ off: string; on: string }>`
      select format('alter table %s drop constraint %I', conrelid::regclass, conname) as off,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as on
      from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
      union all
      select format('alter table %I disable trigger user', tablename), format('alter table %I enable trigger user', tablename)
      from pg_tables where schemaname = 'public'`,
  );
  for (const { off } of rules) await sql.raw(off).execute(db);
  return rules.map(({ on }) => on);
}

/** Replaces what a newly migrated database holds, in a transaction. Its schema must be the one that was dumped. */
export async function loadRows(db: Db, dumped: AsyncIterable<DumpedRow>): Promise<void> {
  const tables = await storedColumns(db);
  const resumeRules = await suspendRules(db);
  for (const table of tables.keys()) await sql`delete from ${sql.id(table)}`.execute(db);
  for await (const { table, rows } of inBatches(dumped)) {
    const names = tables.get(table);
    if (!names) throw new Error(`There is no table "${table}" to restore`);
    const columns = sql.join(names.map((name) => sql.id(name)));
    const values = sql`jsonb_populate_recordset(null::${sql.id(table)}, ${`[${rows}]`}::jsonb)`;
    await sql`insert into ${sql.id(table)} (${columns}) select ${columns} from ${values}`.execute(db);
  }
  for (const statement of resumeRules) await sql.raw(statement).execute(db);
}

export async function hasTables(db: Db): Promise<boolean> {
  return (await rowsOf(db, sql`select from pg_tables where schemaname = 'public'`)).length > 0;
}
