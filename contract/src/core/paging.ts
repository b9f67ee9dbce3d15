import { z } from 'zod';
import { optionalQuery, queryNumber, wholeNumber } from './values';

const PAGE_SIZE = { min: 1, max: 200 } as const;
/** The rows of each list that the app keeps on the phone, and asks for at a time. */
export const LIST_PAGE = 50;

/** A list without `limit` comes whole. */
export const PageQuery = z.object({
  limit: optionalQuery(queryNumber(wholeNumber(PAGE_SIZE, `Ask for ${PAGE_SIZE.min} to ${PAGE_SIZE.max} rows`))),
  cursor: optionalQuery(z.string().max(2000)),
});
export type PageQuery = z.output<typeof PageQuery>;

/** Null on the last page. A list that comes whole has none. */
export const NextCursor = z.string().nullable();
