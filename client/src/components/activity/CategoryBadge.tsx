import type { Category } from '@tds/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { CATEGORY_ICONS } from '@/constants/categories';

export function CategoryBadge({ category }: { category: Category }): ReactElement {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-xl bg-brandSoft">
      <Icon name={CATEGORY_ICONS[category]} tone="brand" size={26} />
    </View>
  );
}
