import { MINUTE } from '@tds/contract';
import { denverDinner } from '../../testing/activities';
import { blankDraft, checkDraft, editOf, editsIn, withCategory } from './activity-draft';

const now = Date.parse(denverDinner.startAt) + 20 * MINUTE;
const blank = blankDraft('c1', { lat: 41.6, lng: -90.8 }, now);
const coffee = { ...blank, ...withCategory(blank, 'coffee') };

function edits(changes, activity = denverDinner) {
  const draft = { ...editOf(activity, 'c2'), ...changes };
  return editsIn(draft, activity, checkDraft(draft, now).fields!);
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

test('a pin moved into another zone keeps the clock time', () => {
  const pin = { lat: 36.17, lng: -115.14 };
  expect(edits({ pin, zone: 'America/Los_Angeles' })).toEqual({
    ...pin,
    startAt: '2027-01-15T19:00',
  });
});

test('a moved pin carries its clock time before its new zone is known, unless the activity has begun', () => {
  const pin = { lat: 41.6, lng: -90.8 };
  const scheduled = { ...denverDinner, state: 'scheduled' };
  const draft = { ...editOf(scheduled, 'c3'), pin };
  const { fields } = checkDraft(draft, now - 60 * MINUTE);
  expect(editsIn(draft, scheduled, fields).startAt).toMatch(/T19:00$/);
  expect(editsIn(draft, { ...scheduled, state: 'live' }, fields)).not.toHaveProperty('startAt');
});
