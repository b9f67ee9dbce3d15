import { refusals, type Problem, type RefusalCode } from '@tds/contract';
import { i18next } from '@/locales';

/** A refusal by the server or, with the code `offline`, no answer at all. The message is fit to show. */
export class ApiError extends Error {
  readonly code: RefusalCode | 'offline';
  readonly fields: Record<string, string>;
  readonly retryAfter?: number;
  readonly status: number;

  constructor(problem: Problem, status?: number) {
    super(problem.message);
    this.code = problem.code as RefusalCode;
    this.fields = problem.fields ?? {};
    this.retryAfter = problem.retryAfter;
    this.status = status ?? refusals[this.code]?.[0] ?? 0;
  }

  /** After a time-out, a dropped link or a fault of the server's, the request may well have been carried out. */
  get leavesDoubt(): boolean {
    return this.code === 'offline' || this.status >= 500;
  }

  /** The same request may succeed later. */
  get mayPass(): boolean {
    return this.leavesDoubt || this.code === 'too_fast';
  }
}

export function noConnection(): ApiError {
  return new ApiError({ code: 'offline', message: i18next.t('common.offline') });
}
