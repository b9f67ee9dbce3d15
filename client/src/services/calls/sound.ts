import { DeviceEventEmitter } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { CallDevices } from './view';

/** Anything but a boolean is "as usual" to incall-manager: a headset, or else the earpiece, but for video the speaker. */
const USUAL_ROUTE = null as unknown as boolean;

/** Only Android sends it. The list is JSON. */
interface Outputs {
  availableAudioDeviceList: string;
  selectedAudioDevice: string;
}

/** Where a phone plays a call. With the speaker off, that is a headset if there is one, and otherwise the earpiece. */
export const openSound: CallDevices['openSound'] = (media, onSpeaker) => {
  const video = media === 'video';
  let hasHeadset = false;
  let speakerOff = false;

  /** `false` passes a headset over on Android, but not on iOS. */
  const leaveSpeaker = (): void => InCallManager.setForceSpeakerphoneOn(video && !hasHeadset ? false : USUAL_ROUTE);

  const outputs = DeviceEventEmitter.addListener('onAudioDeviceChanged', (now: Outputs) => {
    const hadHeadset = hasHeadset;
    hasHeadset = /BLUETOOTH|WIRED_HEADSET/.test(now.availableAudioDeviceList);
    if (speakerOff && hasHeadset !== hadHeadset) leaveSpeaker();
    else onSpeaker(now.selectedAudioDevice === 'SPEAKER_PHONE');
  });
  InCallManager.start({ media });

  return {
    startsOnSpeaker: video,
    // A phone plays remote sound by itself.
    play: () => undefined,
    setSpeaker(on) {
      speakerOff = !on;
      if (on) InCallManager.setForceSpeakerphoneOn(true);
      else leaveSpeaker();
    },
    close() {
      outputs.remove();
      InCallManager.stop();
    },
  };
};
