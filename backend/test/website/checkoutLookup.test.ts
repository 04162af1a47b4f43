import { describe, expect, it } from 'vitest';
import { applyOrderEvent } from '../../src/services/orders/orderEvent.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { createOrder } from '../support/orderFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { startWebsiteServer } from './support/websiteServer.ts';

async function startServerWithOrder() {
  const server = await startWebsiteServer();
  const customer = createCustomer(server.context);
  const product = createProduct(server.context, { title: 'Agate slice', priceMinor: 800 });
  const order = createOrder(server.context, customer, product, 2);
  const fetchCheckout = (client = server.websiteClient) =>
    client.get(`/website/checkouts/${order.checkoutToken}`);
  return { ...server, customer, order, fetchCheckout };
}

describe('GET /website/checkouts/:token', () => {
  it('returns the pending order with its lines', async () => {
    const { order, fetchCheckout } = await startServerWithOrder();

    expect((await fetchCheckout()).body.order).toMatchObject({
      id: order.id,
      totalMinor: 1600,
      lines: [{ title: 'Agate slice', qty: 2, unitPriceMinor: 800 }],
    });
  });

  it('returns the URL that reopens the app at the order', async () => {
    const { order, fetchCheckout } = await startServerWithOrder();

    const { returnUrl } = (await fetchCheckout()).body;

    expect(returnUrl).toBe(`fernstone://checkout-result?orderId=${order.id}`);
  });

  it('returns only the id, email and name of the customer', async () => {
    const { customer, fetchCheckout } = await startServerWithOrder();
    const { id, email, displayName } = customer;

    expect((await fetchCheckout()).body.customer).toEqual({ id, email, displayName });
  });

  it.each(['paid', 'cancelled', 'replaced'])('does not return a %s order', async (event) => {
    const { context, order, fetchCheckout } = await startServerWithOrder();

    applyOrderEvent(context, order.id, event);

    expect((await fetchCheckout()).body.code).toBe('CHECKOUT_NOT_FOUND');
  });

  it('does not return an order at its deadline, even before the expiry job runs', async () => {
    const { context, order, fetchCheckout } = await startServerWithOrder();

    context.setNow(order.expiresAt);

    expect((await fetchCheckout()).status).toBe(404);
  });

  it('refuses a caller without the API key, even the customer', async () => {
    const { customer, guestClient, createCustomerClient, fetchCheckout } =
      await startServerWithOrder();

    expect((await fetchCheckout(guestClient)).status).toBe(401);
    expect((await fetchCheckout(createCustomerClient(customer))).status).toBe(401);
  });
});
