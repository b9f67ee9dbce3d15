import type { Category } from '@tds/contract';

/** Colours by role. Each is also a class: `bg-surface`, `text-muted`, `border-line`. */
export const DAY = {
  ground: '#F8FAFC',
  surface: '#FFFFFF',
  sunken: '#EEF2F7',
  line: '#E2E8F0',
  outline: '#7C8BA1',
  ink: '#0F172A',
  muted: '#475569',
  action: '#FF6B6B',
  common: '#4ECDC4',
  live: '#FFB84C',
  info: '#45B7D1',
  /** Text on action, common, live and info: white on coral has a contrast of only 2.8. */
  onAccent: '#0F172A',
  /** What is picked. By night it is dark with a teal edge, since a row of teal chips would glare. */
  chosen: '#4ECDC4',
  onChosen: '#0F172A',
  /** The inside of a field, and of a row of segments. */
  well: '#F8FAFC',
  track: '#EEF2F7',
  brand: '#5A4180',
  brandSoft: '#F3E8FF',
  danger: '#B91C1C',
  dangerSoft: '#FEE2E2',
  warnSoft: '#FFF1CC',
  commonSoft: '#D3F4F1',
  onCommonSoft: '#0B5D56',
  infoSoft: '#D8EEF8',
  ownBubble: '#6B4E96',
  onOwnBubble: '#FFFFFF',
  /** A button on a category's gradient. */
  veil: '#FFFFFF99',
  /** Lies over a photo. */
  dimmer: '#00000000',
  /** Stays white by night: under a QR code, or a photo's transparent parts. */
  paper: '#FFFFFF',
  headerFrom: '#7D5BA6',
  headerTo: '#5A4180',
  onHeader: '#FFFFFF',
  headerButton: '#0F172A33',
  tabFrom: '#F8F7FA',
  tabTo: '#FDF6E3',
  scrim: '#0F172A99',
  shade: '#0F172A1F',
  mapLand: '#EEF0F2',
  mapWater: '#BFDCEE',
  mapBorder: '#A9B4C2',
  mapRoad: '#FFFFFF',
  mapLabel: '#475569',
  mapHighway: '#C9B8E4',
  mapHighwayEdge: '#9B82C4',
  mapPark: '#DDEBE2',
  mapTown: '#E4E3EC',
  mapLot: '#E4E3EC',
  mapBuilding: '#D6D8E2',
  mapStop: '#5A4180',
  onMapStop: '#FFFFFF',
  shield: '#3949AB',
  shieldCrown: '#DC2626',
  onShield: '#FFFFFF',
  mapDot: '#2F7DE1',
  pinEdge: '#FFFFFF',
  pinLabel: '#0F172A',
  onPinLabel: '#FFFFFF',
};

export type Palette = typeof DAY;
export type ColourRole = keyof Palette;

export const NIGHT: Palette = {
  ...DAY,
  ground: '#0F172A',
  surface: '#1E293B',
  sunken: '#334155',
  line: '#334155',
  ink: '#F1F5F9',
  muted: '#B6C2D2',
  chosen: '#17494A',
  onChosen: '#F1F5F9',
  well: '#0F172A',
  track: '#0F172A',
  brand: '#D2BCF5',
  brandSoft: '#3B2D57',
  danger: '#FCA5A5',
  dangerSoft: '#4C1D24',
  warnSoft: '#43341A',
  commonSoft: '#17494A',
  onCommonSoft: '#9FE1DB',
  infoSoft: '#1B415C',
  ownBubble: '#4A3670',
  onOwnBubble: '#F1F5F9',
  veil: '#0F172A66',
  dimmer: '#0F172A40',
  headerFrom: '#4A3670',
  headerTo: '#2C2046',
  headerButton: '#FFFFFF1F',
  tabFrom: '#1E293B',
  tabTo: '#2B2A45',
  scrim: '#000000B3',
  shade: '#00000066',
  mapLand: '#131C2E',
  mapWater: '#12304A',
  mapBorder: '#475569',
  mapRoad: '#263248',
  mapLabel: '#94A3B8',
  mapHighway: '#6B5A96',
  mapHighwayEdge: '#3B2D57',
  mapPark: '#13262F',
  mapTown: '#1A2439',
  mapLot: '#1A2439',
  mapBuilding: '#243049',
  mapStop: '#3B2D57',
  onMapStop: '#D2BCF5',
  pinEdge: '#0F172A',
  pinLabel: '#334155',
};

export interface CategoryColours {
  fill: string;
  /** The large icon that decorates the gradient. */
  mark: string;
  gradient: readonly [string, string];
}

export const CATEGORIES_BY_DAY: Record<Category, CategoryColours> = {
  meal: { fill: '#FF8FB1', mark: '#C2527A', gradient: ['#FFDBDD', '#FFABC1'] },
  coffee: { fill: '#FFD466', mark: '#B9861B', gradient: ['#FFEFC7', '#FFDE8A'] },
  cookout: { fill: '#F97316', mark: '#C2621B', gradient: ['#FDD2AF', '#FB964F'] },
  walk: { fill: '#4ADE80', mark: '#1F9254', gradient: ['#C9F2CE', '#79E69D'] },
  workout: { fill: '#45B7D1', mark: '#23819A', gradient: ['#C7E7E7', '#75C9D9'] },
  games: { fill: '#A855F7', mark: '#8438CC', gradient: ['#E5C9F2', '#BF80F5'] },
  'watch-party': { fill: '#86A8E7', mark: '#4F6FB5', gradient: ['#DBE2ED', '#A5BEE9'] },
  help: { fill: '#9FE1DB', mark: '#3D948C', gradient: ['#E2F3EA', '#B8E8E0'] },
  other: { fill: '#CBD5E1', mark: '#7C8BA1', gradient: ['#EFF0EC', '#D9DFE5'] },
};

export const CATEGORIES_BY_NIGHT: Record<Category, CategoryColours> = {
  meal: { fill: '#9D174D', mark: '#E2749B', gradient: ['#5A1235', '#8B1646'] },
  coffee: { fill: '#804C00', mark: '#D9AC4E', gradient: ['#4E2915', '#724206'] },
  cookout: { fill: '#B45309', mark: '#DE9439', gradient: ['#642C19', '#9E480D'] },
  walk: { fill: '#065F46', mark: '#45B878', gradient: ['#1B3132', '#0C5241'] },
  workout: { fill: '#156A84', mark: '#4AAECB', gradient: ['#21354C', '#185B75'] },
  games: { fill: '#4C1D95', mark: '#A070E0', gradient: ['#381553', '#471B83'] },
  'watch-party': { fill: '#3949AB', mark: '#86A0E0', gradient: ['#30275D', '#374095'] },
  help: { fill: '#1B8077', mark: '#6CC4BC', gradient: ['#243E47', '#1D6E6A'] },
  other: { fill: '#475569', mark: '#94A3B8', gradient: ['#362C41', '#424A5E'] },
};

export const FONTS = { heading: 'YoungSerif', body: 'Montserrat', strong: 'MontserratSemiBold' };

/** The column that content keeps in a wide window. */
export const PHONE_WIDTH = 520;

export const MOTION_MS = 250;
/** Comes to rest in about that time. */
export const SHEET_SPRING = { stiffness: 700, damping: 50, mass: 1, overshootClamping: true };

/** What a tab's content leaves free at the bottom, beside the safe area. */
export const TAB_BAR_ROOM = 88;
