import { i18next } from '@/locales';
import { isBlank } from '@/utils/activity-draft';
import type { ApiError } from '../connection/api-error';
import { nameOf } from '../intents/telling';
import type { Gate } from './gate';
import type { Session } from './session';

const { t } = i18next;

/** What is on this phone alone, one line each. */
function unfinished({ outbox, composer, chatDrafts, intents }: Session): string[] {
  const count = outbox.state.getState().unsent.length + Object.values(chatDrafts.getState()).filter(Boolean).length;
  const { draft } = composer.drafts.getState();
  return [
    ...(count > 0 ? [t('account.unsentMessages', { count })] : []),
    ...(draft && !isBlank(draft) ? [t('account.unsentDraft', { title: draft.title })] : []),
    ...intents.state.getState().pending.flatMap((intent) => nameOf(intent) ?? []),
  ];
}

/** Asks before anything is lost. Resolves to whether the driver is signed out. */
export async function signOut(gate: Gate, session: Session): Promise<boolean> {
  const anyway = (title: string, message: string): Promise<boolean> =>
    session.feedback.confirm({ title, message, confirmLabel: t('account.signOutAnyway'), destructive: true });

  const lost = unfinished(session).map((line) => `• ${line}`);
  if (lost.length > 0 && !(await anyway(t('account.signOutLoses'), lost.join('\n')))) return false;

  // The server erases the driver's point at sign-out, so one that cannot reach it asks too.
  const told = await session.api.signOut().then(
    () => true,
    ({ code }: ApiError) => code === 'not_signed_in',
  );
  const stillHere = gate.state.getState().session === session;
  if (!told && stillHere && !(await anyway(t('account.signOutOffline'), t('account.signOutOfflineWhy')))) return false;
  await gate.leave(session);
  return true;
}
