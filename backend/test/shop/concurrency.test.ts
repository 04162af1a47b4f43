import { describe, expect, it } from 'vitest';
import { getStockLevel } from '../../src/services/stock/stock.service.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { startShopServer } from './support/shopServer.ts';

function getSortedStatuses(responses) {
  return responses.map((response) => response.status).sort();
}

describe('concurrent requests', () => {
  it('sell the last unit to exactly one of 50 customers', async () => {
    const { context, createOtherCustomer } = await startShopServer();
    const product = createProduct(context, { stock: 1 });
    const customers = Array.from({ length: 50 }, () => createOtherCustomer());
    await Promise.all(customers.map((customer) => customer.addLine(product).expect(200)));

    const responses = await Promise.all(customers.map((customer) => customer.startCheckout()));

    expect(getSortedStatuses(responses)).toEqual([200, ...Array(49).fill(409)]);
    expect(getStockLevel(context, product.id)).toEqual({ stockOnHand: 1, reservedStock: 1 });
  });

  it('create one order from repeated taps on Checkout', async () => {
    const { context, customer } = await startShopServer();
    await customer.addLine(createProduct(context));

    const orderIds = await Promise.all(Array.from({ length: 10 }, customer.placeOrder));

    expect(new Set(orderIds).size).toBe(1);
  });

  it('give a code to one of two customers', async () => {
    const { context, customer, createOtherCustomer } = await startShopServer();
    const { code } = createLiveReservation(context, createProduct(context), { chatHandle: 'luna' });

    const responses = await Promise.all([
      customer.redeemCode(code),
      createOtherCustomer().redeemCode(code),
    ]);

    expect(getSortedStatuses(responses)).toEqual([200, 409]);
  });
});
