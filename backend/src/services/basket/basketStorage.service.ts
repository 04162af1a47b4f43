import { randomUUID } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { basketLines, baskets, type BasketLineRow } from '../../models/basket.model.ts';
import { findOrdinaryLine } from '../../utils/basketRules.ts';
import { createPlaceholders } from '../../utils/placeholders.ts';

// These writes check no rules. `basketUpdate.service.ts` has the customer's operations.

type LineValues = Pick<BasketLineRow, 'id' | 'qty' | 'unitPriceMinor' | 'liveSessionId'>;
type NewLine = Omit<typeof basketLines.$inferInsert, 'id' | 'sequenceNumber'>;

const getStatements = memoizeByDatabase((database) => {
  const isInBasket = eq(basketLines.customerId, sql.placeholder('customerId'));
  const isLine = and(isInBasket, eq(basketLines.id, sql.placeholder('id')));
  const lineValues = createPlaceholders('qty', 'unitPriceMinor', 'liveSessionId');
  const pointsValues = createPlaceholders('pointsToRedeem');
  return {
    selectLines: database.select().from(basketLines).where(isInBasket).prepare(),
    insertLine: database
      .insert(basketLines)
      .values({
        ...createPlaceholders('id', 'customerId', 'productId', 'liveReservationId', 'prizeId'),
        ...lineValues,
      })
      .prepare(),
    updateLine: database.update(basketLines).set(lineValues).where(isLine).prepare(),
    deleteLine: database.delete(basketLines).where(isLine).prepare(),
    upsertPoints: database
      .insert(baskets)
      .values(createPlaceholders('customerId', 'pointsToRedeem'))
      .onConflictDoUpdate({ target: baskets.customerId, set: pointsValues })
      .prepare(),
    capPoints: database
      .update(baskets)
      .set(pointsValues)
      .where(
        and(
          eq(baskets.customerId, sql.placeholder('customerId')),
          gt(baskets.pointsToRedeem, sql.placeholder('pointsToRedeem')),
        ),
      )
      .prepare(),
  };
});

export function insertBasketLine(context: AppContext, line: NewLine): void {
  const defaults = { liveSessionId: null, liveReservationId: null, prizeId: null };
  getStatements(context.database).insertLine.run({ ...defaults, ...line, id: randomUUID() });
}

export function updateBasketLine(context: AppContext, customerId: string, line: LineValues): void {
  const { id, qty, unitPriceMinor, liveSessionId } = line;
  const { updateLine } = getStatements(context.database);
  updateLine.run({ customerId, id, qty, unitPriceMinor, liveSessionId });
}

export function deleteBasketLine(context: AppContext, customerId: string, id: string): void {
  getStatements(context.database).deleteLine.run({ customerId, id });
}

/** Deletes the line of the prize or live reservation whose id is `ownerId`, if there is one. */
export function deleteReservedLine(context: AppContext, customerId: string, ownerId: string): void {
  const line = getStatements(context.database)
    .selectLines.all({ customerId })
    .find(({ prizeId, liveReservationId }) => (prizeId ?? liveReservationId) === ownerId);
  if (line) deleteBasketLine(context, customerId, line.id);
}

/** Takes `qty` units off the ordinary line of `productId`, and deletes it if none remain. */
export function subtractFromBasket(
  context: AppContext,
  customerId: string,
  { productId, qty }: Pick<BasketLineRow, 'productId' | 'qty'>,
): void {
  const lines = getStatements(context.database).selectLines.all({ customerId });
  const line = findOrdinaryLine(lines, productId);
  if (!line) return;
  if (line.qty > qty) updateBasketLine(context, customerId, { ...line, qty: line.qty - qty });
  else deleteBasketLine(context, customerId, line.id);
}

export function storePointsToRedeem(
  context: AppContext,
  customerId: string,
  pointsToRedeem: number,
): void {
  getStatements(context.database).upsertPoints.run({ customerId, pointsToRedeem });
}

/** Writes only if the stored request exceeds `maxPoints`. */
export function capPointsToRedeem(
  context: AppContext,
  customerId: string,
  maxPoints: number,
): void {
  getStatements(context.database).capPoints.run({ customerId, pointsToRedeem: maxPoints });
}
