import { and, desc, not } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { countRows } from '../../config/database.ts';
import { liveSessions, type LiveSessionRow } from '../../models/liveSession.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { selectNumberedPage, type ListQuery, type NumberedPage } from '../../utils/numberedPage.ts';
import { liveSessionInputSchema } from '../../validators/liveSession.validator.ts';
import { sumLiveReservations } from './liveReservationSearch.service.ts';
import { isLiveSessionOpen, updateLiveSession } from './liveSession.service.ts';
import { requireLiveSession } from './liveSessionLookup.service.ts';
import { createSearchCondition } from '../staff/staffSearch.service.ts';

type ClosedLiveSession = LiveSessionRow & ReturnType<typeof sumLiveReservations>;

/** Lists ended and cancelled sessions by title, newest first. */
export function searchClosedLiveSessions(
  context: AppContext,
  { search, pageNumber }: ListQuery,
): NumberedPage<ClosedLiveSession> {
  const { database } = context;
  const { id, title, startsAt } = liveSessions;
  const isMatch = and(not(isLiveSessionOpen), createSearchCondition(database, [title], search));
  const totalCount = countRows(database, liveSessions, isMatch);
  return selectNumberedPage(pageNumber, totalCount, (limit, offset) =>
    database
      .select()
      .from(liveSessions)
      .where(isMatch)
      .orderBy(desc(startsAt), id)
      .limit(limit)
      .offset(offset)
      .all()
      .map((row) => ({ ...row, ...sumLiveReservations(context, row.id) })),
  );
}

// Each change below applies to the stored list, so two staff can edit it at once.

export function addFeaturedProducts(context: AppContext, id: string, productIds: string[]): void {
  const { featuredProductIds } = requireLiveSession(context, id);
  const listSchema = liveSessionInputSchema.shape.featuredProductIds;
  const { data, error } = listSchema.safeParse([...featuredProductIds, ...productIds]);
  if (error) throw new ApiError(400, 'TOO_MANY_FEATURED_PRODUCTS', error.issues[0]!.message);
  updateLiveSession(context, id, { featuredProductIds: data });
}

function listOtherFeaturedIds(context: AppContext, id: string, productId: string): string[] {
  const { featuredProductIds } = requireLiveSession(context, id);
  if (!featuredProductIds.includes(productId)) {
    throw new ApiError(409, 'PRODUCT_NOT_FEATURED', 'That piece is no longer featured.');
  }
  return featuredProductIds.filter((featuredId) => featuredId !== productId);
}

export function removeFeaturedProduct(context: AppContext, id: string, productId: string): void {
  const featuredProductIds = listOtherFeaturedIds(context, id, productId);
  updateLiveSession(context, id, { featuredProductIds });
}

export function moveFeaturedProductFirst(context: AppContext, id: string, productId: string): void {
  const featuredProductIds = [productId, ...listOtherFeaturedIds(context, id, productId)];
  updateLiveSession(context, id, { featuredProductIds });
}
