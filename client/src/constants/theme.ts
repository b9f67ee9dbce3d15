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
  brand: '#5A4180',
  brandSoft: '#F3E8FF',
  danger: '#B91C1C',
  dangerSoft: '#FEE2E2',
  warnSoft: '#FFF1CC',
  commonSoft: '#D3F4F1',
  infoSoft: '#D8EEF8',
  headerFrom: '#7D5BA6',
  headerTo: '#5A4180',
  onHeader: '#FFFFFF',
  headerButton: '#0F172A33',
  tabFrom: '#F8F7FA',
  tabTo: '#FDF6E3',
  scrim: '#0F172A99',
  shade: '#0F172A1F',
  mapLand: '#EEF0F2',
  mapWater: '#C9D6E2',
  mapBorder: '#A9B4C2',
  mapRoad: '#FFFFFF',
  mapLabel: '#475569',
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
  brand: '#D2BCF5',
  brandSoft: '#3B2D57',
  danger: '#FCA5A5',
  dangerSoft: '#4C1D24',
  warnSoft: '#43341A',
  commonSoft: '#17494A',
  infoSoft: '#1B415C',
  headerFrom: '#4A3670',
  headerTo: '#2C2046',
  headerButton: '#FFFFFF1F',
  tabFrom: '#1E293B',
  tabTo: '#2B2A45',
  scrim: '#000000B3',
  shade: '#00000066',
  mapLand: '#131C2E',
  mapWater: '#050912',
  mapBorder: '#475569',
  mapRoad: '#263248',
  mapLabel: '#94A3B8',
};

export const FONTS = { heading: 'YoungSerif', body: 'Montserrat', strong: 'MontserratSemiBold' };

/** The column that content keeps in a wide window. */
export const PHONE_WIDTH = 520;

export const MOTION_MS = 250;
/** Comes to rest in about that time. */
export const SHEET_SPRING = { stiffness: 700, damping: 50, mass: 1, overshootClamping: true };

/** What a tab's content leaves free at the bottom, beside the safe area. */
export const TAB_BAR_ROOM = 96;
