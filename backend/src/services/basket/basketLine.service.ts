import { eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { basketLines } from '../../models/basket.model.ts';
import { liveReservations } from '../../models/liveReservation.model.ts';
import { prizes } from '../../models/prize.model.ts';
import { products } from '../../models/product.model.ts';
import { isOrdinaryLine, sumProductQty } from '../../utils/basketRules.ts';
import type { BasketLine, LineSource } from '../../validators/basket.validator.ts';
import { areReservedUnitsOnHand, getPurchasableQty } from './basketAvailability.service.ts';
import {
  getProductThumbnailUrl,
  productSummaryColumns,
} from '../products/productSummary.service.ts';
import { getVisibilityParameters, isProductVisible } from '../products/visibleProduct.service.ts';

const getLinesQuery = memoizeByDatabase((database) =>
  database
    .select({
      id: basketLines.id,
      productId: basketLines.productId,
      qty: basketLines.qty,
      storedPriceMinor: basketLines.unitPriceMinor,
      liveSessionId: basketLines.liveSessionId,
      liveReservationId: basketLines.liveReservationId,
      prizeId: basketLines.prizeId,
      prizeKind: prizes.kind,
      expiresAt: sql<string | null>`coalesce(${liveReservations.expiresAt}, ${prizes.expiresAt})`,
      ...productSummaryColumns,
      currentPriceMinor: products.priceMinor,
      stockOnHand: products.stockOnHand,
      reservedStock: products.reservedStock,
      isVisible: sql`${isProductVisible}`.mapWith(Boolean),
    })
    .from(basketLines)
    .innerJoin(products, eq(products.id, basketLines.productId))
    .leftJoin(liveReservations, eq(liveReservations.id, basketLines.liveReservationId))
    .leftJoin(prizes, eq(prizes.id, basketLines.prizeId))
    .where(eq(basketLines.customerId, sql.placeholder('customerId')))
    .orderBy(
      isNull(basketLines.liveReservationId),
      isNotNull(basketLines.prizeId),
      basketLines.sequenceNumber,
    )
    .prepare(),
);

type LineRow = ReturnType<ReturnType<typeof getLinesQuery>['all']>[number];

function getLineSource(row: LineRow): LineSource {
  if (row.prizeId) return 'prize';
  return row.liveSessionId ? 'live' : 'app';
}

function getMaxQty(
  context: AppContext,
  row: LineRow,
  precedingRows: LineRow[],
  pendingOrderId: string | undefined,
): number {
  if (isOrdinaryLine(row)) {
    return row.isVisible ? getPurchasableQty(context, row, pendingOrderId) : 0;
  }
  const requiredQty = row.qty + sumProductQty(precedingRows, row.productId);
  return areReservedUnitsOnHand(context, row, requiredQty, pendingOrderId) ? row.qty : 0;
}

function serializeLine(context: AppContext, row: LineRow, maxQty: number): BasketLine {
  const unitPriceMinor = isOrdinaryLine(row) ? row.currentPriceMinor : row.storedPriceMinor;
  return {
    id: row.id,
    productId: row.productId,
    title: row.title,
    crystalId: row.crystalId,
    thumbnailUrl: getProductThumbnailUrl(context, row),
    qty: row.qty,
    unitPriceMinor,
    source: getLineSource(row),
    maxQty,
    isSoldOut: maxQty === 0,
    previousUnitPriceMinor: unitPriceMinor === row.storedPriceMinor ? null : row.storedPriceMinor,
    liveSessionId: row.liveSessionId,
    liveReservationId: row.liveReservationId,
    prizeId: row.prizeId,
    prizeKind: row.prizeKind,
    expiresAt: row.expiresAt,
  };
}

/** Lists live reservations, then ordinary lines, then prizes, each in the order added. */
export function listBasketLines(
  context: AppContext,
  customerId: string,
  pendingOrderId: string | undefined,
): BasketLine[] {
  const rows = getLinesQuery(context.database).all(getVisibilityParameters(context, customerId));
  return rows.map((row, index) =>
    serializeLine(context, row, getMaxQty(context, row, rows.slice(0, index), pendingOrderId)),
  );
}
