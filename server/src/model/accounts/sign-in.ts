import { randomInt } from 'node:crypto';
import {
  CODE_DIGITS,
  DAY,
  MINUTE,
  SIGN_IN_MINUTES,
  type EmailProof,
  type Proof,
  type Session,
  type Rate,
} from '@tds/contract';
import { addSignInMail, countCodeTry, deleteSession, spendSignInMail } from '../../database/accounts/sessions';
import { Refusal } from '../../utils/refusal';
import { digest, newToken } from '../../utils/secrets';
import type { Driver } from './account';
import { forgetLocation } from '../people/location';
import { signInWithProvider } from './provider-sign-in';
import { accountFor, startSession } from './sessions';
import { transaction, type World } from '../world';

const CODE_TRIES = 5;
const MAILS_PER_ADDRESS: Rate = { name: 'mails-per-address', count: 5, perMs: SIGN_IN_MINUTES * MINUTE };
/** New mails alone would allow 2,400 guesses a day at six digits. The link is never limited by this. */
const CODES_PER_ADDRESS: Rate = {
  name: 'codes-per-address',
  count: 50,
  perMs: DAY,
  reason: 'Too many codes were tried, but the link in the email still works',
};
/** A whole truck stop shares one IP address. */
const SIGN_INS_PER_IP: Rate = { name: 'sign-ins-per-ip', count: 300, perMs: 10 * MINUTE };
const MAILS_PER_IP: Rate = { ...SIGN_INS_PER_IP, name: 'mails-per-ip' };

export async function mailSignIn(world: World, email: string, ip: string): Promise<void> {
  await world.limit(MAILS_PER_IP, ip);
  await world.limit(MAILS_PER_ADDRESS, email);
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

async function mailMatching(world: World, { token, email = '', code }: EmailProof): Promise<string | undefined> {
  if (token) return digest(token);
  await world.limit(CODES_PER_ADDRESS, email);
  const mails = await countCodeTry(world.db, email, CODE_TRIES);
  return mails.find(({ codeHash }) => codeHash === digest(email + code))?.tokenHash;
}

/** For an address that has been proved. */
export async function openSession(world: World, email: string): Promise<Session> {
  return startSession(world, await accountFor(world, email));
}

export async function signIn(world: World, proof: Proof, ip: string): Promise<Session> {
  await world.limit(SIGN_INS_PER_IP, ip);
  if (proof.provider !== 'email') return signInWithProvider(world, proof);
  const tokenHash = await mailMatching(world, proof);
  return transaction(world, async (world) => {
    const email = tokenHash && (await spendSignInMail(world.db, tokenHash, world.now()));
    if (!email) throw new Refusal(proof.token ? 'link_invalid' : 'code_invalid');
    return openSession(world, email);
  });
}

export function signOut(world: World, driver: Driver): Promise<void> {
  return transaction(world, async (world) => {
    // In the order in which a deletion takes these rows.
    await forgetLocation(world, driver.id);
    await deleteSession(world.db, driver.sessionId);
    world.fanout.disconnect(driver.sessionId);
  });
}
