import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { getAvailableStock, recordStockMovement, runWithStockAlerts } from './stock.service.ts';
import { releaseWebsiteReservation } from '../website/websiteReservation.service.ts';

interface StockAdjustment {
  productId: string;
  stockDelta: number;
  type: 'websiteAdjustment' | 'staffAdjustment';
  /** The website reservation that this sale completes. A `stockDelta` of 0 only releases it. */
  reservationId?: string | null;
}

function assertUnitsRemovable(context: AppContext, productId: string, removedQty: number): void {
  const availableQty = getAvailableStock(context, productId);
  if (removedQty > availableQty) {
    const message = `You can take off ${availableQty} at most. The rest is sold or held for customers.`;
    throw new ApiError(409, 'INSUFFICIENT_STOCK', message);
  }
}

/**
 * Changes stock by a delta, so a stale caller cannot undo a sale. Staff cannot remove reserved
 * units. The website reports what has already happened, so its adjustments are never refused.
 */
export function adjustStock(context: AppContext, adjustment: StockAdjustment): void {
  const { productId, stockDelta, type, reservationId } = adjustment;
  runTransaction(context.database, () => {
    if (type === 'staffAdjustment') assertUnitsRemovable(context, productId, -stockDelta);
    runWithStockAlerts(context, [productId], () =>
      recordStockMovement(context, { productId, stockDelta, type }),
    );
    if (reservationId) releaseWebsiteReservation(context, reservationId, productId);
  });
}
