import fc from 'fast-check';
import { expect, it } from 'vitest';
import { customers } from '../../src/models/customer.model.ts';
import { deferredWebhookEvents } from '../../src/models/webhook.model.ts';
import { listOrders } from '../../src/services/orders/order.service.ts';
import { requireProduct } from '../../src/services/products/product.service.ts';
import { receiveWebhook } from '../../src/services/website/webhook.service.ts';
import { createTestContext } from '../support/testServer.ts';
import {
  buildCustomerEvent,
  buildDeletionEvent,
  buildEvent,
  buildOrderImportEvent,
  buildPointsEvent,
  buildProductEvent,
  buildStockEvent,
} from './support/eventFactory.ts';

/** Oldest first. The index of an event is its webhook id. */
const EVENTS = [
  buildCustomerEvent({ id: 'isla', email: 'shared@example.com', ageMinutes: 14 }),
  buildPointsEvent({ customerId: 'isla', ageMinutes: 13 }),
  buildCustomerEvent({ id: 'wren', ageMinutes: 12 }),
  buildDeletionEvent({ id: 'isla', ageMinutes: 11 }),
  buildCustomerEvent({ id: 'wren', email: 'shared@example.com', ageMinutes: 10 }),
  buildProductEvent({ stock: 5, priceMinor: 2000, ageMinutes: 9 }),
  buildOrderImportEvent({ status: 'pending', ageMinutes: 8 }),
  buildOrderImportEvent({ status: 'paid', ageMinutes: 7 }),
  buildStockEvent({ stockDelta: -2, ageMinutes: 6 }),
  buildPointsEvent({ pointsDelta: 200, ageMinutes: 5 }),
  buildEvent('order.shipped', { orderId: 'order-1' }, 4),
  buildProductEvent({ stock: 5, priceMinor: 2500, ageMinutes: 3 }),
  buildPointsEvent({ pointsDelta: -50, ageMinutes: 2 }),
  buildStockEvent({ stockDelta: 4, ageMinutes: 1 }),
];

it('reaches the same state when every event arrives twice, in any order', () => {
  const deliveries = [...EVENTS.entries(), ...EVENTS.entries()];
  const permutations = fc.shuffledSubarray(deliveries, { minLength: deliveries.length });

  const property = fc.property(permutations, (permutation) => {
    const context = createTestContext();
    for (const [index, event] of permutation) receiveWebhook(context, String(index), event);

    expect({
      customers: context.database.select().from(customers).all(),
      orders: listOrders(context, 'wren').items,
      product: requireProduct(context, 'geode'),
      deferredEvents: context.database.select().from(deferredWebhookEvents).all(),
    }).toMatchObject({
      customers: [{ id: 'wren', email: 'shared@example.com', pointsBalance: 150 }],
      orders: [{ id: 'order-1', status: 'shipped' }],
      product: { priceMinor: 2500, stockOnHand: 7 },
      deferredEvents: [],
    });
  });

  fc.assert(property, { seed: 1, numRuns: 100 });
});
