import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Keyboard, Platform, ScrollView, TextInput } from 'react-native';
import { FormScroll } from './FormScroll';
import { KeyboardRoom } from './KeyboardRoom';
import { Sheet } from './Sheet';

jest.mock('./Icon', () => ({ Icon: () => null }));

const layout = (height) => ({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 360, height } } });
const keyboard = (change, screenY) =>
  act(async () => {
    for (const tense of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'])
      DeviceEventEmitter.emit(`keyboard${tense}${change}`, { endCoordinates: { screenY } });
  });

afterEach(() => jest.restoreAllMocks());

test('a screen makes room for the keyboard, and takes all of it back', async () => {
  render(<KeyboardRoom testID="room" />);
  await act(async () => fireEvent(screen.getByTestId('room'), 'layout', layout(800)));
  await keyboard('Show', 500);
  expect(screen.getByTestId('room')).toHaveStyle({ paddingBottom: 300 });
  // What Android reports: the screen's height less the status bar and the navigation bar.
  await keyboard('Hide', 728);
  expect(screen.getByTestId('room')).toHaveStyle({ paddingBottom: 0 });
});

test.each([
  ['under the keyboard', { top: 500, height: 48, scrolled: 0 }, [[{ y: 288 }]]],
  ['taller than the room left', { top: 500, height: 400, scrolled: 0 }, [[{ y: 500 }]]],
  ['already in sight', { top: 500, height: 48, scrolled: 400 }, []],
])('a form scrolls as little as it must to a field that is %s', (_name, { top, height, scrolled }, moves) => {
  const field = { measureLayout: (_content, found) => found(0, top, 328, height) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<FormScroll testID="form" />);
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  scrollTo.mockClear();
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: scrolled } } });
  fireEvent(screen.getByTestId('form'), 'layout', layout(300));
  expect(scrollTo.mock.calls).toEqual(moves);
});

test("a sheet puts the keyboard away, and hands Android's back button to its owner", () => {
  const [dismiss, listen] = [jest.spyOn(Keyboard, 'dismiss'), jest.spyOn(BackHandler, 'addEventListener')];
  const [first, latest] = [jest.fn(), jest.fn()];
  render(<Sheet title="Report" onClose={first} />);
  screen.rerender(<Sheet title="Report" onClose={latest} guarded />);
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(screen.UNSAFE_getByType(BottomSheetModal).props.enablePanDownToClose).toBe(false);
  const taken = listen.mock.calls.map(([, press]) => press());
  expect(taken).toEqual(Platform.OS === 'android' ? [true] : []);
  expect([first.mock.calls.length, latest.mock.calls.length]).toEqual([0, taken.length]);
});

test('a sheet that is sliding away does not close the next one', () => {
  const onClose = jest.fn();
  render(<Sheet title="Report" onClose={onClose} />);
  const { onDismiss } = screen.UNSAFE_getByType(BottomSheetModal).props;
  screen.unmount();
  onDismiss();
  expect(onClose).not.toHaveBeenCalled();
});
