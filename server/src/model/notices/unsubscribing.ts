import { createHmac } from 'node:crypto';
import { fillPath, routes } from '@tds/contract';
import { findIdentityKey } from '../../database/accounts/identities';
import type { Db } from '../../database/db';
import { findAddressee } from '../../database/notices/mail-queue';
import { Refusal } from '../../utils/refusal';
import { digest } from '../../utils/secrets';
import { changeUser } from '../accounts/account';
import type { World } from '../world';
import { APP_NAME } from './mail-wording';

interface Link {
  userId: string;
  key: string;
}

/** It can do nothing but turn this driver's mails off, so it need not expire. */
export async function unsubscribeKey(db: Db, userId: string): Promise<string> {
  return createHmac('sha256', await findIdentityKey(db))
    .update(`unsubscribe:${userId}`)
    .digest('base64url');
}

async function checkLink(world: World, { userId, key }: Link): Promise<void> {
  // Digests are compared, so that the time taken says nothing of the key.
  if (digest(key) !== digest(await unsubscribeKey(world.db, userId)))
    throw new Refusal('not_found', { message: 'This link is not complete. You can turn mails off in Settings' });
}

function page(heading: string, rest: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><meta name="color-scheme" content="light dark">
<title>${heading} · ${APP_NAME}</title>
<style>body { font: 18px/1.5 system-ui; max-width: 32em; margin: 2em auto; padding: 0 1em } button { font: inherit; padding: .7em 1.4em }</style>
<main><h1>${heading}</h1>${rest}</main></html>`;
}

export async function unsubscribeUrl(world: World, userId: string): Promise<string> {
  return world.origin() + fillPath(routes.unsubscribe.path, { userId, key: await unsubscribeKey(world.db, userId) });
}

/** Mail scanners open every link, so this only asks. */
export async function unsubscribePage(world: World, link: Link): Promise<string> {
  await checkLink(world, link);
  return page(
    'Stop these mails?',
    `<p>While the app is closed, you will not hear that an activity has moved or was cancelled. Sign-in mails still come.</p>
<form method="post"><button name="List-Unsubscribe" value="One-Click">Unsubscribe</button></form>`,
  );
}

export async function unsubscribe(world: World, link: Link): Promise<string> {
  await checkLink(world, link);
  if ((await findAddressee(world.db, link.userId))?.mailNotices)
    await changeUser(world, link.userId, { mailNotices: false });
  return page(
    'You are unsubscribed',
    '<p>You can turn mails on again in the <a href="/app/settings">app’s Settings</a>.</p>',
  );
}
