/** A phone has the whole app installed. */
export function OfflineShell(): null {
  return null;
}
