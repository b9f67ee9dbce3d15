import { CATEGORIES, type Category } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { CATEGORY_ICONS } from '@/constants/categories';
import { vibrate } from '@/services/haptics';

/** Three by three, so that all nine are in sight on a small phone and each is always in the same place. */
export function CategoryGrid({
  value,
  onChange,
}: {
  value: Category | null | undefined;
  onChange(category: Category): void;
}): ReactElement {
  const { t } = useTranslation();
  function choose(category: Category): void {
    vibrate('choice');
    onChange(category);
  }
  return (
    <View className="w-full flex-row flex-wrap gap-1.5">
      {CATEGORIES.map((category) => {
        const [selected, label] = [category === value, t(`common.categories.${category}`)];
        return (
          <Tappable
            key={category}
            role="radio"
            aria-label={label}
            aria-checked={selected}
            onPress={() => choose(category)}
            className={`min-h-14 grow basis-[30%] items-center justify-center rounded-xl border p-1 active:opacity-70 ${selected ? 'border-common bg-common' : 'border-line bg-surface'}`}
          >
            <Icon name={CATEGORY_ICONS[category]} tone={selected ? 'onAccent' : 'brand'} />
            <Words kind="label" tone={selected ? 'onAccent' : 'ink'} className="text-center">
              {label}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}
