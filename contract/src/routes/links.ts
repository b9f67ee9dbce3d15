import type { Route } from '../core/route';

export const linkRoutes = {} as const satisfies Record<string, Route>;
