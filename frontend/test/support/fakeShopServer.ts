import { buildCrystal } from './crystalFactory';
import { FakeResponse, startFakeApiServer } from './fakeApiServer';
import { buildSignInResponse } from './session';
import { buildBasket, buildPage, buildProduct } from './shopFactories';
import { buildShopSettings } from './shopSettingsFactory';

export const UNAUTHENTICATED = new FakeResponse(401, {
  code: 'UNAUTHENTICATED',
  message: 'Sign in',
});
export const SERVER_FAILURE = new FakeResponse(500, { code: 'INTERNAL', message: 'Our mistake' });

/** Serves a shop with one product and an empty basket, and `handlers` in preference to those. */
export function startFakeShopServer(handlers) {
  return startFakeApiServer({
    'GET /crystals': { items: [buildCrystal()] },
    'GET /shop-settings': buildShopSettings(),
    'GET /products': buildPage([buildProduct()]),
    'GET /deliveries/latest': { delivery: null },
    'GET /basket': buildBasket({ lines: [] }),
    'GET /prizes': buildPage([]),
    'POST /auth/login': buildSignInResponse(),
    'POST /auth/refresh': UNAUTHENTICATED,
    ...handlers,
  });
}
