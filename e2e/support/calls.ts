import { expect } from '@playwright/test';
import { violationsIn } from './access';
import { button } from './controls';
import { snap } from './fixtures';
import { befriend } from './social';

export const callScreen = (page) => page.getByRole('dialog');
export const callSays = (page, text, timeout = 40_000) =>
  expect(callScreen(page).getByRole('status')).toHaveText(text, { timeout });

/** Runs in the page, and keeps what the app opens within a test's reach. */
function watchBrowser() {
  const seen = (window.seen = { peers: [], sockets: [], tracks: [], tones: [], sent: [], received: [], players: [] });
  const keep = (name, list, prepare = () => {}) => {
    window[name] = new Proxy(window[name], {
      construct(Real, args) {
        const made = new Real(...args);
        list.push(made);
        prepare(made);
        return made;
      },
    });
  };
  keep('RTCPeerConnection', seen.peers, (peer) => {
    if (seen.ignoresPolicy) peer.setConfiguration({ ...peer.getConfiguration(), iceTransportPolicy: 'all' });
  });
  keep('AudioContext', seen.tones);
  keep('Audio', seen.players);
  keep('WebSocket', seen.sockets, (socket) => {
    socket.addEventListener('message', ({ data }) => seen.received.push(data));
    const send = socket.send.bind(socket);
    socket.send = (data) => {
      seen.sent.push(data);
      if (seen.losesNext && data.includes(seen.losesNext)) seen.losesNext = undefined;
      else send(data);
    };
  });
  const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await capture(constraints);
    seen.tracks.push(...stream.getTracks());
    return stream;
  };
}

/** A signed-in page whose socket is up. Only the whole browser heeds `permissions`. */
export async function openForCalls(driver, path, permissions = ['microphone', 'camera'], options = {}) {
  const page = await driver.open(path, { permissions, ...options });
  await page.addInitScript(watchBrowser);
  await page.reload();
  await page.waitForFunction(() => window.seen.received.some((frame) => frame.startsWith('40')));
  return page;
}

export async function startCall(callerPage, calleePage, kind) {
  await button(callerPage, kind).click();
  await button(calleePage, 'Answer').click();
  for (const page of [callerPage, calleePage]) await callSays(page, 'Connected');
}

/** What the page's latest call has received so far, and over which kinds of candidate. */
export function arrived(page) {
  return page.evaluate(async () => {
    const report = await window.seen.peers.at(-1).getStats();
    const stats = [...report.values()];
    const inbound = (kind) => stats.find((entry) => entry.type === 'inbound-rtp' && entry.kind === kind) ?? {};
    const pair = report.get(stats.find(({ type }) => type === 'transport').selectedCandidatePairId);
    return {
      audioBytes: inbound('audio').bytesReceived ?? 0,
      audioEnergy: inbound('audio').totalAudioEnergy ?? 0,
      frames: inbound('video').framesDecoded ?? 0,
      route: [pair?.localCandidateId, pair?.remoteCandidateId].map((id) => report.get(id)?.candidateType),
    };
  });
}

/** Waits for more sound that is not silence, and for more decoded pictures. */
export async function expectMedia(page, { video = true } = {}) {
  const before = await arrived(page);
  const growth = { audioBytes: 2000, audioEnergy: 0, ...(video && { frames: 5 }) };
  for (const [name, more] of Object.entries(growth))
    await expect
      .poll(async () => (await arrived(page))[name], { message: name, timeout: 40_000 })
      .toBeGreaterThan(before[name] + more);
}

export const tracksOf = (page) =>
  page.evaluate(() => window.seen.tracks.map((track) => (track.enabled ? track.readyState : 'off')));

export const isRinging = (page) => page.evaluate(() => window.seen.tones.some(({ state }) => state !== 'closed'));

export async function friends(driver) {
  const [ann, bo] = [await driver({ displayName: 'Ann Okafor' }), await driver({ displayName: 'Bo Lindqvist' })];
  return [ann, bo, await befriend(ann, bo)];
}

export async function inspectCall(page, name) {
  await snap(page, name);
  expect(await violationsIn(page, '[role=dialog]')).toEqual([]);
}
