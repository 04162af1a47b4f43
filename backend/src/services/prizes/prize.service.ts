import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../../config/database.ts';
import { prizes, type PrizeRow } from '../../models/prize.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import type { PrizeStatus } from '../../validators/prize.validator.ts';
import { deleteReservedLine } from '../basket/basketStorage.service.ts';
import { findProduct } from '../products/product.service.ts';
import { countAvailableUnits } from '../stock/stock.service.ts';
import {
  isInPendingOrder,
  releaseStock,
  reserveStock,
  type ReservationOwner,
} from '../stock/stockReservation.service.ts';

const PRIZE_LIFETIME_HOURS = 90 * 24;
/** The least time left to use a prize that a cancellation returns or staff substitute. */
const MIN_REMAINING_HOURS = 14 * 24;
export const REDEEMABLE_STATUSES: PrizeStatus[] = ['awarded', 'inBasket'];

type PrizeAward = Pick<PrizeRow, 'customerId' | 'kind' | 'productId' | 'idempotencyKey'>;

const getStatements = memoizeByDatabase((database) => ({
  selectById: database
    .select()
    .from(prizes)
    .where(eq(prizes.id, sql.placeholder('prizeId')))
    .prepare(),
  selectExpired: database
    .select()
    .from(prizes)
    .where(
      and(
        inArray(prizes.status, REDEEMABLE_STATUSES),
        lte(prizes.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare(),
}));

export function getPrizeOwner(prizeId: string): ReservationOwner {
  return { ownerType: 'prize', ownerId: prizeId };
}

export function findPrize(context: AppContext, prizeId: string): PrizeRow | undefined {
  return getStatements(context.database).selectById.get({ prizeId });
}

export function rejectUnknownPrize(): never {
  throw new ApiError(404, 'PRIZE_NOT_FOUND', 'We could not find that gift.');
}

export function isPrizeRedeemable(prize: PrizeRow): boolean {
  return REDEEMABLE_STATUSES.includes(prize.status);
}

export function assertPrizeRedeemable(prize: PrizeRow): void {
  if (isPrizeRedeemable(prize)) return;
  const message =
    prize.status === 'expired' ? 'This gift has expired.' : 'This gift has already been used.';
  throw new ApiError(409, 'PRIZE_NOT_REDEEMABLE', message);
}

export function updatePrize(
  context: AppContext,
  prizeId: string,
  changes: Partial<PrizeRow>,
): PrizeRow {
  const isPrize = eq(prizes.id, prizeId);
  return context.database.update(prizes).set(changes).where(isPrize).returning().get();
}

/** Reserves one unit for `prize` and starts its expiry period. Throws a 409 if none is available. */
export function reservePrizeProduct(
  context: AppContext,
  prize: PrizeRow,
  productId: string,
): PrizeRow {
  reserveStock(context, { ...getPrizeOwner(prize.id), productId, qty: 1 });
  const expiryDate = prize.expiresAt
    ? max([prize.expiresAt, addHours(context.getNow(), MIN_REMAINING_HOURS)])
    : addHours(context.getNow(), PRIZE_LIFETIME_HOURS);
  return updatePrize(context, prize.id, { productId, expiresAt: expiryDate.toISOString() });
}

/** Leaves `prize` without a product, for staff to assign, unless `productId` is in stock. */
function reserveProductIfInStock(
  context: AppContext,
  prize: PrizeRow,
  productId: string | null,
): PrizeRow {
  const product = productId === null ? undefined : findProduct(context, productId);
  return product && countAvailableUnits(product) > 0
    ? reservePrizeProduct(context, prize, product.id)
    : updatePrize(context, prize.id, { productId: null, expiresAt: null });
}

/**
 * Records a prize and reserves its unit. `idempotencyKey` is unique across customers, and
 * repeating it returns the first prize. The caller notifies the customer.
 */
export function awardPrize(context: AppContext, award: PrizeAward): PrizeRow {
  const { customerId, kind, productId, idempotencyKey } = award;
  const { database } = context;
  return runTransaction(database, () => {
    const hasKey = eq(prizes.idempotencyKey, idempotencyKey);
    const existingPrize = database.select().from(prizes).where(hasKey).get();
    if (existingPrize) return existingPrize;

    const awardedAt = context.getNow().toISOString();
    const prize = database
      .insert(prizes)
      .values({ id: randomUUID(), customerId, kind, idempotencyKey, status: 'awarded', awardedAt })
      .returning()
      .get();
    return reserveProductIfInStock(context, prize, productId);
  });
}

/** Ends a redeemable prize: removes its basket line and releases its unit. */
export function closePrize(
  context: AppContext,
  prize: PrizeRow,
  outcome: { status: 'redeemed' | 'expired'; orderId?: string; shippedAt?: string },
): void {
  deleteReservedLine(context, prize.customerId, prize.id);
  releaseStock(context, getPrizeOwner(prize.id));
  updatePrize(context, prize.id, outcome);
}

/** Gives back the prizes that a cancelled order redeemed. */
export function restoreOrderPrizes(context: AppContext, orderId: string): void {
  const restoredPrizes = context.database
    .update(prizes)
    .set({ status: 'awarded', orderId: null })
    .where(eq(prizes.orderId, orderId))
    .returning()
    .all();
  for (const prize of restoredPrizes) reserveProductIfInStock(context, prize, prize.productId);
}

/** A prize in a pending order does not expire before that order ends. */
export function expirePrizes(context: AppContext): void {
  const now = context.getNow().toISOString();
  for (const prize of getStatements(context.database).selectExpired.all({ now })) {
    if (isInPendingOrder(context, getPrizeOwner(prize.id))) continue;
    closePrize(context, prize, { status: 'expired' });
  }
}
