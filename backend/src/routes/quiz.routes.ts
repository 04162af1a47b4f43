import type { Route } from './defineRoute.ts';

export const quizRoutes: Route[] = [];
