import { and, desc, eq, getTableColumns, inArray, isNotNull } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { countRows } from '../../config/database.ts';
import { customers } from '../../models/customer.model.ts';
import { orders, type OrderRow } from '../../models/order.model.ts';
import { selectNumberedPage, type ListQuery, type NumberedPage } from '../../utils/numberedPage.ts';
import { createSearchCondition, selectRelatedColumn } from '../staff/staffSearch.service.ts';

const CONDITIONS_BY_FILTER = {
  flagged: isNotNull(orders.flaggedAt),
  pending: eq(orders.state, 'pending'),
  paid: eq(orders.state, 'paid'),
  shipped: eq(orders.state, 'shipped'),
  cancelled: eq(orders.state, 'cancelled'),
  abandoned: inArray(orders.state, ['expired', 'replaced']),
};

export type OrderFilter = keyof typeof CONDITIONS_BY_FILTER;

type OrderSummary = OrderRow & { customerName: string | null };

/** Matches order numbers and customers' names and emails. Lists newest first. */
export function searchOrders(
  { database }: AppContext,
  { search, pageNumber }: ListQuery,
  { customerId, filter }: { customerId?: string; filter?: OrderFilter },
): NumberedPage<OrderSummary> {
  const isCustomer = eq(customers.id, orders.customerId);
  const searchColumns = [
    orders.number,
    selectRelatedColumn(customers.displayName, isCustomer),
    selectRelatedColumn(customers.email, isCustomer),
  ];
  const isMatch = and(
    customerId ? eq(orders.customerId, customerId) : undefined,
    filter && CONDITIONS_BY_FILTER[filter],
    createSearchCondition(database, searchColumns, search),
  );
  return selectNumberedPage(pageNumber, countRows(database, orders, isMatch), (limit, offset) =>
    database
      .select({ ...getTableColumns(orders), customerName: customers.displayName })
      .from(orders)
      .leftJoin(customers, isCustomer)
      .where(isMatch)
      .orderBy(desc(orders.placedAt), desc(orders.sequenceNumber))
      .limit(limit)
      .offset(offset)
      .all(),
  );
}
