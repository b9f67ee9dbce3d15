import { NavigationContext } from '@react-navigation/native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import * as SecureStore from 'expo-secure-store';
import { AppState, BackHandler, DeviceEventEmitter, KeyboardAvoidingView, Linking, Platform } from 'react-native';
import SettingsRoute from '@/app/(settings)/settings';
import ConversationRoute from '@/app/chat/[id]';
import { Overlays } from '@/components/shell/Overlays';
import { useSessionIfAny } from '@/context/session';
import { thisDevice } from '@/services/device/this-device';
import { denverDinner } from './activities';
import { directChat, said } from './chats';
import { fakeServer } from './fake-server';
import { renderIn, signIn, tap } from './session';

// What a browser cannot show of a chat and of signing out.
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  Link: require('react-native').Text,
  useLocalSearchParams: () => ({ id: 'one' }),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('@/components/shared/Icon', () => ({ Icon: () => null }));
jest.mock('@/components/shared/List', () => ({ List: require('react-native').FlatList }));

const FOCUSED = { isFocused: () => true, addListener: () => () => {} };
const BODY = 'Ring 406-555-0123';
const press = (name) => tap(screen.getByRole('button', { name }));
const hold = () => fireEvent(screen.getByHintText('Press and hold for options'), 'longPress');

async function openChat() {
  const group = { kind: 'activity', person: null, activityId: 'one', activity: denverDinner, lastSeq: 1, unread: 1 };
  fakeServer.replica.chats.conversations = [directChat(group)];
  fakeServer.replica.transcripts = { one: { messages: [said(1, 'one', BODY)], hasOlder: false } };
  const app = await signIn();
  renderIn(
    app,
    <NavigationContext value={FOCUSED}>
      <ConversationRoute />
      <Overlays />
    </NavigationContext>,
  );
  await act(app.replica.catchUp);
}

test('a chat ends where the keyboard begins, gives the strip’s room to its lines, and sends them as typed', async () => {
  await openChat();
  const page = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  const layout = { x: 0, y: 0, width: 360, height: 800 };
  await act(async () => fireEvent(page(), 'layout', { persist() {}, nativeEvent: { layout } }));
  expect(screen.getByLabelText(/^Open activity/)).toBeOnTheScreen();
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500 } }));
  expect(page()).toHaveStyle({ paddingBottom: 300 });
  expect(screen.queryByLabelText(/^Open activity/)).toBeNull();

  fakeServer.answers['message:send'] = (draft) => ({ message: { ...said(2, 'me'), ...draft } });
  const input = screen.getByLabelText('Write a message');
  fireEvent.changeText(input, 'Gate 4');
  fireEvent(input, 'keyPress', { nativeEvent: { key: 'Enter' } });
  fireEvent.changeText(input, 'Gate 4\nDock 12');
  await press('Send');
  await waitFor(() => expect(fakeServer.requestsTo('message:send')).toMatchObject([{ body: 'Gate 4\nDock 12' }]));
  expect(input).toHaveDisplayValue('');
});

test('a read mark that waits for its turn leaves before timers stop in the background', async () => {
  AppState.addEventListener.mockClear();
  await openChat();
  const marks = () => fakeServer.requestsTo('conversation:read').map(({ seq }) => seq);
  await act(async () => fakeServer.push('message:new', said(2)));
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  expect(marks()).toEqual([1, 2]);
});

test('a long-press dials a number in the message, and copies it', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openChat();
  hold();
  await press('406-555-0123');
  await press('Copy');
  expect([openURL.mock.calls, Clipboard.setStringAsync.mock.calls]).toEqual([[['tel:4065550123']], [[BODY]]]);
});

test('going back from a half-written report asks first, and stays in the chat', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const details = () => screen.queryByLabelText('Details (optional)');
  const goBack = () =>
    act(async () =>
      Platform.OS === 'android'
        ? expect(listen.mock.lastCall[1]()).toBe(true)
        : void fireEvent(details(), 'accessibilityEscape'),
    );
  await openChat();
  hold();
  await press('Report');
  fireEvent.changeText(details(), 'He knows my truck');
  await goBack();
  await press('Keep editing');
  expect(details()).toHaveDisplayValue('He knows my truck');
  await goBack();
  await press('Discard');
  expect(details()).toBeNull();
  expect(screen.getByLabelText('Write a message')).toBeOnTheScreen();
});

test('signing out takes the session out of the key store, leaves the private places there, and nothing elsewhere', async () => {
  const app = await signIn({}, thisDevice);
  await app.sensor.addPrivatePlace('Home', { lat: 41.6, lng: -90.8 });
  const stored = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect([await SecureStore.getItemAsync('token'), await stored()]).toEqual(['token', expect.stringContaining('Rosa')]);
  const Settings = () => useSessionIfAny() && <SettingsRoute />;
  renderIn(app, <Settings />);
  await press('Sign out');
  await waitFor(() => expect(app.gate.state.getState().session).toBeUndefined());
  expect([await SecureStore.getItemAsync('token'), await AsyncStorage.getAllKeys()]).toEqual([null, ['installed']]);
  expect(await SecureStore.getItemAsync('safeguards.me')).toContain('Home');
});
