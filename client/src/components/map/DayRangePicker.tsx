import { MAX_DAYS_AHEAD } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayCalendar } from '@/components/shared/DayCalendar';
import { Words } from '@/components/shared/Words';
import { useNow } from '@/hooks/useNow';
import { dayAfter, dayOf, daysIn, extendRange, type DayRange } from '@/utils/map-filter';

interface Props {
  range?: DayRange;
  daysAhead?: number;
  onChange(range: DayRange): void;
}

export function DayRangePicker({ range, daysAhead = MAX_DAYS_AHEAD, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const today = dayOf(useNow());
  const days = range ? Array.from({ length: daysIn(range) }, (_, after) => dayAfter(range.from, after)) : [];
  const marked = Object.fromEntries(
    days.map((day) => [day, { selected: true, startingDay: day === range?.from, endingDay: day === range?.to }]),
  );
  return (
    <View className="gap-2">
      <Words kind="caption" tone="muted">
        {t('map.filters.daysHint')}
      </Words>
      <DayCalendar
        testID="days"
        markedDates={marked}
        current={range?.from ?? today}
        minDate={today}
        maxDate={dayAfter(today, daysAhead)}
        onDayPress={({ dateString }) => onChange(extendRange(range, dateString))}
      />
    </View>
  );
}
