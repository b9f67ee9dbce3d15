import type { z } from 'zod';
import type { Rate } from './rates';

/**
 * Who may call a route. Each level includes the demands of the one before it.
 * - `account`: signed in, even if suspended.
 * - `active`: not suspended, though the profile may be unfinished.
 * - `driver`: with a complete profile.
 */
export type Access = 'public' | 'account' | 'active' | 'driver' | 'moderator';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  rate: Rate;
  /** The handler counts the rate itself, because only the body shows whether the request protects the driver. */
  countedByHandler?: true;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The multipart field that holds a file, for a route that takes one in place of JSON. */
  upload?: string;
  /** Sent by an HTML form or a mail program. Its body is not JSON, and is ignored. */
  form?: true;
  /** The media type of an answer that is bytes, not JSON. */
  produces?: string;
  /** Closed: whatever it does not list is dropped before the answer leaves the server. */
  response?: z.ZodType;
  /** 200 with an answer and 204 without, unless given. */
  status?: number;
}

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RequestOf<R> = {
  [P in Part as P extends keyof R ? P : never]: z.input<R[P & keyof R]>;
} & (R extends { upload: string } ? { body: unknown } : unknown);

/** What a handler receives, after trimming and defaults. */
export type ParsedRequestOf<R> = {
  [P in Part as P extends keyof R ? P : never]: z.output<R[P & keyof R]>;
};

export type ResponseOf<R> = R extends { response: infer S } ? z.output<S> : void;

/** An event that a client sends on the socket, and what the server acknowledges it with. */
export interface SocketEvent {
  rate: Rate;
  input: z.ZodType;
  output: z.ZodType;
}

/** Error codes with their HTTP status and a message fit to show to a driver. */
export type Refusals = Record<string, readonly [status: number, message: string]>;

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
