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

export function invalidField(field: string, message: string): Refusal {
  return new Refusal('invalid_input', { message, fields: { [field]: message } });
}
