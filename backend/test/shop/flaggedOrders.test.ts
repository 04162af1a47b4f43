import { describe, expect, it } from 'vitest';
import { requireOrder } from '../../src/services/orders/order.service.ts';
import { applyOrderEvent } from '../../src/services/orders/orderEvent.service.ts';
import { resolveFlaggedOrder } from '../../src/services/orders/orderFlag.service.ts';
import { getAvailableStock } from '../../src/services/stock/stock.service.ts';
import { adjustPoints, createOrder } from '../support/orderFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { startWithPendingOrder } from './support/pendingOrder.ts';
import { adjustWebsiteStock, advanceTime, listFlaggedOrders } from './support/shopState.ts';

/** The order was paid after it expired, by when its unit had sold and only 100 points remained. */
async function startWithFlaggedOrder() {
  const fixture = await startWithPendingOrder();
  const { context, customer, product, orderId } = fixture;
  advanceTime(context, { minutes: 30 });
  adjustWebsiteStock(context, product, -1);
  adjustPoints(context, customer, -400);
  applyOrderEvent(context, orderId, 'paid');
  return fixture;
}

describe('a late payment', () => {
  it('cancels the replacement and takes over what it had reserved', async () => {
    const { context, customer, orderId } = await startWithPendingOrder();
    await customer.addLine(createProduct(context));
    const replacementId = await customer.placeOrder();

    applyOrderEvent(context, orderId, 'paid');

    expect((await customer.getBody('/orders')).items).toMatchObject([
      { id: replacementId, status: 'cancelled' },
      { id: orderId, status: 'paid', isUnderReview: false, cancelledAt: null },
    ]);
  });

  it('is flagged with the stock and points that have gone', async () => {
    const { context, product, orderId } = await startWithFlaggedOrder();

    expect(listFlaggedOrders(context)).toMatchObject([
      {
        id: orderId,
        state: 'paid',
        flags: [
          { reason: 'missingStock', productId: product.id, qty: 1 },
          { reason: 'missingPoints', pointCount: 200 },
        ],
      },
    ]);
  });

  it('is flagged when its replacement has redeemed the prize', async () => {
    const { context, customer, prize, orderId } = await startWithPendingOrder();
    advanceTime(context, { minutes: 30 });
    applyOrderEvent(context, await customer.placeOrder(), 'paid');

    applyOrderEvent(context, orderId, 'paid');

    expect(requireOrder(context, orderId).flags).toContainEqual({
      reason: 'missingPrize',
      productId: prize.productId,
      qty: 1,
    });
  });

  it('does not take a unit that another customer has reserved', async () => {
    const { context, createOtherCustomer, product, orderId } = await startWithPendingOrder();
    advanceTime(context, { minutes: 30 });
    const otherOrder = createOrder(context, createOtherCustomer(), product);

    applyOrderEvent(context, orderId, 'paid');
    applyOrderEvent(context, otherOrder.id, 'paid');

    expect(listFlaggedOrders(context)).toMatchObject([{ id: orderId }]);
  });
});

describe('a flagged order', () => {
  it('is shown to the customer as under review', async () => {
    const { customer, orderId } = await startWithFlaggedOrder();

    expect((await customer.getOrder(orderId)).isUnderReview).toBe(true);
  });

  it('returns only what it took when the website cancels it', async () => {
    const { context, customer, product, orderId } = await startWithFlaggedOrder();

    applyOrderEvent(context, orderId, 'cancelled');

    expect(getAvailableStock(context, product.id)).toBe(0);
    expect((await customer.getBasket()).pointsBalance).toBe(100);
  });

  it('is resolved by its cancellation', async () => {
    const { context, orderId } = await startWithFlaggedOrder();

    applyOrderEvent(context, orderId, 'cancelled');

    expect(listFlaggedOrders(context)).toEqual([]);
  });

  it('takes the missing stock and points when staff collect them', async () => {
    const { context, customer, product, orderId } = await startWithFlaggedOrder();
    adjustWebsiteStock(context, product, 3);

    resolveFlaggedOrder(context, orderId, { action: 'collect', note: 'Found more.' });

    expect(getAvailableStock(context, product.id)).toBe(2);
    expect((await customer.getBasket()).pointsBalance).toBe(-200);
  });

  it('cannot be collected while its product is sold out', async () => {
    const { context, orderId } = await startWithFlaggedOrder();

    expect(() =>
      resolveFlaggedOrder(context, orderId, { action: 'collect', note: 'Send it.' }),
    ).toThrow('Restock it first');
  });

  it('takes nothing when staff dismiss the flag', async () => {
    const { context, customer, orderId } = await startWithFlaggedOrder();

    resolveFlaggedOrder(context, orderId, { action: 'dismiss', note: 'Sent a similar piece.' });

    expect((await customer.getBasket()).pointsBalance).toBe(0);
  });

  it('is resolved only once', async () => {
    const { context, orderId } = await startWithFlaggedOrder();
    const resolution = { action: 'dismiss', note: 'Sent a similar piece.' };
    resolveFlaggedOrder(context, orderId, resolution);

    expect(() => resolveFlaggedOrder(context, orderId, resolution)).toThrow('nothing left');
  });
});

describe('a shipment event for a cancelled order', () => {
  it.each([
    ['paid', 1],
    ['shipped', 0],
  ])('that had been %s flags %i orders', async (firstEvent, expectedCount) => {
    const { context, orderId } = await startWithPendingOrder();
    applyOrderEvent(context, orderId, firstEvent);
    applyOrderEvent(context, orderId, 'cancelled');

    applyOrderEvent(context, orderId, 'shipped');

    expect(listFlaggedOrders(context)).toHaveLength(expectedCount);
  });
});
