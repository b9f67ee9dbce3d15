import { act, fireEvent, render, waitFor } from '@testing-library/react-native';
import { SessionProvider } from '@/context/session';
import { createGate } from '@/services/session/gate';
import { testDevice } from './device';
import { fakeServer } from './fake-server';

let close;
afterEach(() => close?.());

/** Starts the app's services over what the device has stored, after ending the last launch. */
export async function launch(device) {
  await close?.();
  const gate = createGate(device);
  close = gate.open();
  await new Promise((resolve) => gate.state.subscribe(resolve));
  const { session } = gate.state.getState();
  return { ...session, device, gate, session };
}

/** Gives the session's parts and its `gate`, once the replica has caught up. */
export async function signIn(account = {}, device = testDevice()) {
  const { gate } = await launch(device);
  const user = (fakeServer.replica.me = { ...fakeServer.replica.me, ...account });
  await gate.enter({ token: 'token', user });
  const { session } = gate.state.getState();
  await session.replica.catchUp();
  return { ...session, gate, session };
}

export function renderIn({ gate }, element) {
  return render(<SessionProvider gate={gate}>{element}</SessionProvider>);
}

/** Waits for a control that has only just taken its place, as a thumb would. */
export async function tap(control) {
  await waitFor(() => expect(control).toBeEnabled(), { timeout: 5000 });
  await act(async () => fireEvent.press(control));
}
