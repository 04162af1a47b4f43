import { addMilliseconds } from 'date-fns/addMilliseconds';
import { subDays } from 'date-fns/subDays';
import { and, desc, eq, gte, isNotNull, lt, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, type Database } from '../../config/database.ts';
import { products, productSearchPrefixes } from '../../models/product.model.ts';
import { createCursorCondition, createPage, createPageLimit } from '../../utils/pagination.ts';
import type { Page } from '../../validators/common.validator.ts';
import type { Cursor } from '../../validators/cursor.validator.ts';
import type { Delivery, Product, ProductQuery } from '../../validators/product.validator.ts';
import { parseProductSearch } from './productSearch.service.ts';
import { isProductInStock } from '../stock/stock.service.ts';
import {
  getVisibilityParameters,
  isProductVisible,
  productColumns,
  serializeProduct,
  type VisibleProductRow,
} from './visibleProduct.service.ts';

const PAGE_SIZE = 24;
const NEW_PRODUCT_DAYS = 14;
/** Sorting up to this many matches is faster than scanning the list for them. */
const MAX_SORTED_ROW_COUNT = 200;

const isBelowPriceLimit = lt(products.priceMinor, sql.placeholder('priceBelowMinor'));

const CONDITIONS_BY_FILTER = {
  searchPrefix: and(
    eq(productSearchPrefixes.prefix, sql.placeholder('searchPrefix')),
    eq(productSearchPrefixes.productId, products.id),
  ),
  searchWords: sql`not exists (select 1 from json_each(${sql.placeholder('searchWords')})
    where instr(' ' || ${products.searchText}, ' ' || value) = 0)`,
  crystalIds: sql`${products.crystalId} in
    (select value from json_each(${sql.placeholder('crystalIds')}))`,
  deliveryName: eq(products.deliveryName, sql.placeholder('deliveryName')),
  priceBelowMinor: isBelowPriceLimit,
  // Matches the same rows as `priceBelowMinor`, but makes SQLite start from the price index.
  usePriceIndex: sql`${products}.rowid in (select rowid from ${products} where ${isBelowPriceLimit})`,
  inStockOnly: isProductInStock,
};

type FilterName = keyof typeof CONDITIONS_BY_FILTER;
const FILTER_NAMES = Object.keys(CONDITIONS_BY_FILTER) as FilterName[];

interface PreparedListQuery {
  all: (parameters: Record<string, unknown>) => VisibleProductRow[];
}

function prepareListQuery(database: Database, filterNames: FilterName[]): PreparedListQuery {
  const isSearch = filterNames.includes('searchPrefix');
  const select = database.select(productColumns);
  // SQLite keeps the table order of a cross join, so a search reads its index first.
  const source = isSearch
    ? select.from(productSearchPrefixes).crossJoin(products)
    : select.from(products);
  const [timestampColumn, idColumn] = isSearch
    ? [productSearchPrefixes.earlyAccessFrom, productSearchPrefixes.productId]
    : [products.earlyAccessFrom, products.id];
  return source
    .where(
      and(
        createCursorCondition(timestampColumn, idColumn),
        gte(timestampColumn, sql.placeholder('oldestTimestamp')),
        ...filterNames.map((name) => CONDITIONS_BY_FILTER[name]),
        isProductVisible,
      ),
    )
    .orderBy(desc(timestampColumn), desc(idColumn))
    .limit(createPageLimit(PAGE_SIZE))
    .prepare();
}

const getListQueries = memoizeByDatabase(() => new Map<string, PreparedListQuery>());

/** Each combination of filters has its own statement, so that SQLite picks the index for it. */
function getListQuery(database: Database, filterNames: FilterName[]): PreparedListQuery {
  const queries = getListQueries(database);
  const key = filterNames.join();
  const query = queries.get(key) ?? prepareListQuery(database, filterNames);
  queries.set(key, query);
  return query;
}

const getPriceSampleQuery = memoizeByDatabase((database) =>
  database
    .select({ priceMinor: products.priceMinor })
    .from(products)
    .orderBy(products.priceMinor)
    .limit(1)
    .offset(MAX_SORTED_ROW_COUNT)
    .prepare(),
);

/** Returns whether at most `MAX_SORTED_ROW_COUNT` products cost less than `priceBelowMinor`. */
function isPriceLimitSelective(context: AppContext, priceBelowMinor: number): boolean {
  const sample = getPriceSampleQuery(context.database).get();
  return !sample || priceBelowMinor <= sample.priceMinor;
}

function getFilterValues(context: AppContext, query: ProductQuery): Record<FilterName, unknown> {
  const search = query.search ? parseProductSearch(context, query.search) : null;
  return {
    searchPrefix: search?.prefix,
    searchWords: search && JSON.stringify(search.words),
    crystalIds: query.crystalId && JSON.stringify(query.crystalId),
    deliveryName: query.deliveryName,
    priceBelowMinor: query.priceBelowMinor,
    usePriceIndex: query.priceBelowMinor && isPriceLimitSelective(context, query.priceBelowMinor),
    inStockOnly: query.inStockOnly,
  };
}

/** Starts the scan just after `now`, which skips the products scheduled for later. */
function createFirstPageCursor(now: Date): Cursor {
  return { cursorTimestamp: addMilliseconds(now, 1).toISOString(), cursorId: '' };
}

/** Lists the products that the caller may see, newest first. Filters combine with AND. */
export function listProducts(
  context: AppContext,
  customerId: string | null,
  query: ProductQuery,
): Page<Product> {
  const filterValues = getFilterValues(context, query);
  const filterNames = FILTER_NAMES.filter((name) => filterValues[name]);
  const visibility = getVisibilityParameters(context, customerId);
  const rows = getListQuery(context.database, filterNames).all({
    ...filterValues,
    ...visibility,
    ...(query.cursor ?? createFirstPageCursor(context.getNow())),
    oldestTimestamp: query.newOnly ? subDays(context.getNow(), NEW_PRODUCT_DAYS).toISOString() : '',
  });
  return createPage(rows, {
    pageSize: PAGE_SIZE,
    getSortKey: (row) => [row.earlyAccessFrom, row.id],
    serializeRow: (row) => serializeProduct(context, row, visibility.now),
  });
}

const getLatestDeliveryQuery = memoizeByDatabase((database) =>
  database
    .select(productColumns)
    .from(products)
    .where(
      and(
        isNotNull(products.deliveryName),
        createCursorCondition(products.earlyAccessFrom, products.id),
        isProductVisible,
      ),
    )
    .orderBy(desc(products.earlyAccessFrom), desc(products.id))
    .prepare(),
);

export function findLatestDelivery(
  context: AppContext,
  customerId: string | null,
): Delivery | null {
  const visibility = getVisibilityParameters(context, customerId);
  const row = getLatestDeliveryQuery(context.database).get({
    ...visibility,
    ...createFirstPageCursor(context.getNow()),
  });
  if (!row?.deliveryName) return null;
  return { name: row.deliveryName, product: serializeProduct(context, row, visibility.now) };
}
