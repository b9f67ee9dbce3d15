import { sql } from 'kysely';
import type { Db } from '../db';

/** False while the database only reads, as the embedded one does on a full disk. */
export async function acceptsWrites(db: Db): Promise<boolean> {
  const { rows } = await sql<{ transactionReadOnly: string }>`show transaction_read_only`.execute(db);
  return rows[0]!.transactionReadOnly === 'off';
}
