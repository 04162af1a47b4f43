import type { Route } from './defineRoute.ts';

export const challengeRoutes: Route[] = [];
