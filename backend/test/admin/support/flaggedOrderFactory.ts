import { applyOrderEvent } from '../../../src/services/orders/orderEvent.service.ts';
import { adjustStock } from '../../../src/services/stock/stockAdjustment.service.ts';
import { createOrder } from '../../support/orderFactory.ts';

/** Creates an order that is paid after it expired and the website sold all of `product`. */
export function createFlaggedOrder(context, customer, product) {
  const order = createOrder(context, customer, product);
  applyOrderEvent(context, order.id, 'expired');
  const stockDelta = -product.stockOnHand;
  adjustStock(context, { productId: product.id, stockDelta, type: 'websiteAdjustment' });
  applyOrderEvent(context, order.id, 'paid');
  return order;
}
