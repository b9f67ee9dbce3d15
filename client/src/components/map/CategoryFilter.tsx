import type { Category } from '@tds/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategoryGrid } from '@/components/activity/CategoryGrid';
import { Chip } from '@/components/shared/Chip';
import { RoundButton } from '@/components/shared/RoundButton';
import { Sheet } from '@/components/shared/Sheet';
import { CATEGORY_ICONS } from '@/constants/categories';

interface Props {
  value: Category | undefined;
  onChange(category: Category | undefined): void;
}

export function CategoryFilter({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const name = t('map.filters.category');
  function choose(category: Category | undefined): void {
    setOpen(false);
    onChange(category);
  }
  return (
    <>
      <RoundButton
        kind={value ? 'chosen' : 'floating'}
        icon={value ? CATEGORY_ICONS[value] : 'options-outline'}
        label={name}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={name} className="gap-3">
            <Chip label={t('map.filters.allCategories')} selected={!value} onPress={() => choose(undefined)} />
            <CategoryGrid value={value} onChange={choose} />
          </View>
        </Sheet>
      )}
    </>
  );
}
