import { PLAN_PLACES, PlanFields, type Plan } from '@tds/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import type { DayRange } from '@/utils/map-filter';
import { useUnits } from '../accounts/useUnits';

export type RunPlace = Plan['places'][number];

/** Where a picked place goes: in place of the one at `index`, or before it. */
export interface Slot {
  index: number;
  replaces: boolean;
}

/** A tenth of a degree. */
export const ROUNDED_KM = 11;

export interface RunForm {
  places: RunPlace[];
  days?: DayRange;
  /** The places are not those that it opened with. */
  changed: boolean;
  problems: { places?: string; days?: string };
  setDays(days: DayRange): void;
  /** Asks first about a place inside a private place. */
  put(place: RunPlace, slot: Slot): Promise<void>;
  remove(index: number): void;
  /** Gives the run if it is whole, and otherwise shows what it lacks. */
  check(): PlanFields | undefined;
}

export function useRunForm(initial?: Plan): RunForm {
  const { t } = useTranslation();
  const { sensor, feedback } = useSession();
  const { length } = useUnits();
  const [first] = useState(initial?.places ?? []);
  const [places, setPlaces] = useState(first);
  const [days, setDays] = useState(initial && { from: initial.from, to: initial.to });
  const [checked, setChecked] = useState(false);
  const { data, error } = PlanFields.safeParse({ places, ...days });
  const lacking = (key: 'noPlace' | 'noDays'): string | undefined => (checked ? t(`runs.form.${key}`) : undefined);
  return {
    ...{ places, days, setDays },
    changed: places.length > 0 && places !== first,
    problems: {
      places: places.length < PLAN_PLACES.min ? lacking('noPlace') : undefined,
      days: days ? error?.issues.find(({ path }) => path[0] !== 'places')?.message : lacking('noDays'),
    },
    async put(place, { index, replaces }) {
      const question = {
        title: t('runs.form.privateQuestion', { place: place.label }),
        message: t('runs.form.privateWhy', { length: length(ROUNDED_KM) }),
        confirmLabel: t('runs.form.privateYes'),
      };
      if ((await sensor.isPrivate(place)) && !(await feedback.confirm(question))) return;
      setPlaces((before) => [...before.slice(0, index), place, ...before.slice(index + Number(replaces))]);
    },
    remove: (index) => setPlaces(places.filter((_, at) => at !== index)),
    check() {
      setChecked(true);
      return data;
    },
  };
}
