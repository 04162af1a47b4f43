import type { Route } from './defineRoute.ts';

export const basketRoutes: Route[] = [];
