import { and, eq, isNull } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { chatHandles } from '../../models/chatHandle.model.ts';
import { liveReservations, type LiveReservationRow } from '../../models/liveReservation.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { findOrdinaryLine } from '../../utils/basketRules.ts';
import { insertBasketLine, subtractFromBasket } from '../basket/basketStorage.service.ts';
import { updateBasket } from '../basket/basketUpdate.service.ts';
import { isLiveReservationActive } from './liveReservation.service.ts';

// Every `chatHandle` parameter is the output of `chatHandleSchema`.

export function findChatHandleOwnerId(context: AppContext, chatHandle: string): string | null {
  const isHandle = eq(chatHandles.chatHandle, chatHandle);
  return context.database.select().from(chatHandles).where(isHandle).get()?.customerId ?? null;
}

export function addLiveReservationToBasket(
  context: AppContext,
  customerId: string,
  reservation: LiveReservationRow,
): void {
  const { id: liveReservationId, liveSessionId, productId, qty, unitPriceMinor } = reservation;
  const line = { customerId, productId, qty, unitPriceMinor, liveSessionId, liveReservationId };
  updateBasket(context, customerId, ({ lines }) => {
    // An ordinary line whose last units the reservation took would block the checkout.
    if (findOrdinaryLine(lines, productId)?.isSoldOut) {
      subtractFromBasket(context, customerId, reservation);
    }
    insertBasketLine(context, line);
  });
}

/** Saves the handle as the customer's, and returns its waiting reservations, now in their basket. */
export function linkChatHandle(
  context: AppContext,
  customerId: string,
  chatHandle: string,
): LiveReservationRow[] {
  return runTransaction(context.database, () => {
    context.database
      .insert(chatHandles)
      .values({ chatHandle, customerId })
      .onConflictDoUpdate({ target: chatHandles.chatHandle, set: { customerId } })
      .run();
    const reservations = context.database
      .update(liveReservations)
      .set({ customerId })
      .where(
        and(
          eq(liveReservations.chatHandle, chatHandle),
          isNull(liveReservations.customerId),
          isLiveReservationActive,
        ),
      )
      .returning()
      .all();
    reservations.forEach((row) => addLiveReservationToBasket(context, customerId, row));
    return reservations;
  });
}

/** Later reservations for the handle get a code again. Existing ones keep their customer. */
export function unlinkChatHandle(context: AppContext, chatHandle: string): void {
  context.database.delete(chatHandles).where(eq(chatHandles.chatHandle, chatHandle)).run();
}

/** Links the code's chat handle to the customer. Repeating it for the same customer changes nothing. */
export function redeemLiveReservationCode(
  context: AppContext,
  customerId: string,
  code: string,
): void {
  runTransaction(context.database, () => {
    const hasCode = eq(liveReservations.code, code);
    const reservation = context.database.select().from(liveReservations).where(hasCode).get();
    if (!reservation?.chatHandle) {
      throw new ApiError(404, 'CODE_NOT_FOUND', 'We don’t recognise that code. Please check it.');
    }
    if (reservation.customerId && reservation.customerId !== customerId) {
      throw new ApiError(409, 'CODE_USED', 'That code has already been used.');
    }
    if (reservation.status !== 'active') {
      throw new ApiError(409, 'LIVE_RESERVATION_CLOSED', 'That claim is no longer being held.');
    }
    if (!reservation.customerId) linkChatHandle(context, customerId, reservation.chatHandle);
  });
}
