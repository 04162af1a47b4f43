import { describe, expect, it } from 'vitest';
import { applyOrderEvent } from '../../src/services/orders/orderEvent.service.ts';
import { getAvailableStock, getStockLevel } from '../../src/services/stock/stock.service.ts';
import { adjustStock } from '../../src/services/stock/stockAdjustment.service.ts';
import { getVisibleProduct } from '../../src/services/products/visibleProduct.service.ts';
import { createWebsiteReservation } from '../../src/services/website/websiteReservation.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { createOrder } from '../support/orderFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { createTestContext } from '../support/testServer.ts';
import { adjustWebsiteStock, advanceTime, listAlertedProductIds } from './support/shopState.ts';

function createStockFixture(stock) {
  const context = createTestContext();
  const product = createProduct(context, { stock });
  return { context, product, productId: product.id, customer: createCustomer(context) };
}

describe('stock adjustments', () => {
  it('reach the same total when a website sale arrives before its restock', () => {
    const { context, product } = createStockFixture(0);

    adjustWebsiteStock(context, product, -1);
    adjustWebsiteStock(context, product, 5);

    expect(getAvailableStock(context, product.id)).toBe(4);
  });

  it('never show negative stock', () => {
    const { context, product } = createStockFixture(0);

    adjustWebsiteStock(context, product, -1);

    expect(getVisibleProduct(context, null, product.id)).toMatchObject({
      stock: 0,
      isSoldOut: true,
    });
  });

  it('do not let staff remove a reserved unit', () => {
    const { context, product, productId, customer } = createStockFixture(2);
    createOrder(context, customer, product);

    expect(() =>
      adjustStock(context, { productId, stockDelta: -2, type: 'staffAdjustment' }),
    ).toThrow('You can take off 1 at most');
  });

  it('refuse an unknown product', () => {
    expect(() => adjustWebsiteStock(createTestContext(), { id: 'unknown' }, 1)).toThrow(
      'could not find',
    );
  });
});

describe('website reservations', () => {
  it('keep a unit from the app', () => {
    const { context, product, productId, customer } = createStockFixture(1);

    createWebsiteReservation(context, { productId, qty: 1 });

    expect(() => createOrder(context, customer, product)).toThrow('sold out');
  });

  it('cannot take a unit that the app has reserved', () => {
    const { context, product, productId, customer } = createStockFixture(1);

    createOrder(context, customer, product);

    expect(() => createWebsiteReservation(context, { productId, qty: 1 })).toThrow('sold out');
  });

  it('reserve once when repeated with the same id', () => {
    const { context, productId } = createStockFixture(3);

    createWebsiteReservation(context, { id: 'cart', productId, qty: 2 });
    createWebsiteReservation(context, { id: 'cart', productId, qty: 2 });

    expect(getAvailableStock(context, productId)).toBe(1);
  });

  it('end with the sale that names them', () => {
    const { context, product, productId } = createStockFixture(3);
    const reservation = createWebsiteReservation(context, { productId, qty: 2 });

    adjustWebsiteStock(context, product, -2, reservation.id);

    expect(getStockLevel(context, productId)).toEqual({ stockOnHand: 1, reservedStock: 0 });
  });

  it('keep their other products after the sale of one', () => {
    const { context, productId } = createStockFixture(1);
    const soldProduct = createProduct(context);
    createWebsiteReservation(context, { id: 'cart', productId, qty: 1 });
    createWebsiteReservation(context, { id: 'cart', productId: soldProduct.id, qty: 1 });

    adjustWebsiteStock(context, soldProduct, -1, 'cart');

    expect(getAvailableStock(context, productId)).toBe(0);
  });

  it('expire after 30 minutes', () => {
    const { context, productId } = createStockFixture(1);
    createWebsiteReservation(context, { productId, qty: 1 });

    advanceTime(context, { minutes: 30 });

    expect(getAvailableStock(context, productId)).toBe(1);
  });
});

describe('stock alerts', () => {
  it.each([
    [{ stock: 1 }, ['new']],
    [{ stock: 0 }, []],
    [{ stock: 1, isPublished: false }, []],
  ])('for a new product with %j are %j', async (fields, expectedIds) => {
    const context = createTestContext();

    const alertedIds = await listAlertedProductIds(context, () =>
      createProduct(context, { id: 'new', ...fields }),
    );

    expect(alertedIds).toEqual(expectedIds);
  });

  it.each([
    [0, 1],
    [2, 0],
  ])('for a restock from %i units number %i', async (stock, expectedCount) => {
    const { context, product } = createStockFixture(stock);

    const alertedIds = await listAlertedProductIds(context, () =>
      adjustWebsiteStock(context, product, 1),
    );

    expect(alertedIds).toHaveLength(expectedCount);
  });

  it.each(['expired', 'replaced', 'cancelled', 'paid'])(
    'are not queued when a pending order is %s',
    async (event) => {
      const { context, product, customer } = createStockFixture(1);
      const order = createOrder(context, customer, product);

      const alertedIds = await listAlertedProductIds(context, () =>
        applyOrderEvent(context, order.id, event),
      );

      expect(alertedIds).toEqual([]);
    },
  );

  it('are queued when a paid order is cancelled', async () => {
    const { context, product, customer } = createStockFixture(1);
    const order = createOrder(context, customer, product);
    applyOrderEvent(context, order.id, 'paid');

    const alertedIds = await listAlertedProductIds(context, () =>
      applyOrderEvent(context, order.id, 'cancelled'),
    );

    expect(alertedIds).toEqual([product.id]);
  });

  it('are queued when a live reservation expires', async () => {
    const { context, product, customer } = createStockFixture(1);
    createLiveReservation(context, product, { customerId: customer.id });

    const alertedIds = await listAlertedProductIds(context, () =>
      advanceTime(context, { hours: 24 }),
    );

    expect(alertedIds).toEqual([product.id]);
  });
});
