import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import type { PrizeRow } from '../../models/prize.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { areReservedUnitsOnHand } from '../basket/basketAvailability.service.ts';
import { deleteReservedLine, insertBasketLine } from '../basket/basketStorage.service.ts';
import { queueCustomerNotification } from '../notifications/notification.service.ts';
import {
  assertPrizeRedeemable,
  closePrize,
  findPrize,
  getPrizeOwner,
  rejectUnknownPrize,
  reservePrizeProduct,
} from './prize.service.ts';
import { requireProduct } from '../products/product.service.ts';
import { getStockLevel, recordStockMovement } from '../stock/stock.service.ts';
import {
  assertNotInPendingOrder,
  deleteReservation,
  listReservations,
  releaseStock,
} from '../stock/stockReservation.service.ts';

function requireEditablePrize(context: AppContext, prizeId: string): PrizeRow {
  const prize = findPrize(context, prizeId) ?? rejectUnknownPrize();
  assertPrizeRedeemable(prize);
  assertNotInPendingOrder(context, getPrizeOwner(prizeId));
  return prize;
}

/** Assigns a prize's first product, or substitutes another. Throws a 409 if it is not in stock. */
export function assignPrizeProduct(context: AppContext, prizeId: string, productId: string): void {
  runTransaction(context.database, () => {
    const prize = requireEditablePrize(context, prizeId);
    if (prize.productId === productId) return;
    releaseStock(context, getPrizeOwner(prizeId));
    reservePrizeProduct(context, prize, productId);

    const { customerId } = prize;
    if (prize.status === 'inBasket') {
      deleteReservedLine(context, customerId, prizeId);
      insertBasketLine(context, { customerId, productId, prizeId, qty: 1, unitPriceMinor: 0 });
    }
    queueCustomerNotification(context, customerId, {
      kind: 'prize',
      targetId: prizeId,
      title: prize.productId ? 'We’ve swapped your gift' : 'Your gift is ready',
      body: `${requireProduct(context, productId).title} is free with your next order.`,
    });
  });
}

/** Redeems a prize without an order, for a winner who asks for it to be posted. */
export function shipPrize(context: AppContext, prizeId: string): void {
  runTransaction(context.database, () => {
    const prize = requireEditablePrize(context, prizeId);
    const [reservation] = listReservations(context, getPrizeOwner(prizeId));
    if (!reservation) {
      throw new ApiError(409, 'PRIZE_UNASSIGNED', 'Choose a piece for this gift first.');
    }
    const { productId, qty } = reservation;
    const stock = { productId, ...getStockLevel(context, productId) };
    if (!areReservedUnitsOnHand(context, stock, qty)) {
      throw new ApiError(409, 'INSUFFICIENT_STOCK', 'This piece has gone. Substitute it first.');
    }
    deleteReservation(context, reservation);
    recordStockMovement(context, { productId, type: 'prizeShipment', stockDelta: -qty });
    closePrize(context, prize, { status: 'redeemed', shippedAt: context.getNow().toISOString() });
  });
}
