import { and, desc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { prizes, type PrizeRow } from '../../models/prize.model.ts';
import {
  createCursorCondition,
  createPage,
  createPageLimit,
  FIRST_PAGE_CURSOR,
} from '../../utils/pagination.ts';
import type { Page } from '../../validators/common.validator.ts';
import type { Cursor } from '../../validators/cursor.validator.ts';
import type { Prize } from '../../validators/prize.validator.ts';
import { requireProduct } from '../products/product.service.ts';
import { serializeProductSummary } from '../products/productSummary.service.ts';

const PAGE_SIZE = 50;

const getPageQuery = memoizeByDatabase((database) =>
  database
    .select()
    .from(prizes)
    .where(
      and(
        eq(prizes.customerId, sql.placeholder('customerId')),
        createCursorCondition(prizes.awardedAt, prizes.id),
      ),
    )
    .orderBy(desc(prizes.awardedAt), desc(prizes.id))
    .limit(createPageLimit(PAGE_SIZE))
    .prepare(),
);

export function serializePrize(context: AppContext, row: PrizeRow): Prize {
  const { customerId, idempotencyKey, ...prize } = row;
  const product = row.productId === null ? null : requireProduct(context, row.productId);
  return { ...prize, product: product && serializeProductSummary(context, product) };
}

/** Lists newest first. */
export function listPrizes(
  context: AppContext,
  customerId: string,
  cursor: Cursor = FIRST_PAGE_CURSOR,
): Page<Prize> {
  return createPage(getPageQuery(context.database).all({ customerId, ...cursor }), {
    pageSize: PAGE_SIZE,
    getSortKey: (row) => [row.awardedAt, row.id],
    serializeRow: (row) => serializePrize(context, row),
  });
}
