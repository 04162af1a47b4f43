import { eq, sum } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import type { OrderRow } from '../../models/order.model.ts';
import { pointsEntries } from '../../models/pointsEntry.model.ts';
import { stockMovements } from '../../models/stock.model.ts';
import { clearOrderFlag } from './orderFlag.service.ts';
import { appendPointsEntry } from '../basket/points.service.ts';
import { restoreOrderPrizes } from '../prizes/prize.service.ts';
import { recordStockMovement, runWithStockAlerts } from '../stock/stock.service.ts';

// A flagged order may have taken less than it lists, so a refund reverses its ledger entries.

function refundPoints(context: AppContext, { id: orderId, customerId, number }: OrderRow): void {
  const ledger = context.database
    .select({ pointsDelta: sum(pointsEntries.pointsDelta).mapWith(Number) })
    .from(pointsEntries)
    .where(eq(pointsEntries.orderId, orderId))
    .get();
  if (!customerId || !ledger?.pointsDelta) return;
  appendPointsEntry(context, {
    customerId,
    kind: 'refund',
    pointsDelta: -ledger.pointsDelta,
    reason: `Returned from order ${number}`,
    orderId,
  });
}

/** Returns the points and prizes of a paid order. */
export function refundOrder(context: AppContext, order: OrderRow): void {
  refundPoints(context, order);
  restoreOrderPrizes(context, order.id);
  if (order.flaggedAt) clearOrderFlag(context, order.id, 'Cancelled on the website.');
}

/** Also puts the order's units back on sale, except those that its restored prizes reserve. */
export function restockAndRefundOrder(context: AppContext, order: OrderRow): void {
  const orderId = order.id;
  const hasOrder = eq(stockMovements.orderId, orderId);
  const sales = context.database.select().from(stockMovements).where(hasOrder).all();
  const productIds = sales.map((sale) => sale.productId);
  runWithStockAlerts(context, productIds, () => {
    for (const { productId, stockDelta } of sales) {
      recordStockMovement(context, {
        productId,
        type: 'cancellation',
        stockDelta: -stockDelta,
        orderId,
      });
    }
    refundOrder(context, order);
  });
}
