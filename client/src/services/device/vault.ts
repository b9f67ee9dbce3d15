import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import type { Vault } from './device';

const options = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Secrets, kept in the phone's keychain and out of its backups. Keys take letters, digits, `.`, `-` and `_`. */
export const vault: Vault = {
  sealed: true,
  get: (key) => getItemAsync(key, options),
  set: (key, value) => setItemAsync(key, value, options),
  remove: (key) => deleteItemAsync(key, options),
  onChange: () => () => {},
};
