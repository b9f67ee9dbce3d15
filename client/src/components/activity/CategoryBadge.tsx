import type { Category } from '@tds/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { CATEGORY_ICONS } from '@/constants/categories';

export function CategoryBadge({ category }: { category: Category }): ReactElement {
  return (
    <View className="h-14 w-14 items-center justify-center rounded-2xl bg-brandSoft">
      <Icon name={CATEGORY_ICONS[category]} tone="brand" size={28} />
    </View>
  );
}
