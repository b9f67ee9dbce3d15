import type { z } from 'zod';
import { invalidField } from './refusal';

/** A place in a list, made of the values that the list is sorted by. */
export function writeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function readCursor<S extends z.ZodType>(position: S, cursor: string | undefined): z.output<S> | undefined {
  try {
    return cursor === undefined ? undefined : position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidField('cursor', 'Use the nextCursor of the page before');
  }
}

/** `rows` holds one more than `limit` if there is another page. Without a limit, it is the whole list. */
export function pageOf<Row>(
  rows: Row[],
  limit: number | undefined,
  positionOf: (row: Row) => unknown,
): { rows: Row[]; nextCursor?: string | null } {
  if (limit === undefined) return { rows };
  const page = rows.slice(0, limit);
  return { rows: page, nextCursor: rows.length > page.length ? writeCursor(positionOf(page.at(-1)!)) : null };
}
