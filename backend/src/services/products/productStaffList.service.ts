import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { countRows } from '../../config/database.ts';
import { products, type ProductRow } from '../../models/product.model.ts';
import { selectNumberedPage, type ListQuery, type NumberedPage } from '../../utils/numberedPage.ts';
import { createSearchCondition } from '../staff/staffSearch.service.ts';
import { findStaffThumbnailUrl } from '../staff/staffThumbnail.service.ts';
import { countAvailableUnits, rejectUnknownProduct } from '../stock/stock.service.ts';

export type ProductStatus = 'public' | 'earlyAccess' | 'scheduled' | 'soldOut' | 'unpublished';

export type StaffProduct = ProductRow & {
  status: ProductStatus;
  availableQty: number;
  thumbnailUrl: string | null;
};

interface ProductFilter {
  status?: ProductStatus;
  deliveryName?: string;
}

function createStatusExpression(context: AppContext): SQL<ProductStatus> {
  const now = context.getNow().toISOString();
  return sql`case
    when not ${products.isPublished} then 'unpublished'
    when ${products.earlyAccessFrom} > ${now} then 'scheduled'
    when ${products.stockOnHand} <= ${products.reservedStock} then 'soldOut'
    when ${products.publicFrom} > ${now} then 'earlyAccess'
    else 'public'
  end`;
}

function selectProducts(
  context: AppContext,
  condition: SQL | undefined,
  limit: number,
  offset: number,
): StaffProduct[] {
  return context.database
    .select({ ...getTableColumns(products), status: createStatusExpression(context) })
    .from(products)
    .where(condition)
    .orderBy(desc(products.earlyAccessFrom), desc(products.id))
    .limit(limit)
    .offset(offset)
    .all()
    .map((row) => ({
      ...row,
      availableQty: countAvailableUnits(row),
      thumbnailUrl: findStaffThumbnailUrl(context, row),
    }));
}

export function getStaffProduct(context: AppContext, productId: string): StaffProduct {
  return selectProducts(context, eq(products.id, productId), 1, 0)[0] ?? rejectUnknownProduct();
}

/** Lists newest first, including products that customers cannot see. */
export function searchStaffProducts(
  context: AppContext,
  { search, pageNumber }: ListQuery,
  { status, deliveryName }: ProductFilter = {},
): NumberedPage<StaffProduct> {
  const { database } = context;
  const searchColumns = [products.title, products.crystalId, products.deliveryName, products.id];
  const isMatch = and(
    status && eq(createStatusExpression(context), status),
    deliveryName === undefined ? undefined : eq(products.deliveryName, deliveryName),
    createSearchCondition(database, searchColumns, search),
  );
  return selectNumberedPage(pageNumber, countRows(database, products, isMatch), (limit, offset) =>
    selectProducts(context, isMatch, limit, offset),
  );
}
