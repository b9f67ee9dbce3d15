import { i18next } from '@/locales';
import { setsStart, startFor } from './activity-draft';
import { chooseStart, startInstant, tonightAt, type StartKind } from './activity-start';
import { clockOf, durationText, placeTime, zoneText, type PlaceTime } from './activity-time';
import type { Draft, Start } from './draft-shape';
import { clockText, hourText } from './time-format';

/** The start as the clocks at the pin show it. Null while their zone is unknown, or they show it twice or never. */
export function startAtPin(draft: Draft, now: number): PlaceTime | null {
  const { editing, start, zone } = draft;
  const instant = editing && !setsStart(draft, now) ? new Date(editing.startAt) : startInstant(start, zone, now);
  return instant ? placeTime(instant, zone) : null;
}

/** What a tap on one of the kinds gives. "Pick" begins at the time that is set, or else at the activity's own. */
export function startOfKind({ start, zone, editing }: Draft, kind: StartKind, now: number): Start {
  if (kind === 'picked' && 'clock' in start) return { ...start, kind };
  if (kind === 'picked' && editing) return startFor(editing);
  if (kind === 'tonight' && start.kind === kind)
    return { ...start, clock: tonightAt(start.clock.slice(11), zone, now) };
  return chooseStart(kind, zone, now);
}

function startWords(draft: Draft, now: number): string {
  const { start } = draft;
  if (start.kind === 'now') return i18next.t('activity.rightAway');
  const written = start.kind === 'picked' ? clockText : hourText;
  const time = startAtPin(draft, now);
  if (time) return `${written(clockOf(time.instant, time.offsetMin))} ${zoneText(time)}`;
  return 'clock' in start ? written(start.clock) : i18next.t('activity.starts.soon');
}

/** "6:00 PM EST, for 3 h" */
export function startSummary(draft: Draft, now: number): string {
  const [time, minutes] = [startWords(draft, now), Number(draft.duration)];
  return minutes > 0 ? i18next.t('activity.startSummary', { time, duration: durationText(minutes) }) : time;
}
