import { describe, expect, it } from 'vitest';
import { cancelLiveReservation } from '../../src/services/live/liveReservationStaff.service.ts';
import { applyOrderEvent } from '../../src/services/orders/orderEvent.service.ts';
import { getAvailableStock } from '../../src/services/stock/stock.service.ts';
import { createWebsiteReservation } from '../../src/services/website/websiteReservation.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { createEndedLiveSession } from '../support/liveSessionFactory.ts';
import { createOrder } from '../support/orderFactory.ts';
import { createPrize } from '../support/prizeFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { createTestContext } from '../support/testServer.ts';
import { startWithLiveReservation } from './support/liveReservation.ts';
import { startWithPendingOrder } from './support/pendingOrder.ts';
import { startShopServer } from './support/shopServer.ts';
import { advanceTime, getTimeAfter } from './support/shopState.ts';

describe('recording a live reservation', () => {
  it.each([
    [
      'Claimed by Rowan.',
      (context, product, { id }) => createLiveReservation(context, product, { customerId: id }),
    ],
    [
      'Claimed by @luna.',
      (context, product) => createLiveReservation(context, product, { chatHandle: 'luna' }),
    ],
    [
      'Being paid for by Rowan.',
      (context, product, customer) => createOrder(context, customer, product),
    ],
    [
      'Held as a gift for Rowan.',
      (context, product, customer) => createPrize(context, customer, product),
    ],
    [
      'Being paid for on the website.',
      (context, { id }) => createWebsiteReservation(context, { productId: id, qty: 1 }),
    ],
    [
      'Sold to Rowan (order FS-10001).',
      (context, product, customer) =>
        applyOrderEvent(context, createOrder(context, customer, product).id, 'paid'),
    ],
  ])('refuses a taken unit with "%s"', (expectedOwner, takeUnit) => {
    const context = createTestContext();
    const product = createProduct(context, { title: 'Geode', stock: 1 });
    takeUnit(context, product, createCustomer(context, { displayName: 'Rowan' }));

    expect(() => createLiveReservation(context, product, { chatHandle: 'second' })).toThrow(
      `Geode is taken. ${expectedOwner}`,
    );
  });

  it('takes a unit from an overdue order without waiting for the job', async () => {
    const { context, product } = await startWithPendingOrder();
    context.setNow(getTimeAfter(context, { minutes: 30 }));

    expect(createLiveReservation(context, product, { chatHandle: 'luna' }).status).toBe('active');
  });

  it('creates a product from a title, which only its customer can buy', async () => {
    const { context, customer } = await startShopServer();

    createLiveReservation(
      context,
      { title: 'Lot 12' },
      { customerId: customer.id, unitPriceMinor: 1800 },
    );

    expect((await customer.getBody('/products')).items).toEqual([]);
    const order = await customer.getOrder(await customer.placeOrder());
    expect(order).toMatchObject({ lines: [{ title: 'Lot 12' }], totalMinor: 1800 });
  });

  it.each([
    [{ customerId: 'unknown' }, 'could not find that customer'],
    [{ chatHandle: 'luna', liveSessionId: 'unknown' }, 'could not find that live sale'],
    [{ chatHandle: 'luna', liveSessionId: 'cancelled' }, 'was cancelled'],
    [{ chatHandle: ' @ ' }, 'Enter a chat handle'],
    [{}, 'Choose a customer'],
  ])('refuses %j', (input, expectedMessage) => {
    const context = createTestContext();
    createEndedLiveSession(context, { id: 'cancelled', status: 'cancelled' });

    expect(() => createLiveReservation(context, createProduct(context), input)).toThrow(
      expectedMessage,
    );
  });
});

describe('cancelling a live reservation', () => {
  it('removes its line and returns its unit to sale', async () => {
    const { context, customer, product, reservation } = await startWithLiveReservation();

    cancelLiveReservation(context, reservation.id);

    expect((await customer.getBasket()).lines).toEqual([]);
    expect(getAvailableStock(context, product.id)).toBe(1);
  });

  it('tells the customer', async () => {
    const { context, customer, reservation } = await startWithLiveReservation();
    advanceTime(context, { minutes: 1 });

    cancelLiveReservation(context, reservation.id);

    const [notification] = (await customer.getBody('/me/notifications')).items;
    expect(notification.body).toContain('undone your claim on Fluorite cube');
  });

  it('is refused during the customer’s checkout', async () => {
    const { context, customer, reservation } = await startWithLiveReservation();
    await customer.placeOrder();

    expect(() => cancelLiveReservation(context, reservation.id)).toThrow('checking out');
  });

  it('is refused after payment', async () => {
    const { context, customer, reservation } = await startWithLiveReservation();
    applyOrderEvent(context, await customer.placeOrder(), 'paid');

    expect(() => cancelLiveReservation(context, reservation.id)).toThrow('already purchased');
  });
});
