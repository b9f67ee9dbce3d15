import { RING_TIME, SECOND } from '@tds/contract';
import type { CallDevices, RingTone } from './view';

const TONES: Record<RingTone, { hertz: number; volume: number }> = {
  incoming: { hertz: 880, volume: 0.25 },
  ringing: { hertz: 440, volume: 0.08 },
};
const RING_EVERY_SECONDS = 3;

export const devices: CallDevices = {
  capture: async (constraints) => navigator.mediaDevices.getUserMedia(constraints),

  release(stream) {
    for (const track of stream.getTracks()) track.stop();
  },

  createPeer: (settings) => new RTCPeerConnection(settings),

  /** A browser stays silent until the page has been touched once. */
  ring(tone) {
    const audio = new AudioContext();
    const oscillator = new OscillatorNode(audio, { frequency: TONES[tone].hertz });
    const loudness = new GainNode(audio, { gain: 0 });
    for (let second = 0; second < RING_TIME / SECOND; second += RING_EVERY_SECONDS)
      loudness.gain.setValueAtTime(TONES[tone].volume, second).setValueAtTime(0, second + 1);
    oscillator.connect(loudness).connect(audio.destination);
    oscillator.start();
    return () => void audio.close();
  },

  /** A page cannot reach a phone's earpiece, so here the speaker is either on or silent. */
  openSound() {
    const player = new Audio();
    player.autoplay = true;
    return {
      startsOnSpeaker: true,
      play: (remote) => void (player.srcObject = remote),
      setSpeaker: (on) => void (player.muted = !on),
      close: () => void (player.srcObject = null),
    };
  },
};
