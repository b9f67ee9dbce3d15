import { DAY, HOUR, MINUTE, SECOND } from '@tds/contract';
import PQueue from 'p-queue';
import {
  claimTurn,
  endTurn,
  findAddressee,
  listWaiting,
  queueReportMails,
  settleQueuedChats,
  tidyQueue,
  tidyTurns,
  vouchFor,
  type Turn,
  type Waiting,
} from '../../database/notices/mail-queue';
import type { Topic } from '../../database/tables/chat';
import { isUndeliverable, MAIL_TIME } from '../../gateways/mail';
import type { World } from '../world';
import { contentsFor } from './mail-contents';
import { APP_NAME } from './mail-wording';
import { unsubscribeUrl } from './unsubscribing';

const UNREAD_FOR = 5 * MINUTE;

/** How long a mail waits for more to tell, how long if its driver is connected, and the least time between two. */
export const MAIL_PACE: Record<Topic, { wait: number; waitIfConnected: number; gap: number }> = {
  news: { wait: 10 * SECOND, waitIfConnected: UNREAD_FOR, gap: 50 * SECOND },
  digest: { wait: 30 * SECOND, waitIfConnected: UNREAD_FOR, gap: 6 * HOUR },
  plan: { wait: 30 * SECOND, waitIfConnected: UNREAD_FOR, gap: DAY },
  reports: { wait: 0, waitIfConnected: 0, gap: HOUR },
};

/** After this, another process may take over from one that died while sending. */
export const TURN_TIME = MAIL_TIME.queued + 10 * SECOND;
/** A failed mail is tried again after a tenth of the time that it has waited, within these bounds. */
export const RETRY = { min: 10 * SECOND, max: 5 * MINUTE };
const PRESENCE = { renewedAfter: 8 * SECOND, lasts: 25 * SECOND };
const SENT_AT_ONCE = 5;
/** A shutdown waits for the run under way. */
const MOST_IN_A_RUN = 100;

const fromNow = (world: World, ms: number): Date => new Date(world.now().getTime() + ms);
const ageOf = (world: World, time: Date | null): number => (time ? world.now().getTime() - time.getTime() : Infinity);

/** Each process vouches for the drivers whose sockets it holds, well before any process could mail them. */
async function listDue(world: World, topic: Topic): Promise<Waiting[]> {
  const waiting = await listWaiting(world.db, topic, fromNow(world, PRESENCE.lasts));
  const unvouched = waiting.filter(
    ({ userId, seenAt }) => world.fanout.holds(userId) && ageOf(world, seenAt) > PRESENCE.renewedAfter,
  );
  // Without Redis there is no other process to tell.
  if (world.settings.REDIS_URL)
    await vouchFor(
      world.db,
      unvouched.map(({ userId }) => userId),
      world.now(),
    );
  const { wait, waitIfConnected } = MAIL_PACE[topic];
  return waiting.filter(({ userId, since, seenAt, freeAt }) => {
    const connected = world.fanout.holds(userId) || ageOf(world, seenAt) < PRESENCE.lasts;
    return ageOf(world, freeAt) >= 0 && ageOf(world, since) >= (connected ? waitIfConnected : wait);
  });
}

/** Most queued messages have been read by the time that they are due. */
async function listDueDigests(world: World): Promise<Waiting[]> {
  const due = await listDue(world, 'digest');
  if (due.length === 0) return due;
  await settleQueuedChats(
    world.db,
    due.map(({ userId }) => userId),
    world.now(),
  );
  return listDue(world, 'digest');
}

/** Says whether a mail left. Either way, what it was to tell is out of the queue. */
async function deliver(world: World, { userId, topic }: Turn): Promise<boolean> {
  const user = await findAddressee(world.db, userId);
  if (!user) return false;
  const { words, dequeue } = await contentsFor(world, user, topic);
  const to = user.status === 'active' && user.mailNotices && user.email;
  if (words && to) {
    const link = await unsubscribeUrl(world, userId);
    const text = `${words.text}\n\n${APP_NAME}\nStop these mails: ${link}\n`;
    await world.mail({ to, subject: words.subject, text, unsubscribeUrl: link }).catch((error: unknown) => {
      if (!isUndeliverable(error)) throw error;
    });
  }
  const mailed = Boolean(words && to);
  await dequeue(mailed);
  return mailed;
}

/** No transaction is open while the mail server is spoken to. Gives false for a failure. */
async function takeTurn(world: World, topic: Topic, { userId, since }: Waiting): Promise<boolean> {
  const turn = { userId, topic };
  if (!(await claimTurn(world.db, turn, world.now(), fromNow(world, TURN_TIME)))) return true;
  try {
    const mailed = await deliver(world, turn);
    await endTurn(world.db, turn, fromNow(world, mailed ? MAIL_PACE[topic].gap : 0));
    return true;
  } catch (error) {
    // Not the error itself, which can hold an address, nor the topic, which can tell of a plan.
    const { code, command, responseCode } = error as Record<string, unknown>;
    world.log.warn({ code, command, responseCode }, 'a mail could not be sent, and will be tried again');
    const pause = Math.min(RETRY.max, Math.max(RETRY.min, ageOf(world, since) / 10));
    await endTurn(world.db, turn, fromNow(world, pause));
    return false;
  }
}

/** A run ends at its first failure, so that a dead mail server is not tried for each waiting driver in turn. */
export async function sendDueMails(world: World, topics: Topic[]): Promise<void> {
  const lanes = new PQueue({ concurrency: SENT_AT_ONCE });
  let failed = false;
  for (const topic of topics) {
    const due = await (topic === 'digest' ? listDueDigests(world) : listDue(world, topic));
    await lanes.addAll(
      due.slice(0, MOST_IN_A_RUN).map((waiting) => async () => {
        if (!failed && !(await takeTurn(world, topic, waiting))) failed = true;
      }),
    );
  }
}

/** Queues "reports are waiting", with the caller's commit. */
export function mailModerators(world: World, userIds: string[]): Promise<void> {
  return queueReportMails(world.db, userIds, world.now());
}

export async function tidyMailQueue(world: World): Promise<void> {
  await tidyQueue(world.db, world.now(), { earliest: fromNow(world, -MINUTE), latest: fromNow(world, MINUTE) });
  for (const [topic, { gap }] of Object.entries(MAIL_PACE))
    await tidyTurns(world.db, topic as Topic, world.now(), fromNow(world, gap + RETRY.max));
}
