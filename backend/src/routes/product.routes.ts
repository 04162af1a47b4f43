import type { Route } from './defineRoute.ts';

export const productRoutes: Route[] = [];
