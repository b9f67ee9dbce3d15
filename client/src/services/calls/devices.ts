import { RING_TIME, SECOND } from '@tds/contract';
import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import * as WebRTC from 'react-native-webrtc';
import { openSound } from './sound';
import type { CallDevices } from './view';

const BUZZ = SECOND;
/** Pauses and buzzes in turn. The library plays a pattern once. */
const VIBRATION = [0, ...Array<number>(RING_TIME / BUZZ).fill(BUZZ)];
const ANDROID_12 = 31;

let headsetAsked = false;

/** Without this permission a Bluetooth headset is passed over. The call goes on whatever the answer. */
async function askForHeadset(): Promise<void> {
  if (headsetAsked || Platform.OS !== 'android' || Platform.Version < ANDROID_12) return;
  headsetAsked = true;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT).catch(() => undefined);
}

// react-native-webrtc follows the browser's API as far as calls use it, but under types of its own.
export const devices: CallDevices = {
  async capture(constraints) {
    const stream = await WebRTC.mediaDevices.getUserMedia(constraints as never);
    await askForHeadset();
    return stream as unknown as MediaStream;
  },

  release(stream) {
    for (const track of stream.getTracks()) track.stop();
    (stream as unknown as WebRTC.MediaStream).release();
  },

  createPeer: (settings) => new WebRTC.RTCPeerConnection(settings as never) as unknown as RTCPeerConnection,

  ring(tone) {
    if (tone === 'ringing') {
      // Only Android can generate the usual tone.
      InCallManager.startRingback(Platform.OS === 'android' ? '_DTMF_' : '_DEFAULT_');
      return () => InCallManager.stopRingback();
    }
    InCallManager.startRingtone('_DEFAULT_', VIBRATION, 'default', RING_TIME / SECOND);
    return () => InCallManager.stopRingtone();
  },

  openSound,
};
