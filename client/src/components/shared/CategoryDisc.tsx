import type { Category } from '@tds/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCategoryLook } from '@/hooks/useCategoryLook';
import { Icon } from './Icon';

interface Props {
  category: Category;
  size?: number;
  /** Adds a ring and a tick, within the same room. */
  selected?: boolean;
}

export function CategoryDisc({ category, size = 52, selected = false }: Props): ReactElement {
  const look = useCategoryLook(category);
  const { fill, on } = selected ? look.pin : look;
  const disc = selected ? size - 6 : size;
  return (
    <View aria-hidden style={{ width: size, height: size }} className="items-center justify-center">
      <View
        style={{ width: disc, height: disc, backgroundColor: fill }}
        className="items-center justify-center rounded-full"
      >
        <Icon name={look.icon} colour={on} size={Math.round(size * 0.52)} />
      </View>
      {selected && (
        <>
          <View className="absolute -inset-0.5 rounded-full border-2 border-ink" />
          <View className="absolute -right-1.5 -top-1 h-5 w-5 items-center justify-center rounded-full bg-ink">
            <Icon name="mci:check-bold" tone="surface" size={13} />
          </View>
        </>
      )}
    </View>
  );
}
