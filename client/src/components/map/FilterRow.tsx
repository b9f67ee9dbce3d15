import { CATEGORIES } from '@tds/contract';
import { format, parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/shared/Chip';
import { RoundButton } from '@/components/shared/RoundButton';
import { Sheet } from '@/components/shared/Sheet';
import { CATEGORY_ICONS } from '@/constants/categories';
import { QUICK_TIMES, type MapFilter } from '@/utils/map-filter';
import { DayRangeSheet } from './DayRangeSheet';

const shortDay = (day: string): string => format(parseISO(day), 'MMM d');

export function FilterRow({
  filter,
  onChange,
}: {
  filter: MapFilter;
  onChange(filter: MapFilter): void;
}): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'days' | 'category'>();
  const { when, category } = filter;
  const range = typeof when === 'object' ? when : undefined;
  const days =
    range &&
    (range.from === range.to
      ? shortDay(range.from)
      : t('map.filters.range', { from: shortDay(range.from), to: shortDay(range.to) }));
  const close = (): void => setSheet(undefined);
  function change(part: Partial<MapFilter>): void {
    close();
    onChange({ ...filter, ...part });
  }
  return (
    <View className="flex-row items-center pl-3">
      <RoundButton
        kind={category ? 'main' : 'floating'}
        icon={category ? CATEGORY_ICONS[category] : 'options-outline'}
        label={t('map.filters.category')}
        onPress={() => setSheet('category')}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="ml-2"
      >
        <View role="radiogroup" aria-label={t('map.filters.when')} className="flex-row gap-2 pr-3">
          {QUICK_TIMES.map((time) => (
            <Chip
              key={time}
              label={t(`map.when.${time}`)}
              selected={when === time}
              onPress={() => change({ when: time })}
            />
          ))}
          <Chip
            icon="calendar-outline"
            label={days ?? t('map.filters.pickDays')}
            selected={range !== undefined}
            onPress={() => setSheet('days')}
          />
        </View>
      </ScrollView>
      {sheet === 'days' && (
        <DayRangeSheet initial={range} onChoose={(chosen) => change({ when: chosen })} onClose={close} />
      )}
      {sheet === 'category' && (
        <Sheet title={t('map.filters.category')} onClose={close}>
          <View role="radiogroup" className="flex-row flex-wrap gap-2">
            <Chip
              label={t('map.filters.allCategories')}
              selected={!category}
              onPress={() => change({ category: undefined })}
            />
            {CATEGORIES.map((one) => (
              <Chip
                key={one}
                icon={CATEGORY_ICONS[one]}
                label={t(`common.categories.${one}`)}
                selected={category === one}
                onPress={() => change({ category: one })}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
