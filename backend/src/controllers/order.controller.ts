import { startCheckout } from '../services/basket/checkout.service.ts';
import { getCustomerOrder, listOrders } from '../services/orders/order.service.ts';
import type { IdParams, Page } from '../validators/common.validator.ts';
import type { PageQuery } from '../validators/cursor.validator.ts';
import type { Checkout, CheckoutRequest, Order } from '../validators/order.validator.ts';
import type { CustomerRequest } from './request.ts';

export function handleStartCheckout({
  context,
  customerId,
  body,
}: CustomerRequest<{ body: CheckoutRequest }>): Checkout {
  return startCheckout(context, customerId, body);
}

export function handleListOrders({
  context,
  customerId,
  query,
}: CustomerRequest<{ query: PageQuery }>): Page<Order> {
  return listOrders(context, customerId, query.cursor);
}

export function handleGetOrder({
  context,
  customerId,
  params,
}: CustomerRequest<{ params: IdParams }>): Order {
  return getCustomerOrder(context, customerId, params.id);
}
