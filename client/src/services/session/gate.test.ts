import { waitFor } from '@testing-library/react-native';
import { blankDraft } from '@/utils/activity-draft';
import { testDevice } from '../../../testing/device';
import { fakeServer, refusal } from '../../../testing/fake-server';
import { launch, signIn } from '../../../testing/session';
import { openSession } from './session';
import { signOut } from './sign-out';

const HOME = { lat: 41.6, lng: -90.8 };
const changeOf = (store) => new Promise((resolve) => store.subscribe(resolve));

async function withUnfinishedWork(device?) {
  const app = await signIn({}, device);
  await app.sensor.addPrivatePlace('secret', HOME);
  fakeServer.setOnline(false);
  app.outbox.send('chat', 'secret');
  app.composer.show({ ...blankDraft('one', HOME, 0), title: 'secret' });
  void app.intents.ask('block', { driver: { id: 'bo', displayName: 'secret' } });
  return app;
}

test('a session outlives a restart, but not a reinstall, which the keychain does', async () => {
  const { device } = await signIn();
  expect((await launch(device)).session).toBeDefined();
  delete device.stored.installed;
  expect([(await launch(device)).session, device.secrets]).toEqual([undefined, {}]);
});

test('a key store that cannot be read leads to sign-in', async () => {
  const { device } = await signIn();
  device.vault.get = () => Promise.reject(new Error('Could not decrypt'));
  expect((await launch(device)).session).toBeUndefined();
});

test('storage that fits no schema is left aside, and the rest opens', async () => {
  const { device } = await withUnfinishedWork();
  await launch(device);
  device.stored['activity-draft'] = '{"state":{"draft":{"pin":7}},"version":1}';
  device.stored.intents = 'not JSON';
  const { composer, outbox } = await launch(device);
  expect([composer.drafts.getState().draft, outbox.state.getState().unsent.length]).toEqual([null, 1]);
});

test('signing out names what has not been sent, and keeps it if the driver says no', async () => {
  const { gate, session, feedback, outbox } = await withUnfinishedWork();
  const leaving = signOut(gate, session);
  const { question } = feedback.shown.getState();
  expect(question.message).toBe('• One message\n• Your draft “secret”\n• Block secret');
  question.answer(false);
  expect([await leaving, outbox.state.getState().unsent.length]).toEqual([false, 1]);
});

test.each([
  ['a phone keeps only its private places', true, ['safeguards.me']],
  ['a browser keeps no trace of home', false, []],
])('a 401 throws the session away whole, and %s', async (_, sealed, secrets) => {
  const device = testDevice();
  device.vault.sealed = sealed;
  const { gate, feedback, api } = await withUnfinishedWork(device);
  feedback.toast('secret');
  void feedback.confirm({ title: 'secret', confirmLabel: 'Yes' });
  Object.assign(fakeServer, { online: true, answers: { getMe: refusal('not_signed_in') } });
  await Promise.all([changeOf(gate.state), api.getMe().catch(() => {})]);
  const { visit, session } = gate.state.getState();
  expect([session, visit.feedback.shown.getState(), fakeServer.sockets.size]).toEqual([undefined, {}, 0]);
  expect([Object.keys(device.stored), Object.keys(device.secrets)]).toEqual([['installed'], secrets]);
});

test('signing out in one tab ends the session in another', async () => {
  const { gate, device } = await signIn();
  delete device.secrets.token;
  device.vaultChanged();
  await changeOf(gate.state);
  expect([gate.state.getState().session, Object.keys(device.stored)]).toEqual([undefined, ['installed']]);
});

test('a tab adds to what another has left waiting', async () => {
  const { device, outbox, intents } = await signIn();
  fakeServer.setOnline(false);
  const other = await openSession({ ...testDevice(), storage: device.storage }, { token: 'token', onExpired() {} });
  other.outbox.send('chat', 'first');
  void other.intents.ask('block', { driver: { id: 'bo', displayName: 'Bo' } });
  await waitFor(() => expect(device.stored.intents).toContain('waiting'));
  await other.close();

  device.comeToFront();
  await changeOf(outbox.state);
  outbox.send('chat', 'second');
  void intents.ask('block', { driver: { id: 'cy', displayName: 'Cy' } });
  await waitFor(() => expect(device.stored.intents).toMatch(/Bo.*Cy/));
  expect(device.stored.outbox).toMatch(/first.*second/);
});
