import AsyncStorage from '@react-native-async-storage/async-storage';
import { beginSession, restoreSession, session } from './session';
import { vault } from './vault';

async function restart() {
  session.setState({ token: undefined });
  await restoreSession();
  return session.getState().token;
}

beforeEach(async () => {
  await restart();
  await beginSession('token');
});

test('a session outlives a restart', async () => {
  expect(await restart()).toBe('token');
});

test('a session does not outlive a reinstall, which the keychain does', async () => {
  await AsyncStorage.clear();
  expect(await restart()).toBeNull();
  expect(await vault.get('token')).toBeNull();
});

test('a key store that cannot be read leads to sign-in', async () => {
  jest.spyOn(vault, 'get').mockRejectedValueOnce(new Error('Could not decrypt'));
  expect(await restart()).toBeNull();
});
