import { CALL_ABSENCE, RING_TIME } from '@tds/contract';
import fc from 'fast-check';
import { BO, callRig, incoming, outgoing, refusal, RTC, settle } from '../../../testing/calls';

const NOTHING_HELD = { streams: 0, sounds: 0, tones: 0 };
let socket, devices, calls, view, stop;

beforeEach(() => {
  jest.useFakeTimers();
  ({ socket, devices, calls, view, stop } = callRig());
});
afterEach(() => {
  stop();
  expect(devices.held).toEqual(NOTHING_HELD);
  expect(jest.getTimerCount()).toBe(0);
});

const signal = (data) => socket.push('call:signal', { callId: 'one', data });

async function talk() {
  await calls.dial(BO, 'video');
  await socket.push('call:state', outgoing('connected'));
  await devices.peers[0].become('connected');
  return devices.peers[0];
}

describe('calling', () => {
  test('rings, offers only once answered, talks and ends', async () => {
    await calls.dial(BO, 'video');
    expect([view().phase, devices.held.tones, devices.peers]).toEqual(['ringing', 1, []]);
    await socket.push('call:state', outgoing('connected'));
    expect(socket.signals('offer')).toEqual([{ type: 'offer', sdp: 'offered', round: 1 }]);
    await devices.peers[0].become('connected');
    await settle(10 * CALL_ABSENCE);
    expect([view().phase, devices.held.tones, socket.signals('offer').length]).toEqual(['talking', 0, 1]);
    calls.hangUp();
    expect(view()).toMatchObject({ phase: 'ended', outcome: 'ended' });
    expect([socket.events(), devices.peers[0].connectionState]).toEqual([['call:invite', 'call:end'], 'closed']);
  });

  test.each(['declined', 'missed'])('shows that the call was %s', async (outcome) => {
    await calls.dial(BO, 'audio');
    await socket.push('call:state', outgoing(outcome));
    expect(view()).toMatchObject({ phase: 'ended', outcome });
  });

  test('the switches reach the tracks, the speaker and the other side', async () => {
    await talk();
    for (const name of ['muted', 'cameraOn', 'speakerOn']) calls.flip(name);
    expect(view().local.getTracks()).toMatchObject([{ enabled: false }, { enabled: false }]);
    expect(devices.setSpeaker).toHaveBeenCalledWith(false);
    expect(socket.signals('controls').at(-1)).toMatchObject({ muted: true, cameraOn: false });
  });

  test('when two call each other at once, the one who is refused rings', async () => {
    socket.answers['call:invite'] = async () => {
      await socket.push('call:incoming', incoming('ringing'));
      throw refusal('busy');
    };
    await calls.dial(BO, 'video');
    expect(view().phase).toBe('incoming');
  });

  test('needs a microphone, but not a camera', async () => {
    devices.allowed = ['video'];
    await calls.dial(BO, 'video');
    expect([view().phase, view().lacking, socket.sent]).toEqual(['ended', 'microphone', []]);
    devices.allowed = ['audio'];
    expect((await talk()).addTransceiver).toHaveBeenCalledWith('video', { direction: 'recvonly' });
    expect(view()).toMatchObject({ phase: 'talking', lacking: 'camera', cameraOn: false });
  });
});

describe('an invitation never goes out late', () => {
  test('not after the signal returns', async () => {
    socket.online = false;
    await calls.dial(BO, 'audio');
    await socket.reconnect();
    expect([view().refusal, socket.sent]).toEqual(['Refused: offline', []]);
  });

  test('not when it was cancelled during the permission prompt', async () => {
    devices.prompt = new Promise((resolve) => setTimeout(resolve, 1000));
    void calls.dial(BO, 'audio');
    calls.hangUp();
    await settle(1000);
    expect([view().phase, socket.sent]).toEqual(['idle', []]);
  });

  test('and one that was stuck on its way is ended on sight', async () => {
    socket.answers['call:invite'] = () => Promise.reject(refusal('offline'));
    await calls.dial(BO, 'audio');
    await socket.push('call:state', outgoing('ringing'));
    expect([view().phase, socket.events()]).toEqual(['ended', ['call:invite', 'call:end']]);
  });
});

