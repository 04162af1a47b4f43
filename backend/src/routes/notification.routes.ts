import type { Route } from './defineRoute.ts';

export const notificationRoutes: Route[] = [];
