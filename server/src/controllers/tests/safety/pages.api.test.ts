import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { readSettings } from '../../../config/settings';
import { androidAppLinks, appleAppLinks } from '../../../model/pages/app-links';
import { renderPage } from '../../../model/pages/html';
import { publicPage } from '../../../model/pages/pages';

const OWN = 'Café <b>rules</b>\n# Fuel & food\nBe kind,\nalways.\n- One\n- Two\n';
const root = mkdtempSync(join(tmpdir(), 'tds-pages-'));
afterAll(() => rmSync(root, { recursive: true }));

function folderWith(name, content) {
  const folder = mkdtempSync(join(root, 'own-'));
  writeFileSync(join(folder, name), content);
  return folder;
}
const termsFrom = (name, content) => publicPage(readSettings({ PAGES_DIR: folderWith(name, content) }), 'terms');

const FINGERPRINT = Array(32).fill('A7').join(':');
const key = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ type: 'pkcs8', format: 'pem' });
const server = testServer({
  env: {
    OPERATOR_NAME: 'Haul & <Sons>',
    CONTACT_EMAIL: 'help?me@example.com',
    PAGES_DIR: folderWith('terms.txt', OWN),
    APPLE_CLIENT_ID: 'com.example.trucks',
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_KEY: join(folderWith('key.p8', key), 'key.p8'),
    ANDROID_APP_ID: 'com.example.lorries',
    ANDROID_CERT_SHA256: FINGERPRINT,
  },
});

test.each([
  [
    '/terms',
    '<p>Café &lt;b&gt;rules&lt;/b&gt;</p>\n<h2>Fuel &amp; food</h2>\n<p>Be kind, always.</p><ul><li>One</li><li>Two</li></ul>',
  ],
  ['/privacy', 'It is erased a day after it ends'],
  ['/support', 'Report a chat that has closed'],
  ['/delete-account', 'After 7 days'],
])('%s needs no sign-in, and names the operator', async (path, words) => {
  const answer = await fetch(server.url + path);
  expect([answer.status, answer.headers.get('content-type')]).toEqual([200, 'text/html; charset=utf-8']);
  const page = await answer.text();
  expect(page).toContain(words);
  expect(page).toContain('Haul &amp; &lt;Sons&gt;');
  expect(page).toContain('<a href="mailto:help%3Fme@example.com">help?me@example.com</a>');
});

test("an operator's text gives the same page however an editor saved it, or a message that names the cause", () => {
  expect(termsFrom('Terms.MD', `\uFEFF${OWN.replaceAll('\n', '\r\n')}`)).toBe(termsFrom('terms.txt', OWN));
  for (const encoding of ['latin1', 'utf16le'] as const)
    expect(() => termsFrom('terms.txt', Buffer.from(OWN, encoding))).toThrow('terms.txt, which must be saved as UTF-8');
  expect(() => termsFrom('terms.docx', OWN)).toThrow('Save it as plain text, named terms.txt');
  expect(() => termsFrom('terms.txt', '\n')).toThrow('which is empty');
});

test('no text adds a tag to a page but paragraphs, headings and lists', () => {
  const otherTags = (text) => renderPage({ OPERATOR_NAME: text }, text, text).match(/<(?!\/?(p|h2|ul|li)>)[^>]*>/g);
  const texts = fc.string({ unit: fc.constantFrom('<script>', '<', '>', '"', '&', '$&', '# ', '- ', '\n', '\r', 'a') });
  fc.assert(
    fc.property(texts, (text) => void expect(otherTags(text)).toEqual(otherTags('plain'))),
    { seed: 20 },
  );
});

test('the files that let links open the app come from the settings, and are missing without them', async () => {
  const apple = await server.visitor.get('/.well-known/apple-app-site-association');
  expect(apple.headers.get('content-type')).toContain('application/json');
  const components = ['/app/auth/link', '/app/link', '/app/activity/*', '/app/notices'].map((path) => ({ '/': path }));
  expect(apple.body).toEqual({ applinks: { details: [{ appIDs: ['TEAM.com.example.trucks'], components }] } });
  expect((await server.visitor.get('/.well-known/assetlinks.json')).body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.lorries',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
  for (const file of [appleAppLinks, androidAppLinks]) expect(() => file(readSettings({}))).toThrow('Not found');
});
