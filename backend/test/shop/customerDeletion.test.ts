import { describe, expect, it } from 'vitest';
import { customers } from '../../src/models/customer.model.ts';
import { applyOrderEvent } from '../../src/services/orders/orderEvent.service.ts';
import { releaseCustomerReservations } from '../../src/services/stock/reservationRelease.service.ts';
import { getAvailableStock } from '../../src/services/stock/stock.service.ts';
import { createLiveReservation } from '../support/liveReservationFactory.ts';
import { createOrder } from '../support/orderFactory.ts';
import { createPrize } from '../support/prizeFactory.ts';
import { createProduct } from '../support/productFactory.ts';
import { startWithPendingOrder } from './support/pendingOrder.ts';
import { startShopServer } from './support/shopServer.ts';
import { listFlaggedOrders } from './support/shopState.ts';

function deleteOnlyCustomer(context, customer) {
  releaseCustomerReservations(context, customer.id);
  context.database.delete(customers).run();
}

describe('deleting a customer', () => {
  it('returns the units of their order, live reservation and prize to sale', async () => {
    const { context, customer } = await startShopServer({ pointsBalance: 100 });
    const product = createProduct(context, { stock: 3 });
    createLiveReservation(context, product, { customerId: customer.id, chatHandle: 'luna' });
    await customer.addPrize(createPrize(context, customer, product));
    createOrder(context, customer, product);

    deleteOnlyCustomer(context, customer);

    expect(getAvailableStock(context, product.id)).toBe(3);
  });

  it('still records a payment for their order, for staff to review', async () => {
    const { context, customer, orderId } = await startWithPendingOrder();
    deleteOnlyCustomer(context, customer);

    applyOrderEvent(context, orderId, 'paid');

    expect(listFlaggedOrders(context)).toMatchObject([
      { id: orderId, state: 'paid', customerId: null },
    ]);
  });
});
