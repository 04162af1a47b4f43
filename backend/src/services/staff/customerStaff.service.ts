import { desc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { countRows } from '../../config/database.ts';
import { chatHandles } from '../../models/chatHandle.model.ts';
import { customers, type CustomerRow } from '../../models/customer.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { getSpendablePoints } from '../../utils/basketRules.ts';
import {
  selectNumberedPage,
  sliceNumberedPage,
  type ListQuery,
  type NumberedPage,
} from '../../utils/numberedPage.ts';
import { requireCustomer } from '../account/customerLookup.service.ts';
import {
  findChatHandleOwnerId,
  linkChatHandle,
  unlinkChatHandle,
} from '../live/liveReservationAssignment.service.ts';
import { queueReservationNotification } from '../live/liveReservationStaff.service.ts';
import { appendPointsEntry, type NewPointsEntry } from '../basket/points.service.ts';
import { createSearchCondition } from './staffSearch.service.ts';

export type CustomerProfile = Pick<
  CustomerRow,
  'id' | 'displayName' | 'email' | 'pointsBalance' | 'createdAt'
> & { chatHandles: string[] };

export function getCustomerProfile(context: AppContext, customerId: string): CustomerProfile {
  const { id, displayName, email, pointsBalance, createdAt } = requireCustomer(context, customerId);
  const isOwnHandle = eq(chatHandles.customerId, id);
  const rows = context.database.select().from(chatHandles).where(isOwnHandle).all();
  const ownHandles = rows.map((row) => row.chatHandle);
  return { id, displayName, email, pointsBalance, createdAt, chatHandles: ownHandles };
}

function selectAlphabeticalPage(
  { database }: AppContext,
  pageNumber: number,
): NumberedPage<{ id: string }> {
  const { id, displayName } = customers;
  return selectNumberedPage(pageNumber, countRows(database, customers), (limit, offset) =>
    database
      .select({ id })
      .from(customers)
      .orderBy(sql`lower(${displayName})`, id)
      .limit(limit)
      .offset(offset)
      .all(),
  );
}

function selectMatches({ database }: AppContext, search: string): { id: string }[] {
  const { id, displayName, email } = customers;
  const ownHandles = database
    .select({ text: sql`group_concat(${chatHandles.chatHandle})` })
    .from(chatHandles)
    .where(eq(chatHandles.customerId, id));
  return database
    .select({ id })
    .from(customers)
    .where(createSearchCondition(database, [displayName, email, ownHandles], search))
    .orderBy(
      desc(sql`instr(lower(${displayName}), lower(${search})) = 1`),
      sql`lower(${displayName})`,
      id,
    )
    .all();
}

/** Matches names, emails and chat handles. Lists A to Z, with names that start with `search` first. */
export function searchCustomers(
  context: AppContext,
  { search, pageNumber }: ListQuery,
): NumberedPage<CustomerProfile> {
  const page = search
    ? sliceNumberedPage(pageNumber, selectMatches(context, search))
    : selectAlphabeticalPage(context, pageNumber);
  return { ...page, items: page.items.map((match) => getCustomerProfile(context, match.id)) };
}

/** Unlike the website's adjustments, one by staff cannot make the balance negative. */
export function adjustCustomerPoints(
  context: AppContext,
  entry: Pick<NewPointsEntry, 'customerId' | 'pointsDelta' | 'reason'>,
): void {
  const pointCount = getSpendablePoints(requireCustomer(context, entry.customerId).pointsBalance);
  if (-entry.pointsDelta > pointCount) {
    throw new ApiError(409, 'INSUFFICIENT_POINTS', `You can take away ${pointCount} at most.`);
  }
  appendPointsEntry(context, { ...entry, kind: 'staffAdjustment' });
}

/** Notifies the customer of each reservation that moves to their basket, and returns the count. */
export function addCustomerChatHandle(
  context: AppContext,
  customerId: string,
  chatHandle: string,
): number {
  const ownerId = findChatHandleOwnerId(context, chatHandle);
  if (ownerId && ownerId !== customerId) {
    const { displayName } = requireCustomer(context, ownerId);
    const message = `That handle belongs to ${displayName}. Unlink it on their page first.`;
    throw new ApiError(409, 'CHAT_HANDLE_IN_USE', message);
  }
  const reservations = linkChatHandle(context, customerId, chatHandle);
  for (const row of reservations) queueReservationNotification(context, customerId, row);
  return reservations.length;
}

export function removeCustomerChatHandle(
  context: AppContext,
  customerId: string,
  chatHandle: string,
): void {
  if (findChatHandleOwnerId(context, chatHandle) !== customerId) {
    throw new ApiError(409, 'CHAT_HANDLE_NOT_LINKED', 'That handle isn’t linked to this customer.');
  }
  unlinkChatHandle(context, chatHandle);
}
