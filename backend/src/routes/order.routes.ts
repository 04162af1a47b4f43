import type { Route } from './defineRoute.ts';

export const orderRoutes: Route[] = [];
