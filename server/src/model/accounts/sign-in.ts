import { randomInt } from 'node:crypto';
import {
  CODE_DIGITS,
  DAY,
  MINUTE,
  refusals,
  SIGN_IN_MINUTES,
  type EmailProof,
  type Proof,
  type Session,
  type Rate,
} from '@tds/contract';
import { addSignInMail, countCodeTry, findSignInMail, spendSignInMail } from '../../database/accounts/proofs';
import { Refusal } from '../../utils/refusal';
import { digest, newToken } from '../../utils/secrets';
import { mailboxSpellings } from './identities';
import { signInWithProvider } from './provider-sign-in';
import { accountFor, startSession } from './sessions';
import { transaction, type World } from '../world';

const CODE_TRIES = 5;
const MAILS_PER_ADDRESS: Rate = { name: 'mails-per-address', count: 5, perMs: SIGN_IN_MINUTES * MINUTE };
/** Wider and no longer, so that using it up costs more than using up the owner's own address. */
const MAILS_PER_MAILBOX: Rate = { ...MAILS_PER_ADDRESS, name: 'mails-per-mailbox', count: 20 };
/** New mails alone would allow 2,400 guesses a day at six digits. The link is never limited by this. */
const CODES_PER_ADDRESS: Rate = {
  name: 'codes-per-address',
  count: 50,
  perMs: DAY,
  reason: 'Too many codes were tried, but the link in the email still works',
};
const CODES_PER_IP: Rate = { ...CODES_PER_ADDRESS, name: 'codes-per-ip', count: 300, perMs: 10 * MINUTE };

export async function mailSignIn(world: World, email: string): Promise<void> {
  await world.limit(MAILS_PER_ADDRESS, email);
  const mailbox = mailboxSpellings(email).at(-1)!;
  if (email !== mailbox) await world.limit(MAILS_PER_MAILBOX, mailbox);
  const token = newToken();
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const expiresAt = new Date(world.now().getTime() + SIGN_IN_MINUTES * MINUTE);
  await addSignInMail(world.db, { email, tokenHash: digest(token), codeHash: digest(email + code), expiresAt });
  // The token is in the fragment, which neither a mail scanner nor a proxy's log ever receives.
  const text = [
    `Your code is ${code}`,
    `Or open this link to sign in:\n${world.origin()}/app/auth/link#token=${token}`,
    `Either works once, for ${SIGN_IN_MINUTES} minutes. If you did not ask for this, ignore it.`,
  ].join('\n\n');
  await world.mail({ to: email, subject: 'Sign in to Truck Driver Social', text }).catch((err: unknown) => {
    world.log.error({ err }, 'mail failed');
    throw new Refusal('mail_failed');
  });
}

/** Not a 401, which the app would take for the end of the session that it already has. */
export async function ownerOfLink(world: World, token: string): Promise<{ email: string }> {
  const mail = await findSignInMail(world.db, digest(token), world.now());
  if (!mail) throw new Refusal('not_found', { message: refusals.link_invalid[1] });
  return mail;
}

/** A code counts against the limits only when it could have been right. */
async function mailMatching(
  world: World,
  { token, email = '', code }: EmailProof,
  ip: string,
): Promise<string | undefined> {
  if (token) return digest(token);
  const mails = await countCodeTry(world.db, email, CODE_TRIES, world.now());
  if (mails.length === 0) return undefined;
  await world.limit(CODES_PER_IP, ip);
  await world.limit(CODES_PER_ADDRESS, email);
  return mails.find(({ codeHash }) => codeHash === digest(email + code))?.tokenHash;
}

/** For an address that has been proved. */
export async function openSession(world: World, email: string): Promise<Session> {
  return startSession(world, await accountFor(world, email));
}

export async function signIn(world: World, proof: Proof, ip: string): Promise<Session> {
  if (proof.provider !== 'email') return signInWithProvider(world, proof);
  const tokenHash = await mailMatching(world, proof, ip);
  return transaction(world, async (world) => {
    const email = tokenHash && (await spendSignInMail(world.db, tokenHash, world.now()));
    if (!email) throw new Refusal(proof.token ? 'link_invalid' : 'code_invalid');
    return openSession(world, email);
  });
}
