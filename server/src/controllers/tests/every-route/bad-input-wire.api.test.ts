import { once } from 'node:events';
import { connect } from 'node:net';
import { MAX_BODY_BYTES, PHOTO_LIMIT } from '@tds/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterEach, beforeAll, expect, test, vi } from 'vitest';
import { testServer } from '../../../../testing/harness';
import { befriend } from '../../../../testing/safety';
import { MAX_WAITING_EVENTS } from '../../transport/socket-events';

const server = testServer();
const SAMPLES = { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: 3 * Number(process.env.FUZZ_ROUNDS ?? 8) };
const patience = { timeout: 90_000 + SAMPLES.numRuns * 1000 };
let driver;
let bystander;
let draft;

beforeAll(async () => {
  const friend = await server.driver();
  driver = await server.driver();
  const conversationId = await befriend(driver, friend);
  draft = (clientId) => ({ conversationId, body: 'Hello', clientId });
  bystander = await friend.connect();
});

afterEach(async () => {
  expect(await bystander.emitWithAck('message:send', draft(crypto.randomUUID()))).toHaveProperty('message');
  expect(server.logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});

const refusalOf = async (socket, ...event) => (await socket.emitWithAck(...event)).error?.code;
const closing = (socket) => new Promise((resolve) => socket.once('disconnect', resolve));

test('unknown events, missing and binary payloads and missing acknowledgements leave the socket open', async () => {
  const socket = await driver.connect();
  for (const name of ['nothing', 'message:new', 'error', '__proto__', 'toString', '', 7]) {
    socket.emit(name, {});
    expect(await refusalOf(socket, name, {})).toBe('not_found');
  }
  const bytes = Buffer.from([0, 255]);
  for (const payload of [[], [null], [bytes], [{ ...draft('b'), body: bytes }], ['text', draft('c')]]) {
    socket.emit('message:send', ...payload);
    expect(await refusalOf(socket, 'message:send', ...payload)).toBe('invalid_input');
  }
  expect(await refusalOf(socket, 'call:signal', { callId: 'x', data: { sdp: bytes } })).toBe('invalid_input');
  expect(await refusalOf(socket, 'message:send', draft('fine'))).toBeUndefined();
});

test('a flood is refused past the waiting room, and each event is answered', async () => {
  const socket = await driver.connect();
  let flood;
  // Nothing leaves the queue while the conversation is locked.
  await server.world.db.transaction().execute(async (db) => {
    await db.selectFrom('conversations').select('id').forUpdate().execute();
    flood = Array.from({ length: 2000 }, () => refusalOf(socket, 'message:send', draft('flood')));
    expect(await Promise.all(flood.slice(MAX_WAITING_EVENTS))).toEqual(
      Array(2000 - MAX_WAITING_EVENTS).fill('too_fast'),
    );
  });
  expect(await Promise.all(flood.slice(0, MAX_WAITING_EVENTS))).toEqual(Array(MAX_WAITING_EVENTS).fill(undefined));
});

test('a client that stops reading is let go', async () => {
  const deaf = await server.driver();
  const { io } = await deaf.connect();
  io.engine.transport.ws.pause();
  const burst = () => {
    for (let count = 0; count < 5000; count++)
      server.world.fanout.send([deaf.id], 'relation:changed', { userId: 'x'.repeat(1000) });
    return server.world.fanout.holds(deaf.id);
  };
  await vi.waitFor(() => expect(burst()).toBe(false), { timeout: 20_000, interval: 200 });
  io.engine.transport.ws?.terminate();
});

test.each([
  ['too large', `2["message:send","${'x'.repeat(5 * MAX_BODY_BYTES)}"]`],
  ['not JSON', '2["message:send",'],
  ['of no known type', '9'],
  ['under a reserved name', '2["disconnect"]'],
  ['with endless attachments', '5999999-["message:send"]'],
  ['of stray bytes', Buffer.from([1, 2, 3])],
])('a packet %s closes its own socket only', async (_, packet) => {
  const socket = await driver.connect();
  socket.io.engine.write(packet);
  await closing(socket);
});

test('generated packets break nobody', patience, async () => {
  const pieces = [...'0123456[]{}",-/', '"message:send"', 'null', '{"_placeholder":true,"num":0}', '\0'];
  for (const packets of fc.sample(fc.array(fc.string({ unit: fc.constantFrom(...pieces) })), SAMPLES)) {
    const socket = await driver.connect();
    for (const packet of packets) socket.io.engine.write(packet);
    await socket.emitWithAck('nothing').catch(() => {});
    socket.close();
  }
});

/** Sends bytes as they are, and gives the answer's status. */
async function statusOf(head, body = '') {
  const link = connect(Number(new URL(server.url).port), '127.0.0.1');
  link.write(`${head}\r\nhost: test\r\nauthorization: Bearer ${driver.token}\r\n\r\n${body}`, 'latin1');
  const [answer] = await once(link, 'data');
  link.destroy();
  return Number(String(answer).split(' ')[1]);
}

test.each([
  [413, 'PUT /me HTTP/1.1\r\ncontent-length: 9999999999', '{'],
  [413, 'PUT /me HTTP/1.1\r\ntransfer-encoding: chunked', `11000\r\n${' '.repeat(0x11000)}\r\n`],
  [400, 'PUT /me HTTP/1.1\r\ncontent-length: 3', '{\xff\xfe'],
  [400, 'PUT /me HTTP/1.1\r\ncontent-length: 2\r\ncontent-encoding: gzip', '{}'],
  [400, 'PUT /me HTTP/1.1\r\ncontent-length: 2\r\ncontent-type: ;;', '{}'],
  [400, 'PUT /me/photo HTTP/1.1\r\ncontent-length: 2\r\ncontent-type: multipart/form-data', '--'],
  [400, 'PUT /me/photo HTTP/1.1\r\ncontent-length: 5\r\ncontent-type: multipart/form-data; boundary=b', '--b\r\n'],
  [400, 'GET /users/%E0%A4%A HTTP/1.1', ''],
  [400, 'GET /app/%00.js HTTP/1.1', ''],
  [400, 'GET /socket.io/?EIO=4&transport=none HTTP/1.1', ''],
  [431, `GET /me HTTP/1.1\r\ncookie: ${'x'.repeat(20_000)}`, ''],
])('%i, without waiting for more: request %#', async (status, head, body) => {
  expect(await statusOf(head, body)).toBe(status);
});

function upload(bytes) {
  const form = new FormData();
  form.append('photo', new Blob([bytes]), 'photo');
  return driver.put('/me/photo', form);
}

const picture = (side) => sharp({ create: { width: side, height: side, channels: 3, background: 'teal' } });

test('a photo of too many bytes, or that claims too many pixels, is refused', async () => {
  const claim = await picture(16).jpeg().toBuffer();
  const frame = claim.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) claim.writeUInt16BE(60_000, frame + offset);
  for (const bytes of [claim, Buffer.alloc(PHOTO_LIMIT.bytes + 1)])
    expect((await upload(bytes)).body.code).toBe('photo_too_large');
});

test.each(['jpeg', 'png', 'webp'])('a damaged %s is taken or refused', patience, async (format) => {
  const whole = await picture(32).toFormat(format).toBuffer();
  const place = fc.nat(whole.length - 1);
  const damage = fc.tuple(
    fc.array(fc.tuple(place, fc.nat(255)), { maxLength: 3 }),
    fc.option(place, { nil: undefined, freq: 2 }),
  );
  for (const [changes, end] of fc.sample(damage, SAMPLES)) {
    const bytes = Buffer.from(whole);
    for (const [index, value] of changes) bytes[index] = value;
    expect([200, 400, 413]).toContain((await upload(bytes.subarray(0, end))).status);
  }
});
