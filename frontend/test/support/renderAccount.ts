import { renderShop } from './renderShop';
import { buildCustomer } from './session';
import { buildPage } from './shopFactories';

/** Like `renderShop`, for a customer with 500 points and no history. */
export function renderAccount(location, handlers, options) {
  const accountHandlers = {
    'GET /me': buildCustomer({ pointsBalance: 500 }),
    'GET /me/points': buildPage([]),
    'GET /orders': buildPage([]),
    'GET /live/baskets': { items: [] },
    'GET /friends': { items: [] },
  };
  return renderShop(location, { ...accountHandlers, ...handlers }, options);
}
