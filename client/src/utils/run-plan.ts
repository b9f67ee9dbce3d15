import { roundPlace, type Plan, type PlanFields } from '@tds/contract';
import { i18next } from '@/locales';
import { dayAfter, daysIn } from './map-filter';

const WEEK = 7;

/** All that leaves the phone of a run: no label, and no point finer than a tenth of a degree. */
export const fieldsOf = ({ places, from, to }: PlanFields): PlanFields => ({
  places: places.map(roundPlace),
  from,
  to,
});

export const isSameRun = (one: PlanFields, other: PlanFields): boolean =>
  JSON.stringify(fieldsOf(one)) === JSON.stringify(fieldsOf(other));

const startingOn = (run: PlanFields, from: string): PlanFields => ({
  ...run,
  from,
  to: dayAfter(from, daysIn(run) - 1),
});

/** The way back, from the day after the run ends. */
export function reversed(run: PlanFields, today: string): PlanFields {
  const next = dayAfter(run.to);
  return startingOn({ ...run, places: [...run.places].reverse() }, next < today ? today : next);
}

/** On the same weekdays, in the first week that is free. */
export function repeated(run: PlanFields): PlanFields {
  return startingOn(run, dayAfter(run.from, Math.ceil(daysIn(run) / WEEK) * WEEK));
}

/** "Chicago to Denver" */
export function runName({ places }: Plan): string {
  const [from, to] = [places[0]!, places.at(-1)!].map(({ label }) => label.replace(/, \D+$/, '')) as [string, string];
  return places.length === 1 ? from : i18next.t('runs.name', { from, to });
}
