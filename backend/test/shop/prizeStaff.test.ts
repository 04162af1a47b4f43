import { describe, expect, it } from 'vitest';
import { assignPrizeProduct, shipPrize } from '../../src/services/prizes/prizeStaff.service.ts';
import { getAvailableStock, getStockLevel } from '../../src/services/stock/stock.service.ts';
import { createPrize } from '../support/prizeFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { TEST_START_TIME } from '../support/testServer.ts';
import { startWithPendingOrder } from './support/pendingOrder.ts';
import { startShopServer } from './support/shopServer.ts';
import { adjustWebsiteStock, advanceTime, getTimeAfter } from './support/shopState.ts';

describe('assigning a prize’s product', () => {
  it('starts the 90 days', async () => {
    const { context, customer } = await startShopServer();
    const prize = createPrize(context, customer, null);
    advanceTime(context, { days: 100 });

    assignPrizeProduct(context, prize.id, createProduct(context).id);

    const expiresAt = getTimeAfter(context, { days: 90 });
    expect(await customer.listPrizes()).toMatchObject([{ status: 'awarded', expiresAt }]);
  });

  it('notifies the customer', async () => {
    const { context, customer } = await startShopServer();
    const prize = createPrize(context, customer, null);

    assignPrizeProduct(context, prize.id, createProduct(context).id);

    const { items } = await customer.getBody('/me/notifications');
    expect(items).toMatchObject([{ targetId: prize.id, title: 'Your gift is ready' }]);
  });

  it('moves the reservation to a substitute', async () => {
    const { context, customer } = await startShopServer();
    const prize = createPrize(context, customer, createProduct(context, { stock: 1 }));
    const substitute = createProduct(context, { stock: 1 });

    assignPrizeProduct(context, prize.id, substitute.id);

    expect(getAvailableStock(context, prize.productId)).toBe(1);
    expect(getAvailableStock(context, substitute.id)).toBe(0);
  });

  it('shows a substitute in the basket', async () => {
    const { context, customer } = await startShopServer();
    const prize = createPrize(context, customer, createProduct(context));
    await customer.addPrize(prize);

    assignPrizeProduct(context, prize.id, createProduct(context, { title: 'Jasper' }).id);

    expect((await customer.getBasket()).lines).toMatchObject([
      { title: 'Jasper', unitPriceMinor: 0 },
    ]);
  });

  it('keeps the first product when the substitute has sold out', async () => {
    const { context, customer } = await startShopServer();
    const prize = createPrize(context, customer, createProduct(context, { stock: 1 }));
    const substitute = createProduct(context, { stock: 0 });

    expect(() => assignPrizeProduct(context, prize.id, substitute.id)).toThrow('sold out');
    expect(getAvailableStock(context, prize.productId)).toBe(0);
  });

  it('is refused during the customer’s checkout', async () => {
    const { context, prize } = await startWithPendingOrder();
    const substitute = createProduct(context);

    expect(() => assignPrizeProduct(context, prize.id, substitute.id)).toThrow('checking out');
  });
});

describe('shipping a prize without an order', () => {
  it('redeems it and removes its basket line', async () => {
    const { context, customer } = await startShopServer();
    const prize = createPrize(context, customer, createProduct(context));
    await customer.addPrize(prize);

    shipPrize(context, prize.id);

    expect(await customer.listPrizes()).toMatchObject([
      { status: 'redeemed', shippedAt: TEST_START_TIME },
    ]);
    expect((await customer.getBasket()).lines).toEqual([]);
  });

  it('takes its unit out of stock once', async () => {
    const { context, customer } = await startShopServer();
    const prize = createPrize(context, customer, createProduct(context, { stock: 3 }));

    shipPrize(context, prize.id);

    expect(() => shipPrize(context, prize.id)).toThrow('already been used');
    expect(getStockLevel(context, prize.productId)).toEqual({ stockOnHand: 2, reservedStock: 0 });
  });

  it('needs a product', async () => {
    const { context, customer } = await startShopServer();
    const prize = createPrize(context, customer, null);

    expect(() => shipPrize(context, prize.id)).toThrow('Choose a piece');
  });

  it('is refused when the website has sold its unit', async () => {
    const { context, customer } = await startShopServer();
    const product = createProduct(context, { stock: 1 });
    const prize = createPrize(context, customer, product);
    adjustWebsiteStock(context, product, -1);

    expect(() => shipPrize(context, prize.id)).toThrow('Substitute it first');
  });
});
