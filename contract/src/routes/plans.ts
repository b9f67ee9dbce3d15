import { z } from 'zod';
import type { Refusals, Route } from '../core/route';

export const HeldPlan = z.object({ id: z.string() });
export type HeldPlan = z.infer<typeof HeldPlan>;

export const planRefusals = {} as const satisfies Refusals;
export const planRoutes = {} as const satisfies Record<string, Route>;
