import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import { vault } from './vault';

const TOKEN = 'token';
const INSTALLED = 'installed';

/** The token is undefined until storage has been read, and null when signed out. */
export const session = createStore<{ token: string | null | undefined }>(() => ({ token: undefined }));

async function storedToken(): Promise<string | null> {
  // The iOS keychain outlives the app, and a reinstall should start signed out.
  if (!(await AsyncStorage.getItem(INSTALLED))) await vault.remove(TOKEN);
  await AsyncStorage.setItem(INSTALLED, 'yes');
  return vault.get(TOKEN);
}

/** A key store that cannot be read leads to sign-in. The app would otherwise never get past its start. */
export async function restoreSession(): Promise<void> {
  session.setState({ token: await storedToken().catch(() => null) });
}

export async function beginSession(token: string): Promise<void> {
  await vault.set(TOKEN, token);
  session.setState({ token });
}

/** Forgets the session on this phone. */
export async function endSession(): Promise<void> {
  session.setState({ token: null });
  await vault.remove(TOKEN);
}

export function onSessionEnd(wipe: () => void): void {
  session.subscribe(({ token }, before) => {
    if (before.token && !token) wipe();
  });
}
