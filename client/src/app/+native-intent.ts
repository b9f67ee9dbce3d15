/** A link to the browser app, which lies under /app, opens the same screen on a phone. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(/^(https?:\/\/[^/]+)?\/app(?:\/|$|(?=[?#]))/, '$1/');
}
