import type { Interest } from '@tds/contract';

export const INTEREST_ICONS = {
  coffee: 'mci:coffee',
  cooking: 'mci:chef-hat',
  barbecue: 'mci:grill',
  fitness: 'mci:dumbbell',
  walking: 'mci:walk',
  running: 'mci:run',
  cycling: 'mci:bike',
  fishing: 'mci:fish',
  hunting: 'mci:bow-arrow',
  sports: 'mci:football',
  motorsport: 'mci:flag-checkered',
  music: 'mci:music',
  movies: 'mci:movie-open',
  gaming: 'mci:controller',
  cards: 'mci:cards-playing',
  reading: 'mci:book-open-variant',
  podcasts: 'mci:podcast',
  photography: 'mci:camera',
  pets: 'mci:paw',
  family: 'mci:human-male-child',
  faith: 'mci:hands-pray',
  mechanics: 'mci:wrench',
  business: 'mci:briefcase',
  languages: 'mci:translate',
} as const satisfies Record<Interest, string>;

export const INTEREST_GROUPS = [
  { name: 'food', interests: ['coffee', 'cooking', 'barbecue', 'pets', 'family', 'faith'] },
  { name: 'outside', interests: ['fitness', 'walking', 'running', 'cycling', 'fishing', 'hunting'] },
  { name: 'play', interests: ['sports', 'motorsport', 'gaming', 'cards'] },
  { name: 'cab', interests: ['music', 'movies', 'reading', 'podcasts'] },
  { name: 'skills', interests: ['photography', 'languages', 'mechanics', 'business'] },
] as const satisfies { name: string; interests: Interest[] }[];
