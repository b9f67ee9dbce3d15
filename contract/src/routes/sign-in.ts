import { z } from 'zod';
import type { Refusals, Route } from '../core/route';
import { Me } from './profile';

export const SIGN_IN_MINUTES = 15;
export const CODE_DIGITS = 6;

const ENTER_EMAIL = 'Enter an email address, like name@example.com';
export const Email = z
  .string(ENTER_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, { message: ENTER_EMAIL, abort: true })
  .regex(z.regexes.html5Email, ENTER_EMAIL)
  .regex(/@.+\../, ENTER_EMAIL);

const ENTER_CODE = `Enter the ${CODE_DIGITS} digits from the email`;
export const SignInCode = z
  .string(ENTER_CODE)
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), ENTER_CODE);

const Secret = z.string().trim().min(1).max(8192);

export const EmailProof = z
  .object({
    provider: z.literal('email', 'This server offers sign-in by email'),
    token: Secret.optional(),
    email: Email.optional(),
    code: SignInCode.optional(),
  })
  .refine(({ token, email, code }) => token ?? (email && code), {
    path: ['token'],
    message: 'Give the token from the link, or the email address and the code',
  });
export type EmailProof = z.infer<typeof EmailProof>;

export const Session = z.object({ token: z.string(), user: Me });
export type Session = z.infer<typeof Session>;

export const signInRefusals = {
  link_invalid: [401, 'This link has expired or was already used. Ask for a new one'],
  code_invalid: [401, 'That code is wrong or has expired. Check it, or ask for a new one'],
  mail_failed: [503, 'We could not send the email. Try again in a moment'],
} as const satisfies Refusals;

export const signInRoutes = {
  requestSignInMail: {
    method: 'POST',
    path: '/auth/email',
    access: 'public',
    summary: 'Mail a sign-in link and code, whether or not the address is known',
    body: z.object({ email: Email }),
    status: 202,
  },
  signIn: {
    method: 'POST',
    path: '/auth/session',
    access: 'public',
    summary: 'Exchange a link or a code for a session',
    body: EmailProof,
    response: Session,
  },
  signOut: { method: 'DELETE', path: '/auth/session', access: 'account', summary: 'End this session' },
} as const satisfies Record<string, Route>;
