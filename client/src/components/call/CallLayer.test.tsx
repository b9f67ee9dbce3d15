import { act, screen } from '@testing-library/react-native';
import { BackHandler, Linking, PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection } from 'react-native-webrtc';
import { devices } from '@/services/calls/devices';
import { incoming, RTC } from '../../../testing/calls';
import { testDevice } from '../../../testing/device';
import { fakeServer } from '../../../testing/fake-server';
import { renderIn, signIn, tap } from '../../../testing/session';
import { CallLayer } from './CallLayer';

// The Call screen over the phone's own device module, whose native libraries are mocked.

const track = { stop: jest.fn() };
const stream = {
  getTracks: () => [track],
  getAudioTracks: () => [track],
  getVideoTracks: () => [track],
  toURL: () => 'own-stream',
  release: jest.fn(),
};
const press = (name, role = 'button') => tap(screen.getByRole(role, { name }));

async function ring(media) {
  await act(async () => fakeServer.push('call:incoming', { ...incoming('ringing'), media }));
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.spyOn(BackHandler, 'addEventListener');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  fakeServer.answers['call:accept'] = { rtc: RTC };
  mediaDevices.getUserMedia.mockResolvedValue(stream);
  RTCPeerConnection.mockImplementation(() => ({ addTrack() {}, close() {} }));
  renderIn(await signIn({}, testDevice({ calls: devices })), <CallLayer>{null}</CallLayer>);
});

test('a phone rings, answers on the relay alone, and gives the camera and the sound back', async () => {
  await ring('video');
  expect(InCallManager.startRingtone).toHaveBeenCalledWith('_DEFAULT_', expect.any(Array), 'default', 45);
  await press('Answer');
  expect(InCallManager.stopRingtone).toHaveBeenCalled();
  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
  expect(PermissionsAndroid.request).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(RTCPeerConnection).toHaveBeenCalledWith(expect.objectContaining({ iceTransportPolicy: 'relay' }));
  expect(screen.UNSAFE_getByType('RTCView').props).toMatchObject({ streamURL: 'own-stream', mirror: true });
  await press('End call');
  expect(screen.getByText('Call ended')).toBeTruthy();
  for (const undone of [track.stop, stream.release, InCallManager.stop]) expect(undone).toHaveBeenCalledTimes(1);
});

test('turning the speaker off in a voice call goes back to a headset, and does not force the earpiece', async () => {
  await ring('audio');
  await press('Answer');
  await press('Speaker', 'switch');
  await press('Speaker', 'switch');
  expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([[true], [null]]);
});

test('going back hides the call behind a button, and does not end it', async () => {
  await ring('audio');
  await press('Answer');
  if (Platform.OS === 'android') act(() => expect(BackHandler.addEventListener.mock.lastCall[1]()).toBe(true));
  else await press('Hide the call');
  await press('Back to call');
  expect(screen.getByText('Connecting…')).toBeTruthy();
  expect(fakeServer.requests.map(({ name }) => name).filter((name) => name !== 'catchUp')).toEqual(['call:accept']);
});

test('a refused microphone leads to the phone’s settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  mediaDevices.getUserMedia.mockRejectedValue({ name: 'SecurityError' });
  await ring('audio');
  await press('Answer');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

test('with the camera refused, a video call goes on with sound and says why', async () => {
  mediaDevices.getUserMedia.mockResolvedValue({ ...stream, getVideoTracks: () => [] });
  await ring('video');
  await press('Answer');
  expect(screen.getByText(/The camera is not available/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Camera' })).not.toBeChecked();
  expect(fakeServer.requestsTo('call:accept')).toHaveLength(1);
});
