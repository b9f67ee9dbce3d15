import { createHmac } from 'node:crypto';
import { MAX_SIGNAL_CHARACTERS } from '@tds/contract';
import { describe, expect, test } from 'vitest';
import { dial, friendsOnline, online, ring, talk } from '../../../../testing/calls';
import { testServer } from '../../../../testing/harness';
import { freePort } from '../../../../testing/ports';

const HOST = 'candidate:1 1 udp 2122260223 192.0.2.7 50000 typ host';
const RELAY = 'candidate:2 1 udp 41885439 203.0.113.1 49200 typ relay';

describe('a local server', () => {
  const server = testServer({ limited: true });

  test('passes signals as they are, but only between the parties of an accepted call', async () => {
    const [ann, bo] = await friendsOnline(server);
    const stranger = await online(await server.driver());
    const signal = { ...(await ring(ann, bo)), data: { candidate: HOST } };
    for (const driver of [ann, bo]) expect((await driver.send('signal', signal)).error.code).toBe('call_closed');
    await bo.send('accept', signal);
    expect((await stranger.send('signal', signal)).error.code).toBe('not_found');
    for (const driver of [ann, bo]) expect(await driver.send('signal', signal)).toEqual({});
    await ann.send('end', signal);
    expect((await ann.send('signal', signal)).error.code).toBe('call_closed');
    for (const driver of [ann, bo]) expect(await driver.heard('call:signal')).toEqual([signal]);
  });

  test('refuses signals that are large, deep, binary or missing', async () => {
    const [ann, bo] = await friendsOnline(server);
    const call = await talk(ann, bo);
    const codeFor = async (data) => (await ann.send('signal', { ...call, data })).error.code;
    expect(await codeFor('x'.repeat(MAX_SIGNAL_CHARACTERS))).toBe('too_large');
    for (const data of [JSON.parse('['.repeat(500) + ']'.repeat(500)), { bytes: Buffer.from('x') }, undefined])
      expect(await codeFor(data)).toBe('invalid_input');
    expect(await bo.heard('call:signal')).toEqual([]);
  });

  test('slows a flood of invitations or signals', async () => {
    const [ann, bo] = await friendsOnline(server);
    const call = await talk(ann, bo);
    for (const send of [() => dial(ann, bo), () => ann.send('signal', { ...call, data: 1 })]) {
      let tries = 0;
      while ((await send()).error?.code !== 'too_fast') expect(++tries).toBeLessThan(1000);
    }
    expect((await ann.send('end', call)).call.state).toBe('ended');
  });
});

describe('a public server without a relay', async () => {
  const PORT = String(await freePort());
  const mail = { SMTP_URL: 'smtp://127.0.0.1:1', MAIL_FROM: 'hello@example.com' };
  const server = testServer({
    env: { PORT, PUBLIC_URL: `https://127.0.0.1:${PORT}`, TRUST_PROXY: '127.0.0.1', ...mail },
  });

  test('refuses calls, and says at start what to set', async () => {
    // The test stands where the proxy would.
    server.url = `http://127.0.0.1:${PORT}`;
    const [ann, bo] = await friendsOnline(server);
    expect((await dial(ann, bo)).error.code).toBe('calls_unavailable');
    expect(await bo.heard('call:incoming')).toEqual([]);
    expect(server.logs.join()).toContain('Set TURN_URL and TURN_SECRET');
  });
});

describe('with a relay', () => {
  const [plain, secure] = ['turn:127.0.0.1:3478', 'turns:127.0.0.1:5349'];
  const urls = [plain, `${plain}?transport=tcp`, secure];
  const server = testServer({ env: { TURN_URL: `${plain},${secure}`, TURN_SECRET: 'secret' } });

  test('each side gets relay-only settings, on credentials that last ten minutes and name nobody', async () => {
    const [ann, bo] = await friendsOnline(server);
    const invited = await dial(ann, bo);
    const call = { callId: invited.call.id };
    const names = [];
    for (const { rtc } of [invited, await bo.send('accept', call)]) {
      const { username } = rtc.iceServers[0];
      const credential = createHmac('sha1', 'secret').update(username).digest('base64');
      expect(rtc).toEqual({ iceTransportPolicy: 'relay', iceServers: [{ urls, username, credential }] });
      expect(parseInt(username) * 1000 - server.time).toBe(600_000);
      names.push(username);
    }
    server.advance(5000);
    expect(parseInt((await ann.send('check', call)).rtc.iceServers[0].username)).toBe(parseInt(names[0]) + 5);
    await ann.send('end', call);
    names.push((await dial(ann, bo)).rtc.iceServers[0].username);
    expect(new Set(names.map((name) => name.split(':')[1])).size).toBe(3);
    for (const id of [ann.id, bo.id, call.callId]) expect(names.join()).not.toContain(id);
  });

  test('only relay candidates pass, without the address behind them', async () => {
    const [ann, bo] = await friendsOnline(server);
    const call = await talk(ann, bo);
    const sdp = `c=IN IP4 192.0.2.7\r\na=${HOST}\r\n`;
    for (const data of [{ candidate: HOST }, { candidate: `${RELAY} raddr 192.0.2.7 rport 50000` }, { sdp }])
      expect(await ann.send('signal', { ...call, data })).toEqual({});
    expect((await bo.heard('call:signal')).map(({ data }) => data)).toEqual([
      { candidate: `${RELAY} raddr 0.0.0.0 rport 0` },
      { sdp: 'c=IN IP4 0.0.0.0\r\n' },
    ]);
  });
});
