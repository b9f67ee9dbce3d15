import { REPORT_HOLDS, type ReportTarget } from '@tds/contract';
import { findClosedMessages } from '../../database/safety/closed-chats';
import { findProfileText } from '../../database/safety/reports';
import { Refusal } from '../../utils/refusal';
import type { Driver } from '../accounts/account';
import { reportedActivity } from '../activities/detail';
import { openMessage } from '../chat/messages';
import type { World } from '../world';
import { reportableSince } from './closed-chats';
import { nameLastSeen, unlessNotFound } from './last-seen';

type EvidenceReader = (world: World, reporter: Driver, id: string) => Promise<{ authorId: string; texts: string[] }>;

/** The last that its guests wrote, by name, in a group that has closed to the reporter. */
export async function guestsMessages(world: World, reporter: Driver, conversationId: string): Promise<string[]> {
  const latest = { since: reportableSince(world), limit: REPORT_HOLDS.messages };
  const ofGuests = { 'messages.conversationId': conversationId, listed: false } as const;
  const messages = await findClosedMessages(world.db, reporter.id, ofGuests, latest);
  return messages.reverse().map(({ nameSeen, body }) => `A guest in their group, ${nameSeen}, wrote: “${body}”`);
}

/** What the reporter cannot see, and could not see before a chat closed, is the 404 of an unknown id. */
export const EVIDENCE_READERS: Record<ReportTarget, EvidenceReader> = {
  async user(world, reporter, id) {
    const nameSeen = await nameLastSeen(world, reporter, id);
    const { displayName, bio } = await findProfileText(world.db, id);
    const latest = { since: reportableSince(world), limit: REPORT_HOLDS.messages };
    const messages = await findClosedMessages(world.db, reporter.id, { senderId: id }, latest);
    return {
      authorId: id,
      texts: [displayName || nameSeen, bio, ...messages.reverse().map(({ body }) => `“${body}”`)],
    };
  },
  async activity(world, reporter, id) {
    const { hostId, title, description } = await reportedActivity(world, reporter, id);
    if (!hostId) throw new Refusal('not_found');
    return { authorId: hostId, texts: [title, description] };
  },
  async message(world, reporter, id) {
    const latest = { since: reportableSince(world), limit: 1 };
    const message =
      (await unlessNotFound(openMessage(world, reporter, id))) ??
      (await findClosedMessages(world.db, reporter.id, { 'messages.id': id }, latest))[0];
    if (!message) throw new Refusal('not_found');
    return { authorId: message.senderId, texts: [message.body] };
  },
};
