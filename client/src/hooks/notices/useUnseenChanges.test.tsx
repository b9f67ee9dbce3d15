import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { fakeServer } from '../../../testing/fake-server';
import { renderIn, signIn } from '../../../testing/session';
import { useUnseenChanges } from './useUnseenChanges';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const changed = (from, to, read) => ({
  id: `${from}-${to}`,
  revision: 0,
  kind: 'activity_changed',
  read,
  createdAt: '2027-01-06T12:00:00.000Z',
  count: 1,
  activityId: 'a',
  changes: [{ field: 'cap', from, to }],
});

function Marks() {
  return <Text>{useUnseenChanges('a').map(({ from, to }) => `${from} to ${to}`)}</Text>;
}

test('a change that was read and then taken back is marked', async () => {
  fakeServer.replica.notices = [changed(8, 7, false), changed(7, 8, true)];
  await renderIn(await signIn(), <Marks />);
  await waitFor(() => expect(fakeServer.requestsTo('readNotices')).not.toEqual([]));
  expect(screen.getByText('8 to 7')).toBeTruthy();
});

test('a change is not read while a call covers the screen', async () => {
  fakeServer.replica.notices = [changed(7, 8, false)];
  const app = await signIn();
  app.calls.bringToFront(true);
  await renderIn(app, <Marks />);
  await act(app.replica.catchUp);
  expect([fakeServer.requestsTo('readNotices'), app.changesShown.getState().shown]).toEqual([[], {}]);
  await act(async () => app.calls.bringToFront(false));
  await waitFor(() => expect(fakeServer.requestsTo('readNotices')).not.toEqual([]));
});
