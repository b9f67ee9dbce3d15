import { expect, test } from '@playwright/test';
import { rtcSettings, TURN_CREDENTIAL_LIFETIME } from '../server/src/gateways/turn';
import { RELAY_ADDRESS, startRelay } from './support/relay';
import { turnClient } from './support/turn-client';

let relay;
// A nonce goes stale after ten minutes by default, which a long call meets.
test.beforeAll(async () => (relay = await startRelay('--stale-nonce=1')));
test.afterAll(() => relay.close());

function client({ msLeft = TURN_CREDENTIAL_LIFETIME, secret = relay.settings.TURN_SECRET } = {}) {
  const issued = new Date(Date.now() + msLeft - TURN_CREDENTIAL_LIFETIME);
  const settings: any = { TURN_URL: [relay.settings.TURN_URL], TURN_SECRET: secret };
  return turnClient(rtcSettings(settings, 'holder', issued).iceServers[0]);
}

test('the relay takes only our credentials, and passes media only to a relay', async () => {
  expect(await client({ secret: 'wrong' }).allocate()).toBe(401);
  const phone = client();
  expect(await phone.allocate()).toBe('ok');
  expect([await phone.permit(RELAY_ADDRESS), await phone.permit('127.0.0.3')]).toEqual(['ok', 403]);
});

test('credentials that have run out open nothing new, but keep a long call going', async () => {
  const msLeft = 8000;
  const [talking, late] = [client({ msLeft }), client({ msLeft })];
  expect(await talking.allocate()).toBe('ok');
  await new Promise((resolve) => setTimeout(resolve, msLeft + 3000));
  expect(await late.allocate()).toBe(401);
  expect([await talking.refresh(), await talking.permit(RELAY_ADDRESS)]).toEqual(['ok', 'ok']);
});

test('a driver whose Wi-Fi blocks UDP reaches the relay over TCP', async ({ page }) => {
  const settings: any = { ...relay.settings, TURN_URL: [relay.settings.TURN_URL] };
  const { iceServers, iceTransportPolicy } = rtcSettings(settings, 'holder', new Date());
  const overTcp = iceServers.map((server) => ({ ...server, urls: server.urls.filter((url) => url.endsWith('=tcp')) }));
  const candidate = await page.evaluate(
    async (configuration) => {
      const connection = new RTCPeerConnection(configuration);
      const first = new Promise(
        (resolve) => (connection.onicecandidate = (event) => resolve(event.candidate?.candidate)),
      );
      connection.addTransceiver('audio');
      await connection.setLocalDescription();
      return first;
    },
    { iceServers: overTcp, iceTransportPolicy },
  );
  expect(candidate).toMatch(new RegExp(`${RELAY_ADDRESS} \\d+ typ relay`));
});
