import { describe, expect, it } from 'vitest';
import { createCustomer } from '../support/customerFactory.ts';
import { createOrder } from '../support/orderFactory.ts';
import { createEarlyAccessProduct, createProduct } from '../support/productFactory.ts';
import { buildStockEvent } from './support/eventFactory.ts';
import { startWebsiteServer } from './support/websiteServer.ts';

async function startServerWithProduct(overrides) {
  const server = await startWebsiteServer();
  const product = createProduct(server.context, { id: 'geode', ...overrides });
  const reserveStock = (body, client = server.websiteClient) =>
    client.post('/website/reservations').send({ productId: 'geode', qty: 1, ...body });
  return { ...server, product, reserveStock };
}

describe('a website reservation', () => {
  it('lasts 30 minutes', async () => {
    const { context, reserveStock } = await startServerWithProduct();
    context.setNow('2027-01-08T15:00:00.000Z');

    expect((await reserveStock()).body.expiresAt).toBe('2027-01-08T15:30:00.000Z');
  });

  it('stops the app from selling the last unit', async () => {
    const { context, createCustomerClient, reserveStock } = await startServerWithProduct({
      stock: 1,
    });
    const client = createCustomerClient(createCustomer(context));
    await client.post('/basket/lines').send({ productId: 'geode', qty: 1 });

    await reserveStock();

    expect((await client.post('/checkout')).body.code).toBe('INSUFFICIENT_STOCK');
  });

  it('is refused while an app order reserves the last unit', async () => {
    const { context, product, reserveStock } = await startServerWithProduct({ stock: 1 });
    createOrder(context, createCustomer(context), product);

    expect((await reserveStock()).body).toEqual({
      code: 'INSUFFICIENT_STOCK',
      message: 'body.qty = 1: Product "geode" has an available stock of 0',
    });
  });

  it('admits one of 20 simultaneous requests for the last unit', async () => {
    const { reserveStock } = await startServerWithProduct({ stock: 1 });

    const responses = await Promise.all(Array.from({ length: 20 }, () => reserveStock()));

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  it('reserves once when its id is repeated', async () => {
    const { reserveStock, fetchProduct } = await startServerWithProduct({ stock: 5 });

    await reserveStock({ id: 'cart-1', qty: 2 });
    await reserveStock({ id: 'cart-1', qty: 2 });

    expect((await fetchProduct()).stock).toBe(3);
  });

  it('keeps its units when an increase is refused', async () => {
    const { reserveStock, fetchProduct } = await startServerWithProduct({ stock: 5 });
    await reserveStock({ id: 'cart-1', qty: 2 });

    await reserveStock({ id: 'cart-1', qty: 6 }).expect(409);

    expect((await fetchProduct()).stock).toBe(3);
  });

  it('becomes a sale when stock.adjusted names it', async () => {
    const { reserveStock, deliverEvents, fetchProduct } = await startServerWithProduct({
      stock: 5,
    });
    const { id: reservationId } = (await reserveStock({ qty: 2 })).body;

    await deliverEvents(buildStockEvent({ stockDelta: -2, reservationId }));

    expect((await fetchProduct()).stock).toBe(3);
  });

  it('returns its units to sale when it is deleted', async () => {
    const { reserveStock, websiteClient, fetchProduct } = await startServerWithProduct({
      stock: 1,
    });
    await reserveStock({ id: 'cart-1' }).expect(200);

    await websiteClient.delete('/website/reservations/cart-1');

    expect((await fetchProduct()).stock).toBe(1);
  });

  it('gives way to another once it has expired', async () => {
    const { context, reserveStock } = await startServerWithProduct({ stock: 1 });
    const { expiresAt } = (await reserveStock()).body;

    context.setNow(expiresAt);

    expect((await reserveStock()).status).toBe(200);
  });

  it('is refused during early access', async () => {
    const { context, reserveStock } = await startServerWithProduct();
    const productId = createEarlyAccessProduct(context).id;

    expect((await reserveStock({ productId })).body.code).toBe('PRODUCT_NOT_PUBLIC');
  });

  it('is refused for an unpublished product', async () => {
    const { reserveStock } = await startServerWithProduct({ isPublished: false });

    expect((await reserveStock()).body.code).toBe('PRODUCT_NOT_PUBLIC');
  });

  it('names an unknown productId', async () => {
    const { reserveStock } = await startServerWithProduct();

    const response = await reserveStock({ productId: 'missing' });

    expect(response.body.message).toBe('body.productId = "missing": Unknown product');
  });

  it('cannot be created or deleted without the API key', async () => {
    const { guestClient, reserveStock } = await startServerWithProduct();

    expect((await reserveStock({}, guestClient)).status).toBe(401);
    expect((await guestClient.delete('/website/reservations/cart-1')).status).toBe(401);
  });
});
