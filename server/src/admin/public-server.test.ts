import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../testing/ports';
import { readSettings } from '../config/settings';
import { openInMemory } from '../database/embedded';
import { openServer } from './open';
import { text } from 'node:stream/consumers';

test('a public server answers over TLS with HSTS, and mails through SMTP', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'tds-tls-'));
  const [TLS_CERT, TLS_KEY] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const subject = ['-subj', '/CN=test', '-addext', 'subjectAltName=IP:127.0.0.1'];
  execFileSync(
    'openssl',
    ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-out', TLS_CERT, '-keyout', TLS_KEY, ...subject],
    { stdio: 'ignore' },
  );
  const mails = [];
  const onData = async (stream, _, done) => done(null, void mails.push(await text(stream)));
  const smtp = new SMTPServer({ authOptional: true, hideSTARTTLS: true, disableReverseLookup: true, onData });
  const [smtpPort, PORT] = [await freePort(), String(await freePort())];
  smtp.listen(smtpPort, '127.0.0.1');
  const env = {
    PORT,
    TLS_CERT,
    TLS_KEY,
    PUBLIC_URL: `https://127.0.0.1:${PORT}`,
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MAIL_FROM: 'hello@example.com',
  };
  const server = await openServer(readSettings(env), { db: await openInMemory() });
  onTestFinished(async () => {
    smtp.close();
    await server.close();
    rmSync(folder, { recursive: true });
  });

  const asking = request(`${server.url}/auth/email`, { method: 'POST', ca: readFileSync(TLS_CERT), agent: false });
  const [answer] = await once(asking.end(JSON.stringify({ email: 'ann@example.com' })), 'response');
  expect(answer.resume().statusCode).toBe(202);
  expect(answer.headers['strict-transport-security']).toContain('max-age');
  expect(mails).toEqual([expect.stringMatching(/To: ann@example.com.*Your code is \d{6}/s)]);
});
