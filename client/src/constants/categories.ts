import type { Category } from '@tds/contract';

export const CATEGORY_ICONS = {
  meal: 'mci:silverware-fork-knife',
  coffee: 'mci:coffee',
  cookout: 'mci:grill',
  walk: 'mci:walk',
  workout: 'mci:dumbbell',
  games: 'mci:dice-5',
  'watch-party': 'mci:television-play',
  help: 'mci:tools',
  other: 'mci:account-group',
} as const satisfies Record<Category, string>;

/** As the app shows them. */
export const CATEGORY_ORDER = Object.keys(CATEGORY_ICONS) as Category[];
