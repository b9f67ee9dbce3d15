import { DeviceEventEmitter } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { openSound } from './sound';

/** Picks an output as `getPreferredAudioDevice` does in the library's InCallManagerModule.java, and reports changes. */
function androidCall(media, ...headsets) {
  const call = { output: '', keyOn: false };
  let [forced, reported] = [null, ''];
  function route() {
    const usual = headsets[0] ?? (media === 'video' ? 'SPEAKER_PHONE' : 'EARPIECE');
    call.output = forced === null ? usual : forced ? 'SPEAKER_PHONE' : 'EARPIECE';
    const outputs = {
      selectedAudioDevice: call.output,
      availableAudioDeviceList: JSON.stringify(['EARPIECE', 'SPEAKER_PHONE', ...headsets]),
    };
    if (reported === JSON.stringify(outputs)) return;
    reported = JSON.stringify(outputs);
    DeviceEventEmitter.emit('onAudioDeviceChanged', outputs);
  }
  InCallManager.setForceSpeakerphoneOn.mockImplementation((flag) => route((forced = flag)));
  const sound = openSound(media, (on) => (call.keyOn = on));
  route();
  return {
    heard: () => [call.output, call.keyOn],
    pressSpeaker: () => sound.setSpeaker((call.keyOn = !call.keyOn)),
    wear: (...worn) => route((headsets = worn)),
    close: sound.close,
  };
}

let call;
afterEach(() => {
  call.close();
  expect(DeviceEventEmitter.listenerCount('onAudioDeviceChanged')).toBe(0);
});

describe.each(['audio', 'video'])('on Android, in a call with %s', (media) => {
  test('the Speaker key leads away from a Bluetooth headset, and back to it', () => {
    call = androidCall(media, 'BLUETOOTH');
    expect(call.heard()).toEqual(['BLUETOOTH', false]);
    call.pressSpeaker();
    expect(call.heard()).toEqual(['SPEAKER_PHONE', true]);
    call.pressSpeaker();
    expect(call.heard()).toEqual(['BLUETOOTH', false]);
  });

  test('with the speaker turned off, the sound follows a headset that comes and goes', () => {
    call = androidCall(media);
    if (media === 'audio') call.pressSpeaker();
    call.pressSpeaker();
    expect(call.heard()).toEqual(['EARPIECE', false]);
    call.wear('BLUETOOTH');
    expect(call.heard()).toEqual(['BLUETOOTH', false]);
    call.wear();
    expect(call.heard()).toEqual(['EARPIECE', false]);
  });
});

test('an iPhone reports no outputs, so a video call is told to leave the speaker', () => {
  InCallManager.setForceSpeakerphoneOn.mockReset();
  call = openSound('video', jest.fn());
  call.setSpeaker(false);
  expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[false]]);
});
