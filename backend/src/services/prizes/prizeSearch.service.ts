import { and, desc, eq, getTableColumns, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { countRows } from '../../config/database.ts';
import { customers } from '../../models/customer.model.ts';
import { prizes, type PrizeRow } from '../../models/prize.model.ts';
import { products } from '../../models/product.model.ts';
import { selectNumberedPage, type ListQuery, type NumberedPage } from '../../utils/numberedPage.ts';
import { REDEEMABLE_STATUSES, rejectUnknownPrize } from './prize.service.ts';
import { productSummaryColumns } from '../products/productSummary.service.ts';
import { createSearchCondition, selectRelatedColumn } from '../staff/staffSearch.service.ts';
import { findStaffThumbnailUrl } from '../staff/staffThumbnail.service.ts';

export type PrizeFilter = 'unassigned' | 'redeemable' | 'redeemed' | 'expired';

export type StaffPrize = PrizeRow & {
  customerName: string;
  productTitle: string | null;
  thumbnailUrl: string | null;
};

const isRedeemable = inArray(prizes.status, REDEEMABLE_STATUSES);
const isWinner = eq(customers.id, prizes.customerId);
const isPrizeProduct = eq(products.id, prizes.productId);

const CONDITIONS_BY_FILTER: Record<PrizeFilter, SQL | undefined> = {
  unassigned: and(isRedeemable, isNull(prizes.productId)),
  redeemable: and(isRedeemable, isNotNull(prizes.productId)),
  redeemed: eq(prizes.status, 'redeemed'),
  expired: eq(prizes.status, 'expired'),
};

export function getStaffPrize(context: AppContext, prizeId: string): StaffPrize {
  const row = context.database
    .select({
      ...getTableColumns(prizes),
      customerName: customers.displayName,
      product: productSummaryColumns,
    })
    .from(prizes)
    .innerJoin(customers, isWinner)
    .leftJoin(products, isPrizeProduct)
    .where(eq(prizes.id, prizeId))
    .get();
  const { product, ...prize } = row ?? rejectUnknownPrize();
  const thumbnailUrl = product && findStaffThumbnailUrl(context, product);
  return { ...prize, productTitle: product?.title ?? null, thumbnailUrl };
}

/** Lists newest first. */
export function searchPrizes(
  context: AppContext,
  { search, pageNumber }: ListQuery,
  filter?: PrizeFilter,
): NumberedPage<StaffPrize> {
  const { database } = context;
  const searchColumns = [
    selectRelatedColumn(customers.displayName, isWinner),
    selectRelatedColumn(customers.email, isWinner),
    selectRelatedColumn(products.title, isPrizeProduct),
  ];
  const isMatch = and(
    filter && CONDITIONS_BY_FILTER[filter],
    createSearchCondition(database, searchColumns, search),
  );
  return selectNumberedPage(pageNumber, countRows(database, prizes, isMatch), (limit, offset) =>
    database
      .select({ id: prizes.id })
      .from(prizes)
      .where(isMatch)
      .orderBy(desc(prizes.awardedAt), prizes.id)
      .limit(limit)
      .offset(offset)
      .all()
      .map(({ id }) => getStaffPrize(context, id)),
  );
}
