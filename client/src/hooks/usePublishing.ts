import { useMutation } from '@tanstack/react-query';
import type { ActivityDetail, ActivityFields } from '@tds/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { disclosed, drafts, setDraft } from '@/services/activity-draft';
import { sendDraft, withFreshStart } from '@/services/activity-publishing';
import { toast } from '@/services/feedback';
import { vibrate } from '@/services/haptics';
import { checkDraft, type Draft, type DraftErrors } from '@/utils/activity-draft';
import { rememberActivity } from './useActivity';
import { useNow } from './useNow';

interface Publishing {
  publish(): Promise<void>;
  busy: boolean;
  errors: DraftErrors;
  /** What stopped the last attempt, for the top of the sheet, since its field may be out of view. */
  problem?: string;
}

export function usePublishing(draft: Draft, onPublished: (activity: ActivityDetail) => void): Publishing {
  const { t } = useTranslation();
  const now = useNow();
  const [tried, setTried] = useState(false);
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn: (attempt: { sent: Draft; fields: ActivityFields }) => sendDraft(attempt.sent, attempt.fields),
    async onSuccess(activity, { sent }) {
      await rememberActivity(activity);
      if (drafts.getState().draft?.clientId === sent.clientId) setDraft(null);
      disclosed.setState({ hosting: true });
      vibrate('success');
      toast(t(sent.editing ? 'activity.saved' : 'activity.published'));
      onPublished(activity);
    },
  });

  async function publish(): Promise<void> {
    setTried(true);
    if (!checkDraft(draft, Date.now()).fields) return;
    const sent = await withFreshStart(draft);
    const fields = sent && checkDraft(sent, Date.now()).fields;
    if (sent && fields) mutate({ sent, fields });
  }

  const checked = checkDraft(draft, now);
  // The server's objections stand until the driver changes something.
  const failure = JSON.stringify(checked.fields) === JSON.stringify(variables?.fields) ? error : null;
  const errors: DraftErrors = { ...failure?.fields, ...checked.errors };
  // A new form is not marked as wrong for what has yet to be filled in.
  if (!tried) delete errors.category;
  if ((!tried || !draft.category) && draft.title === '') delete errors.title;
  const refusal = failure?.code === 'offline' ? t('activity.keptOffline') : failure?.message;
  return { publish, busy: isPending, errors, problem: tried ? (Object.values(errors)[0] ?? refusal) : undefined };
}
