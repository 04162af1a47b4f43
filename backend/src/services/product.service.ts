import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../config/database.ts';
import { products, type ProductRow } from '../models/product.model.ts';
import type { ProductInput } from '../validators/product.validator.ts';
import { indexProduct } from './productSearch.service.ts';
import { countAvailableUnits, recordStockMovement, rejectUnknownProduct } from './stock.service.ts';
import { queueStockAlerts } from './stockAlert.service.ts';

export interface ProductUpsert extends ProductInput {
  imageIds?: string[];
}

const getProductQuery = memoizeByDatabase((database) =>
  database
    .select()
    .from(products)
    .where(eq(products.id, sql.placeholder('productId')))
    .prepare(),
);

/** Ignores early access. To show a product to a caller, use `visibleProduct.service.ts`. */
export function findProduct(context: AppContext, productId: string): ProductRow | undefined {
  return getProductQuery(context.database).get({ productId });
}

export function requireProduct(context: AppContext, productId: string): ProductRow {
  return findProduct(context, productId) ?? rejectUnknownProduct();
}

function writeProduct(context: AppContext, input: ProductUpsert, updatedAt: string): void {
  const { stock, currency, ...fields } = input;
  // A signed-in customer never sees a product later than a guest does.
  const earlyAccessFrom =
    input.earlyAccessFrom < input.publicFrom ? input.earlyAccessFrom : input.publicFrom;
  const { id, ...changes } = { ...fields, earlyAccessFrom, updatedAt };
  context.database
    .insert(products)
    .values({ id, ...changes, isOneOfAKind: input.isOneOfAKind ?? stock === 1 })
    .onConflictDoUpdate({ target: products.id, set: changes })
    .run();
}

/**
 * Creates or updates a product and returns its stored row. `input.stock` applies only to a new
 * product. An `updatedAt` older than the stored one changes nothing.
 */
export function upsertProduct(
  context: AppContext,
  input: ProductUpsert,
  updatedAt: string = context.getNow().toISOString(),
): ProductRow {
  return runTransaction(context.database, () => {
    const previousProduct = findProduct(context, input.id);
    if (previousProduct && updatedAt < previousProduct.updatedAt) return previousProduct;

    writeProduct(context, input, updatedAt);
    if (!previousProduct) {
      recordStockMovement(context, {
        productId: input.id,
        type: 'initial',
        stockDelta: input.stock,
      });
    }
    const product = requireProduct(context, input.id);
    indexProduct(context, product);
    const isNewlyPublished = product.isPublished && !previousProduct?.isPublished;
    if (isNewlyPublished && countAvailableUnits(product) > 0) queueStockAlerts(context, product.id);
    return product;
  });
}
