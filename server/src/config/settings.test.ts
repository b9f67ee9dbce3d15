import { expect, test } from 'vitest';
import { readSettings } from './settings';

const PUBLIC = { PUBLIC_URL: 'https://drivers.example.com', TRUST_PROXY: '127.0.0.1' };

test('the defaults are local, and an empty variable counts as unset', () => {
  expect(readSettings({ PORT: '', HOST: ' ' })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

test('moderators are read as people type them', () => {
  const { MODERATOR_EMAILS } = readSettings({ MODERATOR_EMAILS: 'Ann@Example.com, bo@example.com,' });
  expect(MODERATOR_EMAILS).toEqual(['ann@example.com', 'bo@example.com']);
});

test('certificate fingerprints are read as people paste them', () => {
  const clean = Array(32).fill('0A').join(':');
  const pasted = { ANDROID_APP_ID: 'com.example.drivers', ANDROID_CERT_SHA256: `SHA256: ${clean}, ${'0a'.repeat(32)}` };
  expect(readSettings(pasted).ANDROID_CERT_SHA256).toEqual([clean, clean]);
});

test.each([
  ['PORT', { PORT: 'eighty' }],
  ['HOST', { HOST: '0.0.0.0' }],
  ['HOST', { HOST: '::' }],
  ['HOST', { HOST: '192.168.1.20', TRUST_PROXY: '192.168.1.1' }],
  ['HOST', { HOST: '127.0.0.1.example.com' }],
  ['HOST', { HOST: '0.0.0.0', PUBLIC_URL: PUBLIC.PUBLIC_URL }],
  ['REDIS_URL', { REDIS_URL: 'redis://127.0.0.1' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://localhost/x' }],
  ['PUBLIC_URL', { ...PUBLIC, PUBLIC_URL: 'http://drivers.example.com' }],
  ['SMTP_URL', PUBLIC],
  ['ANDROID_CERT_SHA256', { ANDROID_APP_ID: 'com.example.drivers' }],
  ['ANDROID_CERT_SHA256', { ANDROID_APP_ID: 'com.example.drivers', ANDROID_CERT_SHA256: 'ab'.repeat(20) }],
  ['TLS_CERT', { TLS_CERT: 'missing.pem' }],
])('a bad %s is named', (name, env) => {
  expect(() => readSettings(env)).toThrow(name);
});

test('a server with TLS and mail may listen beyond loopback', () => {
  const mail = { SMTP_URL: 'smtps://mail.example.com', MAIL_FROM: 'hello@example.com' };
  expect(readSettings({ ...PUBLIC, ...mail, HOST: '0.0.0.0' }).HOST).toBe('0.0.0.0');
});
