import { describe, expect, it } from 'vitest';
import { applyOrderEvent } from '../../src/services/orders/orderEvent.service.ts';
import { importOrder } from '../../src/services/orders/orderImport.service.ts';
import { startWithPendingOrder } from './support/pendingOrder.ts';
import { startShopServer } from './support/shopServer.ts';

function importWebsiteOrder(context, customer, overrides = {}) {
  importOrder(context, {
    id: 'web-1',
    customerId: customer.id,
    number: 'W-1001',
    placedAt: '2026-06-01T10:00:00.000Z',
    totalMinor: 2500,
    status: 'paid',
    ...overrides,
  });
}

describe('an imported order', () => {
  it('is listed by the date it was placed', async () => {
    const { context, customer, orderId } = await startWithPendingOrder();

    importWebsiteOrder(context, customer);

    expect((await customer.getBody('/orders')).items).toMatchObject([
      { id: orderId },
      { number: 'W-1001', origin: 'website', status: 'paid', totalMinor: 2500, lines: [] },
    ]);
  });

  it.each([
    ['paid', 'shipped'],
    ['shipped', 'paid'],
    ['shipped', 'pending'],
  ])('is shipped after imports as %s and then %s', async (firstStatus, secondStatus) => {
    const { context, customer } = await startShopServer();

    importWebsiteOrder(context, customer, { status: firstStatus });
    importWebsiteOrder(context, customer, { status: secondStatus });

    expect((await customer.getBody('/orders')).items).toMatchObject([{ status: 'shipped' }]);
  });

  it('leaves the basket and its pending order alone when it is paid', async () => {
    const { context, customer } = await startWithPendingOrder();
    const basket = await customer.getBasket();
    importWebsiteOrder(context, customer, { status: 'pending' });

    applyOrderEvent(context, 'web-1', 'paid');

    expect(await customer.getBasket()).toEqual(basket);
  });

  it('cannot reuse the id of another customer’s order', async () => {
    const { context, customer, createOtherCustomer } = await startShopServer();
    importWebsiteOrder(context, customer);

    expect(() => importWebsiteOrder(context, createOtherCustomer())).toThrow('does not belong');
  });

  it('is paged with the others', async () => {
    const { context, customer } = await startShopServer();
    for (let index = 0; index < 21; index++)
      importWebsiteOrder(context, customer, { id: `web-${index}` });

    const { nextCursor } = await customer.getBody('/orders');

    expect(await customer.getBody(`/orders?cursor=${nextCursor}`)).toMatchObject({
      items: [{ id: 'web-0' }],
      nextCursor: null,
    });
  });
});
