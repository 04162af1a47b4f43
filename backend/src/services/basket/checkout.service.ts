import { and, eq, gt } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { customers, type CustomerRow } from '../../models/customer.model.ts';
import { orders } from '../../models/order.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { formatPrice } from '../../utils/money.ts';
import type { Basket } from '../../validators/basket.validator.ts';
import type { Checkout, CheckoutRequest, Order } from '../../validators/order.validator.ts';
import { getBasket } from './basket.service.ts';
import { updateBasketLine } from './basketStorage.service.ts';
import { findPendingOrder, serializeOrder } from '../orders/order.service.ts';
import { createPendingOrder, type CreatedOrder } from '../orders/orderCreation.service.ts';
import { applyOrderEvent } from '../orders/orderEvent.service.ts';
import { releaseExpiredReservations } from '../stock/reservationRelease.service.ts';

interface PayableCheckout {
  order: Order;
  customer: Pick<CustomerRow, 'id' | 'email' | 'displayName'>;
}

/** Clears the basket's price-change notices, and returns whether it had any. */
function acceptCurrentPrices(context: AppContext, customerId: string, basket: Basket): boolean {
  const repricedLines = basket.lines.filter((line) => line.previousUnitPriceMinor !== null);
  for (const line of repricedLines) updateBasketLine(context, customerId, line);
  return repricedLines.length > 0;
}

function resumeOrCreateOrder(
  context: AppContext,
  customerId: string,
  basket: Basket,
): CreatedOrder {
  const pendingOrder = basket.pendingOrder && findPendingOrder(context, customerId);
  if (pendingOrder && basket.pendingOrder?.matchesBasket) return pendingOrder;
  if (pendingOrder) applyOrderEvent(context, pendingOrder.id, 'replaced');
  return createPendingOrder(context, customerId, basket);
}

/**
 * Creates the basket's pending order, or returns it if the basket is unchanged.
 * `priceChecksum` proves which prices the customer saw. Without it, a price change is refused once,
 * with a message that states the new total.
 */
export function startCheckout(
  context: AppContext,
  customerId: string,
  { priceChecksum }: CheckoutRequest = {},
): Checkout {
  // A refusal is returned and thrown later, so that the expiries and accepted prices commit.
  const result = runTransaction(context.database, () => {
    releaseExpiredReservations(context);
    const basket = getBasket(context, customerId);
    const { checkoutBlocker, totalMinor } = basket;
    if (checkoutBlocker) return new ApiError(409, checkoutBlocker.code, checkoutBlocker.message);

    const hasNewPrices = acceptCurrentPrices(context, customerId, basket);
    if (priceChecksum ? priceChecksum !== basket.priceChecksum : hasNewPrices) {
      const message = `Your basket has changed and now comes to ${formatPrice(totalMinor)}. Please check it first.`;
      return new ApiError(409, 'BASKET_CHANGED', message);
    }
    return resumeOrCreateOrder(context, customerId, basket);
  });
  if (result instanceof ApiError) throw result;
  const checkoutUrl = `${context.environment.WEBSITE_URL}/checkout/${result.checkoutToken}`;
  return { orderId: result.id, checkoutUrl };
}

/** Returns null unless the token's order is pending, so the website charges only for reserved stock. */
export function findCheckoutByToken(context: AppContext, token: string): PayableCheckout | null {
  const { id, email, displayName } = customers;
  const now = context.getNow().toISOString();
  const row = context.database
    .select({ order: orders, customer: { id, email, displayName } })
    .from(orders)
    .innerJoin(customers, eq(customers.id, orders.customerId))
    .where(and(eq(orders.checkoutToken, token), gt(orders.expiresAt, now)))
    .get();
  return row ? { order: serializeOrder(context, row.order), customer: row.customer } : null;
}
