import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { products } from '../../models/product.model.ts';
import { stockReservations, type StockReservationRow } from '../../models/stock.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { sumProductQty, type LineOwner } from '../../utils/basketRules.ts';
import { createPlaceholders } from '../../utils/placeholders.ts';
import { getAvailableStock, rejectInsufficientStock, runWithStockAlerts } from './stock.service.ts';

// This module is the only writer of `products.reservedStock`. Call it inside a transaction.

export type ReservationOwner = Pick<StockReservationRow, 'ownerType' | 'ownerId'>;

interface NewReservation extends ReservationOwner {
  productId: string;
  qty: number;
  expiresAt?: string;
}

const getStatements = memoizeByDatabase((database) => {
  const isReservation = eq(stockReservations.id, sql.placeholder('id'));
  const hasOwner = and(
    eq(stockReservations.ownerType, sql.placeholder('ownerType')),
    eq(stockReservations.ownerId, sql.placeholder('ownerId')),
  );
  const hasProduct = eq(stockReservations.productId, sql.placeholder('productId'));
  return {
    selectByOwner: database.select().from(stockReservations).where(hasOwner).prepare(),
    selectByProduct: database.select().from(stockReservations).where(hasProduct).prepare(),
    insertReservation: database
      .insert(stockReservations)
      .values({
        ...createPlaceholders('productId', 'qty', 'ownerType', 'ownerId'),
        ...createPlaceholders('pendingOrderId', 'expiresAt'),
      })
      .prepare(),
    deleteReservation: database.delete(stockReservations).where(isReservation).prepare(),
    setPendingOrder: database
      .update(stockReservations)
      .set(createPlaceholders('pendingOrderId'))
      .where(hasOwner)
      .prepare(),
    clearPendingOrder: database
      .update(stockReservations)
      .set({ pendingOrderId: null })
      .where(eq(stockReservations.pendingOrderId, sql.placeholder('orderId')))
      .prepare(),
    updateReservedStock: database
      .update(products)
      .set({ reservedStock: sql`${products.reservedStock} + ${sql.placeholder('qtyDelta')}` })
      .where(eq(products.id, sql.placeholder('productId')))
      .prepare(),
  };
});

export function listReservations(
  context: AppContext,
  owner: ReservationOwner,
): StockReservationRow[] {
  return getStatements(context.database).selectByOwner.all(owner);
}

export function listProductReservations(
  context: AppContext,
  productId: string,
): StockReservationRow[] {
  return getStatements(context.database).selectByProduct.all({ productId });
}

/** Returns the units of `productId` that go back on sale if the order is abandoned. */
export function getOrderReservedQty(
  context: AppContext,
  orderId: string,
  productId: string,
): number {
  const reservations = listReservations(context, { ownerType: 'order', ownerId: orderId });
  return sumProductQty(reservations, productId);
}

export function isInPendingOrder(context: AppContext, owner: ReservationOwner): boolean {
  return listReservations(context, owner).some(({ pendingOrderId }) => pendingOrderId !== null);
}

export function assertNotInPendingOrder(context: AppContext, owner: ReservationOwner): void {
  if (isInPendingOrder(context, owner)) {
    const message = 'The customer is checking out with this now. Try again in half an hour.';
    throw new ApiError(409, 'CHECKOUT_IN_PROGRESS', message);
  }
}

/** Throws a 409 unless `qty` units are available. Every reservation passes this one check. */
export function reserveStock(context: AppContext, reservation: NewReservation): void {
  const { productId, qty, ownerType, ownerId, expiresAt = null } = reservation;
  const availableQty = getAvailableStock(context, productId);
  if (qty > availableQty) rejectInsufficientStock(availableQty);
  const pendingOrderId = ownerType === 'order' ? ownerId : null;
  const statements = getStatements(context.database);
  statements.insertReservation.run({ ...reservation, pendingOrderId, expiresAt });
  statements.updateReservedStock.run({ productId, qtyDelta: qty });
}

/** Queues no stock alert. Use it for a sale or an abandoned checkout. */
export function deleteReservation(context: AppContext, reservation: StockReservationRow): void {
  const { id, productId, qty } = reservation;
  const statements = getStatements(context.database);
  statements.deleteReservation.run({ id });
  statements.updateReservedStock.run({ productId, qtyDelta: -qty });
}

/** Includes the units of the line's prize or live reservation in an order. Their owner keeps them. */
export function linkLineToOrder(
  context: AppContext,
  { prizeId, liveReservationId }: LineOwner,
  orderId: string,
): void {
  getStatements(context.database).setPendingOrder.run({
    ownerType: prizeId ? 'prize' : 'liveReservation',
    ownerId: prizeId ?? liveReservationId,
    pendingOrderId: orderId,
  });
}

/**
 * Puts the units of a prize or live reservation back on sale. If a pending order includes them,
 * that order becomes their owner instead, because it can still be paid.
 */
export function releaseStock(context: AppContext, owner: ReservationOwner): void {
  for (const reservation of listReservations(context, owner)) {
    if (reservation.pendingOrderId) {
      context.database
        .update(stockReservations)
        .set({ ownerType: 'order', ownerId: reservation.pendingOrderId })
        .where(eq(stockReservations.id, reservation.id))
        .run();
    } else {
      runWithStockAlerts(context, [reservation.productId], () =>
        deleteReservation(context, reservation),
      );
    }
  }
}

/** Deletes the order's own reservations and unlinks those of its prizes and live reservations. */
export function releaseOrderStock(context: AppContext, orderId: string): void {
  for (const reservation of listReservations(context, { ownerType: 'order', ownerId: orderId })) {
    deleteReservation(context, reservation);
  }
  getStatements(context.database).clearPendingOrder.run({ orderId });
}
