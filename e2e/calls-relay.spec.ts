import { arrived, callSays, expectMedia, openForCalls, startCall } from './support/calls';
import { expect, test as base } from './support/fixtures';
import { RELAY_ADDRESS, startRelay } from './support/relay';
import { befriend } from './support/social';

const test = base.extend<any>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async relay({}, use) {
    const relay = await startRelay();
    await use(relay);
    await relay.close();
  },
  settings: ({ relay }, use) => use(relay.settings),
  async pages({ driver }, use) {
    const [ann, bo] = [await driver({ displayName: 'Ann' }), await driver({ displayName: 'Bo' })];
    await befriend(ann, bo);
    await use([await openForCalls(ann, `/driver/${bo.id}`), await openForCalls(bo, '/friends')]);
  },
});

test.describe.configure({ timeout: 240_000 });

const signals = (page, way) =>
  page.evaluate((way) => window.seen[way].filter((frame) => frame.includes('"call:signal"')).join('\n'), way);

async function expectOnlyRelayAddresses(page) {
  const received = await signals(page, 'received');
  expect(new Set(received.match(/\d+\.\d+\.\d+\.\d+/g))).toEqual(new Set(['0.0.0.0', RELAY_ADDRESS]));
  expect(new Set(received.match(/ typ \w+/g))).toEqual(new Set([' typ relay']));
  expect(received).not.toMatch(/IP6|\.local|\w::|rport [1-9]/);
}

test('media goes through coturn, and returns after both the relay and the sockets are cut', async ({
  pages,
  relay,
}) => {
  await startCall(...pages, 'Video call');
  for (const page of pages) {
    await expectMedia(page);
    expect((await arrived(page)).route).toEqual(['relay', 'relay']);
  }

  await relay.kill();
  await callSays(pages[0], /Reconnecting/);
  for (const page of pages) await page.evaluate(() => window.seen.sockets.at(-1).close());
  await relay.start();
  for (const page of pages) {
    await callSays(page, 'Connected');
    await expectMedia(page);
    await expectOnlyRelayAddresses(page);
    expect(await signals(page, 'sent')).not.toMatch(/typ (host|srflx)/);
  }
});

test('a phone that ignores the relay-only policy still gives no address away', async ({ pages }) => {
  const [careless, peer] = pages;
  await careless.evaluate(() => (window.seen.ignoresPolicy = true));
  await startCall(careless, peer, 'Voice call');
  await expectMedia(peer, { video: false });
  expect(await signals(careless, 'sent')).toMatch(/typ host/);
  await expectOnlyRelayAddresses(peer);
  const known = await peer.evaluate(async () =>
    [...(await window.seen.peers[0].getStats()).values()].filter(({ type }) => type === 'remote-candidate'),
  );
  expect(new Set(known.map(({ address }) => address))).toEqual(new Set([RELAY_ADDRESS]));
});
