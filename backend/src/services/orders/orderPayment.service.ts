import { eq } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import {
  orders,
  type OrderFlag,
  type OrderLineRow,
  type OrderRow,
} from '../../models/order.model.ts';
import { getSpendablePoints, isOrdinaryLine, sumProductQty } from '../../utils/basketRules.ts';
import { capPointsToRedeem, subtractFromBasket } from '../basket/basketStorage.service.ts';
import { requireCustomer } from '../account/customerLookup.service.ts';
import { closeLiveReservation } from '../live/liveReservation.service.ts';
import { listOrderLines } from './order.service.ts';
import { appendPointsEntry } from '../basket/points.service.ts';
import { closePrize, findPrize, isPrizeRedeemable } from '../prizes/prize.service.ts';
import { countAvailableUnits, getStockLevel, recordStockMovement } from '../stock/stock.service.ts';
import {
  getOrderReservedQty,
  linkLineToOrder,
  releaseOrderStock,
} from '../stock/stockReservation.service.ts';

export function flagOrder(context: AppContext, orderId: string, flags: OrderFlag[]): void {
  const flaggedAt = context.getNow().toISOString();
  context.database.update(orders).set({ flags, flaggedAt }).where(eq(orders.id, orderId)).run();
}

/** Does nothing for the order of a deleted customer. */
export function debitOrderPoints(context: AppContext, order: OrderRow, pointCount: number): void {
  if (!order.customerId) return;
  appendPointsEntry(context, {
    customerId: order.customerId,
    kind: 'redemption',
    pointsDelta: -pointCount,
    reason: `Spent on order ${order.number}`,
    orderId: order.id,
  });
}

/**
 * Closes the line's live reservation or prize, which passes its units to the order. Returns false
 * for a prize that has since been used, substituted or has expired.
 */
function redeemLine(context: AppContext, line: OrderLineRow): boolean {
  const { orderId, productId, prizeId, liveReservationId } = line;
  if (liveReservationId) {
    linkLineToOrder(context, line, orderId);
    closeLiveReservation(context, liveReservationId, 'purchased');
  }
  if (prizeId) {
    const prize = findPrize(context, prizeId);
    if (!prize || !isPrizeRedeemable(prize) || prize.productId !== productId) return false;
    linkLineToOrder(context, line, orderId);
    closePrize(context, prize, { status: 'redeemed', orderId });
  }
  return true;
}

/** Sells the order's reserved units, then available ones. It never takes another owner's units. */
function sellStock(context: AppContext, orderId: string, lines: OrderLineRow[]): OrderFlag[] {
  const flags: OrderFlag[] = [];
  for (const productId of new Set(lines.map((line) => line.productId))) {
    const level = getStockLevel(context, productId);
    const orderedQty = sumProductQty(lines, productId);
    const usableQty = getOrderReservedQty(context, orderId, productId) + countAvailableUnits(level);
    const soldQty = Math.max(0, Math.min(orderedQty, usableQty, level.stockOnHand));
    recordStockMovement(context, { productId, type: 'sale', stockDelta: -soldQty, orderId });
    const missingQty = orderedQty - soldQty;
    if (missingQty > 0) flags.push({ reason: 'missingStock', productId, qty: missingQty });
  }
  releaseOrderStock(context, orderId);
  return flags;
}

/** A pending order has reserved its points. An abandoned one gets only what is still spendable. */
function spendPoints(context: AppContext, order: OrderRow): OrderFlag[] {
  const { customerId, state, pointsRedeemed } = order;
  const pointsBalance = customerId ? requireCustomer(context, customerId).pointsBalance : 0;
  const usablePoints = state === 'pending' ? pointsRedeemed : getSpendablePoints(pointsBalance);
  debitOrderPoints(context, order, Math.min(pointsRedeemed, usablePoints));
  const pointCount = pointsRedeemed - usablePoints;
  return pointCount > 0 ? [{ reason: 'missingPoints', pointCount }] : [];
}

function removeOrderedLines(context: AppContext, customerId: string, lines: OrderLineRow[]): void {
  for (const line of lines.filter(isOrdinaryLine)) subtractFromBasket(context, customerId, line);
  capPointsToRedeem(context, customerId, 0);
}

/** Takes the stock, points and prizes of an order that was just paid, and flags any that have gone. */
export function settleOrder(context: AppContext, order: OrderRow): void {
  const redeemedLines: OrderLineRow[] = [];
  const flags: OrderFlag[] = [];
  for (const line of listOrderLines(context, order.id)) {
    if (redeemLine(context, line)) redeemedLines.push(line);
    else flags.push({ reason: 'missingPrize', productId: line.productId, qty: line.qty });
  }
  flags.push(...sellStock(context, order.id, redeemedLines), ...spendPoints(context, order));
  if (order.customerId) removeOrderedLines(context, order.customerId, redeemedLines);
  if (flags.length > 0) flagOrder(context, order.id, flags);
}
