import type { Me } from '@tds/contract';
import type { z } from 'zod';
import type { Api } from '../connection/api';
import type { Core } from '../session/core';

/** One kind of change that a driver can ask for. */
export interface IntentKind<Input, Answer> {
  input: z.ZodType<Input>;
  /** What it changes. The intents of one subject reach the server in the order in which they were asked for. */
  subject(input: NoInfer<Input>): string;
  /** What protects a driver goes by itself once there is a signal. Nothing else is ever sent without a new tap. */
  protects: boolean | ((input: Input, me: Me) => boolean);
  /** Makes one request. `waitedMs` is the time since the tap. */
  send(api: Api, input: Input, circumstances: Pick<Core, 'device'> & { waitedMs: number }): Promise<Answer>;
  /** Fetches what a lost answer would have said, for a change that turns out to have been made. */
  recall?(api: Api, input: Input): Promise<Answer>;
  /** Shows the change at once. A kind without this is called done once the replica has tried to catch up. */
  apply?(core: Core, answer: NoInfer<Answer> | undefined, input: NoInfer<Input>): void;
  /** Names it, as in "Block Hank". The driver is told nothing of one that has no name. */
  name?(input: Input): string;
  /** Said when it is done, even on the screen where it was asked for. Null says nothing anywhere. */
  news?(input: Input, answer?: Answer): string | null | undefined;
}

export function defineIntent<Input, Answer>(kind: IntentKind<Input, Answer>): IntentKind<Input, Answer> {
  return kind;
}