describe('being called', () => {
  beforeEach(() => socket.push('call:incoming', incoming('ringing')));

  test('answers an offer that overtakes the acknowledgement', async () => {
    expect(devices.held).toEqual({ streams: 0, sounds: 0, tones: 1 });
    socket.answers['call:accept'] = async () => {
      await socket.push('call:state', incoming('connected'));
      await signal({ type: 'offer', sdp: 'theirs', round: 1 });
      return { rtc: RTC };
    };
    await calls.answer();
    await settle();
    expect(socket.signals('answer')).toEqual([{ type: 'answer', sdp: 'answered', round: 1 }]);
    expect(socket.events()).toEqual(['call:accept']);
  });

  test('keeps ringing, with help, when the microphone is refused', async () => {
    devices.allowed = [];
    await calls.answer();
    expect([view().phase, view().lacking, socket.sent]).toEqual(['incoming', 'microphone', []]);
  });

  test('stops ringing when another device answers, and leaves that call alone on signing out', async () => {
    await socket.push('call:state', incoming('connected'));
    expect([view().phase, view().inFront, devices.held]).toEqual(['elsewhere', false, NOTHING_HELD]);
    stop();
    expect(socket.sent).toEqual([]);
  });

  test('stops ringing by itself when the server falls silent', async () => {
    await settle(2 * RING_TIME);
    expect([view().phase, socket.sent]).toEqual(['idle', []]);
  });

  test('an answer without a signal is sent when it returns', async () => {
    socket.online = false;
    await calls.answer();
    await socket.reconnect();
    expect([view().phase, devices.peers.length]).toEqual(['connecting', 1]);
  });

  test('a decline without a signal is sent when it returns, and the phone does not ring again', async () => {
    socket.online = false;
    calls.hangUp();
    await socket.reconnect();
    await socket.push('call:incoming', incoming('ringing'));
    expect([view().phase, socket.events()]).toEqual(['idle', ['call:decline']]);
  });
});

describe('a cut', () => {
  test('restarts ICE on fresh credentials, and ignores a late answer and nonsense', async () => {
    const peer = await talk();
    await peer.become('disconnected');
    await settle(5000);
    expect(view().phase).toBe('reconnecting');
    expect(peer.setConfiguration).toHaveBeenCalledWith(expect.objectContaining({ fresh: true }));
    expect(peer.createOffer).toHaveBeenLastCalledWith({ iceRestart: true });
    for (const data of [null, { type: 'answer' }, { type: 'offer', sdp: 'crossed', round: 2 }]) await signal(data);
    for (const round of [1, 2]) await signal({ type: 'answer', sdp: `round ${round}`, round });
    expect(peer.setRemoteDescription.mock.calls).toEqual([[{ type: 'answer', sdp: 'round 2' }]]);
    await peer.become('connected');
    await settle(CALL_ABSENCE);
    expect(view().phase).toBe('talking');
  });

  test('of 30 seconds ends the call', async () => {
    await (await talk()).become('failed');
    await settle(CALL_ABSENCE);
    expect([view().outcome, socket.events().at(-1)]).toEqual(['lost', 'call:end']);
  });

  test('hides neither an answer nor a hang-up', async () => {
    await calls.dial(BO, 'video');
    await socket.reconnect();
    expect(view().phase).toBe('connecting');
    socket.answers['call:check'] = () => ({ call: outgoing('ended') });
    await socket.reconnect();
    expect(view().phase).toBe('ended');
  });
});

test('whatever happens in whatever order, the microphone is on only while a call shows, and nothing is left', async () => {
  const states = ['ringing', 'connected', 'ended'];
  const pushes = ['one', 'two'].flatMap((id) => states.flatMap((state) => [incoming(state, id), outgoing(state, id)]));
  const step = fc.oneof(
    fc.constantFrom(...pushes).map((call) => () => socket.push('call:state', call)),
    fc.constantFrom('connected', 'failed').map((state) => () => devices.peers.at(-1)?.become(state)),
    fc.constantFrom(500, CALL_ABSENCE).map((ms) => () => settle(ms)),
    fc.constantFrom(
      () => void calls.dial(BO, 'video'),
      () => void calls.answer(),
      () => calls.hangUp(),
      () => calls.bringToFront(false),
    ),
    fc.constantFrom(
      () => (socket.online = false),
      () => socket.reconnect(),
      () => void (devices.prompt = new Promise((resolve) => setTimeout(resolve, 400))),
    ),
  );
  const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 30 }), async (steps) => {
    ({ socket, devices, calls, view, stop } = callRig());
    for (const take of steps) {
      await take();
      await settle();
      if (['idle', 'incoming', 'elsewhere', 'ended'].includes(view().phase)) expect(devices.held.streams).toBe(0);
      expect(devices.held.tones).toBe(['incoming', 'ringing'].includes(view().phase) ? 1 : 0);
    }
    stop();
    await settle(1000);
    expect([view().phase, devices.held, jest.getTimerCount()]).toEqual(['idle', NOTHING_HELD, 0]);
  });
  await fc.assert(property, { seed: 5, numRuns: 100 });
});
