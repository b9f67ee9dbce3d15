import type { Vault } from './device';

/** A browser has no keychain, so secrets stay in this origin's storage. */
export const vault: Vault = {
  sealed: false,
  get: async (key) => localStorage.getItem(`vault.${key}`),
  set: async (key, value) => localStorage.setItem(`vault.${key}`, value),
  remove: async (key) => localStorage.removeItem(`vault.${key}`),
  onChange(key, listener) {
    // The key is null when the whole storage was cleared.
    const hear = (event: StorageEvent): void => void ([null, `vault.${key}`].includes(event.key) && listener());
    addEventListener('storage', hear);
    return () => removeEventListener('storage', hear);
  },
};
