import { MINUTE } from '@tds/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { httpClient, testServer } from '../../../../testing/harness';
import { addSignInMail } from '../../../database/accounts/proofs';

const server = testServer({ limited: true });

async function mailFor(email) {
  const answer = await server.visitor.post('/auth/email', { email });
  expect([answer.status, answer.text]).toEqual([202, '']);
  const { text } = server.mails.at(-1);
  return { token: /#token=(\S+)/.exec(text)[1], code: /\d{6}/.exec(text)[0] };
}
const signIn = (proof) => server.visitor.post('/auth/session', { provider: 'email', ...proof });

test('a link signs in once, to a hidden account, until sign-out', async () => {
  const { token } = await mailFor('ann@example.com');
  const { body } = await signIn({ token });
  expect(body.user).toMatchObject({ visibility: 'hidden', profileComplete: false });
  expect((await signIn({ token })).body.code).toBe('link_invalid');
  const ann = httpClient(server.url, body.token);
  const socket = await server.connect(body.token);
  expect((await ann.delete('/auth/session')).status).toBe(204);
  expect((await ann.get('/me')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
  await expect(server.connect(body.token)).rejects.toThrow('Sign in');
});

test('case and spaces in an address or a code do not matter', async () => {
  const first = await signIn(await mailFor('bo@example.com'));
  const { code } = await mailFor('  BO@Example.com ');
  const second = await signIn({ email: 'Bo@example.COM ', code: `${code.slice(0, 3)} ${code.slice(3)}` });
  expect(second.body.user.id).toBe(first.body.user.id);
});

test('a code allows five tries, and a link lasts 15 minutes', async () => {
  const email = 'cy@example.com';
  const { code, token } = await mailFor(email);
  for (let tries = 0; tries < 5; tries++) await signIn({ email, code: code === '000000' ? '111111' : '000000' });
  expect((await signIn({ email, code })).body.code).toBe('code_invalid');
  server.advance(15 * MINUTE);
  expect((await signIn({ token })).body.code).toBe('link_invalid');
});

test("a mailbox's other spellings get 20 mails together, which never stops its plain address", async () => {
  const ask = async (email) => (await server.visitor.post('/auth/email', { email })).status;
  const statuses: number[] = [];
  for (let tries = 0; tries < 7; tries++) statuses.push(await ask('g.us@gmail.com'));
  for (let tag = 0; tag < 16; tag++) statuses.push(await ask(`gus+${tag}@gmail.com`));
  expect(statuses).toEqual([...Array(5).fill(202), 429, 429, ...Array(15).fill(202), 429]);
  expect(await ask('gus@gmail.com')).toBe(202);
});

test('an address takes 50 codes a day, and its link works after that', async () => {
  const email = 'ed@example.com';
  const expiresAt = new Date(server.time.getTime() + MINUTE);
  for (let tries = 0; tries < 50; tries++) {
    await addSignInMail(server.world.db, { email, tokenHash: `mail-${tries}`, codeHash: 'unknown', expiresAt });
    await signIn({ email, code: '000000' });
  }
  const { code, token } = await mailFor(email);
  expect((await signIn({ email, code })).body).toMatchObject({
    code: 'too_fast',
    message: 'Too many codes were tried, but the link in the email still works. Try again in 24 hours',
  });
  expect((await signIn({ token })).status).toBe(200);
});

test("wrong codes for an address that has asked for none, and bad links, stop nobody's sign-in", async () => {
  const email = 'flo@example.com';
  for (let tries = 0; tries < 60; tries++) expect((await signIn({ email, code: '000000' })).status).toBe(401);
  for (let tries = 0; tries < 310; tries++) expect((await signIn({ token: `bad-${tries}` })).status).toBe(401);
  expect((await signIn({ email, code: (await mailFor(email)).code })).status).toBe(200);
  expect((await signIn({ token: (await mailFor(email)).token })).status).toBe(200);
});

test('an address at müller.example is one account with its ASCII spelling', async () => {
  const ascii = 'gus@xn--mller-kva.example';
  const ids = new Set();
  for (const email of ['gus@müller.example', 'Gus@MU\u0308LLER.example', ascii]) {
    const { body } = await signIn({ email, code: (await mailFor(email)).code });
    expect([server.mails.at(-1).to, body.user.email]).toEqual([ascii, ascii]);
    ids.add(body.user.id);
  }
  expect(ids.size).toBe(1);
});

test.each(['gus@müller', 'gus@müller.example/x.y', 'gus@müller..example', 'a@b@müller.example', 'gus@xn--ü.example'])(
  '%s is no address',
  async (email) => expect((await server.visitor.post('/auth/email', { email })).body.fields).toHaveProperty('email'),
);

test('a link tells whose it is, and still works afterwards', async () => {
  const { token } = await mailFor('hal@example.com');
  expect((await server.visitor.post('/auth/link', { token })).body).toEqual({ email: 'hal@example.com' });
  expect((await signIn({ token })).status).toBe(200);
  expect((await server.visitor.post('/auth/link', { token })).status).toBe(404);
});

test('the sixth mail to one address is refused', async () => {
  for (let sent = 0; sent < 5; sent++) await mailFor('di@example.com');
  const { status, headers, body } = await server.visitor.post('/auth/email', { email: 'di@example.com' });
  expect([status, body.message]).toEqual([429, 'Too many tries. Try again in 15 minutes']);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
});

test.each([
  ['displayName', 'a'],
  ['displayName', 'nul\0'],
  ['displayName', '\u200b\u200b'],
  ['bio', '\ud800'],
  ['bio', 'x'.repeat(301)],
  ['interests', []],
  ['radiusKm', 2],
  ['radiusKm', 51],
  ['visibleUntil', '2020-01-01T00:00:00Z'],
])('a bad %s gets a 400 that names it', async (field, value) => {
  const { status, body } = await (await server.driver()).put('/me', { [field]: value });
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
});

test('an emoji is one character, other fields keep their values, and a body has a limit', async () => {
  const driver = await server.driver({ bio: 'Reefer' });
  const displayName = '👨‍👩‍👧'.repeat(30);
  expect((await driver.put('/me', { displayName })).body).toMatchObject({
    displayName,
    bio: 'Reefer',
    visibility: 'all',
  });
  expect((await driver.put('/me', { bio: 'x'.repeat(70_000) })).status).toBe(413);
});

const uploaderOf = (driver) => (bytes) => {
  const form = new FormData();
  form.set('photo', new Blob([bytes]), 'me.jpg');
  return driver.put('/me/photo', form);
};

test('a photo loses its metadata, and a file that is no photo is refused', async () => {
  const driver = await server.driver();
  const upload = uploaderOf(driver);
  const camera = sharp({ create: { width: 900, height: 600, channels: 3, background: 'red' } });
  const { body } = await upload(
    await camera
      .withExif({ IFD3: { GPSLatitude: '41/1 37/1 0/1' } })
      .jpeg()
      .toBuffer(),
  );
  const served = await sharp(await (await fetch(body.photoUrl)).arrayBuffer()).metadata();
  expect([served.format, served.exif]).toEqual(['jpeg', undefined]);
  expect((await upload('words')).body.code).toBe('photo_unreadable');
  expect((await upload(Buffer.alloc(16 * 2 ** 20))).status).toBe(413);
  await driver.delete('/me/photo');
  expect((await fetch(body.photoUrl)).status).toBe(404);
});

test('a driver sends at most 100 photos an hour, and can still remove theirs', async () => {
  const driver = await server.driver();
  const upload = uploaderOf(driver);
  for (let sent = 0; sent < 100; sent++) expect((await upload('words')).status).toBe(400);
  expect((await upload(Buffer.alloc(2 ** 20))).body).toMatchObject({
    code: 'too_fast',
    message: expect.stringContaining('Too many photos'),
  });
  expect((await driver.delete('/me/photo')).status).toBe(200);
  expect((await uploaderOf(await server.driver())('words')).status).toBe(400);
});

test('the OpenAPI document comes from the contract', async () => {
  const { body } = await server.visitor.get('/openapi.json');
  expect(body.paths['/me'].put.requestBody.content['application/json'].schema.properties.radiusKm.minimum).toBe(3);
});
