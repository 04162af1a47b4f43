import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { and, eq, isNotNull, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../../config/database.ts';
import {
  liveReservations,
  type LiveReservationRow,
  type LiveReservationStatus,
} from '../../models/liveReservation.model.ts';
import { liveSessions, type LiveSessionRow } from '../../models/liveSession.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { deleteReservedLine } from '../basket/basketStorage.service.ts';
import { requireLiveSession } from './liveSessionLookup.service.ts';
import { getShopSettings } from '../shopSettings.service.ts';
import {
  isInPendingOrder,
  releaseStock,
  type ReservationOwner,
} from '../stock/stockReservation.service.ts';

export const isLiveReservationActive = eq(liveReservations.status, 'active');

const getExpiredQuery = memoizeByDatabase((database) =>
  database
    .select({ id: liveReservations.id })
    .from(liveReservations)
    .innerJoin(liveSessions, eq(liveSessions.id, liveReservations.liveSessionId))
    .where(
      and(
        isLiveReservationActive,
        lte(liveReservations.expiresAt, sql.placeholder('now')),
        isNotNull(liveSessions.endedAt),
      ),
    )
    .prepare(),
);

export function getLiveReservationOwner(reservationId: string): ReservationOwner {
  return { ownerType: 'liveReservation', ownerId: reservationId };
}

export function requireLiveReservation(
  context: AppContext,
  reservationId: string,
): LiveReservationRow {
  const isReservation = eq(liveReservations.id, reservationId);
  const reservation = context.database.select().from(liveReservations).where(isReservation).get();
  if (!reservation) {
    throw new ApiError(404, 'LIVE_RESERVATION_NOT_FOUND', 'We could not find that claim.');
  }
  return reservation;
}

export function updateLiveReservation(
  context: AppContext,
  reservationId: string,
  changes: Partial<LiveReservationRow>,
): void {
  const isReservation = eq(liveReservations.id, reservationId);
  context.database.update(liveReservations).set(changes).where(isReservation).run();
}

/**
 * Until the session ends, the period counts from its start, so a deadline that a customer was told
 * during the session only moves later. A reservation recorded after the end gets the full period.
 */
export function getLiveReservationDeadline(
  context: AppContext,
  session: LiveSessionRow,
  { createdAt, extendedUntil }: Pick<LiveReservationRow, 'createdAt' | 'extendedUntil'>,
): string {
  const periodStart = max([session.endedAt ?? session.startsAt, createdAt]);
  const periodEnd = addHours(periodStart, getShopSettings(context).liveReservationHours);
  return max([periodEnd, extendedUntil ?? periodEnd]).toISOString();
}

/** Call it after storing a session that has moved, ended or been cancelled. */
export function updateLiveReservationDeadlines(context: AppContext, liveSessionId: string): void {
  runTransaction(context.database, () => {
    const session = requireLiveSession(context, liveSessionId);
    const reservations = context.database
      .select()
      .from(liveReservations)
      .where(and(eq(liveReservations.liveSessionId, liveSessionId), isLiveReservationActive))
      .all();
    for (const reservation of reservations) {
      const expiresAt = getLiveReservationDeadline(context, session, reservation);
      updateLiveReservation(context, reservation.id, { expiresAt });
    }
  });
}

/** Removes an active reservation's basket line and releases its units. Others are left as they are. */
export function closeLiveReservation(
  context: AppContext,
  reservationId: string,
  status: Exclude<LiveReservationStatus, 'active'>,
): void {
  const [reservation] = context.database
    .update(liveReservations)
    .set({ status })
    .where(and(eq(liveReservations.id, reservationId), isLiveReservationActive))
    .returning()
    .all();
  if (!reservation) return;
  if (reservation.customerId) deleteReservedLine(context, reservation.customerId, reservationId);
  releaseStock(context, getLiveReservationOwner(reservationId));
}

/** A reservation never expires before its session ends, or while a pending order includes it. */
export function expireLiveReservations(context: AppContext): void {
  const now = context.getNow().toISOString();
  for (const { id } of getExpiredQuery(context.database).all({ now })) {
    if (isInPendingOrder(context, getLiveReservationOwner(id))) continue;
    closeLiveReservation(context, id, 'expired');
  }
}
