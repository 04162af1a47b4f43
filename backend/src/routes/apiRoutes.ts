import type { Route } from './defineRoute.ts';
import { accountRoutes } from './account.routes.ts';
import { authRoutes } from './auth.routes.ts';
import { backupRoutes } from './backup.routes.ts';
import { basketRoutes } from './basket.routes.ts';
import { challengeRoutes } from './challenge.routes.ts';
import { crystalRoutes } from './crystal.routes.ts';
import { dailyDrawRoutes } from './dailyDraw.routes.ts';
import { friendRoutes } from './friend.routes.ts';
import { healthRoutes } from './health.routes.ts';
import { liveReservationRoutes } from './liveReservation.routes.ts';
import { liveSessionRoutes } from './liveSession.routes.ts';
import { notificationRoutes } from './notification.routes.ts';
import { orderRoutes } from './order.routes.ts';
import { prizeRoutes } from './prize.routes.ts';
import { productRoutes } from './product.routes.ts';
import { quizRoutes } from './quiz.routes.ts';
import { shopSettingsRoutes } from './shopSettings.routes.ts';
import { usageEventRoutes } from './usageEvent.routes.ts';
import { websiteRoutes } from './website.routes.ts';

export const API_BASE_PATH = '/api/v1';

export const apiRoutes: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...backupRoutes,
  ...basketRoutes,
  ...challengeRoutes,
  ...crystalRoutes,
  ...dailyDrawRoutes,
  ...friendRoutes,
  ...healthRoutes,
  ...liveReservationRoutes,
  ...liveSessionRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...prizeRoutes,
  ...productRoutes,
  ...quizRoutes,
  ...shopSettingsRoutes,
  ...usageEventRoutes,
  ...websiteRoutes,
];
