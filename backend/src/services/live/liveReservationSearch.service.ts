import { addHours } from 'date-fns/addHours';
import { and, count, desc, eq, inArray, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { countRows } from '../../config/database.ts';
import { customers } from '../../models/customer.model.ts';
import { liveReservations, type LiveReservationRow } from '../../models/liveReservation.model.ts';
import { liveSessions } from '../../models/liveSession.model.ts';
import { products } from '../../models/product.model.ts';
import {
  selectNumberedPage,
  sliceNumberedPage,
  type ListQuery,
  type NumberedPage,
} from '../../utils/numberedPage.ts';
import { requireCustomer } from '../account/customerLookup.service.ts';
import { isLiveReservationActive, requireLiveReservation } from './liveReservation.service.ts';
import { requireProduct } from '../products/product.service.ts';
import { createSearchCondition, selectRelatedColumn } from '../staff/staffSearch.service.ts';
import { findStaffThumbnailUrl } from '../staff/staffThumbnail.service.ts';

const EXPIRY_WARNING_HOURS = 24;

const CONDITIONS_BY_FILTER = {
  active: isLiveReservationActive,
  unassigned: and(isLiveReservationActive, isNull(liveReservations.customerId)),
  purchased: eq(liveReservations.status, 'purchased'),
  released: inArray(liveReservations.status, ['removed', 'cancelled', 'expired']),
};

export type LiveReservationFilter = keyof typeof CONDITIONS_BY_FILTER;

export interface LiveReservationDetail extends LiveReservationRow {
  productTitle: string;
  thumbnailUrl: string | null;
  /** The customer's name, or "@handle" while there is no customer. */
  buyerName: string;
}

interface LiveReservationScope {
  liveSessionId?: string;
  customerId?: string;
  filter?: LiveReservationFilter;
}

export function getLiveReservationDetail(context: AppContext, id: string): LiveReservationDetail {
  const reservation = requireLiveReservation(context, id);
  const { customerId, chatHandle, productId } = reservation;
  const product = requireProduct(context, productId);
  return {
    ...reservation,
    productTitle: product.title,
    thumbnailUrl: findStaffThumbnailUrl(context, product),
    buyerName: customerId ? requireCustomer(context, customerId).displayName : `@${chatHandle}`,
  };
}

/** Matches product titles, customers' names, chat handles and codes. Lists newest first. */
export function searchLiveReservations(
  context: AppContext,
  { search, pageNumber }: ListQuery,
  { liveSessionId, customerId, filter }: LiveReservationScope,
): NumberedPage<LiveReservationDetail> {
  const { database } = context;
  const { id, chatHandle, code, createdAt } = liveReservations;
  const searchColumns = [
    selectRelatedColumn(products.title, eq(products.id, liveReservations.productId)),
    selectRelatedColumn(customers.displayName, eq(customers.id, liveReservations.customerId)),
    chatHandle,
    code,
  ];
  const isMatch = and(
    liveSessionId ? eq(liveReservations.liveSessionId, liveSessionId) : undefined,
    customerId ? eq(liveReservations.customerId, customerId) : undefined,
    filter && CONDITIONS_BY_FILTER[filter],
    createSearchCondition(database, searchColumns, search),
  );
  const totalCount = countRows(database, liveReservations, isMatch);
  return selectNumberedPage(pageNumber, totalCount, (limit, offset) =>
    database
      .select({ id })
      .from(liveReservations)
      .where(isMatch)
      .orderBy(desc(createdAt), id)
      .limit(limit)
      .offset(offset)
      .all()
      .map((match) => getLiveReservationDetail(context, match.id)),
  );
}

/** Lists the reservations that expire within a day, soonest first. None expires during its session. */
export function listExpiringLiveReservations(
  context: AppContext,
): NumberedPage<LiveReservationDetail> {
  const { id, expiresAt } = liveReservations;
  const cutoff = addHours(context.getNow(), EXPIRY_WARNING_HOURS).toISOString();
  const matches = context.database
    .select({ id })
    .from(liveReservations)
    .innerJoin(liveSessions, eq(liveSessions.id, liveReservations.liveSessionId))
    .where(and(isLiveReservationActive, lte(expiresAt, cutoff), isNotNull(liveSessions.endedAt)))
    .orderBy(expiresAt, id)
    .all();
  const page = sliceNumberedPage(1, matches);
  return { ...page, items: page.items.map((match) => getLiveReservationDetail(context, match.id)) };
}

/** Sums a session's reservations that are active or purchased. */
export function sumLiveReservations(
  { database }: AppContext,
  liveSessionId: string,
): { reservationCount: number; totalMinor: number } {
  const { qty, unitPriceMinor, status } = liveReservations;
  const isInSession = eq(liveReservations.liveSessionId, liveSessionId);
  return database
    .select({
      reservationCount: count(),
      totalMinor: sql<number>`total(${qty} * ${unitPriceMinor})`,
    })
    .from(liveReservations)
    .where(and(isInSession, inArray(status, ['active', 'purchased'])))
    .get()!;
}
