import { TITLE_LENGTH, type ActivityDetail } from '@tds/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '@/context/session';
import { subjectOf } from '@/services/activities/composer';
import { checkDraft, type DraftErrors } from '@/utils/activity-draft';
import type { Draft } from '@/utils/draft-shape';
import { useRefusal, useWatched } from '../intents/useIntent';
import { useNow } from '../useNow';

interface Publishing {
  /** Resolves to what is wrong at the fields, if anything is. */
  publish(): Promise<DraftErrors>;
  busy: boolean;
  /** It has been sent, and its outcome is not known. */
  inDoubt: boolean;
  errors: DraftErrors;
  /** Why the last attempt was refused, unless a field says so. */
  problem?: string;
}

const typingIn = (draft: Draft | null): string => JSON.stringify({ ...draft, zone: null, fromActivityId: null });

function usePhase(draft: Draft): string | undefined {
  const subject = subjectOf(draft);
  return useStore(useSession().intents.state, ({ pending }) => pending.find((one) => one.subject === subject)?.phase);
}

/** "Not published yet" is said only when it is known. */
export function useDraftStanding(draft: Draft): string {
  const { t } = useTranslation();
  const phase = usePhase(draft);
  if (phase) return t(phase === 'sending' ? 'intents.sending' : 'intents.checking');
  return t(draft.editing ? 'activity.notSaved' : 'activity.notPublished');
}

export function usePublishing(draft: Draft, onPublished: (activity: ActivityDetail) => void): Publishing {
  const { t } = useTranslation();
  const session = useSession();
  const watched = useWatched();
  const checked = checkDraft(draft, useNow());
  const [tried, setTried] = useState<string>();
  const [refusal, setRefusal] = useRefusal();
  const typed = typingIn(draft);
  const phase = usePhase(draft);

  async function publish(): Promise<DraftErrors> {
    setTried(typed);
    setRefusal(undefined);
    const outcome = await session.publish(watched);
    if (outcome?.done === false) {
      // A question on the way may have changed the draft, and the refusal must still show.
      setTried(typingIn(session.composer.drafts.getState().draft));
      setRefusal(outcome.error);
      return outcome.error.fields ?? {};
    }
    // The form has closed by now, so only its owner can tell whether the driver is still looking.
    if (outcome?.answer) onPublished(outcome.answer);
    return checked.errors;
  }

  // The server's objections stand until the driver changes something.
  const failure = typed === tried && refusal?.code !== 'edit_conflict' ? refusal : undefined;
  const errors: DraftErrors = { ...failure?.fields, ...checked.errors };
  // A new form is not marked as wrong for what has yet to be filled in.
  if (!tried) delete errors.category;
  if (tried ? !draft.category && draft.title === '' : draft.title.length < TITLE_LENGTH.min) delete errors.title;
  const reason =
    failure?.code === 'offline' ? t('activity.keptOffline', { reason: failure.message }) : failure?.message;
  const problem = Object.keys(failure?.fields ?? {}).length > 0 ? undefined : reason;
  return { publish, busy: phase === 'sending', inDoubt: phase !== undefined && phase !== 'sending', errors, problem };
}
