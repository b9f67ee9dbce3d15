import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { request } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createTransport } from 'nodemailer';
import { SMTPServer } from 'smtp-server';
import { io } from 'socket.io-client';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../testing/ports';
import { readSettings } from '../config/settings';
import { createFastify } from '../controllers/transport/fastify';
import { openInMemory } from '../database/engine/embedded';
import { smtpOptions } from '../gateways/mail';
import { openSession } from '../model/accounts/sign-in';
import { openServer } from './open';

const folder = mkdtempSync(join(tmpdir(), 'tds-tls-'));
const [TLS_CERT, TLS_KEY] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
const mails = [];
const onData = async (stream, _, done) => done(null, void mails.push(await text(stream)));
const smtp = new SMTPServer({ authOptional: true, disabledCommands: ['STARTTLS'], disableReverseLookup: true, onData });
let mailSettings;
let server;

beforeAll(async () => {
  const subject = ['-subj', '/CN=test', '-addext', 'subjectAltName=IP:127.0.0.1'];
  execFileSync(
    'openssl',
    ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-out', TLS_CERT, '-keyout', TLS_KEY, ...subject],
    { stdio: 'ignore' },
  );
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  mailSettings = { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, MAIL_FROM: 'hello@example.com' };
  const PORT = String(await freePort());
  const env = { ...mailSettings, PORT, TLS_CERT, TLS_KEY, PUBLIC_URL: `https://127.0.0.1:${PORT}`, LOG_LEVEL: 'error' };
  server = await openServer(readSettings(env), { db: await openInMemory() });
});

afterAll(async () => {
  smtp.close();
  await server.close();
  rmSync(folder, { recursive: true });
});

async function ask(method, path, body?) {
  const asking = request(server.url + path, { method, ca: readFileSync(TLS_CERT), agent: false });
  const [answer] = await once(asking.end(JSON.stringify(body)), 'response');
  return answer.resume();
}

test('a public server answers over TLS, and mails through SMTP', async () => {
  expect((await ask('POST', '/auth/email', { email: 'ann@example.com' })).statusCode).toBe(202);
  expect(mails).toEqual([expect.stringMatching(/To: ann@example.com.*Your code is \d{6}/s)]);
});

test('mail for a server on another machine is not sent without TLS', async () => {
  const forAnother = { ...smtpOptions('smtp://mail.example.com'), url: mailSettings.SMTP_URL };
  const mail = { from: 'hello@example.com', to: 'dee@example.com', text: 'Secret' };
  await expect(createTransport(forAnother).sendMail(mail)).rejects.toThrow(/STARTTLS/);
  expect(mails.join()).not.toContain('Secret');
  expect(smtpOptions('smtp://[::1]:25').requireTLS).toBe(false);
});

test.each(['/health', '/app/', '/me', '/nowhere'])('%s comes with HSTS and a strict content policy', async (path) => {
  const { headers } = await ask('GET', path);
  expect(headers['strict-transport-security']).toMatch(/^max-age=31536000/);
  const policy = headers['content-security-policy'].split(';');
  const strict = ["default-src 'self'", "script-src 'self'", "object-src 'none'", 'upgrade-insecure-requests'];
  expect(policy).toEqual(expect.arrayContaining([...strict, "frame-ancestors 'self'"]));
  // No other host is named, and only styles may be inline.
  expect(policy.filter((rule) => /\*|https?:|\.|unsafe/.test(rule))).toEqual(["style-src 'self' 'unsafe-inline'"]);
});

test('the socket works over WSS, and nothing works without TLS', async () => {
  const { token } = await openSession(server.world, 'bo@example.com');
  const plain = server.url.replace('https', 'http');
  function open(url) {
    const options = { transports: ['websocket'], reconnection: false, ca: readFileSync(TLS_CERT), auth: { token } };
    const socket = io(url, options);
    onTestFinished(() => void socket.close());
    return new Promise((resolve, reject) => socket.on('connect', () => resolve(socket)).on('connect_error', reject));
  }
  const socket = await open(server.url);
  expect(socket.io.engine.transport.ws.url).toMatch(/^wss:/);
  expect(await socket.emitWithAck('message:send', {})).toMatchObject({ error: { code: 'profile_incomplete' } });
  await expect(open(plain)).rejects.toThrow();
  await expect(fetch(`${plain}/health`)).rejects.toThrow();
});

test.each([
  ['127.0.0.1', '203.0.113.7'],
  ['192.0.2.1', '127.0.0.1'],
])('with TRUST_PROXY=%s, a forwarded request counts against %s', async (TRUST_PROXY, counted) => {
  const settings = readSettings({ ...mailSettings, TRUST_PROXY, PUBLIC_URL: 'https://drivers.example.com' });
  const app = await createFastify(settings, server.world.log);
  app.get('/caller', async ({ ip }) => ip);
  const answer = await app.inject({ url: '/caller', headers: { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' } });
  expect(answer.headers['strict-transport-security']).toContain('max-age');
  expect(answer.body).toBe(counted);
});
