import { eq, gt, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { products, type ProductRow } from '../../models/product.model.ts';
import { stockMovements, type StockMovementType } from '../../models/stock.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { createPlaceholders } from '../../utils/placeholders.ts';
import { queueStockAlerts } from '../notifications/stockAlert.service.ts';

export type StockLevel = Pick<ProductRow, 'stockOnHand' | 'reservedStock'>;

interface StockMovement {
  productId: string;
  type: StockMovementType;
  stockDelta: number;
  orderId?: string;
}

/** Matches the products for which `countAvailableUnits` is above 0. */
export const isProductInStock = gt(products.stockOnHand, products.reservedStock);

const getStatements = memoizeByDatabase((database) => {
  const isProduct = eq(products.id, sql.placeholder('productId'));
  const nextStockOnHand = sql`${products.stockOnHand} + ${sql.placeholder('stockDelta')}`;
  return {
    selectLevel: database
      .select({ stockOnHand: products.stockOnHand, reservedStock: products.reservedStock })
      .from(products)
      .where(isProduct)
      .prepare(),
    updateStockOnHand: database
      .update(products)
      .set({
        stockOnHand: nextStockOnHand,
        isOneOfAKind: sql`${products.isOneOfAKind} and ${nextStockOnHand} <= 1`,
      })
      .where(isProduct)
      .prepare(),
    insertMovement: database
      .insert(stockMovements)
      .values(createPlaceholders('productId', 'type', 'stockDelta', 'orderId', 'createdAt'))
      .prepare(),
  };
});

export function rejectUnknownProduct(): never {
  throw new ApiError(404, 'PRODUCT_NOT_FOUND', 'We could not find that piece.');
}

export function rejectInsufficientStock(availableQty: number): never {
  const message = availableQty > 0 ? `Only ${availableQty} left.` : 'This piece has sold out.';
  throw new ApiError(409, 'INSUFFICIENT_STOCK', message);
}

/** Throws a 404 for an unknown `productId`. */
export function getStockLevel(context: AppContext, productId: string): StockLevel {
  return getStatements(context.database).selectLevel.get({ productId }) ?? rejectUnknownProduct();
}

export function countAvailableUnits({ stockOnHand, reservedStock }: StockLevel): number {
  return Math.max(0, stockOnHand - reservedStock);
}

export function getAvailableStock(context: AppContext, productId: string): number {
  return countAvailableUnits(getStockLevel(context, productId));
}

/** The only writer of `products.stockOnHand`. Call it inside a transaction. */
export function recordStockMovement(context: AppContext, movement: StockMovement): void {
  if (movement.stockDelta === 0) return;
  const row = { orderId: null, ...movement, createdAt: context.getNow().toISOString() };
  const statements = getStatements(context.database);
  statements.insertMovement.run(row);
  statements.updateStockOnHand.run(row);
}

/** Runs `task`, then queues alerts for each of `productIds` that it brought back into stock. */
export function runWithStockAlerts(
  context: AppContext,
  productIds: string[],
  task: () => void,
): void {
  const soldOutIds = productIds.filter((productId) => getAvailableStock(context, productId) === 0);
  task();
  for (const productId of soldOutIds) {
    if (getAvailableStock(context, productId) > 0) queueStockAlerts(context, productId);
  }
}
