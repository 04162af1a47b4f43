import { and, eq, exists, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/sqlite-core';
import { customers } from '../../models/customer.model.ts';
import { nameReports } from '../../models/nameReport.model.ts';
import type { PublicCustomer } from '../../validators/friend.validator.ts';

export const HIDDEN_NAME_REPLACEMENT = 'Crystal collector';

const isNameHidden = exists(
  new QueryBuilder()
    .select({ status: nameReports.status })
    .from(nameReports)
    .where(
      and(
        eq(nameReports.reportedCustomerId, customers.id),
        eq(nameReports.displayName, customers.displayName),
        eq(nameReports.status, 'hidden'),
      ),
    ),
);

/**
 * What one customer sees of another, for a query that joins `customers`. A hidden name is replaced
 * on reading, because the website owns the stored name and would write it back.
 */
export const publicCustomerColumns = {
  customerId: customers.id,
  displayName: sql<string>`iif(${isNameHidden}, ${HIDDEN_NAME_REPLACEMENT}, ${customers.displayName})`,
};

export function compareDisplayNames(first: PublicCustomer, second: PublicCustomer): number {
  return first.displayName.localeCompare(second.displayName, 'en-GB');
}
