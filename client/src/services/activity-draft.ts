import type { Activity, Point } from '@tds/contract';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { i18next } from '@/locales';
import { blankDraft, copyOf, editOf, isBlank, type Draft } from '@/utils/activity-draft';
import { api } from './api';
import { confirm } from './feedback';
import { onSessionEnd } from './session';
import { stored } from './stored';

export const drafts = stored<{ draft: Draft | null }>('activity-draft', { draft: null });

/** Whether the driver has hosted or joined before, having been told that it shows their name at the pin. */
export const disclosed = stored('activity-disclosed', { hosting: false, joining: false });

/** Not stored: after a restart a draft waits in a bar, and does not cover the map. */
export const composer = createStore(() => ({ open: false }));
onSessionEnd(() => composer.setState({ open: false }));

export function changeDraft(changes: Partial<Draft>): void {
  drafts.setState(({ draft }) => ({ draft: draft && { ...draft, ...changes } }));
}

export function setDraft(draft: Draft | null): void {
  drafts.setState({ draft });
  composer.setState({ open: draft !== null });
}

/** Asks first, unless there is nothing to lose. */
export async function mayDiscardDraft(): Promise<boolean> {
  const { draft } = drafts.getState();
  if (!draft || isBlank(draft)) return true;
  const { t } = i18next;
  return confirm({
    title: t('activity.discardQuestion'),
    message: t('activity.discardWhy'),
    confirmLabel: t('activity.discardYes'),
    cancelLabel: t('activity.keep'),
    destructive: true,
  });
}

export function closeComposer(): void {
  const { draft } = drafts.getState();
  if (draft && isBlank(draft)) setDraft(null);
  else composer.setState({ open: false });
}

export function movePin({ lat, lng }: Point): void {
  changeDraft({ pin: { lat, lng } });
}

/** An unpublished draft moves to the new spot with all that was typed. */
export async function startDraftAt({ lat, lng }: Point): Promise<void> {
  await drafts.loaded;
  const { draft } = drafts.getState();
  const pin = { lat, lng };
  if (draft && (!draft.editing || composer.getState().open)) setDraft({ ...draft, pin });
  else if (await mayDiscardDraft()) setDraft(blankDraft(randomUUID(), pin, Date.now()));
}

/** A label that the host never changed goes back to following the pin. Without a signal it stays as written. */
async function releaseLabel({ clientId, pin, placeLabel }: Draft): Promise<void> {
  const place = await api.reverse({ query: pin }).catch(() => null);
  const { draft } = drafts.getState();
  if (place?.label === placeLabel && draft?.clientId === clientId && draft.placeLabel === placeLabel)
    changeDraft({ placeLabel: null });
}

/** False if the driver chose to keep another draft. */
export async function startDraftFrom(activity: Activity, purpose: 'edit' | 'again'): Promise<boolean> {
  const { draft: waiting } = drafts.getState();
  if (purpose === 'edit' && waiting?.editing?.id === activity.id) {
    setDraft(waiting);
    return true;
  }
  if (!(await mayDiscardDraft())) return false;
  const draft = (purpose === 'edit' ? editOf : copyOf)(activity, randomUUID(), Date.now());
  setDraft(draft);
  void releaseLabel(draft);
  return true;
}
