import type { AppContext } from '../../config/context.ts';
import { sumProductQty } from '../../utils/basketRules.ts';
import { MAX_LINE_QTY } from '../../validators/basket.validator.ts';
import { countAvailableUnits, type StockLevel } from '../stock/stock.service.ts';
import { getOrderReservedQty, listProductReservations } from '../stock/stockReservation.service.ts';

interface ProductStock extends StockLevel {
  productId: string;
}

/** Returns the most units an ordinary line may have. The customer's own pending order takes none. */
export function getPurchasableQty(
  context: AppContext,
  { productId, stockOnHand, reservedStock }: ProductStock,
  ownOrderId?: string,
): number {
  const ownQty = ownOrderId ? getOrderReservedQty(context, ownOrderId, productId) : 0;
  const availableQty = countAvailableUnits({ stockOnHand, reservedStock: reservedStock - ownQty });
  return Math.min(availableQty, MAX_LINE_QTY);
}

/**
 * Returns whether `reservedQty` units that a customer has reserved are still on hand. They can be
 * missing only if the website sold without reserving; what remains goes to the first checkouts.
 */
export function areReservedUnitsOnHand(
  context: AppContext,
  { productId, stockOnHand, reservedStock }: ProductStock,
  reservedQty: number,
  ownOrderId?: string,
): boolean {
  if (stockOnHand >= reservedStock) return true;
  const otherCheckouts = listProductReservations(context, productId).filter(
    ({ ownerType, pendingOrderId }) =>
      ownerType === 'website' || (pendingOrderId !== null && pendingOrderId !== ownOrderId),
  );
  return reservedQty <= stockOnHand - sumProductQty(otherCheckouts, productId);
}
