import { sql } from 'kysely';
import { openInMemory } from '../src/database/engine/embedded';

const WIPE = 'reset all; drop schema public cascade; create schema public';
const idle = [];

/** An empty database in memory. Starting an engine takes longer than most test files do, so they hand theirs on. */
export async function freshEmbedded() {
  const engine = idle.pop() ?? (await openInMemory());
  // The server keeps rows by the handle that they came through, so each file gets a handle of its own.
  return Object.assign(engine.withTables(), {
    async destroy() {
      await sql.raw(WIPE).execute(engine);
      idle.push(engine);
    },
  });
}
