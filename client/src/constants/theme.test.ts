import { INTERESTS } from '@tds/contract';
import { INTEREST_GROUPS } from './interests';
import { CATEGORIES_BY_DAY, CATEGORIES_BY_NIGHT, DAY, NIGHT } from './theme';

function luminance(colour) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(colour.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function tooFaint(text, ground) {
  const [dark, light] = [luminance(text), luminance(ground)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05) < 4.5;
}

const PLAIN = [
  'ground',
  'surface',
  'sunken',
  'well',
  'track',
  'brandSoft',
  'warnSoft',
  'dangerSoft',
  'tabFrom',
  'tabTo',
];
const GROUNDS = {
  ink: [...PLAIN, 'infoSoft', 'commonSoft'],
  muted: PLAIN,
  brand: PLAIN,
  danger: ['ground', 'surface', 'dangerSoft'],
  onAccent: ['action', 'common', 'live', 'info'],
  onChosen: ['chosen'],
  onCommonSoft: ['commonSoft', 'surface'],
  onOwnBubble: ['ownBubble'],
  onHeader: ['headerFrom', 'headerTo'],
  onPinLabel: ['pinLabel'],
  onShield: ['shield'],
  onMapStop: ['mapStop'],
  mapLabel: ['mapLand', 'mapPark', 'mapTown', 'mapWater'],
};

// axe-core cannot judge text on a gradient or on the map.
test.each([
  ['day', DAY, CATEGORIES_BY_DAY],
  ['night', NIGHT, CATEGORIES_BY_NIGHT],
])('by %s, text has a contrast of 4.5 on each of its grounds', (_, palette, categories) => {
  const pairs = [
    ...Object.entries(GROUNDS).flatMap(([text, grounds]) => grounds.map((ground) => [palette[text], palette[ground]])),
    ...Object.values(categories).flatMap(({ gradient }) => gradient.map((end) => [palette.ink, end])),
  ];
  expect(pairs.filter(([text, ground]) => tooFaint(text, ground))).toEqual([]);
});

test('each interest is in one group', () => {
  expect(INTEREST_GROUPS.flatMap(({ interests }) => interests).sort()).toEqual([...INTERESTS].sort());
});
