import { MAX_DAYS_AHEAD } from '@tds/contract';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/shared/Button';
import { DayCalendar } from '@/components/shared/DayCalendar';
import { Sheet } from '@/components/shared/Sheet';
import { Words } from '@/components/shared/Words';
import { dayOf, extendRange, type DayRange } from '@/utils/map-filter';

interface Props {
  initial?: DayRange;
  onChoose(range: DayRange): void;
  onClose(): void;
}

export function DayRangeSheet({ initial, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(initial);
  const [today] = useState(() => new Date());
  const days = range ? eachDayOfInterval({ start: parseISO(range.from), end: parseISO(range.to) }).map(dayOf) : [];
  const marked = Object.fromEntries(
    days.map((day) => [day, { selected: true, startingDay: day === range?.from, endingDay: day === range?.to }]),
  );
  return (
    <Sheet title={t('map.filters.pickDays')} onClose={onClose}>
      <Words kind="caption" tone="muted" className="-mt-3">
        {t('map.filters.daysHint')}
      </Words>
      <DayCalendar
        testID="days"
        markedDates={marked}
        initialDate={initial?.from}
        minDate={dayOf(today)}
        maxDate={dayOf(addDays(today, MAX_DAYS_AHEAD))}
        onDayPress={({ dateString }) => setRange(extendRange(range, dateString))}
      />
      <Button label={t('map.filters.apply')} disabled={!range} onPress={() => range && onChoose(range)} />
    </Sheet>
  );
}
