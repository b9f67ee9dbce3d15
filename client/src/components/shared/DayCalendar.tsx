import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
// The package's root would bring its agenda and timeline into the bundle too.
import Calendar, { type CalendarProps } from 'react-native-calendars/src/calendar';
import type { DateData } from 'react-native-calendars/src/types';
import { usePalette } from '@/hooks/usePalette';
import { timeHabits } from '@/utils/time-format';
import { RoundButton } from './RoundButton';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface MonthProps {
  month: { getFullYear(): number; getMonth(): number };
  addMonth(count: number): void;
  testID: string;
}

function MonthHeader({ month, addMonth, testID }: MonthProps): ReactElement {
  const { t } = useTranslation();
  const weekdays = t('common.weekdays').split(' ');
  const { firstWeekday } = timeHabits();
  return (
    <View className="gap-1 pb-1">
      <View className="flex-row items-center gap-2 p-2">
        <RoundButton repeatable icon="chevron-back" label={t('common.previousMonth')} onPress={() => addMonth(-1)} />
        <Words kind="strong" className="flex-1 text-center">
          {format(new Date(month.getFullYear(), month.getMonth()), 'MMMM yyyy')}
        </Words>
        <View testID={`${testID}.rightArrow`}>
          <RoundButton repeatable icon="chevron-forward" label={t('common.nextMonth')} onPress={() => addMonth(1)} />
        </View>
      </View>
      <View aria-hidden className="flex-row">
        {[...weekdays.slice(firstWeekday), ...weekdays.slice(0, firstWeekday)].map((weekday) => (
          <Words key={weekday} kind="caption" tone="muted" maxFontSizeMultiplier={1.3} className="flex-1 text-center">
            {weekday}
          </Words>
        ))}
      </View>
    </View>
  );
}

interface DayProps {
  date?: DateData;
  state?: string;
  /** A day within a range is open on the side where the range goes on. */
  marking?: { selected?: boolean; startingDay?: boolean; endingDay?: boolean };
  onPress?(date?: DateData): void;
  testID?: string;
}

/** Fills its seventh of the row: the library's own day is 32 points wide. */
function Day({ date, state, marking = {}, onPress, testID }: DayProps): ReactElement | null {
  if (!date) return null;
  const { selected = false, startingDay = true, endingDay = true } = marking;
  const disabled = state === 'disabled';
  const today = state === 'today';
  return (
    <Tappable
      repeatable
      testID={testID}
      role="checkbox"
      aria-label={format(parseISO(date.dateString), 'EEEE, MMMM d')}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress?.(date)}
      className={`h-12 w-full items-center justify-center active:opacity-70 border-y-2 ${selected ? 'border-common bg-chosen' : 'border-transparent'} ${startingDay ? 'rounded-l-xl border-l-2' : ''} ${endingDay ? 'rounded-r-xl border-r-2' : ''}`}
    >
      <Words
        kind={selected || today ? 'strong' : 'body'}
        tone={selected ? 'onChosen' : disabled ? 'outline' : today ? 'brand' : 'ink'}
        maxFontSizeMultiplier={1.5}
        className={today && !selected ? 'underline' : ''}
      >
        {date.day}
      </Words>
    </Tappable>
  );
}

export function DayCalendar(props: CalendarProps): ReactElement {
  const { surface } = usePalette();
  return (
    <View className="overflow-hidden rounded-2xl border border-line bg-surface pb-1">
      <Calendar
        hideExtraDays
        firstDay={timeHabits().firstWeekday}
        customHeader={MonthHeader}
        dayComponent={Day}
        theme={{ calendarBackground: 'transparent', weekVerticalMargin: 0 }}
        style={{ paddingLeft: 2, paddingRight: 2, backgroundColor: surface }}
        {...props}
      />
    </View>
  );
}
