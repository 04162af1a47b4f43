import type { Route } from './defineRoute.ts';

export const liveReservationRoutes: Route[] = [];
