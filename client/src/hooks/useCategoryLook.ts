import type { Category } from '@tds/contract';
import { CATEGORY_ICONS } from '@/constants/categories';
import { CATEGORIES_BY_DAY, CATEGORIES_BY_NIGHT, DAY, type CategoryColours } from '@/constants/theme';
import { useNight } from './useNight';

export interface CategoryLook extends CategoryColours {
  icon: (typeof CATEGORY_ICONS)[Category];
  /** Text and icons on the fill and on the gradient. */
  on: string;
  /** A pin is small and must stand out, so it keeps the day's colours by night. */
  pin: { fill: string; on: string };
}

export function categoryLook(category: Category, night: boolean): CategoryLook {
  return {
    ...(night ? CATEGORIES_BY_NIGHT : CATEGORIES_BY_DAY)[category],
    icon: CATEGORY_ICONS[category],
    on: night ? DAY.paper : DAY.ink,
    pin: { fill: CATEGORIES_BY_DAY[category].fill, on: DAY.ink },
  };
}

export function useCategoryLook(category: Category): CategoryLook {
  return categoryLook(category, useNight());
}
