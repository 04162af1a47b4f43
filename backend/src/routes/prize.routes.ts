import type { Route } from './defineRoute.ts';

export const prizeRoutes: Route[] = [];
