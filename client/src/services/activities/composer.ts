import { AT_STOP_KM, haversineKm, type ActivityDetail, type Audience, type Point } from '@tds/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { i18next } from '@/locales';
import { blankDraft, copyOf, editOf, isBlank, takeoverOf, withTypingOf } from '@/utils/activity-draft';
import { withPin, type PinSource } from '@/utils/draft-place';
import type { Draft, Start } from '@/utils/draft-shape';
import { newClientId } from '../device/client-id';
import type { Intents } from '../intents/intents';
import type { Core } from '../session/core';
import { DRAFT, LAST_AUDIENCE } from './drafts';
import { activitySubject, publicationSubject } from './intents';

export function subjectOf({ editing, clientId }: Draft): string {
  return editing ? activitySubject(editing) : publicationSubject(clientId);
}

const DRAFT_FOR = { edit: editOf, again: copyOf, instead: takeoverOf };
export type Purpose = keyof typeof DRAFT_FOR;

interface Placing extends PinSource {
  start?: Start;
}

function placed(draft: Draft, pin: Point, { start = draft.start, ...source }: Placing = {}): Draft {
  return { ...withPin(draft, pin, source), start };
}

/** The one draft that a driver has. */
export interface Composer {
  drafts: StoreApi<{ draft: Draft | null }>;
  /** Not stored: after a restart a draft waits in a bar, and does not cover the map. */
  sheet: StoreApi<{ open: boolean }>;
  change(changes: Partial<Draft>): void;
  /** Also remembers it for the next activity. */
  chooseAudience(audience: Audience): void;
  show(draft: Draft | null): void;
  close(): void;
  /** Asks first, unless there is nothing to lose. Resolves to whether the draft is gone. */
  discard(): Promise<boolean>;
  movePin(pin: Point, how?: Placing): void;
  /** An unpublished draft moves to the new spot with all that was typed. */
  startAt(pin: Point, how?: Placing): Promise<void>;
  /** False if the driver chose to keep another draft. */
  startFrom(activity: ActivityDetail, purpose: Purpose): Promise<boolean>;
}

export async function createComposer({ stores, feedback, clock, device }: Core, intents: Intents): Promise<Composer> {
  const [drafts, last] = await Promise.all([stores.open(DRAFT), stores.open(LAST_AUDIENCE)]);
  const sheet = createStore(() => ({ open: false }));

  /** It has been sent, and may or may not have arrived. */
  const isInDoubt = (draft: Draft): boolean =>
    intents.state.getState().pending.some(({ subject }) => subject === subjectOf(draft));

  function change(changes: Partial<Draft>): void {
    drafts.setState(({ draft }) => ({ draft: draft && { ...draft, ...changes } }));
  }

  function movePin(pin: Point, how?: Placing): void {
    const { draft } = drafts.getState();
    if (!draft) return;
    // One that may be public already keeps its place and its guests, so a pin elsewhere is another activity.
    const another = !draft.editing && isInDoubt(draft) && haversineKm(draft.pin, pin) > AT_STOP_KM;
    change({
      ...placed(draft, pin, how),
      ...(another && { clientId: newClientId(device), fromActivityId: undefined }),
    });
  }

  function show(draft: Draft | null): void {
    drafts.setState({ draft });
    sheet.setState({ open: draft !== null });
  }

  async function discard(): Promise<boolean> {
    const { draft } = drafts.getState();
    if (!draft) return true;
    const { t } = i18next;
    const mayBePublic = !draft.editing && isInDoubt(draft);
    const question = {
      title: t('activity.discardQuestion'),
      message: t(mayBePublic ? 'activity.discardUnsure' : 'activity.discardWhy'),
      confirmLabel: t('activity.discardYes'),
      cancelLabel: t('activity.keep'),
      destructive: true,
    };
    if (!isBlank(draft) && !(await feedback.confirm(question))) return false;
    if (mayBePublic) void intents.ask('discardPublication', { clientId: draft.clientId, title: draft.title });
    show(null);
    return true;
  }

  return {
    drafts,
    sheet,
    change,
    chooseAudience(audience) {
      change({ audience });
      last.setState({ audience });
    },
    show,
    discard,
    close() {
      const { draft } = drafts.getState();
      if (draft && isBlank(draft) && !isInDoubt(draft)) show(null);
      else sheet.setState({ open: false });
    },
    movePin,
    async startAt(pin, how) {
      const { draft } = drafts.getState();
      if (draft && (!draft.editing || sheet.getState().open)) {
        movePin(pin, how);
        sheet.setState({ open: true });
      } else if (await discard())
        show(placed({ ...blankDraft(newClientId(device), pin, clock.now()), ...last.getState() }, pin, how));
    },
    async startFrom(activity, purpose) {
      const { draft } = drafts.getState();
      const fresh = DRAFT_FOR[purpose](activity, newClientId(device), clock.now());
      if (purpose === 'edit' && draft?.editing?.id === activity.id)
        show(isInDoubt(draft) ? draft : withTypingOf(draft, editOf(draft.editing, draft.clientId), activity));
      else if (await discard()) show(fresh);
      else return false;
      return true;
    },
  };
}
