import { Router } from 'express';
import { signOutRouter } from './access/access.router.ts';
import { activityRouter } from './activity/activity.router.ts';
import { crystalsRouter } from './crystals/crystals.router.ts';
import { customersRouter } from './customers/customers.router.ts';
import { gamesRouter } from './games/games.router.ts';
import { homeRouter } from './home/home.router.ts';
import { liveRouter } from './live/live.router.ts';
import { ordersRouter } from './orders/orders.router.ts';
import { productsRouter } from './products/products.router.ts';
import { settingsRouter } from './settings/settings.router.ts';
import { createStaffRouter } from './settings/staff.router.ts';

/** Returns every route that requires sign-in. Each router declares whole paths below /admin. */
export function createSectionRouter(): Router {
  return Router().use(
    signOutRouter,
    homeRouter,
    liveRouter,
    productsRouter,
    crystalsRouter,
    gamesRouter,
    customersRouter,
    ordersRouter,
    activityRouter,
    settingsRouter,
    createStaffRouter(),
  );
}
