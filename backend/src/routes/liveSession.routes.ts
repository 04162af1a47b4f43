import type { Route } from './defineRoute.ts';

export const liveSessionRoutes: Route[] = [];
