import { screen, waitFor } from '@testing-library/react-native';
import { fakeServer } from '../../../testing/fake-server';
import { renderIn, signIn, tap } from '../../../testing/session';
import { NotificationToggles } from './NotificationToggles';

test('the mail switch turns mails off for the account', async () => {
  renderIn(await signIn(), <NotificationToggles />);
  await tap(screen.getByRole('switch', { name: /Email me/, checked: true }));
  await waitFor(() => expect(fakeServer.requests.map(({ body }) => body)).toContainEqual({ mailNotices: false }));
});

test('an account without an address is told so, in place of the switch', async () => {
  renderIn(await signIn({ email: null }), <NotificationToggles />);
  expect(await screen.findByText(/has no email address/)).toBeTruthy();
  expect(screen.queryByText(/Email me/)).toBeNull();
});
