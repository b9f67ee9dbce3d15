import { MAX_DAYS_AHEAD } from '@tds/contract';
import { addDays, eachDayOfInterval, parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Button } from '@/components/shared/Button';
import { Icon } from '@/components/shared/Icon';
import { Sheet } from '@/components/shared/Sheet';
import { Words } from '@/components/shared/Words';
import { FONTS } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';
import { dayOf, extendRange, type DayRange } from '@/utils/map-filter';

interface Props {
  initial?: DayRange;
  onChoose(range: DayRange): void;
  onClose(): void;
}

export function DayRangeSheet({ initial, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [range, setRange] = useState(initial);
  const [today] = useState(() => new Date());
  const days = range ? eachDayOfInterval({ start: parseISO(range.from), end: parseISO(range.to) }).map(dayOf) : [];
  const marked = Object.fromEntries(
    days.map((day) => [
      day,
      {
        selected: true,
        startingDay: day === range?.from,
        endingDay: day === range?.to,
        color: palette.common,
        textColor: palette.onAccent,
      },
    ]),
  );
  const theme = {
    calendarBackground: palette.ground,
    dayTextColor: palette.ink,
    monthTextColor: palette.ink,
    todayTextColor: palette.brand,
    textSectionTitleColor: palette.muted,
    textDisabledColor: palette.outline,
    textDayFontFamily: FONTS.body,
    textDayHeaderFontFamily: FONTS.body,
    textMonthFontFamily: FONTS.strong,
  };
  return (
    <Sheet title={t('map.filters.pickDays')} onClose={onClose}>
      <Words tone="muted">{t('map.filters.daysHint')}</Words>
      {/* The calendar reads its theme once, hence the key. */}
      <Calendar
        key={palette.ground}
        testID="days"
        theme={theme}
        markingType="period"
        markedDates={marked}
        initialDate={initial?.from}
        showSixWeeks
        minDate={dayOf(today)}
        maxDate={dayOf(addDays(today, MAX_DAYS_AHEAD))}
        onDayPress={({ dateString }) => setRange(extendRange(range, dateString))}
        renderArrow={(side) => (
          <View aria-label={t(side === 'left' ? 'map.filters.earlier' : 'map.filters.later')}>
            <Icon name={side === 'left' ? 'chevron-back' : 'chevron-forward'} tone="brand" size={28} />
          </View>
        )}
      />
      <Button label={t('map.filters.apply')} disabled={!range} onPress={() => range && onChoose(range)} />
    </Sheet>
  );
}
