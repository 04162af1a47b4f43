import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { baskets } from '../../models/basket.model.ts';
import { customers } from '../../models/customer.model.ts';
import {
  findCheckoutBlocker,
  getBasketChecksum,
  getMaxRedeemablePoints,
  getPriceChecksum,
  getSubtotalMinor,
} from '../../utils/basketRules.ts';
import type { Basket } from '../../validators/basket.validator.ts';
import { listBasketLines } from './basketLine.service.ts';
import { rejectUnknownCustomer } from '../account/customerLookup.service.ts';
import { findPendingOrder } from '../orders/order.service.ts';

const getPointsQuery = memoizeByDatabase((database) =>
  database
    .select({ pointsBalance: customers.pointsBalance, requestedPoints: baskets.pointsToRedeem })
    .from(customers)
    .leftJoin(baskets, eq(baskets.customerId, customers.id))
    .where(eq(customers.id, sql.placeholder('customerId')))
    .prepare(),
);

/** Computes the basket from current prices, stock and points. It writes nothing. */
export function getBasket(context: AppContext, customerId: string): Basket {
  const { pointsBalance, requestedPoints } =
    getPointsQuery(context.database).get({ customerId }) ?? rejectUnknownCustomer();
  const pendingOrder = findPendingOrder(context, customerId);
  const lines = listBasketLines(context, customerId, pendingOrder?.id);
  const subtotalMinor = getSubtotalMinor(lines);
  const maxRedeemablePoints = getMaxRedeemablePoints(subtotalMinor, pointsBalance);
  const pointsToRedeem = Math.min(requestedPoints ?? 0, maxRedeemablePoints);
  return {
    id: customerId,
    lines,
    subtotalMinor,
    pointsToRedeem,
    totalMinor: subtotalMinor - pointsToRedeem,
    maxRedeemablePoints,
    pointsBalance,
    pointsBalanceAfterOrder: pointsBalance - pointsToRedeem,
    priceChecksum: getPriceChecksum(lines, pointsToRedeem),
    checkoutBlocker: findCheckoutBlocker(lines),
    pendingOrder: pendingOrder && {
      id: pendingOrder.id,
      number: pendingOrder.number,
      totalMinor: pendingOrder.totalMinor,
      expiresAt: pendingOrder.expiresAt,
      matchesBasket: pendingOrder.basketChecksum === getBasketChecksum(lines, pointsToRedeem),
    },
  };
}
