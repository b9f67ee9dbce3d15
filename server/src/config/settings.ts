import { existsSync } from 'node:fs';
import { Email, fieldErrors } from '@tds/contract';
import { z } from 'zod';

export const LOOPBACK = /^(127\.\d+\.\d+\.\d+|::1|localhost)$/;
const PORT = 'must be a number from 0 to 65535';

const file = z.string().refine(existsSync, 'names no file').optional();
const address = (scheme: string) =>
  z.url({ protocol: new RegExp(`^(${scheme})$`), message: `must be an address of the kind ${scheme}://…` }).optional();

const list = z
  .string()
  .default('')
  .transform((entries) =>
    entries
      .split(',')
      .map((entry) => entry.trim())
      .filter(Boolean),
  );

/** As `keytool` prints it, however it was pasted. */
const fingerprint = z
  .string()
  .overwrite((text) => text.replace(/^SHA-?256|[:\s]/gi, '').toUpperCase())
  .regex(/^[\dA-F]{64}$/, 'must list SHA-256 fingerprints, each of 32 pairs of hex digits')
  .transform((digits) => digits.match(/../g)!.join(':'));

const Environment = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number(PORT).int(PORT).min(0, PORT).max(65535, PORT).default(3000),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: address('postgres|postgresql'),
    REDIS_URL: address('redis|rediss'),
    PUBLIC_URL: address('https'),
    TLS_CERT: file,
    TLS_KEY: file,
    TRUST_PROXY: z
      .string()
      .regex(/^[\da-f.:/, ]+$/i, 'must list the addresses of the proxy')
      .optional(),
    SMTP_URL: address('smtp|smtps'),
    MAIL_FROM: z.string().optional(),
    OPERATOR_NAME: z.string().optional(),
    PAGES_DIR: z.string().refine(existsSync, 'names no folder').optional(),
    BASEMAP_FILE: file,
    CONTACT_EMAIL: Email.optional(),
    MODERATOR_EMAILS: list.pipe(z.array(Email)),
    TURN_URL: list.pipe(z.array(z.string().regex(/^turns?:[^/\s]+$/, 'must be an address such as turn:host:3478'))),
    TURN_SECRET: z.string().optional(),
    APPLE_CLIENT_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_KEY: file,
    ANDROID_APP_ID: z.string().optional(),
    ANDROID_CERT_SHA256: list.pipe(z.array(fingerprint)),
    GOOGLE_CLIENT_IDS: list,
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  })
  .superRefine((env, context) => {
    const demand = (name: string, holds: unknown, message: string): void => {
      if (!holds) context.addIssue({ code: 'custom', path: [name], message });
    };
    const tls = env.TLS_CERT ?? env.TRUST_PROXY;
    demand('TLS_KEY', !env.TLS_CERT === !env.TLS_KEY, 'and TLS_CERT must be set together');
    demand('HOST', LOOPBACK.test(env.HOST) || (tls && env.PUBLIC_URL), 'beyond loopback needs PUBLIC_URL and TLS');
    demand('PUBLIC_URL', !env.PUBLIC_URL || tls, 'needs TLS_CERT and TLS_KEY, or TRUST_PROXY');
    demand('SMTP_URL', !env.PUBLIC_URL || env.SMTP_URL, 'is needed on a public server');
    demand('MAIL_FROM', !env.SMTP_URL || env.MAIL_FROM, 'is needed with SMTP_URL');
    demand(
      'REDIS_URL',
      !env.REDIS_URL || env.DATABASE_URL,
      'needs DATABASE_URL: processes cannot share the embedded one',
    );
    demand('TURN_SECRET', !env.TURN_URL.length === !env.TURN_SECRET, 'and TURN_URL must be set together');
    demand(
      'ANDROID_CERT_SHA256',
      !env.ANDROID_CERT_SHA256.length === !env.ANDROID_APP_ID,
      'and ANDROID_APP_ID must be set together',
    );
    for (const name of ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_KEY'] as const)
      demand(name, !env[name] === !env.APPLE_CLIENT_ID, 'and APPLE_CLIENT_ID must be set together');
  });

export type Settings = z.infer<typeof Environment>;

/** An empty variable counts as unset. Throws an error that names each bad setting. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = Environment.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  const faults = Object.entries(fieldErrors(parsed.error)).map(([name, message]) => `${name} ${message}`);
  throw new Error(`Bad setting: ${faults.join('; ')}`);
}
