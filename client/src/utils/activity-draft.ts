import { ActivityFields, type Activity, type ActivityDetail, type Category, type Point } from '@tds/contract';
import { i18next } from '@/locales';
import { startInstants, startProblem, startValue } from './activity-start';
import { clockOf } from './activity-time';
import type { Draft, Start } from './draft-shape';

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
export function copyOf(activity: ActivityDetail, clientId: string, now: number): Draft {
  const { lat, lng, timeZone, category, title, description, placeLabel, durationMin, cap } = activity;
  return {
    ...blankDraft(clientId, { lat, lng }, now),
    zone: timeZone,
    category,
    title,
    description,
    placeLabel: activity.ownLabel ? placeLabel : null,
    duration: String(durationMin),
    cap: String(cap ?? ''),
  };
}

function startFor({ startAt, startOffsetMin, timeZone }: Activity): Start {
  const start = { kind: 'picked', clock: clockOf(new Date(startAt), startOffsetMin) } as const;
  const second = startInstants(start, timeZone)?.[1];
  return { ...start, occurrence: second && Date.parse(startAt) >= second.getTime() ? 1 : 0 };
}

export function editOf(activity: ActivityDetail, clientId: string): Draft {
  return { ...copyOf(activity, clientId, 0), start: startFor(activity), editing: activity };
}

/** The fields of a form that change together. */
const TYPED: (keyof Draft)[][] = [
  ['pin', 'zone'],
  ['category'],
  ['title'],
  ['description'],
  ['placeLabel'],
  ['start'],
  ['duration'],
  ['cap'],
];

function typedSince(before: Draft, draft: Draft): Partial<Draft> {
  const valueOf = (form: Draft, field: keyof Draft): unknown =>
    field === 'start' ? startValue(form.start, form.zone) : JSON.stringify(form[field]);
  const fields = TYPED.filter(([field]) => valueOf(before, field!) !== valueOf(draft, field!)).flat();
  return Object.fromEntries(fields.map((field) => [field, draft[field]]));
}

/** An edit of the activity as it is now, with whatever the driver has changed in `draft` since `before`. */
export function withTypingOf(draft: Draft, before: Draft, activity: ActivityDetail): Draft {
  return { ...editOf(activity, draft.clientId), ...typedSince(before, draft) };
}

/** A category suggests a title, but never over one that the driver wrote. */
export function withCategory(
  { category: before, title }: Draft,
  category: Category,
): Pick<Draft, 'category' | 'title'> {
  const untouched = title.trim() === '' || (before && title === i18next.t(`activity.suggestedTitles.${before}`));
  return { category, title: untouched ? i18next.t(`activity.suggestedTitles.${category}`) : title };
}

/** There is nothing in it to lose. */
export function isBlank(draft: Draft): boolean {
  const { editing, clientId, category, title, description, placeLabel } = draft;
  if (editing) return Object.keys(typedSince(editOf(editing, clientId), draft)).length === 0;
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

/** Only what the host changed, so that it undoes nothing else and guests are not told of what is the same. */
export function editsIn(draft: Draft, editing: ActivityDetail, fields: ActivityFields): Partial<ActivityFields> {
  // A moved pin may be in another zone before the phone has heard so. The server then reads the clock time there.
  const moved = fields.lat !== editing.lat || fields.lng !== editing.lng;
  const sendsStart = setsStart(draft) || (moved && editing.state === 'scheduled');
  const before: Partial<ActivityFields> = {
    ...editing,
    startAt: sendsStart ? undefined : fields.startAt,
    placeLabel: editing.ownLabel ? editing.placeLabel : '',
  };
  const changes = Object.entries(fields).filter(([name, value]) => value !== before[name as keyof ActivityFields]);
  return { ...Object.fromEntries(changes), ...(moved && draft.pin) };
}
