import { describe, expect, it } from 'vitest';
import { findCheckoutByToken } from '../../src/services/basket/checkout.service.ts';
import { applyOrderEvent } from '../../src/services/orders/orderEvent.service.ts';
import { getAvailableStock } from '../../src/services/stock/stock.service.ts';
import { createProduct, updateProduct } from '../support/productFactory.ts';
import { startShopServer } from './support/shopServer.ts';
import { adjustWebsiteStock, advanceTime, getTimeAfter } from './support/shopState.ts';

/** The customer has 500 points, and the only unit of a £10 product in their basket. */
async function startWithBasket() {
  const server = await startShopServer({ pointsBalance: 500 });
  const product = createProduct(server.context, { stock: 1, priceMinor: 1000 });
  const { body: basket } = await server.customer.addLine(product);
  return { ...server, product, basket };
}

function getCheckoutToken(response) {
  return response.body.checkoutUrl.split('/').at(-1);
}

describe('checkout', () => {
  it('creates a pending order from the basket', async () => {
    const { customer, product } = await startWithBasket();
    await customer.redeemPoints(300);

    const orderId = await customer.placeOrder();

    expect(await customer.getOrder(orderId)).toMatchObject({
      status: 'pending',
      lines: [{ productId: product.id, qty: 1, unitPriceMinor: 1000 }],
      subtotalMinor: 1000,
      pointsRedeemed: 300,
      totalMinor: 700,
    });
  });

  it('reserves stock for 30 minutes', async () => {
    const { context, customer, product } = await startWithBasket();
    await customer.placeOrder();

    advanceTime(context, { minutes: 29, seconds: 59 });
    expect(getAvailableStock(context, product.id)).toBe(0);
    advanceTime(context, { seconds: 1 });
    expect(getAvailableStock(context, product.id)).toBe(1);
  });

  it('leaves the basket looking as it did, with its pending order', async () => {
    const { customer } = await startWithBasket();
    const { body: basket } = await customer.redeemPoints(500);

    const orderId = await customer.placeOrder();

    expect(await customer.getBasket()).toMatchObject({
      ...basket,
      pendingOrder: { id: orderId, matchesBasket: true },
    });
  });

  it('returns the same order for an unchanged basket', async () => {
    const { customer } = await startWithBasket();
    const firstResponse = await customer.startCheckout().expect(200);

    expect((await customer.startCheckout()).body).toEqual(firstResponse.body);
  });

  it('lets a customer re-add a unit that their own order has reserved', async () => {
    const { customer, product, basket } = await startWithBasket();
    await customer.placeOrder();
    await customer.removeLine(basket.lines[0]);

    expect((await customer.addLine(product)).status).toBe(200);
  });

  it('replaces the pending order of a changed basket', async () => {
    const { customer } = await startWithBasket();
    await customer.placeOrder();
    await customer.redeemPoints(100);

    await customer.placeOrder();

    expect((await customer.getBody('/orders')).items).toMatchObject([
      { status: 'pending', totalMinor: 900 },
      { status: 'cancelled', cancellationReason: 'replaced' },
    ]);
  });

  it('does not resume an overdue order that the job has yet to expire', async () => {
    const { context, customer } = await startWithBasket();
    const overdueOrderId = await customer.placeOrder();

    context.setNow(getTimeAfter(context, { minutes: 30 }));

    expect(await customer.placeOrder()).not.toBe(overdueOrderId);
  });

  it('keeps the pending order when its replacement is refused', async () => {
    const { context, customer } = await startWithBasket();
    const orderId = await customer.placeOrder();
    const soldProduct = createProduct(context, { stock: 1 });
    await customer.addLine(soldProduct);
    adjustWebsiteStock(context, soldProduct, -1);

    await customer.startCheckout().expect(409);

    expect((await customer.getOrder(orderId)).status).toBe('pending');
  });

  it('refuses an empty basket', async () => {
    const { customer } = await startShopServer();

    expect((await customer.startCheckout()).body.code).toBe('BASKET_EMPTY');
  });

  it('keeps the basket when the sign-in has expired', async () => {
    const { context, customer, createCustomerClient, basket } = await startWithBasket();
    const expiredClient = createCustomerClient(customer);
    advanceTime(context, { minutes: 16 });

    await expiredClient.post('/checkout').expect(401);

    expect(await customer.getBasket()).toEqual(basket);
  });
});

describe('checkout after a price change', () => {
  it('refuses the old checksum every time', async () => {
    const { context, customer, product, basket } = await startWithBasket();
    const { priceChecksum } = basket;
    updateProduct(context, product, { priceMinor: 1200 });

    expect((await customer.startCheckout({ priceChecksum })).body.code).toBe('BASKET_CHANGED');
    expect((await customer.startCheckout({ priceChecksum })).body.code).toBe('BASKET_CHANGED');
  });

  it('charges the new price once the customer has seen it', async () => {
    const { context, customer, product } = await startWithBasket();
    updateProduct(context, product, { priceMinor: 1200 });
    const { priceChecksum } = await customer.getBasket();

    const { body } = await customer.startCheckout({ priceChecksum });

    expect((await customer.getOrder(body.orderId)).totalMinor).toBe(1200);
  });

  it('states the new total once to a client that sends no checksum', async () => {
    const { context, customer, product } = await startWithBasket();
    updateProduct(context, product, { priceMinor: 1200 });

    expect((await customer.startCheckout()).body.message).toContain('£12.00');
    expect((await customer.startCheckout()).status).toBe(200);
  });

  it('leaves an existing order as it was placed', async () => {
    const { context, customer, product } = await startWithBasket();
    const order = await customer.getOrder(await customer.placeOrder());

    updateProduct(context, product, { priceMinor: 1200, title: 'Renamed' });

    expect(await customer.getOrder(order.id)).toEqual(order);
  });
});

describe('checkout token', () => {
  it('is a random path on the website', async () => {
    const { context, customer } = await startWithBasket();

    const { body } = await customer.startCheckout();

    expect(body.checkoutUrl).toMatch(
      new RegExp(`^${context.environment.WEBSITE_URL}/checkout/[\\w-]{43}$`),
    );
  });

  it('finds its order and customer', async () => {
    const { context, customer } = await startWithBasket();
    const response = await customer.startCheckout();

    expect(findCheckoutByToken(context, getCheckoutToken(response))).toMatchObject({
      order: { id: response.body.orderId },
      customer: { id: customer.id },
    });
  });

  it.each(['paid', 'cancelled', 'replaced'])(
    'finds nothing once its order is %s',
    async (event) => {
      const { context, customer } = await startWithBasket();
      const response = await customer.startCheckout();

      applyOrderEvent(context, response.body.orderId, event);

      expect(findCheckoutByToken(context, getCheckoutToken(response))).toBeNull();
    },
  );

  it('finds nothing after 30 minutes', async () => {
    const { context, customer } = await startWithBasket();
    const response = await customer.startCheckout();

    context.setNow(getTimeAfter(context, { minutes: 30 }));

    expect(findCheckoutByToken(context, getCheckoutToken(response))).toBeNull();
  });
});
