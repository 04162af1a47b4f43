import { and, getTableColumns, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { products, type ProductRow } from '../../models/product.model.ts';
import type { Product } from '../../validators/product.validator.ts';
import { getProductThumbnailUrl } from './productSummary.service.ts';
import { getImageUrl } from '../media/publicImage.service.ts';
import { countAvailableUnits, rejectUnknownProduct } from '../stock/stock.service.ts';

/** The early-access rule. A query that uses it binds `getVisibilityParameters`. */
export const isProductVisible = sql`(${products.isPublished} and ${sql.placeholder('now')} >=
  iif(${sql.placeholder('customerId')} is null, ${products.publicFrom}, ${products.earlyAccessFrom}))`;

export function getVisibilityParameters(
  context: AppContext,
  customerId: string | null,
): { now: string; customerId: string | null } {
  return { now: context.getNow().toISOString(), customerId };
}

const { searchText, updatedAt, isPublished, ...productColumns } = getTableColumns(products);
export { productColumns };

export type VisibleProductRow = Pick<ProductRow, keyof typeof productColumns>;

const getProductsByIdQuery = memoizeByDatabase((database) => {
  const productIds = sql`(select value from json_each(${sql.placeholder('productIds')}))`;
  return database
    .select(productColumns)
    .from(products)
    .where(and(sql`${products.id} in ${productIds}`, isProductVisible))
    .prepare();
});

export function serializeProduct(
  context: AppContext,
  row: VisibleProductRow,
  now: string,
): Product {
  const stock = countAvailableUnits(row);
  return {
    id: row.id,
    title: row.title,
    crystalId: row.crystalId,
    thumbnailUrl: getProductThumbnailUrl(context, row),
    description: row.description,
    deliveryName: row.deliveryName,
    priceMinor: row.priceMinor,
    currency: 'GBP',
    stock,
    imageUrls: [...row.imageIds.map((imageId) => getImageUrl(context, imageId)), ...row.imageUrls],
    publicFrom: row.publicFrom,
    earlyAccessFrom: row.earlyAccessFrom,
    isSoldOut: stock === 0,
    isOneOfAKind: row.isOneOfAKind,
    isEarlyAccess: now < row.publicFrom,
  };
}

/** Returns those of `productIds` that the caller may see, in the order given. Null is a guest. */
export function listVisibleProductsByIds(
  context: AppContext,
  customerId: string | null,
  productIds: string[],
): Product[] {
  const parameters = getVisibilityParameters(context, customerId);
  const rows = getProductsByIdQuery(context.database).all({
    ...parameters,
    productIds: JSON.stringify(productIds),
  });
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return productIds
    .flatMap((productId) => rowsById.get(productId) ?? [])
    .map((row) => serializeProduct(context, row, parameters.now));
}

/** A product that the caller may not see gets the same 404 as one that does not exist. */
export function getVisibleProduct(
  context: AppContext,
  customerId: string | null,
  productId: string,
): Product {
  return listVisibleProductsByIds(context, customerId, [productId])[0] ?? rejectUnknownProduct();
}
