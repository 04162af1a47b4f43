import { describe, expect, it } from 'vitest';
import { getAvailableStock } from '../../src/services/stock/stock.service.ts';
import { adjustStock } from '../../src/services/stock/stockAdjustment.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { createOrder } from '../support/orderFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { listAuditDescriptions, startAdminServer } from './support/adminServer.ts';
import { createFlaggedOrder } from './support/flaggedOrderFactory.ts';

/** Rowan has the flagged order, and Morgan an ordinary one. */
async function openFlaggedOrder() {
  const { context, browser } = await startAdminServer();
  createOrder(context, createCustomer(context, { displayName: 'Morgan' }), createProduct(context));
  const product = createProduct(context, { title: 'Azurite rosette', stock: 1 });
  const order = createFlaggedOrder(
    context,
    createCustomer(context, { displayName: 'Rowan' }),
    product,
  );
  const orderPage = await browser.open(`/admin/orders/${order.id}`);
  return { context, browser, product, order, orderPage };
}

describe('the order list', () => {
  it('finds an order by its number', async () => {
    const { browser, order } = await openFlaggedOrder();

    const page = await browser.open(`/admin/orders?search=${order.number}`);

    expect(page.getRows('Orders')).toEqual([expect.stringContaining('Rowan')]);
  });

  it('filters to flagged orders', async () => {
    const { browser } = await openFlaggedOrder();

    const page = await (await browser.open('/admin/orders')).followLink('Flagged');

    expect(page.getRows('Orders')).toEqual([expect.stringContaining('Rowan')]);
  });
});

describe('a flagged order', () => {
  it('says what is wrong', async () => {
    const { orderPage } = await openFlaggedOrder();

    expect(orderPage.getRows('Problems')).toEqual([
      '1 × Azurite rosette had gone by the time the payment arrived.',
    ]);
  });

  it('requires a choice between collecting and dismissing', async () => {
    const { orderPage } = await openFlaggedOrder();

    const page = await orderPage.submit('Resolve order', { note: 'Refunded' });

    const actions = page.$('[name=action]').toArray();
    expect(actions.map(({ attribs }) => attribs.value)).toEqual(['collect', 'dismiss']);
    expect(page.getFieldError('action')).toBe('Choose one of the options');
  });

  it('is dismissed with a note', async () => {
    const { context, order, orderPage } = await openFlaggedOrder();

    const page = await orderPage.submit('Resolve order', { action: 'dismiss', note: 'Refunded' });

    expect(page.getRows('Problems')).toEqual([]);
    expect(listAuditDescriptions(context, 'order')).toEqual([
      `Resolved order ${order.number} by clearing the flag: Refunded`,
    ]);
  });

  it('takes a restocked product', async () => {
    const { context, product, orderPage } = await openFlaggedOrder();
    adjustStock(context, { productId: product.id, stockDelta: 3, type: 'staffAdjustment' });

    await orderPage.submit('Resolve order', { action: 'collect', note: 'Found another' });

    expect(getAvailableStock(context, product.id)).toBe(2);
  });

  it('keeps the note when the product is still missing', async () => {
    const { orderPage } = await openFlaggedOrder();

    const page = await orderPage.submit('Resolve order', { action: 'collect', note: 'Found one' });

    expect(page.message).toContain('Restock it first');
    expect(page.getFieldValue('note')).toBe('Found one');
  });

  it('says that a colleague has already resolved it', async () => {
    const { orderPage } = await openFlaggedOrder();
    await orderPage.submit('Resolve order', { action: 'dismiss', note: 'Refunded' });

    const page = await orderPage.submit('Resolve order', { action: 'dismiss', note: 'Replaced' });

    expect(page.message).toBe('This order has nothing left to resolve.');
  });
});
