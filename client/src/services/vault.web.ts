/** A browser has no keychain, so secrets stay in this origin's storage. */
export const vault = {
  get: async (key: string): Promise<string | null> => localStorage.getItem(`vault.${key}`),
  set: async (key: string, value: string): Promise<void> => localStorage.setItem(`vault.${key}`, value),
  remove: async (key: string): Promise<void> => localStorage.removeItem(`vault.${key}`),
};
