import type { Route } from './defineRoute.ts';

export const backupRoutes: Route[] = [];
