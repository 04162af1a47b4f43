import bcrypt from 'bcrypt';
import { describe, expect, it } from 'vitest';
import { deleteDueFiles } from '../../src/services/media/fileDeletion.service.ts';
import { buildJpeg } from '../support/imageFactory.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { createOrder } from '../support/orderFactory.ts';
import { createPrize } from '../support/prizeFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import {
  buildCustomerEvent,
  buildDeletionEvent,
  buildEvent,
  buildOrderImportEvent,
  buildPointsEvent,
} from './support/eventFactory.ts';
import { startWebsiteServer } from './support/websiteServer.ts';

const CUSTOMER = { id: 'wren' };

async function startServerWithCustomer() {
  const server = await startWebsiteServer();
  await server.deliverEvents(buildCustomerEvent({ ...CUSTOMER, ageMinutes: 60 }));
  return server;
}

describe('customer.upserted', () => {
  it('creates an account that signs in whatever the case of its email', async () => {
    const { deliverEvents, signIn } = await startWebsiteServer();

    await deliverEvents(buildCustomerEvent({ email: ' Wren@Example.COM ' }));

    expect((await signIn('wren@example.com')).body.customer.id).toBe('wren');
  });

  it.each(['$2a$', '$2b$', '$2y$'])('accepts a %s hash', async (prefix) => {
    const { deliverEvents, signIn } = await startWebsiteServer();
    const passwordHash = prefix + bcrypt.hashSync('a password', 4).slice(prefix.length);

    await deliverEvents(buildCustomerEvent({ passwordHash }));

    expect((await signIn('wren@example.com', 'a password')).status).toBe(200);
  });

  it('keeps the points, invite code and birth date of an existing account', async () => {
    const { deliverEvents, createCustomerClient, fetchAsCustomer } =
      await startServerWithCustomer();
    await deliverEvents(buildPointsEvent());
    await createCustomerClient(CUSTOMER).patch('/me').send({ birthDate: '1990-05-17' });
    const customerBefore = await fetchAsCustomer('/me');

    await deliverEvents(buildCustomerEvent({ displayName: 'Wren B' }));

    expect(await fetchAsCustomer('/me')).toEqual({ ...customerBefore, displayName: 'Wren B' });
  });

  it('revokes refresh tokens when the password changes', async () => {
    const { deliverEvents, signIn, guestClient } = await startServerWithCustomer();
    const { refreshToken } = (await signIn()).body;

    await deliverEvents(buildCustomerEvent({ passwordHash: bcrypt.hashSync('new password', 4) }));

    expect((await guestClient.post('/auth/refresh').send({ refreshToken })).status).toBe(401);
  });

  it('keeps refresh tokens when only the name changes', async () => {
    const { deliverEvents, signIn, guestClient } = await startServerWithCustomer();
    const { refreshToken } = (await signIn()).body;

    await deliverEvents(buildCustomerEvent({ displayName: 'Wren B' }));

    expect((await guestClient.post('/auth/refresh').send({ refreshToken })).status).toBe(200);
  });
});

describe('customer.deleted', () => {
  it('invalidates an access token at once', async () => {
    const { deliverEvents, createCustomerClient } = await startServerWithCustomer();
    const client = createCustomerClient(CUSTOMER);

    await deliverEvents(buildDeletionEvent());

    expect((await client.get('/me')).status).toBe(401);
  });

  it('returns the stock of a pending order, a prize and a live reservation to sale', async () => {
    const { context, deliverEvents, fetchProduct } = await startServerWithCustomer();
    const product = createProduct(context, { stock: 3 });
    createPrize(context, CUSTOMER, product);
    createLiveReservation(context, product, { customerId: CUSTOMER.id });
    createOrder(context, CUSTOMER, product);

    await deliverEvents(buildDeletionEvent());

    expect((await fetchProduct(product.id)).stock).toBe(3);
  });

  it('deletes the backed-up photo files', async () => {
    const { context, deliverEvents, createCustomerClient } = await startServerWithCustomer();
    const upload = createCustomerClient(CUSTOMER).post('/backup/photos');
    await upload.attach('photo', await buildJpeg(), 'photo.jpg').expect(200);

    await deliverEvents(buildDeletionEvent());
    await deleteDueFiles(context);

    expect(context.mediaStorage.filesByKey.size).toBe(0);
  });

  it('still accepts events for the orders of the deleted customer', async () => {
    const { context, deliverEvents, sendWebhook } = await startServerWithCustomer();
    const order = createOrder(context, CUSTOMER, createProduct(context));
    await deliverEvents(buildEvent('order.paid', { orderId: order.id }), buildDeletionEvent());

    const response = await sendWebhook(buildEvent('order.shipped', { orderId: order.id }));

    expect(response.body.outcome).toBe('processed');
  });

  it.each([buildCustomerEvent(), buildPointsEvent(), buildOrderImportEvent()])(
    'acknowledges a later $type without restoring the account',
    async (event) => {
      const { deliverEvents, sendWebhook, signIn } = await startServerWithCustomer();
      await deliverEvents(buildDeletionEvent({ ageMinutes: 30 }));

      expect((await sendWebhook(event)).body.outcome).toBe('processed');
      expect((await signIn()).status).toBe(401);
    },
  );
});

describe('points.adjusted', () => {
  it('dates the history entry at the timestamp of the event', async () => {
    const { deliverEvents, fetchAsCustomer } = await startServerWithCustomer();
    const event = buildPointsEvent({ pointsDelta: 60, reason: 'Order W-1' });

    await deliverEvents({ ...event, timestamp: '2026-06-01T10:00:00+01:00' });

    expect((await fetchAsCustomer('/me/points')).items).toMatchObject([
      { pointsDelta: 60, reason: 'Order W-1', createdAt: '2026-06-01T09:00:00.000Z' },
    ]);
  });

  it('can take the balance below zero', async () => {
    const { deliverEvents, fetchAsCustomer } = await startServerWithCustomer();

    await deliverEvents(buildPointsEvent({ pointsDelta: -40 }));

    expect((await fetchAsCustomer('/me')).pointsBalance).toBe(-40);
  });
});
