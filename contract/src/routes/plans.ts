import { z } from 'zod';
import { READS, type Rate } from '../core/rates';
import type { Refusals, Route } from '../core/route';
import { ById, DAY, HOUR, Id, MINUTE, Point } from '../core/values';
import { Activity } from './activity-shapes';

export const MAX_PLANS = 5;
export const PLAN_PLACES = { min: 1, max: 10 } as const;
/** Counting the first day and the last. */
export const MAX_PLAN_DAYS = 14;
/** How far from the way an activity is still on the run. */
export const CORRIDOR_KM = 25;
/** When a suggested evening starts, on the clock at its place. */
export const EVENING = '19:00';

/** To a tenth of a degree. The phone does this before sending, and the server does it again. */
export function roundPlace({ lat, lng }: Point): Point {
  // Adding 0 turns -0 into 0.
  return { lat: Math.round(lat * 10) / 10 + 0, lng: Math.round(lng * 10) / 10 + 0 };
}

const PLACES = `Choose ${PLAN_PLACES.min} to ${PLAN_PLACES.max} places`;
const CalendarDate = z.iso.date({ error: 'Give a date, such as 2027-03-09', abort: true });

export const PlanFields = z
  .object({
    places: z.array(Point.overwrite(roundPlace), PLACES).min(PLAN_PLACES.min, PLACES).max(PLAN_PLACES.max, PLACES),
    from: CalendarDate,
    to: CalendarDate,
    replaces: Id.optional().describe(
      'One of your runs, which is erased if this one is stored. An unknown id is ignored',
    ),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'The last day is before the first' })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < MAX_PLAN_DAYS * DAY, {
    path: ['to'],
    message: `A run can last up to ${MAX_PLAN_DAYS} days`,
  });
export type PlanFields = z.infer<typeof PlanFields>;

export const Plan = z.object({
  id: z.string(),
  /** Each label is the town that the server finds at the rounded point. */
  places: z.array(z.object({ lat: z.number(), lng: z.number(), label: z.string() })),
  from: z.string(),
  to: z.string(),
  /** `[lng, lat]`, each within ±180. A run of one place has one point. */
  path: z.array(z.tuple([z.number(), z.number()])),
  km: z.int(),
});
export type Plan = z.infer<typeof Plan>;

export const PlanActivity = Activity.extend({ alongKm: z.int() });
export type PlanActivity = z.infer<typeof PlanActivity>;

/** Somewhere to host, on an evening of the run when nothing is on there. */
export const Suggestion = z.object({
  kind: z.enum(['stop', 'town']),
  label: z.string(),
  lat: z.number(),
  lng: z.number(),
  alongKm: z.int(),
  date: z.string(),
  timeZone: z.string(),
});
export type Suggestion = z.infer<typeof Suggestion>;

export const PlanList = z.object({ activities: z.array(PlanActivity), suggestions: z.array(Suggestion) });
export type PlanList = z.infer<typeof PlanList>;

/** With the first page of its list. `total` counts the whole list. */
export const HeldPlan = Plan.extend({ ...PlanList.shape, total: z.int() });
export type HeldPlan = z.infer<typeof HeldPlan>;

export const planRefusals = {
  too_many_plans: [409, `You can keep ${MAX_PLANS} runs at a time. Delete one first`],
} as const satisfies Refusals;

const PLANNING: Rate = { name: 'planning', count: 60, perMs: HOUR, reason: 'You have planned many runs' };
const ERASING: Rate = { name: 'erasing-plans', count: 120, perMs: MINUTE };

export const planRoutes = {
  createPlan: {
    method: 'POST',
    path: '/plans',
    access: 'driver',
    rate: PLANNING,
    summary: 'Plan a run through places in driving order, between two dates',
    body: PlanFields,
    response: Plan,
  },
  myPlans: {
    method: 'GET',
    path: '/plans',
    access: 'driver',
    rate: READS,
    summary: 'Your runs, soonest first',
    response: z.object({ plans: z.array(Plan) }),
  },
  deletePlan: {
    method: 'DELETE',
    path: '/plans/:id',
    access: 'driver',
    rate: ERASING,
    summary: 'Erase one of your runs, with its notices',
    params: ById,
  },
  planActivities: {
    method: 'GET',
    path: '/plans/:id/activities',
    access: 'driver',
    rate: READS,
    summary: 'The activities along one of your runs, in road order, and places to host where nothing is on',
    params: ById,
    response: PlanList,
  },
} as const satisfies Record<string, Route>;
