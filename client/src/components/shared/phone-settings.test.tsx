import { render, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { EMPTY_DRAWINGS } from '@/constants/drawings/empty';
import { useTimeHabits } from '@/hooks/useTimeHabits';
import { clockText } from '@/utils/time-format';
import { Announce } from './Announce';
import { DayCalendar } from './DayCalendar';
import { EmptyDrawing } from './EmptyDrawing';

// American English on a phone whose region is Germany. The library counts Sunday as 1.
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'DE' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

test("times and the calendar follow the phone's clock, region and week", () => {
  renderHook(useTimeHabits);
  expect(clockText('2027-01-15T18:00')).toBe('Fri, 15 Jan, 18:00');
  render(<DayCalendar current="2027-02-01" />);
  const heads = screen.getAllByText(/^(Mon|Sat|Sun)$/, { includeHiddenElements: true });
  expect(heads.map(({ props }) => props.children)).toEqual(['Mon', 'Sat', 'Sun']);
});

test('a change is spoken once: by the app on iOS, and by the live region on Android', () => {
  const said = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  render(<Announce>Visible</Announce>);
  for (const text of ['Visible', 'Hidden']) screen.rerender(<Announce>{text}</Announce>);
  expect(said.mock.calls.flat()).toEqual(Platform.OS === 'ios' ? ['Visible', 'Hidden'] : []);
  expect(screen.getByText('Hidden').props['aria-live']).toBe('polite');
});

test.each(Object.keys(EMPTY_DRAWINGS))("the phone's SVG library reads the %s drawing", (name) => {
  render(<EmptyDrawing name={name} />);
  expect(JSON.stringify(screen.toJSON())).toMatch(/RNSVGClipPath.*RNSVGLinearGradient.*RNSVGPath/);
});
