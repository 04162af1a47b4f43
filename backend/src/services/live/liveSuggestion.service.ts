import { and, desc, isNull, notInArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { liveReservations } from '../../models/liveReservation.model.ts';
import { products, type ProductRow } from '../../models/product.model.ts';
import { isLiveReservationActive } from './liveReservation.service.ts';
import { createSearchCondition } from '../staff/staffSearch.service.ts';
import { findStaffThumbnailUrl } from '../staff/staffThumbnail.service.ts';
import { countAvailableUnits, isProductInStock } from '../stock/stock.service.ts';
import { describeStockOwners } from '../stock/stockOwner.service.ts';

export type LiveProduct = Pick<ProductRow, 'id' | 'title' | 'priceMinor' | 'isPublished'> & {
  thumbnailUrl: string | null;
  availableQty: number;
  /** "3 available", or who has the product if none is. */
  availability: string;
};

interface SuggestionOptions {
  maxCount: number;
  excludedIds?: string[];
}

export function serializeLiveProduct(context: AppContext, product: ProductRow): LiveProduct {
  const { id, title, priceMinor, isPublished } = product;
  const availableQty = countAvailableUnits(product);
  const availability =
    availableQty > 0
      ? `${availableQty} available`
      : describeStockOwners(context, id).join(' ') || 'Sold out.';
  const thumbnailUrl = findStaffThumbnailUrl(context, product);
  return { id, title, priceMinor, isPublished, thumbnailUrl, availableQty, availability };
}

/** Sorts by closeness of title, then availability, then newest. It includes unpublished products. */
export function suggestLiveProducts(
  context: AppContext,
  search: string,
  { maxCount, excludedIds = [] }: SuggestionOptions,
): LiveProduct[] {
  const { id, title, crystalId, deliveryName } = products;
  const isMatch = createSearchCondition(context.database, [title, crystalId, deliveryName], search);
  return context.database
    .select()
    .from(products)
    .where(and(notInArray(id, excludedIds), isMatch))
    .orderBy(
      desc(sql`lower(${title}) = lower(${search})`),
      desc(sql`instr(' ' || lower(${title}), ' ' || lower(${search})) > 0`),
      desc(isProductInStock),
      desc(products.earlyAccessFrom),
      id,
    )
    .limit(maxCount)
    .all()
    .map((product) => serializeLiveProduct(context, product));
}

/** Lists the handles that have an active reservation but no customer yet. */
export function suggestUnlinkedChatHandles({ database }: AppContext, search: string): string[] {
  const { chatHandle, customerId } = liveReservations;
  const isMatch = createSearchCondition(database, [chatHandle], search);
  return database
    .selectDistinct({ chatHandle })
    .from(liveReservations)
    .where(and(isLiveReservationActive, isNull(customerId), isMatch))
    .orderBy(chatHandle)
    .all()
    .map((row) => row.chatHandle!);
}
