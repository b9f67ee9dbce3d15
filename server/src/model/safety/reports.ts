import { REPORT_HOLDS, type NewReport } from '@tds/contract';
import { findReport, keepPhotoCopy, lockTarget, saveReport } from '../../database/safety/reports';
import { invalidField, Refusal } from '../../utils/refusal';
import { newId } from '../../utils/secrets';
import type { Driver } from '../accounts/account';
import { transaction, type World } from '../world';
import { ownClosedChat } from './closed-chats';
import { EVIDENCE_READERS, guestsMessages } from './evidence';
import { alertModerators } from './moderators';

const GAP = '\n\n';

/** A request that is sent twice adds its text once. */
function withAddition(held: string | undefined, text: string): string {
  if (!held) return text;
  return (GAP + held + GAP).includes(GAP + text + GAP) ? held : held + GAP + text;
}

/** A driver has one open report on a target. A repeat adds to it, and gives its id. */
export async function fileReport(
  world: World,
  driver: Driver,
  given: NewReport,
  moreTexts: string[] = [],
): Promise<{ id: string }> {
  const { targetType, targetId } = given;
  const { authorId, texts } = await EVIDENCE_READERS[targetType](world, driver, targetId);
  if (authorId === driver.id) throw invalidField('targetId', 'You cannot report yourself');
  const open = { targetType, targetId, reporterId: driver.id, state: 'open' } as const;
  return transaction(world, async (world) => {
    await lockTarget(world.db, open);
    const earlier = await findReport(world.db, open);
    const id = earlier?.id ?? newId();
    const reason = withAddition(earlier?.reason, given.reason);
    if (reason.length > REPORT_HOLDS.characters) throw new Refusal('report_full');
    // Cut and not refused, since a refusal would tell the reporter of text that they may not see.
    const evidence = [...withAddition(earlier?.evidence, [...texts, ...moreTexts].filter(Boolean).join('\n'))]
      .slice(0, REPORT_HOLDS.characters)
      .join('');
    await saveReport(world.db, { ...open, id, authorId, reason, evidence, createdAt: world.now() });
    if (targetType === 'user') await keepPhotoCopy(world.db, id, authorId);
    if (!earlier) await alertModerators(world, authorId);
    return { id };
  });
}

export async function reportClosedChat(
  world: World,
  driver: Driver,
  id: string,
  reason: string,
): Promise<{ id: string }> {
  const { otherId, conversationId } = await ownClosedChat(world, driver.id, id);
  const report = { targetType: 'user', targetId: otherId, reason } as const;
  return fileReport(world, driver, report, await guestsMessages(world, driver, conversationId));
}
