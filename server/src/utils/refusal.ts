import { refusals, type Problem, type RefusalCode } from '@tds/contract';

/** A request that the rules turn down. Its message is shown to the driver. */
export class Refusal extends Error {
  readonly status: number;
  readonly problem: Problem;

  constructor(code: RefusalCode, details: Partial<Omit<Problem, 'code'>> = {}) {
    const [status, message] = refusals[code];
    super(details.message ?? message);
    this.status = status;
    this.problem = { code, message, ...details };
  }
}

/** A fault that passes by itself. Callers add a random part to the wait, so that they do not all return together. */
export function unavailable(message: string = refusals.unavailable[1]): Refusal {
  return new Refusal('unavailable', { message, retryAfter: 2 });
}

export function invalidField(field: string, message: string): Refusal {
  return new Refusal('invalid_input', { message, fields: { [field]: message } });
}
