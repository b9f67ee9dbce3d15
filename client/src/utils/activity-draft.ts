import {
  ActivityFields,
  activityStateAt,
  type Activity,
  type ActivityDetail,
  type Category,
  type Point,
} from '@tds/contract';
import { i18next } from '@/locales';
import { clockInstants, startProblem, startValue } from './activity-start';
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
    audience: 'anyone',
    meetingNote: '',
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
    audience: activity.audience,
    meetingNote: activity.meetingNote ?? '',
  };
}

export function startFor({ startAt, startOffsetMin, timeZone }: Activity): Start {
  const start = { kind: 'picked', clock: clockOf(new Date(startAt), startOffsetMin) } as const;
  const second = clockInstants(start.clock, timeZone)?.[1];
  return { ...start, occurrence: second && Date.parse(startAt) >= second.getTime() ? 1 : 0 };
}

export function editOf(activity: ActivityDetail, clientId: string): Draft {
  return { ...copyOf(activity, clientId, 0), start: startFor(activity), editing: activity };
}

/** For a guest who hosts a cancelled activity instead. Of the old host's words, only the title is taken. */
export function takeoverOf(activity: ActivityDetail, clientId: string, now: number): Draft {
  const { id, lat, lng, timeZone, category, title, durationMin, audience, startAt } = activity;
  return {
    ...blankDraft(clientId, { lat, lng }, now),
    ...(Date.parse(startAt) > now && { start: startFor(activity) }),
    zone: timeZone,
    category,
    title,
    duration: String(durationMin),
    audience,
    fromActivityId: id,
  };
}

/** Equal for two starts that the host would call the same, wherever the pin is. */
function choiceOf(start: Start): string {
  return 'clock' in start ? `${start.clock} ${start.occurrence ?? 0}` : start.kind;
}

/** The fields of a form that change together. */
const TYPED: (keyof Draft)[][] = [
  ['pin', 'zone', 'fromDot', 'labelPin'],
  ['category'],
  ['title'],
  ['description'],
  ['placeLabel', 'labelPicked', 'clearedLabel'],
  ['start'],
  ['duration'],
  ['cap'],
  ['audience'],
  ['meetingNote'],
];

function typedSince(before: Draft, draft: Draft): Partial<Draft> {
  const valueOf = (form: Draft, field: keyof Draft): unknown =>
    field === 'start' ? choiceOf(form.start) : JSON.stringify(form[field]);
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
  const { editing, clientId, category, title, description, placeLabel, labelPicked, meetingNote } = draft;
  if (editing) return Object.keys(typedSince(editOf(editing, clientId), draft)).length === 0;
  return !category && !title && !description && !meetingNote && !(placeLabel && !labelPicked);
}

/**
 * False for an edit that leaves the start alone, which is allowed after the start has passed. A moved pin may be in
 * another zone, even before the phone has heard so: one that is yet to start keeps its clock time there, and one that
 * has begun keeps its instant.
 */
export function setsStart({ editing, start, pin }: Draft, now: number): boolean {
  if (!editing || choiceOf(start) !== choiceOf(startFor(editing))) return true;
  return (pin.lat !== editing.lat || pin.lng !== editing.lng) && activityStateAt(editing, now) === 'scheduled';
}

export function checkDraft(draft: Draft, now: number): { fields?: ActivityFields; errors: DraftErrors } {
  const { pin, category, title, description, start, zone, duration, cap, placeLabel, audience, meetingNote } = draft;
  const parsed = ActivityFields.safeParse({
    ...pin,
    category,
    title,
    description,
    startAt: startValue(start, zone, now),
    durationMin: Number(duration),
    cap: cap.trim() === '' ? null : Number(cap),
    placeLabel: placeLabel ?? '',
    audience,
    meetingNote,
  });
  const errors: DraftErrors = {};
  for (const { path, message } of parsed.error?.issues ?? []) errors[path[0] as keyof ActivityFields] ??= message;
  const problem = setsStart(draft, now) && startProblem(start, zone, now);
  if (problem) errors.startAt = problem;
  return { fields: problem ? undefined : parsed.data, errors };
}

/** Only what the host changed, so that it undoes nothing else and guests are not told of what is the same. */
export function editsIn(
  draft: Draft,
  editing: ActivityDetail,
  fields: ActivityFields,
  now: number,
): Partial<ActivityFields> {
  const moved = fields.lat !== editing.lat || fields.lng !== editing.lng;
  const before: Partial<ActivityFields> = {
    ...editing,
    startAt: setsStart(draft, now) ? undefined : fields.startAt,
    placeLabel: editing.ownLabel ? editing.placeLabel : '',
    meetingNote: editing.meetingNote ?? '',
  };
  const changes = Object.entries(fields).filter(([name, value]) => value !== before[name as keyof ActivityFields]);
  return { ...Object.fromEntries(changes), ...(moved && draft.pin) };
}
