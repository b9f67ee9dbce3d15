import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

const options = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** Secrets, kept in the phone's keychain and out of its backups. Keys take letters, digits, `.`, `-` and `_`. */
export const vault = {
  get: (key: string): Promise<string | null> => getItemAsync(key, options),
  set: (key: string, value: string): Promise<void> => setItemAsync(key, value, options),
  remove: (key: string): Promise<void> => deleteItemAsync(key, options),
};
