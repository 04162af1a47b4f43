import { eq } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { liveReservations } from '../../models/liveReservation.model.ts';
import { prizes } from '../../models/prize.model.ts';
import { closeLiveReservation, expireLiveReservations } from '../live/liveReservation.service.ts';
import { findPendingOrder } from '../orders/order.service.ts';
import { applyOrderEvent, expireOrders } from '../orders/orderEvent.service.ts';
import { closePrize, expirePrizes, isPrizeRedeemable } from '../prizes/prize.service.ts';
import { expireWebsiteReservations } from '../website/websiteReservation.service.ts';

/** Writes nothing unless a deadline has passed. */
export function releaseExpiredReservations(context: AppContext): void {
  runTransaction(context.database, () => {
    // Orders go first, because a pending order keeps its live reservations and prizes alive.
    expireOrders(context);
    expireLiveReservations(context);
    expirePrizes(context);
    expireWebsiteReservations(context);
  });
}

/**
 * Releases the stock of a customer's pending order, live reservations and prizes. Call it before
 * deleting the customer, which cascades to everything else but their orders.
 */
export function releaseCustomerReservations(context: AppContext, customerId: string): void {
  const { database } = context;
  runTransaction(database, () => {
    const pendingOrder = findPendingOrder(context, customerId);
    if (pendingOrder) applyOrderEvent(context, pendingOrder.id, 'expired');

    const ownsReservation = eq(liveReservations.customerId, customerId);
    for (const { id } of database.select().from(liveReservations).where(ownsReservation).all()) {
      closeLiveReservation(context, id, 'cancelled');
    }
    const ownsPrize = eq(prizes.customerId, customerId);
    for (const prize of database.select().from(prizes).where(ownsPrize).all()) {
      if (isPrizeRedeemable(prize)) closePrize(context, prize, { status: 'expired' });
    }
  });
}
