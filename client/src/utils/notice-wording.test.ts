import { NOTICE_KINDS } from '@tds/contract';
import { denverDinner } from '../../testing/activities';
import { changeText, latestChanges } from './notice-changes';
import { wordNotice } from './notice-wording';
import { measuresIn } from './units';

const [km, mi] = [measuresIn('km'), measuresIn('mi')];
const person = { id: 'p1', displayName: 'Dale' };
const word = (notice) =>
  wordNotice({ count: 1, activityId: 'a1', activityTitle: 'Dinner', activity: denverDinner, person, ...notice }, km);
const DENVER = { lat: 39.74, lng: -104.99, label: 'Denver, CO' };
const ERIE = { lat: 40.05, lng: -105.05, label: 'Erie, CO' };
const start = (to) => ({ field: 'startAt', from: denverDinner.startAt, to, fromOffsetMin: -420, toOffsetMin: -420 });

const phoneAt = (minutesWest) => jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(minutesWest);
afterEach(() => jest.restoreAllMocks());

test('every kind has a sentence of its own, alone and merged', () => {
  for (const count of [1, 3]) {
    const headlines = Object.keys(NOTICE_KINDS).map((kind) => word({ kind, count }).headline);
    expect(new Set(headlines).size).toBe(headlines.length);
    expect(headlines.join()).not.toMatch(/notices\.|\{|undefined/);
  }
});

test.each([
  [{ kind: 'activity_joined', count: 3 }, 'Dale and 2 more joined Dinner', '/activity/a1'],
  [{ kind: 'activity_on_plan', planId: 'r1' }, 'New on your run: Dinner', '/activities?run=r1'],
  [{ kind: 'activity_cancelled', activityRemoved: true }, 'Dinner is off: a moderator removed it', '/activities'],
  [{ kind: 'content_removed', content: 'activity' }, 'A moderator removed Dinner, which you hosted', '/help'],
  [{ kind: 'missed_call', count: 2 }, '2 missed calls from Dale', '/driver/p1'],
])('%j reads "%s" and opens %s', (notice, headline, path) => {
  expect(word(notice)).toMatchObject({ headline, path });
});

test('a name in Arabic or Hebrew is set apart from the sentence around it', () => {
  const { headline } = word({ kind: 'activity_joined', person: { displayName: 'محمد' }, activityTitle: 'קפה' });
  expect(headline).toBe('\u200E\u2068محمد\u2069 joined \u200E\u2068קפה\u2069');
});

test.each([
  ['Now 7:30 PM, was 7:00 PM', start('2027-01-16T02:30:00Z')],
  ['Now Sat, Jan 16, 7:00 PM, was Fri, Jan 15, 7:00 PM', start('2027-01-17T02:00:00Z')],
  ['Moved 44 km, to Erie, CO (was Denver, CO)', { field: 'place', from: DENVER, to: ERIE, km: 44.2 }],
  ['Moved 28 mi, to Erie, CO (was Denver, CO)', { field: 'place', from: DENVER, to: ERIE, km: 44.2, units: mi }],
  ['Moved 290 m, still Denver, CO', { field: 'place', from: DENVER, to: DENVER, km: 0.29 }],
  ['Now lasts 1 h 30 min, was 2 h', { field: 'durationMin', from: 120, to: 90 }],
  ['Now Watch party, was Meal', { field: 'category', from: 'meal', to: 'watch-party' }],
  ['Who can join: now “Ask to join”, was “Anyone”', { field: 'audience', from: 'anyone', to: 'ask' }],
  ['“How to find us” has changed', { field: 'meetingNote', from: null, to: null }],
])('%s', (text, { units = km, ...change }) => {
  phoneAt(420);
  expect(changeText(change, 'America/Denver', units)).toBe(text);
});

test('a new time names its zone on a phone in another', () => {
  phoneAt(360);
  expect(changeText(start('2027-01-16T02:30:00Z'), 'America/Denver', km)).toBe('Now 7:30 PM, was 7:00 PM (MST)');
});

test('any chain of notices comes to the last value that the guest knew and the present one', () => {
  for (let chain = 0; chain < 3 ** 4; chain++) {
    const values = [...chain.toString(3).padStart(4, '0')].filter((value, at, all) => value !== all[at - 1]);
    const steps = values.slice(1).map((to, at) => ({ field: 'title', from: values[at], to }));
    const [from, to] = values.slice(-2);
    expect(latestChanges(steps)).toEqual(to === undefined ? [] : [{ field: 'title', from, to }]);
  }
});
