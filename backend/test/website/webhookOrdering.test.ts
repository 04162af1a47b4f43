import { describe, expect, it } from 'vitest';
import { deferredWebhookEvents } from '../../src/models/webhook.model.ts';
import {
  buildCustomerEvent,
  buildDeletionEvent,
  buildEvent,
  buildOrderImportEvent,
  buildPointsEvent,
  buildProductEvent,
  buildStockEvent,
} from './support/eventFactory.ts';
import { startWebsiteServer } from './support/websiteServer.ts';

describe('a late event', () => {
  it('does not overwrite a newer customer', async () => {
    const { deliverEvents, fetchAsCustomer } = await startWebsiteServer();

    await deliverEvents(
      buildCustomerEvent({ displayName: 'New name' }),
      buildCustomerEvent({ displayName: 'Old name', ageMinutes: 1 }),
    );

    expect((await fetchAsCustomer('/me')).displayName).toBe('New name');
  });

  it('does not overwrite a newer product', async () => {
    const { deliverEvents, fetchProduct } = await startWebsiteServer();

    await deliverEvents(
      buildProductEvent({ priceMinor: 2500 }),
      buildProductEvent({ priceMinor: 2000, ageMinutes: 1 }),
    );

    expect((await fetchProduct()).priceMinor).toBe(2500);
  });

  it('does not create a customer whose deletion arrived first', async () => {
    const { deliverEvents, signIn } = await startWebsiteServer();

    await deliverEvents(buildDeletionEvent(), buildCustomerEvent({ ageMinutes: 1 }));

    expect((await signIn()).status).toBe(401);
  });
});

describe('an early event', () => {
  it('is answered with the resource that it waits for', async () => {
    const { sendWebhook } = await startWebsiteServer();

    const response = await sendWebhook(buildPointsEvent({ customerId: 'wren' }));

    expect(response.body).toEqual({ outcome: 'deferred', dependencyKey: 'customer:wren' });
  });

  it('awards its points when the customer arrives', async () => {
    const { deliverEvents, fetchAsCustomer } = await startWebsiteServer();

    await deliverEvents(buildPointsEvent({ pointsDelta: 250 }), buildCustomerEvent());

    expect((await fetchAsCustomer('/me')).pointsBalance).toBe(250);
  });

  it('ships its order once the order and its customer have arrived', async () => {
    const { deliverEvents, fetchAsCustomer } = await startWebsiteServer();

    await deliverEvents(
      buildEvent('order.shipped', { orderId: 'order-1' }),
      buildOrderImportEvent({ id: 'order-1', status: 'paid' }),
      buildCustomerEvent(),
    );

    expect((await fetchAsCustomer('/orders/order-1')).status).toBe('shipped');
  });

  it('adjusts stock when the product arrives', async () => {
    const { deliverEvents, fetchProduct } = await startWebsiteServer();

    await deliverEvents(buildStockEvent({ stockDelta: -2 }), buildProductEvent({ stock: 5 }));

    expect((await fetchProduct()).stock).toBe(3);
  });

  it.each([buildDeletionEvent(), buildCustomerEvent({ email: 'moved@example.com' })])(
    'takes an email once $type frees it',
    async (releaseEvent) => {
      const { deliverEvents, signIn } = await startWebsiteServer();
      await deliverEvents(buildCustomerEvent({ email: 'shared@example.com', ageMinutes: 60 }));

      await deliverEvents(
        buildCustomerEvent({ id: 'isla', email: 'shared@example.com' }),
        releaseEvent,
      );

      expect((await signIn('shared@example.com')).body.customer.id).toBe('isla');
    },
  );

  it('is erased when its customer is deleted', async () => {
    const { context, deliverEvents } = await startWebsiteServer();
    await deliverEvents(buildCustomerEvent({ id: 'isla', email: 'shared@example.com' }));
    await deliverEvents(buildCustomerEvent({ email: 'shared@example.com' }), buildPointsEvent());

    await deliverEvents(buildDeletionEvent());

    expect(context.database.select().from(deferredWebhookEvents).all()).toEqual([]);
  });

  it('does not block its customer when it turns out to conflict', async () => {
    const { deliverEvents, signIn } = await startWebsiteServer();
    await deliverEvents(
      buildOrderImportEvent({ id: 'order-1', customerId: 'wren' }),
      buildCustomerEvent({ id: 'isla' }),
      buildOrderImportEvent({ id: 'order-1', customerId: 'isla' }),
    );

    await deliverEvents(buildCustomerEvent({ id: 'wren' }));

    expect((await signIn('wren@example.com')).status).toBe(200);
  });
});
