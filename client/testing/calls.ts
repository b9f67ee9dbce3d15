import { createCallMachine } from '@/services/calls/machine';

export const BO = { id: 'bo', displayName: 'Bo', photoUrl: null };
export const RTC = { iceServers: [], iceTransportPolicy: 'relay' };

export const outgoing = (state, id = 'one') => ({
  id,
  state,
  callerId: 'me',
  calleeId: 'bo',
  media: 'video',
  person: BO,
});
export const incoming = (state, id = 'one') => ({ ...outgoing(state, id), callerId: 'bo', calleeId: 'me' });

export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
export const refusal = (code) => Object.assign(new Error(`Refused: ${code}`), { code });

/** Acknowledges from `answers`, and replays scripted events. Like the app's, it fails at once while offline. */
function fakeSocket() {
  const listeners = new Map();
  function listen(event, listener) {
    listeners.set(event, listener);
    return () => listeners.delete(event);
  }
  const socket = {
    online: true,
    sent: [],
    answers: {
      'call:invite': () => ({ call: outgoing('ringing'), rtc: RTC }),
      'call:accept': () => ({ call: incoming('connected'), rtc: RTC }),
      'call:check': () => ({ call: outgoing('connected'), rtc: { ...RTC, fresh: true } }),
    },
    async emit(event, input) {
      if (!socket.online) throw refusal('offline');
      socket.sent.push([event, input]);
      return socket.answers[event]?.(input) ?? {};
    },
    onPush: listen,
    onConnect: (listener) => listen('connect', listener),
    async push(event, payload?) {
      listeners.get(event)?.(payload);
      await settle();
    },
    async reconnect() {
      socket.online = true;
      await socket.push('connect');
    },
    events: () => socket.sent.map(([event]) => event).filter((event) => event !== 'call:signal'),
    signals: (type) => socket.sent.flatMap(([, { data }]) => (data?.type === type ? [data] : [])),
  };
  return socket;
}

function fakePeer() {
  const peer = {
    connectionState: 'new',
    createOffer: jest.fn(async () => ({ type: 'offer', sdp: 'offered' })),
    createAnswer: async () => ({ type: 'answer', sdp: 'answered' }),
    close: () => (peer.connectionState = 'closed'),
    async become(state) {
      peer.connectionState = state;
      peer.onconnectionstatechange();
      await settle();
    },
  };
  const recorded = 'addTrack addTransceiver addIceCandidate setConfiguration setLocalDescription setRemoteDescription';
  for (const name of recorded.split(' ')) peer[name] = jest.fn();
  return peer;
}

/** Leaves out a refused kind, as a phone does. `held` counts what is open: streams, sounds and ring tones. */
function fakeDevices() {
  const devices = {
    allowed: ['audio', 'video'],
    held: { streams: 0, sounds: 0, tones: 0 },
    peers: [],
    prompt: undefined,
    setSpeaker: jest.fn(),
    async capture(wanted) {
      await devices.prompt;
      const tracks = devices.allowed.filter((kind) => wanted[kind]).map((kind) => ({ kind, enabled: true }));
      if (tracks.length === 0) throw new Error('Permission denied.');
      devices.held.streams++;
      const of = (kind) => () => tracks.filter((track) => track.kind === kind);
      return { getTracks: () => tracks, getAudioTracks: of('audio'), getVideoTracks: of('video') };
    },
    release: () => devices.held.streams--,
    createPeer: () => devices.peers[devices.peers.push(fakePeer()) - 1],
    ring() {
      devices.held.tones++;
      return () => devices.held.tones--;
    },
    openSound() {
      devices.held.sounds++;
      return { startsOnSpeaker: true, play() {}, setSpeaker: devices.setSpeaker, close: () => devices.held.sounds-- };
    },
  };
  return devices;
}

export function callRig() {
  const [socket, devices] = [fakeSocket(), fakeDevices()];
  const calls = createCallMachine(socket, devices);
  return { socket, devices, calls, view: calls.view.getState, stop: calls.run() };
}
