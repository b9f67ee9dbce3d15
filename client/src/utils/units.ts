import { DISTANCE_FLOOR_KM, KM_PER_MILE, type Units } from '@tds/contract';
import { i18next } from '@/locales';

/** So that 50 km reads as 31 miles, and not 32. */
const SLACK = 0.1;
const YARDS_PER_KM = 1093.6;

/** The API speaks kilometres. This puts them in the driver's own units. */
export interface Measures {
  /** Whole units, rounded up, so that miles never imply less than the kilometres do. */
  whole(km: number): number;
  /** The most whole kilometres that read as this many units. */
  toKm(units: number): number;
  /** "25 km" */
  length(km: number): string;
  /** "≈ 12 km" */
  distance(km: number): string;
  /** "500 m" */
  short(km: number): string;
  /** A place's label, such as "8 km NE of Durant, IA", or a sentence with one. */
  place(label: string): string;
}

function measures(units: Units): Measures {
  const { t } = i18next;
  const perUnit = units === 'km' ? 1 : KM_PER_MILE;
  const whole = (km: number): number => Math.max(0, Math.ceil(km / perUnit - SLACK));
  const length = (km: number): string => t(`common.lengths.${units}`, { length: whole(km) });
  return {
    whole,
    length,
    toKm: (count) => Math.floor((count + SLACK) * perUnit),
    distance: (km) => t('common.about', { length: length(km) }),
    short: (km) =>
      units === 'km'
        ? t('common.lengths.m', { length: km * 1000 })
        : t('common.lengths.yd', { length: Math.ceil((km * YARDS_PER_KM) / 10) * 10 }),
    place: (label) =>
      units === 'km'
        ? label
        : label.replace(
            /(^| )(\d+) km(?= [NESW]+ of )/,
            (_, gap, km) => gap + length(Math.max(DISTANCE_FLOOR_KM, Number(km))),
          ),
  };
}

const MEASURES = { km: measures('km'), mi: measures('mi') };

export function measuresIn(units: Units): Measures {
  return MEASURES[units];
}
