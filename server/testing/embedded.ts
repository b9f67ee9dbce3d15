import { rejects } from 'node:assert';
import { sql } from 'kysely';
import { openInMemory } from '../src/database/engine/embedded';

/** All but what the migrations have written. */
const WIPE = `reset all; deallocate all; do $$ begin execute (
  select 'truncate ' || string_agg(quote_ident(tablename), ', ') from pg_tables
  where schemaname = 'public' and tablename !~ '^(kysely_|identity_key$)'); end $$`;
/** The pool names only so many statements, and forgets them at this error. */
const FORGET_STATEMENTS = 'do $$ begin raise feature_not_supported; end $$';
const idle = [];

/** An empty database in memory. Starting an engine takes longer than most test files do, so they hand theirs on. */
export async function freshEmbedded() {
  const engine = idle.pop() ?? (await openInMemory());
  // The server keeps rows by the handle that they came through, so each file gets a handle of its own.
  return Object.assign(engine.withTables(), {
    async destroy() {
      await engine.connection().execute(async (held) => {
        await sql.raw(WIPE).execute(held);
        await rejects(sql.raw(FORGET_STATEMENTS).execute(held));
      });
      idle.push(engine);
    },
  });
}
