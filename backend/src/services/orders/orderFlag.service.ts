import { eq } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { orders, type OrderFlag, type OrderRow } from '../../models/order.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import type { FlagResolution } from '../../validators/order.validator.ts';
import { requireOrder } from './order.service.ts';
import { debitOrderPoints } from './orderPayment.service.ts';
import { requireProduct } from '../products/product.service.ts';
import { countAvailableUnits, recordStockMovement } from '../stock/stock.service.ts';

export function clearOrderFlag(context: AppContext, orderId: string, resolutionNote: string): void {
  context.database
    .update(orders)
    .set({ flaggedAt: null, resolutionNote })
    .where(eq(orders.id, orderId))
    .run();
}

function collectShortfall(context: AppContext, order: OrderRow, flag: OrderFlag): void {
  if (flag.reason === 'shippedAfterCancellation') {
    const message = 'This order is cancelled. Correct the stock yourself, then dismiss the flag.';
    throw new ApiError(409, 'ORDER_CANCELLED', message);
  }
  if (flag.reason === 'missingPoints') return debitOrderPoints(context, order, flag.pointCount);

  const { productId, qty } = flag;
  const product = requireProduct(context, productId);
  if (countAvailableUnits(product) < qty) {
    const message = `This order needs ${qty} of ${product.title}. Restock it first.`;
    throw new ApiError(409, 'INSUFFICIENT_STOCK', message);
  }
  recordStockMovement(context, { productId, type: 'sale', stockDelta: -qty, orderId: order.id });
}

export function resolveFlaggedOrder(
  context: AppContext,
  orderId: string,
  { action, note }: FlagResolution,
): void {
  runTransaction(context.database, () => {
    const order = requireOrder(context, orderId);
    if (!order.flaggedAt) {
      throw new ApiError(409, 'ORDER_NOT_FLAGGED', 'This order has nothing left to resolve.');
    }
    if (action === 'collect') order.flags.forEach((flag) => collectShortfall(context, order, flag));
    clearOrderFlag(context, orderId, note);
  });
}
