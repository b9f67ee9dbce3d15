/** A browser cannot wake a closed page without a push service. */
export function useReminders(): void {}
