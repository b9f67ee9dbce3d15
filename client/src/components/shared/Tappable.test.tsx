import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Button } from './Button';
import { ListCell } from './ListCell';
import { RoundButton } from './RoundButton';
import { useCover } from './tap-guard';
import { Tappable } from './Tappable';

jest.mock('./Icon', () => ({ Icon: () => null }));

const done = jest.fn();
const wait = (ms) => act(async () => void jest.advanceTimersByTime(ms));
const tap = (name) => fireEvent.press(screen.getByLabelText(name));
const resting = () => screen.queryAllByRole('button', { disabled: true }).map(({ props }) => props.accessibilityLabel);

function Cover() {
  useCover();
  return null;
}

function Rows({ names, covered, ...props }) {
  return (
    <View>
      {names.map((name, row) => (
        <Tappable
          key={name}
          role="button"
          aria-label={name}
          style={{ top: row * 48, width: 360, height: 48 }}
          onPress={() => done(name)}
          {...props}
        />
      ))}
      {covered && <Cover />}
    </View>
  );
}

jest.useFakeTimers();
beforeEach(() => {
  jest.advanceTimersByTime(400);
  done.mockClear();
});

const button = (label, action) => <Button label={label} action={action} onPress={() => done(label)} />;
const rows = (names, covered) => <Rows names={names} covered={covered} />;
const cell = (index) => <ListCell index={index}>{button('New')}</ListCell>;

test.each([
  ['has a new label', button('Old'), button('New')],
  ['has a new action', button('New', 'first'), button('New', 'second')],
  ['mounts where another was', rows(['Back', 'Old']), rows(['Back', 'New'])],
  ['moves up its list', cell(1), cell(0)],
  ['is uncovered', rows(['New'], true), rows(['New'])],
])('a control that %s ignores taps for 400 ms, alone, and looks the same', async (_name, before, after) => {
  render(before);
  await wait(400);
  screen.rerender(after);
  await wait(0);
  await wait(399);
  tap('New');
  const { style } = screen.getByLabelText('New').props;
  expect([resting(), done.mock.calls]).toEqual([['New'], []]);
  await wait(1);
  expect([resting(), screen.getByLabelText('New').props.style]).toEqual([[], style]);
  tap('New');
  expect(done.mock.calls).toEqual([['New']]);
});

test('the row that slides under the finger ignores the second tap', async () => {
  const tops = { First: 0, Second: 48, Third: 96 };
  const measure = jest.spyOn(View.prototype, 'getBoundingClientRect').mockImplementation(function () {
    const top = tops[this.props.accessibilityLabel];
    return { left: 0, right: 360, top, bottom: top + 48 };
  });
  render(<Rows names={['First', 'Second', 'Third']} />);
  tap('First');
  screen.rerender(<Rows names={['Second', 'Third']} />);
  Object.assign(tops, { Second: 0, Third: 48 });
  await wait(150);
  tap('Second');
  expect([resting(), done.mock.calls]).toEqual([['Second'], [['First']]]);
  measure.mockRestore();
});

test.each([
  ['a button is one action', false, 1],
  ['a stepper is two', true, 2],
])('a double tap on %s', async (_name, repeatable, actions) => {
  render(<Rows names={['Go']} repeatable={repeatable} />);
  tap('Go');
  await wait(150);
  tap('Go');
  expect(done).toHaveBeenCalledTimes(actions);
});

test('a control in a place of its own, or with a new count, takes a tap at once', async () => {
  const page = (names, count) => (
    <>
      <Rows names={names} />
      <RoundButton icon="close" label="Notices" count={count} onPress={done} />
    </>
  );
  render(page(['First'], 1));
  screen.rerender(page(['First', 'Second'], 2));
  await wait(0);
  expect(resting()).toEqual([]);
});
