import { ActivityFields, type Activity, type Category, type Point } from '@tds/contract';
import { i18next } from '@/locales';
import { startInstants, startProblem, startValue, type Start } from './activity-start';
import { clockOf } from './activity-time';

/** The composer's form. Numbers are kept as typed. */
export interface Draft {
  clientId: string;
  pin: Point;
  /** The pin's zone, as last heard from the server. */
  zone?: string;
  /** True once the pin has crossed into a zone other than the one in which the start was chosen. */
  crossedZone?: boolean;
  category?: Category;
  title: string;
  description: string;
  /** Null while the label follows the pin. */
  placeLabel: string | null;
  start: Start;
  duration: string;
  cap: string;
  /** The published activity that this draft changes. */
  editing?: Activity;
  /** The first attempt that got no answer, and so may have been published. */
  unanswered?: ActivityFields;
}

export type DraftErrors = Partial<Record<keyof ActivityFields, string>>;

const USUAL_DURATION_MIN = 60;

export function blankDraft(clientId: string, pin: Point, now: number): Draft {
  return {
    clientId,
    pin,
    title: '',
    description: '',
    placeLabel: null,
    start: { kind: 'now', chosenAt: now },
    duration: String(USUAL_DURATION_MIN),
    cap: '',
  };
}

/** Everything but the start, for running an activity again. */
export function copyOf(activity: Activity, clientId: string, now: number): Draft {
  const { lat, lng, timeZone, category, title, description, placeLabel, durationMin, cap } = activity;
  return {
    ...blankDraft(clientId, { lat, lng }, now),
    zone: timeZone,
    category,
    title,
    description,
    placeLabel,
    duration: String(durationMin),
    cap: String(cap ?? ''),
  };
}

function startFor({ startAt, startOffsetMin, timeZone }: Activity): Start {
  const start = { kind: 'picked', clock: clockOf(new Date(startAt), startOffsetMin) } as const;
  const second = startInstants(start, timeZone)?.[1];
  return { ...start, occurrence: second && Date.parse(startAt) >= second.getTime() ? 1 : 0 };
}

export function editOf(activity: Activity, clientId: string, now: number): Draft {
  return { ...copyOf(activity, clientId, now), start: startFor(activity), editing: activity };
}

/** A category suggests a title, but never over one that the driver wrote. */
export function withCategory(
  { category: before, title }: Draft,
  category: Category,
): Pick<Draft, 'category' | 'title'> {
  const untouched = title.trim() === '' || (before && title === i18next.t(`activity.suggestedTitles.${before}`));
  return { category, title: untouched ? i18next.t(`activity.suggestedTitles.${category}`) : title };
}

export function isBlank({ category, title, description, placeLabel }: Draft): boolean {
  return !category && !title && !description && !placeLabel;
}

/** False for an edit that leaves the start alone, which is allowed after the start has passed. */
export function setsStart({ editing, start, zone }: Draft): boolean {
  return !editing || zone !== editing.timeZone || startValue(start, zone) !== startValue(startFor(editing), zone);
}

export function checkDraft(draft: Draft, now: number): { fields?: ActivityFields; errors: DraftErrors } {
  const { pin, category, title, description, start, zone, duration, cap, placeLabel } = draft;
  const parsed = ActivityFields.safeParse({
    ...pin,
    category,
    title,
    description,
    startAt: startValue(start, zone),
    durationMin: Number(duration),
    cap: cap.trim() === '' ? null : Number(cap),
    placeLabel: placeLabel ?? '',
  });
  const errors: DraftErrors = {};
  for (const { path, message } of parsed.error?.issues ?? []) errors[path[0] as keyof ActivityFields] ??= message;
  const problem = startProblem(start, zone, now);
  if (problem) errors.startAt = problem;
  return { fields: problem ? undefined : parsed.data, errors };
}

export function changedFields(before: Partial<ActivityFields>, after: ActivityFields): Partial<ActivityFields> {
  const changes = Object.fromEntries(
    Object.entries(after).filter(([name, value]) => value !== before[name as keyof ActivityFields]),
  );
  return 'lat' in changes || 'lng' in changes
    ? { ...changes, lat: after.lat, lng: after.lng, placeLabel: after.placeLabel }
    : changes;
}

/** Only what the host changed, so that guests are not told of a time or place that is the same. */
export function editsIn(draft: Draft, editing: Activity, fields: ActivityFields): Partial<ActivityFields> {
  // A moved pin may be in another zone before the phone has heard so. The server then reads the clock time there.
  const moved = fields.lat !== editing.lat || fields.lng !== editing.lng;
  const sendsStart = setsStart(draft) || (moved && editing.state === 'scheduled');
  return changedFields({ ...editing, startAt: sendsStart ? undefined : fields.startAt }, fields);
}
