import type { Route } from './defineRoute.ts';

export const dailyDrawRoutes: Route[] = [];
