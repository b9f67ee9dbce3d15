import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Category } from '@tds/contract';

export const CATEGORY_ICONS: Record<Category, keyof typeof Ionicons.glyphMap> = {
  meal: 'restaurant',
  coffee: 'cafe',
  walk: 'walk',
  workout: 'barbell',
  games: 'dice',
  'watch-party': 'tv',
  cookout: 'flame',
  help: 'construct',
  other: 'people',
};
