import type { Category } from '@tds/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CategoryDisc } from '@/components/shared/CategoryDisc';
import { Tappable } from '@/components/shared/Tappable';
import { Words } from '@/components/shared/Words';
import { CATEGORY_ORDER } from '@/constants/categories';
import { useShortScreen } from '@/hooks/useShortScreen';
import { vibrate } from '@/services/haptics';

interface Props {
  value: Category | null | undefined;
  onChange(category: Category): void;
}

/** Five and four, so that all nine are in sight on a small phone and each is always in the same place. */
export function CategoryGrid({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const short = useShortScreen();
  function choose(category: Category): void {
    vibrate('choice');
    onChange(category);
  }
  return (
    <View className={`w-full flex-row flex-wrap justify-center ${short ? 'gap-y-1' : 'gap-y-2'}`}>
      {CATEGORY_ORDER.map((category) => {
        const [selected, label] = [category === value, t(`common.categories.${category}`)];
        return (
          <Tappable
            key={category}
            role="radio"
            aria-label={label}
            aria-checked={selected}
            onPress={() => choose(category)}
            className="min-w-[19.9%] items-center gap-[3px] active:opacity-70"
          >
            <CategoryDisc category={category} size={short ? 44 : 52} selected={selected} />
            <Words kind={selected ? 'label' : 'caption'} maxFontSizeMultiplier={1.5} className="px-[3px]">
              {label}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}
