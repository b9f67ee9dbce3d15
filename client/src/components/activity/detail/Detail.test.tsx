import { MINUTE } from '@tds/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync } from 'expo-calendar';
import { Platform, Share } from 'react-native';
import { denverDinner } from '../../../../testing/activities';
import { fakeServer } from '../../../../testing/fake-server';
import { renderIn, signIn, tap } from '../../../../testing/session';
import { Detail } from './Detail';

jest.mock('expo-router', () => ({ router: {} }));
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));
jest.mock('@/components/map/PinMap', () => ({ PinMap: () => null }));
jest.mock('expo-calendar', () => ({ createEventInCalendarAsync: jest.fn() }));

const START = Date.parse(denverDinner.startAt);
const card = (displayName) => ({ id: displayName, displayName, photoUrl: null });
const GUEST = { hosting: false, host: card('Ray Dalton'), participants: [card('Ray Dalton')], participantCount: 2 };
const press = (name) => tap(screen.getByLabelText(name));

async function show(fields, minutesIn = -120) {
  jest.useFakeTimers({ now: START + minutesIn * MINUTE });
  const [app, activity] = [await signIn(), { ...denverDinner, ...fields }];
  Object.assign(fakeServer.answers, { editActivity: activity, leaveActivity: activity });
  renderIn(app, <Detail activity={activity} query={{ data: activity, error: null }} />);
  return app;
}

test('Delay changes nothing until one of three new starts is chosen, also 45 minutes in', async () => {
  await show({}, 45);
  await press('More');
  await press('Delay');
  const choices = screen.getAllByText(/ min · starts /).map(({ props }) => props.children);
  expect(choices).toEqual([
    '15 min · starts 8:00 PM MST',
    '30 min · starts 8:15 PM MST',
    '60 min · starts 8:45 PM MST',
  ]);
  expect(fakeServer.requestsTo('editActivity')).toEqual([]);
  await press(choices[0]);
  expect(fakeServer.requestsTo('editActivity')).toMatchObject([
    { body: { startAt: '2027-01-16T03:00:00.000Z', revision: 0 } },
  ]);
});

test.each([
  ['nothing', {}, -120, undefined],
  ['the place', { cap: 2 }, -120, /take your place/],
  ['the way in', { audience: 'friends' }, -120, /let you back in/],
  ['the chat', {}, 180, /for good/],
])('Leave asks first only if something is at stake: %s', async (_, fields, minutesIn, warning) => {
  const { feedback } = await show({ ...GUEST, ...fields }, minutesIn);
  await press('Leave');
  expect(feedback.shown.getState().question?.message).toEqual(warning && expect.stringMatching(warning));
  expect(fakeServer.requestsTo('leaveActivity')).toHaveLength(warning ? 0 : 1);
});

test('those who are not named are counted', async () => {
  await show({ ...GUEST, joined: false, participantCount: 4, cap: 7 });
  for (const text of ['Ray', '+3', '3 spots left · anyone can join', 'Meal · starts in 2 h'])
    expect(await screen.findByText(text)).toBeTruthy();
  expect(screen.queryByLabelText('Share')).toBeNull();
});

test("Share hands the system's sheet a line and the link, and no place", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await show(GUEST);
  fakeServer.answers.shareActivity = { url: 'https://example.com/app/link#key=k', key: 'k' };
  await press('Share');
  await press('Share link');
  const message = 'Come along: Dinner, Fri, Jan 15, 7:00 PM MST.\nhttps://example.com/app/link#key=k';
  expect(share.mock.calls).toEqual([[{ message }]]);
  expect(screen.queryByLabelText('Revoke link')).toBeNull();
});

test('Add to calendar opens the phone\'s own form, without "How to find us"', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('26.0');
  await show({ meetingNote: 'Red Peterbilt' });
  await press('More');
  await press('Add to calendar');
  const event = { title: 'Dinner', location: 'Denver, CO', startDate: new Date(START), timeZone: 'America/Denver' };
  await waitFor(() => expect(createEventInCalendarAsync.mock.calls).toMatchObject([[event]]));
  expect(JSON.stringify(createEventInCalendarAsync.mock.calls)).not.toContain('Peterbilt');
});
