import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { orderLines, orders } from '../../models/order.model.ts';
import { getBasketChecksum, isOrdinaryLine, listOrderableLines } from '../../utils/basketRules.ts';
import { createPlaceholders } from '../../utils/placeholders.ts';
import { generateToken } from '../../utils/secretToken.ts';
import type { Basket } from '../../validators/basket.validator.ts';
import { linkLineToOrder, reserveStock } from '../stock/stockReservation.service.ts';

const PENDING_ORDER_MINUTES = 30;
const ORDER_NUMBER_OFFSET = 10_000;

export interface CreatedOrder {
  id: string;
  checkoutToken: string;
}

const getStatements = memoizeByDatabase((database) => ({
  selectLastOrder: database
    .select({ sequenceNumber: max(orders.sequenceNumber) })
    .from(orders)
    .prepare(),
  insertOrder: database
    .insert(orders)
    .values({
      ...createPlaceholders('sequenceNumber', 'id', 'number', 'customerId', 'checkoutToken'),
      ...createPlaceholders('totalMinor', 'pointsRedeemed', 'basketChecksum'),
      ...createPlaceholders('placedAt', 'expiresAt'),
      origin: 'app',
      state: 'pending',
    })
    .prepare(),
  insertLine: database
    .insert(orderLines)
    .values({
      ...createPlaceholders('orderId', 'productId', 'title', 'qty', 'unitPriceMinor'),
      ...createPlaceholders('source', 'prizeId', 'liveReservationId'),
    })
    .prepare(),
}));

/** Copies a valid `basket` into a pending order and reserves its stock. Call it in a transaction. */
export function createPendingOrder(
  context: AppContext,
  customerId: string,
  basket: Basket,
): CreatedOrder {
  const statements = getStatements(context.database);
  const order = { id: randomUUID(), checkoutToken: generateToken() };
  const sequenceNumber = (statements.selectLastOrder.get()?.sequenceNumber ?? 0) + 1;
  statements.insertOrder.run({
    ...order,
    sequenceNumber,
    number: `FS-${ORDER_NUMBER_OFFSET + sequenceNumber}`,
    customerId,
    totalMinor: basket.totalMinor,
    pointsRedeemed: basket.pointsToRedeem,
    basketChecksum: getBasketChecksum(basket.lines, basket.pointsToRedeem),
    placedAt: context.getNow().toISOString(),
    expiresAt: addMinutes(context.getNow(), PENDING_ORDER_MINUTES).toISOString(),
  });
  for (const line of listOrderableLines(basket.lines)) {
    const { productId, qty } = line;
    statements.insertLine.run({ ...line, orderId: order.id });
    if (isOrdinaryLine(line)) {
      reserveStock(context, { ownerType: 'order', ownerId: order.id, productId, qty });
    } else {
      linkLineToOrder(context, line, order.id);
    }
  }
  return order;
}
