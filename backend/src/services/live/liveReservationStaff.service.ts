import { randomUUID } from 'node:crypto';
import { format } from 'date-fns/format';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { liveReservations, type LiveReservationRow } from '../../models/liveReservation.model.ts';
import type { ProductRow } from '../../models/product.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { formatPrice } from '../../utils/money.ts';
import { generateShortCode } from '../../utils/secretToken.ts';
import { formatShopTime, IN_SHOP_TIME_ZONE } from '../../utils/shopTime.ts';
import type { NewLiveReservation } from '../../validators/liveReservation.validator.ts';
import { requireCustomer } from '../account/customerLookup.service.ts';
import {
  closeLiveReservation,
  getLiveReservationDeadline,
  getLiveReservationOwner,
  requireLiveReservation,
  updateLiveReservation,
} from './liveReservation.service.ts';
import {
  addLiveReservationToBasket,
  findChatHandleOwnerId,
  linkChatHandle,
} from './liveReservationAssignment.service.ts';
import { requireLiveSession } from './liveSessionLookup.service.ts';
import { queueCustomerNotification } from '../notifications/notification.service.ts';
import { requireProduct, upsertProduct } from '../products/product.service.ts';
import { releaseExpiredReservations } from '../stock/reservationRelease.service.ts';
import { countAvailableUnits } from '../stock/stock.service.ts';
import { describeStockOwners } from '../stock/stockOwner.service.ts';
import { assertNotInPendingOrder, reserveStock } from '../stock/stockReservation.service.ts';

/** A new product stays unpublished, because it has no photo or description yet. */
function findOrCreateProduct(context: AppContext, input: NewLiveReservation): ProductRow {
  if ('id' in input.product) return requireProduct(context, input.product.id);
  const now = context.getNow().toISOString();
  return upsertProduct(context, {
    id: randomUUID(),
    title: input.product.title,
    priceMinor: input.unitPriceMinor,
    stock: input.qty,
    earlyAccessFrom: now,
    publicFrom: now,
    isPublished: false,
  });
}

function assertUnitsAvailable(context: AppContext, product: ProductRow, qty: number): void {
  const availableQty = countAvailableUnits(product);
  if (qty <= availableQty) return;
  const summary = availableQty > 0 ? `Only ${availableQty} left.` : `${product.title} is taken.`;
  const message = [summary, ...describeStockOwners(context, product.id)].join(' ');
  throw new ApiError(409, 'INSUFFICIENT_STOCK', message);
}

function insertReservation(
  context: AppContext,
  { liveSessionId, qty, unitPriceMinor, chatHandle, customerId }: NewLiveReservation,
  productId: string,
): LiveReservationRow {
  const session = requireLiveSession(context, liveSessionId);
  if (session.status === 'cancelled') {
    throw new ApiError(409, 'LIVE_SESSION_CANCELLED', 'This live sale was cancelled.');
  }
  const ownerId = customerId ?? (chatHandle && findChatHandleOwnerId(context, chatHandle));
  const createdAt = context.getNow().toISOString();
  return context.database
    .insert(liveReservations)
    .values({
      id: randomUUID(),
      liveSessionId,
      productId,
      qty,
      unitPriceMinor,
      customerId: ownerId,
      chatHandle,
      code: ownerId ? null : generateShortCode(),
      status: 'active',
      createdAt,
      expiresAt: getLiveReservationDeadline(context, session, { createdAt, extendedUntil: null }),
    })
    .returning()
    .get();
}

export function queueReservationNotification(
  context: AppContext,
  customerId: string,
  { id, productId, qty, unitPriceMinor, expiresAt }: LiveReservationRow,
): void {
  const { title } = requireProduct(context, productId);
  const expiryDate = format(expiresAt, 'EEEE d MMMM', IN_SHOP_TIME_ZONE);
  queueCustomerNotification(context, customerId, {
    kind: 'liveReservation',
    targetId: id,
    title: `You claimed ${qty > 1 ? `${qty} × ${title}` : title}`,
    body: `It’s in your basket at ${formatPrice(qty * unitPriceMinor)}. Check out by ${formatShopTime(expiresAt)} on ${expiryDate}.`,
  });
}

/**
 * Reserves units for a customer, or for a chat handle. A handle that no customer has yet gets a
 * `code`. Given both a customer and a handle, it also links them.
 */
export function recordLiveReservation(
  context: AppContext,
  input: NewLiveReservation,
): LiveReservationRow {
  return runTransaction(context.database, () => {
    releaseExpiredReservations(context);
    if (input.customerId) requireCustomer(context, input.customerId);
    const product = findOrCreateProduct(context, input);
    assertUnitsAvailable(context, product, input.qty);

    const reservation = insertReservation(context, input, product.id);
    const { id, productId, qty, customerId, chatHandle } = reservation;
    reserveStock(context, { ...getLiveReservationOwner(id), productId, qty });
    if (customerId) {
      const earlierReservations = chatHandle ? linkChatHandle(context, customerId, chatHandle) : [];
      addLiveReservationToBasket(context, customerId, reservation);
      for (const row of [...earlierReservations, reservation]) {
        queueReservationNotification(context, customerId, row);
      }
    }
    return reservation;
  });
}

function requireActiveReservation(context: AppContext, reservationId: string): LiveReservationRow {
  const reservation = requireLiveReservation(context, reservationId);
  if (reservation.status !== 'active') {
    throw new ApiError(
      409,
      'LIVE_RESERVATION_CLOSED',
      `This claim is already ${reservation.status}.`,
    );
  }
  return reservation;
}

export function cancelLiveReservation(context: AppContext, reservationId: string): void {
  runTransaction(context.database, () => {
    const { customerId, productId } = requireActiveReservation(context, reservationId);
    assertNotInPendingOrder(context, getLiveReservationOwner(reservationId));
    closeLiveReservation(context, reservationId, 'cancelled');
    if (!customerId) return;
    queueCustomerNotification(context, customerId, {
      kind: 'liveReservation',
      targetId: reservationId,
      title: 'A live claim was taken out of your basket',
      body: `We’ve undone your claim on ${requireProduct(context, productId).title}. Get in touch if that’s not right.`,
    });
  });
}

/** `expiresAt` is the output of `timestampInputSchema`. */
export function extendLiveReservation(
  context: AppContext,
  reservationId: string,
  expiresAt: string,
): void {
  runTransaction(context.database, () => {
    if (expiresAt <= requireActiveReservation(context, reservationId).expiresAt) {
      throw new ApiError(400, 'DEADLINE_NOT_LATER', 'Choose a time after the current deadline.');
    }
    updateLiveReservation(context, reservationId, { expiresAt, extendedUntil: expiresAt });
  });
}
