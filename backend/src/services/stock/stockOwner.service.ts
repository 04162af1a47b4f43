import { desc, eq } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { stockMovements, type StockReservationRow } from '../../models/stock.model.ts';
import { requireCustomer } from '../account/customerLookup.service.ts';
import { requireLiveReservation } from '../live/liveReservation.service.ts';
import { requireOrder } from '../orders/order.service.ts';
import { findPrize } from '../prizes/prize.service.ts';
import { listProductReservations } from './stockReservation.service.ts';

const MAX_DESCRIBED_OWNER_COUNT = 3;

function getCustomerName(context: AppContext, customerId: string | null | undefined): string {
  return customerId ? requireCustomer(context, customerId).displayName : 'a former customer';
}

function describeOwner(context: AppContext, { ownerType, ownerId }: StockReservationRow): string {
  switch (ownerType) {
    case 'liveReservation': {
      const { customerId, chatHandle } = requireLiveReservation(context, ownerId);
      return `Claimed by ${customerId ? getCustomerName(context, customerId) : `@${chatHandle}`}.`;
    }
    case 'order':
      return `Being paid for by ${getCustomerName(context, requireOrder(context, ownerId).customerId)}.`;
    case 'prize':
      return `Held as a gift for ${getCustomerName(context, findPrize(context, ownerId)?.customerId)}.`;
    case 'website':
      return 'Being paid for on the website.';
  }
}

function describeLastSale(context: AppContext, productId: string): string[] {
  const lastMovement = context.database
    .select()
    .from(stockMovements)
    .where(eq(stockMovements.productId, productId))
    .orderBy(desc(stockMovements.id))
    .get();
  if (lastMovement?.type !== 'sale' || !lastMovement.orderId) return [];
  const { customerId, number } = requireOrder(context, lastMovement.orderId);
  return [`Sold to ${getCustomerName(context, customerId)} (order ${number}).`];
}

/** Returns sentences that say who has the product's units. They name customers, so only staff may see them. */
export function describeStockOwners(context: AppContext, productId: string): string[] {
  const reservations = listProductReservations(context, productId);
  if (reservations.length === 0) return describeLastSale(context, productId);
  return reservations
    .slice(-MAX_DESCRIBED_OWNER_COUNT)
    .map((reservation) => describeOwner(context, reservation));
}
