import { addBasketLine } from '../../src/services/basket/basketUpdate.service.ts';
import { startCheckout } from '../../src/services/basket/checkout.service.ts';
import { requireOrder } from '../../src/services/orders/order.service.ts';
import { appendPointsEntry } from '../../src/services/basket/points.service.ts';

/** Adds `product` to the customer's basket, checks out and returns the pending order's row. */
export function createOrder(context, customer, product, qty = 1) {
  addBasketLine(context, customer.id, { productId: product.id, qty });
  return requireOrder(context, startCheckout(context, customer.id).orderId);
}

export function adjustPoints(context, customer, pointsDelta, reason = 'Test adjustment') {
  const kind = 'websiteAdjustment';
  appendPointsEntry(context, { customerId: customer.id, kind, pointsDelta, reason });
}
