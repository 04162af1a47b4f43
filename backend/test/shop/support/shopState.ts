import { milliseconds } from 'date-fns/milliseconds';
import { isNotNull } from 'drizzle-orm';
import { orders } from '../../../src/models/order.model.ts';
import { restocks } from '../../../src/models/stockAlert.model.ts';
import { releaseExpiredReservations } from '../../../src/services/stock/reservationRelease.service.ts';
import { adjustStock } from '../../../src/services/stock/stockAdjustment.service.ts';

export function getTimeAfter(context, duration) {
  return new Date(context.getNow().getTime() + milliseconds(duration)).toISOString();
}

/** Moves the clock on by a date-fns duration and runs the expiry job. */
export function advanceTime(context, duration) {
  context.setNow(getTimeAfter(context, duration));
  releaseExpiredReservations(context);
}

export function adjustWebsiteStock(context, product, stockDelta, reservationId) {
  const type = 'websiteAdjustment';
  adjustStock(context, { productId: product.id, stockDelta, type, reservationId });
}

/** Resolves to the ids of the products for which `action` queues stock alerts. */
export async function listAlertedProductIds(context, action) {
  context.database.delete(restocks).run();
  await action();
  const rows = context.database.select().from(restocks).all();
  return rows.map((row) => row.productId);
}

export function listFlaggedOrders({ database }) {
  const isFlagged = isNotNull(orders.flaggedAt);
  return database.select().from(orders).where(isFlagged).orderBy(orders.flaggedAt).all();
}
