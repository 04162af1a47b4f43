import { describe, expect, it } from 'vitest';
import { applyOrderEvent } from '../../src/services/orders/orderEvent.service.ts';
import { getAvailableStock } from '../../src/services/stock/stock.service.ts';
import { createOrder } from '../support/orderFactory.ts';
import { createPrize } from '../support/prizeFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { startWithPendingOrder } from './support/pendingOrder.ts';
import { startShopServer } from './support/shopServer.ts';
import { adjustWebsiteStock, advanceTime, getTimeAfter } from './support/shopState.ts';

async function startWithPrize() {
  const server = await startShopServer();
  const product = createProduct(server.context, { title: 'Rose quartz', stock: 1 });
  return { ...server, product, prize: createPrize(server.context, server.customer, product) };
}

describe('awarding a prize', () => {
  it('lists it with its product and 90-day expiry', async () => {
    const { customer } = await startWithPrize();

    expect(await customer.listPrizes()).toMatchObject([
      {
        status: 'awarded',
        product: { title: 'Rose quartz' },
        expiresAt: '2027-04-08T12:00:00.000Z',
      },
    ]);
  });

  it('reserves one unit however often its key repeats', async () => {
    const { context, customer } = await startShopServer();
    const product = createProduct(context, { stock: 5 });
    const prize = createPrize(context, customer, product, { idempotencyKey: 'week-1' });

    expect(createPrize(context, customer, product, { idempotencyKey: 'week-1' })).toEqual(prize);
    expect(getAvailableStock(context, product.id)).toBe(4);
  });

  it.each([null, { id: 'unknown' }, { id: 'sold-out' }])(
    'records it without a product or expiry for %j',
    async (product) => {
      const { context, customer } = await startShopServer();
      createProduct(context, { id: 'sold-out', stock: 0 });

      createPrize(context, customer, product);

      expect(await customer.listPrizes()).toMatchObject([{ product: null, expiresAt: null }]);
    },
  );
});

describe('a prize in the basket', () => {
  it('costs nothing', async () => {
    const { customer, prize } = await startWithPrize();

    const { body } = await customer.addPrize(prize);

    expect(body.lines).toMatchObject([
      { source: 'prize', unitPriceMinor: 0, prizeKind: 'streak7', expiresAt: prize.expiresAt },
    ]);
  });

  it('is added once', async () => {
    const { customer, prize } = await startWithPrize();
    await customer.addPrize(prize);

    expect((await customer.addPrize(prize)).body.code).toBe('PRIZE_IN_BASKET');
  });

  it('needs a product', async () => {
    const { context, customer } = await startShopServer();

    const { body } = await customer.addPrize(createPrize(context, customer, null));

    expect(body.code).toBe('PRIZE_UNASSIGNED');
  });

  it('has a fixed quantity', async () => {
    const { customer, prize } = await startWithPrize();
    const [line] = (await customer.addPrize(prize)).body.lines;

    expect((await customer.setLineQty(line, 2)).body.code).toBe('QTY_FIXED');
  });

  it('returns to awarded, keeping its unit, when its line is removed', async () => {
    const { context, customer, product, prize } = await startWithPrize();
    const [line] = (await customer.addPrize(prize)).body.lines;

    await customer.removeLine(line);

    expect(await customer.listPrizes()).toMatchObject([{ status: 'awarded' }]);
    expect(getAvailableStock(context, product.id)).toBe(0);
  });

  it('needs a paid line to check out', async () => {
    const { customer, prize } = await startWithPrize();

    expect((await customer.addPrize(prize)).body.checkoutBlocker.code).toBe('PAID_LINE_REQUIRED');
    expect((await customer.startCheckout()).body.code).toBe('PAID_LINE_REQUIRED');
  });

  it('does not block a checkout by expiring', async () => {
    const { context, customer, prize } = await startWithPrize();
    await customer.addLine(createProduct(context));
    const { priceChecksum } = (await customer.addPrize(prize)).body;
    context.setNow(prize.expiresAt);

    const { body } = await customer.startCheckout({ priceChecksum }).expect(200);

    expect((await customer.getOrder(body.orderId)).lines).toMatchObject([{ source: 'app' }]);
  });

  it('does not block a checkout when the website has sold its unit', async () => {
    const { context, customer, product, prize } = await startWithPrize();
    await customer.addLine(createProduct(context));
    await customer.addPrize(prize);
    adjustWebsiteStock(context, product, -1);

    const orderId = await customer.placeOrder();

    expect((await customer.getOrder(orderId)).lines).toMatchObject([{ source: 'app' }]);
  });
});

describe('prize expiry', () => {
  it('returns the unit to sale', async () => {
    const { context, product } = await startWithPrize();

    advanceTime(context, { days: 90 });

    expect(getAvailableStock(context, product.id)).toBe(1);
  });

  it('keeps the prize out of the basket', async () => {
    const { context, customer, prize } = await startWithPrize();

    advanceTime(context, { days: 90 });

    expect((await customer.addPrize(prize)).body.message).toBe('This gift has expired.');
  });

  it('waits for a pending order', async () => {
    const { context, customer, prize } = await startWithPrize();
    await customer.addPrize(prize);
    advanceTime(context, { days: 90, minutes: -1 });
    const order = createOrder(context, customer, createProduct(context));

    advanceTime(context, { minutes: 10 });
    applyOrderEvent(context, order.id, 'paid');

    expect(await customer.listPrizes()).toMatchObject([{ status: 'redeemed', orderId: order.id }]);
  });

  it('leaves 14 days to use a prize that a late cancellation returns', async () => {
    const { context, customer, orderId } = await startWithPendingOrder();
    applyOrderEvent(context, orderId, 'paid');
    advanceTime(context, { days: 100 });

    applyOrderEvent(context, orderId, 'cancelled');

    const expiresAt = getTimeAfter(context, { days: 14 });
    expect(await customer.listPrizes()).toMatchObject([{ status: 'awarded', expiresAt }]);
  });
});
