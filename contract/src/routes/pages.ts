import type { Route } from '../core/route';

export const pageRoutes = {} as const satisfies Record<string, Route>;
