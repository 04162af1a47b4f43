import { describe, expect, it } from 'vitest';
import { basketRoutes } from '../../src/routes/basket.routes.ts';
import { liveReservationRoutes } from '../../src/routes/liveReservation.routes.ts';
import { orderRoutes } from '../../src/routes/order.routes.ts';
import { prizeRoutes } from '../../src/routes/prize.routes.ts';
import { productRoutes } from '../../src/routes/product.routes.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { startWithPendingOrder } from './support/pendingOrder.ts';
import { getTimeAfter } from './support/shopState.ts';

const READ_ROUTES = [basketRoutes, liveReservationRoutes, orderRoutes, prizeRoutes, productRoutes]
  .flat()
  .filter((route) => route.method === 'get');

async function startWithRequestPath(route) {
  const { context, customer, product, orderId } = await startWithPendingOrder();
  const liveProduct = createProduct(context, { deliveryName: 'Brazil' });
  createLiveReservation(context, liveProduct, { customerId: customer.id });
  const id = route.path.startsWith('/orders') ? orderId : product.id;
  return { context, customer, path: route.path.replace(':id', id) };
}

describe.each(READ_ROUTES)('GET $path', (route) => {
  it('returns exactly the fields of its schema', async () => {
    const { customer, path } = await startWithRequestPath(route);

    const body = await customer.getBody(path);

    expect(route.response.parse(body)).toEqual(body);
  });

  it('writes nothing, even when reservations are overdue', async () => {
    const { context, customer, path } = await startWithRequestPath(route);
    context.setNow(getTimeAfter(context, { days: 100 }));
    context.database.$client.pragma('query_only = ON');

    expect((await customer.sendRequest('get', path)).status).toBe(200);
  });
});
