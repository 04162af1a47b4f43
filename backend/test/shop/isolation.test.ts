import { describe, expect, it } from 'vitest';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { createPrize } from '../support/prizeFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { startShopServer } from './support/shopServer.ts';

/** `owner` has points, an ordinary line, a live reservation, a prize and a pending order. */
async function startWithTwoCustomers() {
  const {
    context,
    customer: owner,
    createOtherCustomer,
  } = await startShopServer({ pointsBalance: 500 });
  const product = createProduct(context);
  const prize = createPrize(context, owner, product);
  createLiveReservation(context, product, { customerId: owner.id });
  await owner.addLine(product);
  const orderId = await owner.placeOrder();
  return {
    owner,
    otherCustomer: createOtherCustomer(),
    prize,
    orderId,
    basket: await owner.getBasket(),
  };
}

describe('another customer', () => {
  it.each(['/orders', '/prizes', '/me/points', '/live/baskets'])(
    'sees nothing at %s',
    async (path) => {
      const { owner, otherCustomer } = await startWithTwoCustomers();

      expect((await owner.getBody(path)).items).toHaveLength(1);
      expect((await otherCustomer.getBody(path)).items).toEqual([]);
    },
  );

  it('has a basket of their own', async () => {
    const { otherCustomer } = await startWithTwoCustomers();

    expect(await otherCustomer.getBasket()).toMatchObject({ lines: [], pendingOrder: null });
  });

  it('cannot read the order', async () => {
    const { otherCustomer, orderId } = await startWithTwoCustomers();

    expect((await otherCustomer.sendRequest('get', `/orders/${orderId}`)).status).toBe(404);
  });

  it('cannot change or remove a line', async () => {
    const { owner, otherCustomer, basket } = await startWithTwoCustomers();

    for (const line of basket.lines) {
      await otherCustomer.setLineQty(line, 2).expect(404);
      await otherCustomer.removeLine(line).expect(404);
    }

    expect(await owner.getBasket()).toEqual(basket);
  });

  it('cannot take the prize', async () => {
    const { otherCustomer, prize } = await startWithTwoCustomers();

    expect((await otherCustomer.addPrize(prize)).status).toBe(404);
  });
});

describe('a guest', () => {
  it.each([
    ['get', '/basket'],
    ['post', '/basket/lines'],
    ['patch', '/basket/lines/id'],
    ['delete', '/basket/lines/id'],
    ['post', '/basket/points'],
    ['post', '/basket/prizes/id'],
    ['post', '/checkout'],
    ['get', '/orders'],
    ['get', '/orders/id'],
    ['get', '/prizes'],
    ['get', '/me/points'],
    ['get', '/live/baskets'],
    ['post', '/live/codes'],
  ])('is refused %s %s', async (method, path) => {
    const { guestClient } = await startShopServer();

    expect((await guestClient[method](path)).status).toBe(401);
  });
});
