import { isOpenState, type ActivityDetail } from '@tds/contract';
import { i18next } from '@/locales';
import { checkDraft, editOf, editsIn, isBlank, setsStart, withTypingOf } from '@/utils/activity-draft';
import { staleness } from '@/utils/activity-start';
import type { Draft } from '@/utils/draft-shape';
import { measuresIn } from '@/utils/units';
import { noConnection } from '../connection/api-error';
import { newClientId } from '../device/client-id';
import type { Intents } from '../intents/intents';
import type { Outcome } from '../intents/kinds';
import type { Sensor } from '../location/sensor';
import type { Core } from '../session/core';
import { subjectOf, type Composer } from './composer';

/** Farther than a truck gets in half an hour. */
const FAR_KM = 50;

/** Publishes the draft, or saves its changes. Gives nothing if the draft is not fit to send, or needs no sending. */
export type Publish = (watched?: () => boolean) => Promise<Outcome<'publish'> | undefined>;

/** Also brings the draft in line with each outcome, whenever that comes. */
export function createPublishing(core: Core, intents: Intents, composer: Composer, sensor: Sensor): Publish {
  const { feedback, clock, replica, device } = core;
  const { t } = i18next;
  const current = (): Draft | null => composer.drafts.getState().draft;

  /** What the driver has typed since `sent` stays, as changes to the activity that are not saved yet. */
  function arrived(draft: Draft, sent: Draft, activity: ActivityDetail): void {
    const rest = withTypingOf(draft, sent, activity);
    if (isBlank(rest)) composer.show(null);
    else composer.drafts.setState({ draft: rest });
  }

  function published(activity: ActivityDetail | undefined, clientId: string, sent?: Draft): void {
    const draft = current();
    if (draft?.clientId !== clientId) return;
    if (activity && isOpenState(activity.state))
      arrived(draft, sent ?? { ...editOf(activity, clientId), start: draft.start }, activity);
    // It is over, so the draft is for a new one.
    else composer.change({ clientId: newClientId(device), fromActivityId: undefined });
  }

  intents.onOutcome('publish', (outcome, { draft }) => {
    if (outcome.done) published(outcome.answer, draft.clientId, draft);
    // The next tap then publishes it as a new activity, as the refusal advises.
    else if (outcome.error.code === 'cannot_host_instead' && current()?.clientId === draft.clientId)
      composer.change({ fromActivityId: undefined });
  });
  intents.onOutcome('findPublication', (outcome, { clientId }) => outcome.done && published(outcome.answer, clientId));
  intents.onOutcome('editActivity', (outcome, { id, draft: sent }) => {
    const draft = current();
    if (outcome.done && outcome.answer && draft?.editing?.id === id)
      arrived(draft, sent ?? editOf(draft.editing, draft.clientId), outcome.answer);
  });

  /** Asks about a start that has gone stale. False if the driver wants another time. */
  async function freshenStart(draft: Draft): Promise<boolean> {
    const stale = setsStart(draft, clock.now()) && staleness(draft.start, draft.zone, clock.now());
    if (!stale) return true;
    const key = stale === 'old-now' ? 'staleNow' : 'stalePassed';
    const yes = await feedback.confirm({
      title: t(`activity.${key}`),
      message: t(`activity.${key}Why`),
      confirmLabel: t('activity.startNow'),
      cancelLabel: t('activity.changeTime'),
    });
    if (yes) composer.change({ start: { kind: 'now', chosenAt: clock.now() } });
    return yes;
  }

  /** Asks about a start that the host cannot reach in time. False if they want another. */
  async function confirmFarStart({ start, pin }: Draft): Promise<boolean> {
    const km = sensor.distanceTo(pin) ?? 0;
    if ('clock' in start || km <= FAR_KM) return true;
    const distance = measuresIn(replica.state.getState().held!.me.units).distance(km);
    return feedback.confirm({
      title: t(`activity.farStart.${start.kind}`, { distance }),
      message: t('activity.farStartWhy'),
      confirmLabel: t('activity.startAnyway'),
      cancelLabel: t('activity.changeTime'),
    });
  }

  /** Shows what another device has changed, and keeps what was typed here. */
  async function showConflict(id: string): Promise<void> {
    await replica.catchUp();
    const [draft, latest] = [current(), replica.state.getState().held?.activities[id]];
    if (!latest || draft?.editing?.id !== id) return;
    const rebased = withTypingOf(draft, editOf(draft.editing, draft.clientId), latest);
    composer.drafts.setState({ draft: { ...rebased, overtaken: draft.editing } });
  }

  return async (watched) => {
    const tapped = current();
    if (!tapped || !checkDraft(tapped, clock.now()).fields) return undefined;
    // What to send depends on what became of the last try.
    if (!(await intents.resolve(subjectOf(tapped)))) return { done: false, error: noConnection() };
    const settled = current();
    const draft =
      settled && (await freshenStart(settled)) && (await confirmFarStart(current() ?? settled)) ? current() : null;
    const fields = draft && checkDraft(draft, clock.now()).fields;
    if (!draft || !fields) return undefined;
    if (!draft.editing) return intents.ask('publish', { draft, fields }, watched);

    const { id, title, revision } = draft.editing;
    const changes = { ...editsIn(draft, draft.editing, fields, clock.now()), revision };
    const outcome = await intents.ask('editActivity', { id, title, changes, draft }, watched);
    if (!outcome.done && outcome.error.code === 'edit_conflict') await showConflict(id);
    return outcome;
  };
}
