import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/shared/Chip';
import { QUICK_TIMES, type DayRange, type MapFilter } from '@/utils/map-filter';
import { DayRangeSheet } from './DayRangeSheet';

type When = MapFilter['when'];

const shortDay = (day: string): string => format(parseISO(day), 'MMM d');

/** The calendar comes first, where no phone is too narrow to show it. */
export function WhenFilter({ value, onChange }: { value: When; onChange(when: When): void }): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const range = typeof value === 'object' ? value : undefined;
  const rangeText = ({ from, to }: DayRange): string =>
    from === to ? shortDay(from) : t('map.filters.range', { from: shortDay(from), to: shortDay(to) });
  function choose(days: DayRange): void {
    setPicking(false);
    onChange(days);
  }
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="radiogroup" aria-label={t('map.filters.when')} className="flex-row gap-1.5 px-3">
          <Chip
            icon="calendar-outline"
            iconOnly={!range}
            label={range ? rangeText(range) : t('map.filters.pickDays')}
            selected={range !== undefined}
            onPress={() => setPicking(true)}
          />
          {QUICK_TIMES.map((time) => (
            <Chip key={time} label={t(`map.when.${time}`)} selected={value === time} onPress={() => onChange(time)} />
          ))}
        </View>
      </ScrollView>
      {picking && <DayRangeSheet initial={range} onChoose={choose} onClose={() => setPicking(false)} />}
    </View>
  );
}
