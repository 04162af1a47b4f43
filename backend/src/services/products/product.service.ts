import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../../config/database.ts';
import { products, type ProductRow } from '../../models/product.model.ts';
import type { ProductInput } from '../../validators/product.validator.ts';
import { indexProduct } from './productSearch.service.ts';
import {
  countAvailableUnits,
  recordStockMovement,
  rejectUnknownProduct,
} from '../stock/stock.service.ts';
import { queueStockAlerts } from '../notifications/stockAlert.service.ts';

export interface ProductUpsert extends ProductInput {
  imageIds?: string[];
}

type ProductDetails = Omit<ProductRow, 'stockOnHand' | 'reservedStock' | 'searchText'>;

const getProductQuery = memoizeByDatabase((database) =>
  database
    .select()
    .from(products)
    .where(eq(products.id, sql.placeholder('productId')))
    .prepare(),
);

const getUpsertStatement = memoizeByDatabase((database) => {
  const { id, stockOnHand, reservedStock, searchText, ...columns } = getTableColumns(products);
  // Unlike `createPlaceholders`, `sql.param` encodes JSON and boolean values for their column.
  const details = Object.fromEntries(
    Object.entries(columns).map(([name, column]) => [
      name,
      sql.param(sql.placeholder(name), column).getSQL(),
    ]),
  ) as Record<keyof typeof columns, SQL>;
  return database
    .insert(products)
    .values({ id: sql.placeholder('id'), ...details })
    .onConflictDoUpdate({ target: id, set: details })
    .prepare();
});

/** Ignores early access. To show a product to a caller, use `visibleProduct.service.ts`. */
export function findProduct(context: AppContext, productId: string): ProductRow | undefined {
  return getProductQuery(context.database).get({ productId });
}

export function requireProduct(context: AppContext, productId: string): ProductRow {
  return findProduct(context, productId) ?? rejectUnknownProduct();
}

/** An omitted optional field keeps its value in `previous`, or gets its default. */
function buildDetails(
  input: ProductUpsert,
  updatedAt: string,
  previous?: ProductRow,
): ProductDetails {
  const { crystalId = previous?.crystalId ?? null, deliveryName = previous?.deliveryName ?? null } =
    input;
  return {
    ...input,
    crystalId,
    deliveryName,
    description: input.description ?? previous?.description ?? '',
    imageIds: input.imageIds ?? previous?.imageIds ?? [],
    imageUrls: input.imageUrls ?? previous?.imageUrls ?? [],
    isOneOfAKind: input.isOneOfAKind ?? previous?.isOneOfAKind ?? input.stock === 1,
    isPublished: input.isPublished ?? previous?.isPublished ?? true,
    // A signed-in customer never sees a product later than a guest does.
    earlyAccessFrom:
      input.earlyAccessFrom < input.publicFrom ? input.earlyAccessFrom : input.publicFrom,
    updatedAt,
  };
}

/** As `upsertProduct`, without a savepoint, which slows a large batch. Call it inside a transaction. */
export function writeProduct(
  context: AppContext,
  input: ProductUpsert,
  updatedAt: string,
): ProductRow {
  const previousProduct = findProduct(context, input.id);
  if (previousProduct && updatedAt < previousProduct.updatedAt) return previousProduct;

  getUpsertStatement(context.database).run(buildDetails(input, updatedAt, previousProduct));
  if (!previousProduct) {
    recordStockMovement(context, { productId: input.id, type: 'initial', stockDelta: input.stock });
  }
  const product = requireProduct(context, input.id);
  indexProduct(context, product);
  const isNewlyPublished = product.isPublished && !previousProduct?.isPublished;
  if (isNewlyPublished && countAvailableUnits(product) > 0) queueStockAlerts(context, product.id);
  return product;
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
  return runTransaction(context.database, () => writeProduct(context, input, updatedAt));
}
