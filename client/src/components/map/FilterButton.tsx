import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategoryGrid } from '@/components/activity/CategoryGrid';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { Sheet } from '@/components/shared/Sheet';
import { Words } from '@/components/shared/Words';
import { CATEGORY_ICONS } from '@/constants/categories';
import { QUICK_TIMES, rangeText, type MapFilter } from '@/utils/map-filter';
import { DayRangePicker } from './DayRangePicker';
import { Pill } from './Pill';

interface Props {
  filter: MapFilter;
  onChange(filter: MapFilter): void;
}

/** Nothing is asked of the server until the choices are all made. */
function Choices({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [when, setWhen] = useState(filter.when);
  const [category, setCategory] = useState(filter.category);
  const range = typeof when === 'object' ? when : undefined;
  const [picking, setPicking] = useState(range !== undefined);
  function choose(time: MapFilter['when']): void {
    setPicking(false);
    setWhen(time);
  }
  return (
    <>
      <View role="radiogroup" aria-label={t('map.filters.when')} className="flex-row flex-wrap gap-2">
        {QUICK_TIMES.map((time) => (
          <Chip
            key={time}
            label={t(`map.when.${time}`)}
            selected={!picking && when === time}
            onPress={() => choose(time)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={t('map.filters.pickDays')}
          selected={picking}
          onPress={() => setPicking(true)}
        />
      </View>
      {picking && <DayRangePicker range={range} onChange={setWhen} />}
      <View role="radiogroup" aria-label={t('map.filters.category')} className="gap-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Words kind="strong">{t('map.filters.category')}</Words>
          <Chip label={t('map.filters.allCategories')} selected={!category} onPress={() => setCategory(undefined)} />
        </View>
        <CategoryGrid value={category} onChange={setCategory} />
      </View>
      <Button
        large
        label={t('map.filters.apply')}
        disabled={picking && !range}
        onPress={() => onChange({ when, category })}
      />
    </>
  );
}

export function FilterButton({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const { category } = filter;
  const when = typeof filter.when === 'object' ? rangeText(filter.when) : t(`map.when.${filter.when}`);
  function apply(next: MapFilter): void {
    setOpen(false);
    onChange(next);
  }
  return (
    <>
      <Pill
        kind={category || filter.when !== 'any' ? 'chosen' : 'floating'}
        icon={category ? CATEGORY_ICONS[category] : 'options-outline'}
        text={when}
        label={
          category
            ? t('map.filters.buttonWithCategory', { when, category: t(`common.categories.${category}`) })
            : t('map.filters.button', { when })
        }
        className="max-w-[52%]"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('map.filters.title')} onClose={() => setOpen(false)}>
          <Choices filter={filter} onChange={apply} />
        </Sheet>
      )}
    </>
  );
}
