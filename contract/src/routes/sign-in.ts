import { z } from 'zod';
import type { Rate } from '../core/rates';
import type { Refusals, Route } from '../core/route';
import { MINUTE } from '../core/values';
import { Me } from './profile';

export const SIGN_IN_MINUTES = 15;
export const CODE_DIGITS = 6;
export const SESSION_IDLE_DAYS = 90;

// A whole truck stop shares one IP address. Neither a link nor an ID token can be guessed, so only a flood is stopped.
const SIGN_IN_MAILS: Rate = { name: 'sign-in-mails', count: 300, perMs: 10 * MINUTE };
const SIGN_INS: Rate = { name: 'sign-ins', count: 6000, perMs: MINUTE };
const SIGN_OUTS: Rate = { name: 'sign-outs', count: 60, perMs: MINUTE };

const ADDRESS = /^[\w.!#$%&'*+/=?^`{|}~-]+@[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*(\.[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*)+$/u;

/** Node, browsers and phones all have it. The contract is compiled without the types of any of them. */
declare const URL: new (address: string) => { hostname: string };

/** `müller.example` becomes `xn--mller-kva.example`. A phone's `URL` leaves it as it is, for the server to change. */
function withAsciiDomain(address: string): string {
  const [name, domain = ''] = address.split('@');
  if (/^[ -~]*$/.test(domain)) return address;
  try {
    return `${name}@${new URL(`http://${domain}`).hostname}`;
  } catch {
    return '';
  }
}

const ENTER_EMAIL = 'Enter an email address, like name@example.com';
export const Email = z
  .string(ENTER_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, { message: ENTER_EMAIL, abort: true })
  .refine((address) => ADDRESS.test(address), { message: ENTER_EMAIL, abort: true })
  .overwrite(withAsciiDomain)
  .refine((address) => ADDRESS.test(address), ENTER_EMAIL);

const ENTER_CODE = `Enter the ${CODE_DIGITS} digits from the email`;
export const SignInCode = z
  .string(ENTER_CODE)
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), ENTER_CODE);

const Secret = z.string().trim().min(1).max(8192);

export const EmailProof = z
  .object({
    provider: z.literal('email'),
    token: Secret.optional(),
    email: Email.optional(),
    code: SignInCode.optional(),
  })
  .refine(({ token, email, code }) => token ?? (email && code), {
    path: ['token'],
    message: 'Give the token from the link, or the email address and the code',
  });
export type EmailProof = z.infer<typeof EmailProof>;

const idToken = {
  idToken: Secret,
  nonce: Secret.describe('Random and used once. The ID token’s `nonce` claim is its SHA-256, in lower-case hex'),
};

export const ProviderProof = z.discriminatedUnion('provider', [
  z.object({ provider: z.literal('apple'), ...idToken, authorizationCode: Secret.optional() }),
  z.object({ provider: z.literal('google'), ...idToken }),
]);
export type ProviderProof = z.infer<typeof ProviderProof>;
export type Provider = ProviderProof['provider'];

export const Proof = z.discriminatedUnion('provider', [EmailProof, ...ProviderProof.options], {
  error: 'Sign in by email, apple or google',
});
export type Proof = z.infer<typeof Proof>;

export const Session = z.object({ token: z.string(), user: Me });
export type Session = z.infer<typeof Session>;

export const signInRefusals = {
  link_invalid: [401, 'This link has expired or was already used. Ask for a new one'],
  code_invalid: [401, 'That code is wrong or has expired. Check it, or ask for a new one'],
  id_token_invalid: [401, 'We could not confirm that sign-in. Try again, or use your email'],
  provider_not_offered: [409, 'This server does not offer that sign-in. Use your email'],
  provider_unreachable: [503, 'We cannot check that sign-in just now. Try again, or use your email'],
  mail_failed: [503, 'We could not send the email. Try again in a moment'],
} as const satisfies Refusals;

export const signInRoutes = {
  requestSignInMail: {
    method: 'POST',
    path: '/auth/email',
    access: 'public',
    rate: SIGN_IN_MAILS,
    summary: 'Mail a sign-in link and code, whether or not the address is known',
    body: z.object({ email: Email }),
    status: 202,
  },
  signInLinkOwner: {
    method: 'POST',
    path: '/auth/link',
    access: 'public',
    rate: SIGN_INS,
    summary: 'The address that a sign-in link is for. The link is not used up',
    body: z.object({ token: Secret }),
    response: z.object({ email: z.string() }),
  },
  signIn: {
    method: 'POST',
    path: '/auth/session',
    access: 'public',
    rate: SIGN_INS,
    summary: 'Exchange a mailed link or code, or an ID token from Apple or Google, for a session',
    body: Proof,
    response: Session,
  },
  signOut: { method: 'DELETE', path: '/auth/session', access: 'account', rate: SIGN_OUTS, summary: 'End this session' },
  signOutOthers: {
    method: 'DELETE',
    path: '/auth/sessions',
    access: 'account',
    rate: { ...SIGN_OUTS, name: 'sign-outs-of-others' },
    summary: 'Sign out every other device',
  },
} as const satisfies Record<string, Route>;
