import { describe, expect, it } from 'vitest';
import { addBasketLine, setBasketPoints } from '../../src/services/basket/basketUpdate.service.ts';
import { startCheckout } from '../../src/services/basket/checkout.service.ts';
import {
  buildCustomerEvent,
  buildEvent,
  buildOrderImportEvent,
  buildPointsEvent,
  buildProductEvent,
  buildStockEvent,
} from './support/eventFactory.ts';
import { startWebsiteServer } from './support/websiteServer.ts';

describe('a repeated webhook-id', () => {
  it('is acknowledged as a duplicate', async () => {
    const { sendWebhook } = await startWebsiteServer();
    await sendWebhook(buildCustomerEvent(), { webhookId: 'event-1' });

    const response = await sendWebhook(buildCustomerEvent(), { webhookId: 'event-1' });

    expect(response).toMatchObject({ status: 200, body: { outcome: 'duplicate' } });
  });

  it('awards points once when ten copies arrive together', async () => {
    const { deliverEvents, sendWebhook, fetchAsCustomer } = await startWebsiteServer();
    await deliverEvents(buildCustomerEvent());
    const event = buildPointsEvent({ pointsDelta: 100 });

    await Promise.all(
      Array.from({ length: 10 }, () => sendWebhook(event, { webhookId: 'event-1' })),
    );

    expect((await fetchAsCustomer('/me')).pointsBalance).toBe(100);
  });

  it('awards points once when both copies precede the customer', async () => {
    const { deliverEvents, sendWebhook, fetchAsCustomer } = await startWebsiteServer();
    const event = buildPointsEvent({ pointsDelta: 100 });

    await sendWebhook(event, { webhookId: 'event-1' });
    await sendWebhook(event, { webhookId: 'event-1' });
    await deliverEvents(buildCustomerEvent());

    expect((await fetchAsCustomer('/me')).pointsBalance).toBe(100);
  });

  it('adjusts stock once', async () => {
    const { deliverEvents, sendWebhook, fetchProduct } = await startWebsiteServer();
    await deliverEvents(buildProductEvent({ stock: 5 }));
    const event = buildStockEvent({ stockDelta: -1 });

    await sendWebhook(event, { webhookId: 'event-1' });
    await sendWebhook(event, { webhookId: 'event-1' });

    expect((await fetchProduct()).stock).toBe(4);
  });

  it('is processed if its first attempt was refused', async () => {
    const { deliverEvents, sendWebhook } = await startWebsiteServer();
    await deliverEvents(buildCustomerEvent(), buildCustomerEvent({ id: 'isla' }));
    await deliverEvents(buildOrderImportEvent({ id: 'order-1', customerId: 'isla' }));
    const options = { webhookId: 'event-1' };
    await sendWebhook(buildOrderImportEvent({ id: 'order-1' }), options).expect(409);

    const response = await sendWebhook(buildOrderImportEvent({ id: 'order-2' }), options);

    expect(response.body.outcome).toBe('processed');
  });
});

describe('order events with different webhook-ids', () => {
  it.each([
    { events: ['paid'], status: 'paid', pointsBalance: 200, stock: 4 },
    { events: ['paid', 'paid'], status: 'paid', pointsBalance: 200, stock: 4 },
    { events: ['shipped', 'paid'], status: 'shipped', pointsBalance: 200, stock: 4 },
    { events: ['cancelled', 'paid'], status: 'cancelled', pointsBalance: 500, stock: 5 },
    {
      events: ['paid', 'cancelled', 'cancelled'],
      status: 'cancelled',
      pointsBalance: 500,
      stock: 5,
    },
  ])('leave an order $status after $events', async ({ events, ...expectedState }) => {
    const { context, deliverEvents, fetchAsCustomer, fetchProduct } = await startWebsiteServer();
    await deliverEvents(
      buildCustomerEvent(),
      buildPointsEvent({ pointsDelta: 500 }),
      buildProductEvent({ stock: 5 }),
    );
    addBasketLine(context, 'wren', { productId: 'geode', qty: 1 });
    setBasketPoints(context, 'wren', 300);
    const { orderId } = startCheckout(context, 'wren');

    await deliverEvents(...events.map((event) => buildEvent(`order.${event}`, { orderId })));

    expect({
      status: (await fetchAsCustomer(`/orders/${orderId}`)).status,
      pointsBalance: (await fetchAsCustomer('/me')).pointsBalance,
      stock: (await fetchProduct()).stock,
    }).toEqual(expectedState);
  });
});
