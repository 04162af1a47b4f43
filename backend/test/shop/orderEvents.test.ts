import { describe, expect, it } from 'vitest';
import { shopJobs } from '../../src/jobs/shop.jobs.ts';
import { applyOrderEvent } from '../../src/services/orders/orderEvent.service.ts';
import { findPrize } from '../../src/services/prizes/prize.service.ts';
import { getStockLevel } from '../../src/services/stock/stock.service.ts';
import { adjustPoints, createOrder } from '../support/orderFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { createTestContext } from '../support/testServer.ts';
import { startWithPendingOrder } from './support/pendingOrder.ts';
import { startShopServer } from './support/shopServer.ts';
import { getTimeAfter } from './support/shopState.ts';

describe('order events', () => {
  it.each([
    ['paid', 'paid', 0, 200, 'redeemed'],
    ['paid, paid', 'paid', 0, 200, 'redeemed'],
    ['paid, expired, replaced', 'paid', 0, 200, 'redeemed'],
    ['paid, shipped, shipped', 'shipped', 0, 200, 'redeemed'],
    ['shipped', 'shipped', 0, 200, 'redeemed'],
    ['shipped, paid, expired, replaced', 'shipped', 0, 200, 'redeemed'],
    ['cancelled, cancelled, expired, replaced', 'cancelled', 1, 500, 'inBasket'],
    ['cancelled, paid, shipped', 'cancelled', 1, 500, 'inBasket'],
    ['expired, expired, replaced', 'cancelled', 1, 500, 'inBasket'],
    ['expired, cancelled, paid', 'cancelled', 1, 500, 'inBasket'],
    ['expired, paid', 'paid', 0, 200, 'redeemed'],
    ['replaced, shipped', 'shipped', 0, 200, 'redeemed'],
    ['paid, cancelled', 'cancelled', 1, 500, 'awarded'],
    ['paid, cancelled, cancelled, paid', 'cancelled', 1, 500, 'awarded'],
    ['shipped, cancelled', 'cancelled', 0, 500, 'awarded'],
  ])(
    '%s: the order is %s, stock is %i, points are %i and the prize is %s',
    async (events, expectedStatus, expectedStock, expectedPoints, expectedPrizeStatus) => {
      const { context, customer, product, prize, orderId } = await startWithPendingOrder();

      for (const event of events.split(', ')) applyOrderEvent(context, orderId, event);

      expect((await customer.getOrder(orderId)).status).toBe(expectedStatus);
      expect(getStockLevel(context, product.id)).toEqual({
        stockOnHand: expectedStock,
        reservedStock: 0,
      });
      expect((await customer.getBasket()).pointsBalance).toBe(expectedPoints);
      expect(findPrize(context, prize.id).status).toBe(expectedPrizeStatus);
    },
  );

  it('refuses an unknown order', () => {
    expect(() => applyOrderEvent(createTestContext(), 'unknown', 'paid')).toThrow('could not find');
  });

  it('expires an overdue order in a scheduled job', async () => {
    const { context, customer, orderId } = await startWithPendingOrder();
    context.setNow(getTimeAfter(context, { minutes: 30 }));

    for (const job of shopJobs) job.run(context);

    expect((await customer.getOrder(orderId)).cancellationReason).toBe('expired');
  });
});

describe('payment', () => {
  it('empties the basket', async () => {
    const { context, customer, orderId } = await startWithPendingOrder();

    applyOrderEvent(context, orderId, 'paid');

    expect(await customer.getBasket()).toMatchObject({ lines: [], pendingOrder: null });
  });

  it('keeps a line added after checkout, with no points on it', async () => {
    const { context, customer, orderId } = await startWithPendingOrder();
    const laterProduct = createProduct(context);
    await customer.addLine(laterProduct);

    applyOrderEvent(context, orderId, 'paid');

    expect(await customer.getBasket()).toMatchObject({
      lines: [{ productId: laterProduct.id }],
      pointsToRedeem: 0,
    });
  });

  it('keeps the units added to a line after checkout', async () => {
    const { context, customer } = await startShopServer();
    const product = createProduct(context);
    const order = createOrder(context, customer, product, 2);
    await customer.addLine(product, 3);

    applyOrderEvent(context, order.id, 'paid');

    expect((await customer.getBasket()).lines).toMatchObject([{ qty: 3 }]);
  });

  it('completes an order whose total is £0.00', async () => {
    const { context, customer } = await startShopServer({ pointsBalance: 1000 });
    await customer.addLine(createProduct(context, { priceMinor: 300 }));
    await customer.redeemPoints(300);
    const orderId = await customer.placeOrder();

    applyOrderEvent(context, orderId, 'paid');

    expect(await customer.getOrder(orderId)).toMatchObject({ status: 'paid', totalMinor: 0 });
  });

  it('debits reserved points in full after the website has lowered the balance', async () => {
    const { context, customer, orderId } = await startWithPendingOrder();
    adjustPoints(context, customer, -400);

    applyOrderEvent(context, orderId, 'paid');

    expect((await customer.getBasket()).pointsBalance).toBe(-200);
  });
});
