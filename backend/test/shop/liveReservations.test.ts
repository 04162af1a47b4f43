import { describe, expect, it } from 'vitest';
import { requireLiveReservation } from '../../src/services/live/liveReservation.service.ts';
import { applyOrderEvent } from '../../src/services/orders/orderEvent.service.ts';
import { getAvailableStock, getStockLevel } from '../../src/services/stock/stock.service.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { createEndedLiveSession } from '../support/liveSessionFactory.ts';
import { createOrder } from '../support/orderFactory.ts';
import { createPrize } from '../support/prizeFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { startWithLiveReservation } from './support/liveReservation.ts';
import { startShopServer } from './support/shopServer.ts';
import { adjustWebsiteStock, advanceTime } from './support/shopState.ts';

describe('a live reservation', () => {
  it('is a basket line at the price called on air, with its deadline', async () => {
    const { line } = await startWithLiveReservation();

    expect(line).toMatchObject({
      source: 'live',
      unitPriceMinor: 4200,
      previousUnitPriceMinor: null,
      isSoldOut: false,
      expiresAt: '2027-01-09T12:00:00.000Z',
    });
  });

  it('replaces an ordinary line for the last unit of a product that is not unique', async () => {
    const { context, customer } = await startShopServer();
    const product = createProduct(context, { stock: 1, isOneOfAKind: false });
    await customer.addLine(product);

    createLiveReservation(context, product, { customerId: customer.id });

    expect(await customer.getBasket()).toMatchObject({
      lines: [{ source: 'live' }],
      checkoutBlocker: null,
    });
  });

  it('notifies the customer', async () => {
    const { customer, reservation } = await startWithLiveReservation();

    expect((await customer.getBody('/me/notifications')).items).toMatchObject([
      {
        targetId: reservation.id,
        title: 'You claimed Fluorite cube',
        body: 'It’s in your basket at £42.00. Check out by 12 pm on Saturday 9 January.',
      },
    ]);
  });

  it('keeps its unit from other customers', async () => {
    const { createOtherCustomer, product } = await startWithLiveReservation();

    expect((await createOtherCustomer().addLine(product)).body.message).toBe(
      'This piece has sold out.',
    );
  });

  it('tells its owner that the last unit is already theirs', async () => {
    const { customer, product } = await startWithLiveReservation();

    expect((await customer.addLine(product)).body.message).toContain('already in your basket');
  });

  it('has a fixed quantity', async () => {
    const { customer, line } = await startWithLiveReservation();

    expect((await customer.setLineQty(line, 2)).body.code).toBe('QTY_FIXED');
  });

  it('returns its unit to sale when the customer removes it', async () => {
    const { context, customer, product, line } = await startWithLiveReservation();

    await customer.removeLine(line);

    expect(getAvailableStock(context, product.id)).toBe(1);
  });

  it('replaces the customer’s ordinary line for a one-of-a-kind product', async () => {
    const { context, customer } = await startShopServer();
    const product = createProduct(context, { stock: 1 });
    await customer.addLine(product);

    createLiveReservation(context, product, { customerId: customer.id });

    expect((await customer.getBasket()).lines).toMatchObject([{ source: 'live' }]);
  });

  it('is listed with the others of its session, earliest deadline first', async () => {
    const { context, customer } = await startWithLiveReservation();
    advanceTime(context, { hours: 1 });
    const liveSessionId = createEndedLiveSession(context, { title: 'Late show' }).id;
    const product = createProduct(context, { priceMinor: 300 });
    createLiveReservation(context, product, { customerId: customer.id, liveSessionId, qty: 2 });
    createLiveReservation(context, product, { customerId: customer.id, liveSessionId });
    await customer.addLine(product);

    expect((await customer.getBody('/live/baskets')).items).toMatchObject([
      { subtotalMinor: 4200, expiresAt: '2027-01-09T12:00:00.000Z' },
      { title: 'Late show', subtotalMinor: 900, lines: [{ qty: 2 }, { qty: 1 }] },
    ]);
  });
});

describe('checking out a live reservation', () => {
  it('sells it together with an ordinary line and a prize of the same product', async () => {
    const { context, customer } = await startShopServer();
    const product = createProduct(context, { stock: 3, priceMinor: 500 });
    createLiveReservation(context, product, { customerId: customer.id, unitPriceMinor: 400 });
    await customer.addPrize(createPrize(context, customer, product));
    const order = createOrder(context, customer, product);

    applyOrderEvent(context, order.id, 'paid');

    expect(await customer.getOrder(order.id)).toMatchObject({
      totalMinor: 900,
      isUnderReview: false,
    });
    expect(getStockLevel(context, product.id)).toEqual({ stockOnHand: 0, reservedStock: 0 });
  });

  it('marks it purchased on payment', async () => {
    const { context, customer, reservation } = await startWithLiveReservation();

    applyOrderEvent(context, await customer.placeOrder(), 'paid');

    expect(requireLiveReservation(context, reservation.id).status).toBe('purchased');
  });

  it.each(['expired', 'cancelled'])('keeps it when the order is %s', async (event) => {
    const { context, customer, product, line } = await startWithLiveReservation();

    applyOrderEvent(context, await customer.placeOrder(), event);

    expect((await customer.getBasket()).lines).toEqual([line]);
    expect(getAvailableStock(context, product.id)).toBe(0);
  });

  it('postpones its expiry until the order ends', async () => {
    const { context, customer, line } = await startWithLiveReservation();
    advanceTime(context, { hours: 23, minutes: 59 });
    await customer.placeOrder();

    advanceTime(context, { minutes: 29 });
    expect((await customer.getBasket()).lines).toEqual([line]);
    advanceTime(context, { minutes: 1 });
    expect((await customer.getBasket()).lines).toEqual([]);
  });

  it('keeps the unit of a removed line until the order ends', async () => {
    const { context, customer, product, line } = await startWithLiveReservation();
    await customer.placeOrder();

    await customer.removeLine(line);
    expect(getAvailableStock(context, product.id)).toBe(0);
    advanceTime(context, { minutes: 30 });
    expect(getAvailableStock(context, product.id)).toBe(1);
  });

  it('admits only the first of two when the website has sold one of their units', async () => {
    const { context, customer, createOtherCustomer } = await startShopServer();
    const otherCustomer = createOtherCustomer();
    const product = createProduct(context, { stock: 2 });
    createLiveReservation(context, product, { customerId: customer.id });
    createLiveReservation(context, product, { customerId: otherCustomer.id });
    adjustWebsiteStock(context, product, -1);

    expect((await otherCustomer.startCheckout()).status).toBe(200);
    expect((await customer.startCheckout()).status).toBe(409);
  });
});
