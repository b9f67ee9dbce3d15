import { render, screen } from '@testing-library/react-native';
import { ListCell } from './ListCell';

test("a late size goes to the row's current handler, and to none once the row is gone", () => {
  const [first, second] = [jest.fn(), jest.fn()];
  render(<ListCell testID="cell" onLayout={first} />);
  const { onLayout: reportLate } = screen.getByTestId('cell').props;
  screen.rerender(<ListCell testID="cell" onLayout={second} />);
  reportLate('moved');
  screen.unmount();
  reportLate('gone');
  expect([first.mock.calls, second.mock.calls]).toEqual([[], [['moved']]]);
});
