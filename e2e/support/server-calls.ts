import { mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const MODERATOR = 'moderator@example.com';
export const USUAL_SETTINGS = { PORT: '0', MODERATOR_EMAILS: MODERATOR, LOG_LEVEL: 'info' };

export const newDataDir = () => mkdtempSync(join(tmpdir(), 'tds-e2e-'));

/** Adds what a test does with a server that has a `url` and a `dataDir`. */
export function withCalls(server) {
  function mails() {
    const folder = join(server.dataDir, 'mail');
    const files = readdirSync(folder).filter((name) => name.endsWith('.json'));
    return files.sort().map((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')));
  }
  return Object.assign(server, {
    mails,
    lastMailTo(email) {
      const { text } = mails().findLast(({ to, unsubscribeUrl }) => to === email && !unsubscribeUrl);
      return { link: /http\S+/.exec(text)[0], token: /#token=(\S+)/.exec(text)[1], code: /\d{6}/.exec(text)[0] };
    },
    /** Gives the answer's JSON, and throws on a refusal. */
    async call(method, path, body?, token?) {
      const answer = await fetch(server.url + path, {
        method,
        headers: { authorization: `Bearer ${token}` },
        body: body && JSON.stringify(body),
      });
      const text = await answer.text();
      if (!answer.ok) throw new Error(`${method} ${path}: ${answer.status} ${text}`);
      return text && JSON.parse(text);
    },
  });
}
