import type { Route } from './defineRoute.ts';

export const friendRoutes: Route[] = [];
