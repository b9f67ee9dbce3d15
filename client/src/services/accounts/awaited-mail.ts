import { MINUTE, SIGN_IN_MINUTES } from '@tds/contract';
import { z } from 'zod';
import type { Device } from '../device/device';
import { createStores, defineStore, readStored } from '../storage/stores';

/** A phone often ends the app while its driver reads the sign-in mail. Signing in wipes this with all else. */
const AWAITED_MAIL = defineStore({
  name: 'awaited-mail',
  version: 0,
  schema: z.object({ email: z.string().nullable(), sentAt: z.number() }),
  initial: { email: null, sentAt: 0 },
});

export async function keepAwaitedMail({ storage, now }: Device, email: string | null): Promise<void> {
  const store = await createStores(storage).open(AWAITED_MAIL);
  store.setState({ email, sentAt: now() });
  await store.saved();
}

/** The address that a code was sent to, for as long as that code can work. */
export async function awaitedMail(device: Device): Promise<string | null> {
  const mail = await readStored(device.storage, AWAITED_MAIL);
  if (!mail?.email) return null;
  if (device.now() - mail.sentAt < SIGN_IN_MINUTES * MINUTE) return mail.email;
  await keepAwaitedMail(device, null);
  return null;
}
