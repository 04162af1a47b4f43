import { authRoutes } from './auth.routes.ts';
import { crystalRoutes } from './crystal.routes.ts';
import type { Route } from './defineRoute.ts';
import { healthRoutes } from './health.routes.ts';
import { shopSettingsRoutes } from './shopSettings.routes.ts';
import { usageEventRoutes } from './usageEvent.routes.ts';

export const API_BASE_PATH = '/api/v1';

export const apiRoutes: Route[] = [
  ...healthRoutes,
  ...crystalRoutes,
  ...usageEventRoutes,
  ...shopSettingsRoutes,
  ...authRoutes,
];
