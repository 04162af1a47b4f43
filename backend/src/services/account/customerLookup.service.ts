import { eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { customers, type CustomerRow } from '../../models/customer.model.ts';
import { ApiError } from '../../utils/ApiError.ts';

const getCustomerQuery = memoizeByDatabase((database) =>
  database
    .select()
    .from(customers)
    .where(eq(customers.id, sql.placeholder('customerId')))
    .prepare(),
);

export function rejectUnknownCustomer(): never {
  throw new ApiError(404, 'CUSTOMER_NOT_FOUND', 'We could not find that customer.');
}

export function findCustomer(context: AppContext, customerId: string): CustomerRow | undefined {
  return getCustomerQuery(context.database).get({ customerId });
}

export function requireCustomer(context: AppContext, customerId: string): CustomerRow {
  return findCustomer(context, customerId) ?? rejectUnknownCustomer();
}
