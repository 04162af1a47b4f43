import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { lte, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../../config/database.ts';
import { stockReservations } from '../../models/stock.model.ts';
import type {
  WebsiteReservation,
  WebsiteReservationRequest,
} from '../../validators/website.validator.ts';
import {
  deleteReservation,
  listReservations,
  reserveStock,
} from '../stock/stockReservation.service.ts';

const WEBSITE_RESERVATION_MINUTES = 30;

const getExpiredReservationsQuery = memoizeByDatabase((database) =>
  database
    .select()
    .from(stockReservations)
    .where(lte(stockReservations.expiresAt, sql.placeholder('now')))
    .prepare(),
);

/** Releases one product of the reservation, or all of them. An unknown id changes nothing. */
export function releaseWebsiteReservation(
  context: AppContext,
  reservationId: string,
  productId?: string,
): void {
  runTransaction(context.database, () => {
    listReservations(context, { ownerType: 'website', ownerId: reservationId })
      .filter((reservation) => productId === undefined || reservation.productId === productId)
      .forEach((reservation) => deleteReservation(context, reservation));
  });
}

/** Reserves stock for a sale on the website. Throws a 409 if it is not available. */
export function createWebsiteReservation(
  context: AppContext,
  { id = randomUUID(), productId, qty }: WebsiteReservationRequest,
): WebsiteReservation {
  const expiresAt = addMinutes(context.getNow(), WEBSITE_RESERVATION_MINUTES).toISOString();
  runTransaction(context.database, () => {
    releaseWebsiteReservation(context, id, productId);
    reserveStock(context, { ownerType: 'website', ownerId: id, productId, qty, expiresAt });
  });
  return { id, productId, qty, expiresAt };
}

export function expireWebsiteReservations(context: AppContext): void {
  const now = context.getNow().toISOString();
  for (const reservation of getExpiredReservationsQuery(context.database).all({ now })) {
    deleteReservation(context, reservation);
  }
}
