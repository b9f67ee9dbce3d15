import { MINUTE, travel } from '@tds/contract';
import { denverDinner } from '../../testing/activities';
import { blankDraft, checkDraft, editOf, editsIn, isBlank, takeoverOf, withCategory } from './activity-draft';
import { withLabel, withPin } from './draft-place';

const now = Date.parse(denverDinner.startAt) + 20 * MINUTE;
const blank = blankDraft('c1', { lat: 41.6, lng: -90.8 }, now);
const coffee = { ...blank, ...withCategory(blank, 'coffee') };

function edits(changes, activity = denverDinner, at = now) {
  const draft = { ...editOf(activity, 'c2'), ...changes };
  return editsIn(draft, activity, checkDraft(draft, at).fields!, at);
}

test('a category is all that a draft needs', () => {
  expect(checkDraft(blank, now).fields).toBeUndefined();
  expect(checkDraft(coffee, now).fields).toMatchObject({
    title: 'Coffee break',
    startAt: 'now',
    durationMin: 60,
    cap: null,
  });
});

test('a category replaces a suggested title, and not a typed one', () => {
  expect(withCategory(coffee, 'meal').title).toBe('Grab a meal');
  expect(withCategory({ ...coffee, title: 'Pie' }, 'meal').title).toBe('Pie');
});

test.each([
  [{ title: 'ab' }, 'title'],
  [{ description: 'x'.repeat(501) }, 'description'],
  [{ meetingNote: 'x'.repeat(201) }, 'meetingNote'],
  [{ placeLabel: 'x'.repeat(101) }, 'placeLabel'],
  [{ duration: '14' }, 'durationMin'],
  [{ duration: '721' }, 'durationMin'],
  [{ duration: '' }, 'durationMin'],
  [{ cap: '1' }, 'cap'],
  [{ cap: 'many' }, 'cap'],
])('limit %# is reported at its field', (changes, field) => {
  expect(Object.keys(checkDraft({ ...coffee, ...changes }, now).errors)).toEqual([field]);
});

test('an edit after the start sends only what changed', () => {
  expect(edits({ description: 'Back booth' })).toEqual({ description: 'Back booth' });
});

test('an edit leaves alone a start in the repeated hour', () => {
  const repeated = { ...denverDinner, startAt: '2026-11-01T08:30:12.000Z' };
  expect(edits({ cap: '4' }, repeated)).toEqual({ cap: 4 });
});

test.each(['America/Denver', 'America/Los_Angeles'])(
  'a moved pin, thought to be in %s, keeps its clock time until the start, and then its instant',
  (zone) => {
    const pin = { lat: 36.17, lng: -115.14 };
    expect(edits({ pin, zone }, denverDinner, now - 60 * MINUTE)).toEqual({ ...pin, startAt: '2027-01-15T19:00' });
    expect(edits({ pin, zone })).toEqual(pin);
  },
);

test('a typed label goes once the pin is over 1 km from where it was typed, in however many steps', () => {
  const north = (draft) => withPin(draft, travel(draft.pin, 0.6, 0));
  const nudged = north(withLabel(coffee, 'North lot'));
  expect(nudged).toMatchObject({ placeLabel: 'North lot', clearedLabel: undefined });
  expect(north(nudged)).toMatchObject({ placeLabel: null, clearedLabel: 'North lot' });
  expect(north(withLabel(nudged, 'Far lot'))).toMatchObject({ placeLabel: 'Far lot' });
});

test("a picked stop's name is nothing to lose, and goes without a word at any move", () => {
  const atStop = withPin(blank, blank.pin, { label: 'Iowa 80' });
  expect([atStop.placeLabel, isBlank(atStop)]).toEqual(['Iowa 80', true]);
  expect(withPin(atStop, travel(blank.pin, 0.3, 0))).toMatchObject({ placeLabel: null, clearedLabel: undefined });
});

test("hosting instead takes none of the old host's words but the title, and starts now if the time has passed", () => {
  const cancelled = { ...denverDinner, audience: 'ask', description: 'Mine', meetingNote: 'Mine', placeLabel: 'Mine' };
  const fieldsAt = (at) => checkDraft(takeoverOf(cancelled, 'c4', at), at).fields;
  expect(fieldsAt(now - 60 * MINUTE)).toMatchObject({ title: 'Dinner', audience: 'ask', startAt: '2027-01-15T19:00' });
  expect(fieldsAt(now).startAt).toBe('now');
  expect(JSON.stringify(fieldsAt(now))).not.toContain('Mine');
});
