import { fieldErrors } from '@tds/contract';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { Refusal, unavailable } from '../../utils/refusal';

/**
 * PostgreSQL's codes for lost connections, exhausted resources, shutdown and time-outs, a failing disk, a deadlock's
 * loser, and a write while it only reads.
 */
const PASSING_FAULT = /^(08|53|57|58|40P01|25006)/;

export function parseInput<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const fields = fieldErrors(parsed.error);
  throw new Refusal('invalid_input', { message: Object.values(fields).join('. '), fields });
}

/** What the caller is told of anything thrown. Only faults of ours are logged. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, code = '' } = error as { statusCode?: number; code?: string };
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 404) return new Refusal('not_found');
  if (statusCode < 500) return new Refusal('invalid_input', { message: 'The request could not be read' });
  log.error({ err: error }, 'request failed');
  return PASSING_FAULT.test(code) ? unavailable() : new Refusal('internal');
}
