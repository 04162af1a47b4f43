import { addBasketLine } from '../../src/services/basketUpdate.service.ts';
import { startCheckout } from '../../src/services/checkout.service.ts';
import { requireOrder } from '../../src/services/order.service.ts';
import { appendPointsEntry } from '../../src/services/points.service.ts';

/** Adds `product` to the customer's basket, checks out and returns the pending order's row. */
export function createOrder(context, customer, product, qty = 1) {
  addBasketLine(context, customer.id, { productId: product.id, qty });
  return requireOrder(context, startCheckout(context, customer.id).orderId);
}

export function adjustPoints(context, customer, pointsDelta, reason = 'Test adjustment') {
  const kind = 'websiteAdjustment';
  appendPointsEntry(context, { customerId: customer.id, kind, pointsDelta, reason });
}
