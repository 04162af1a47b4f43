import type { Route } from './defineRoute.ts';

export const websiteRoutes: Route[] = [];
