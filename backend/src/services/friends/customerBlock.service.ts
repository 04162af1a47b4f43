import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../../config/database.ts';
import { customers } from '../../models/customer.model.ts';
import { customerBlocks } from '../../models/friend.model.ts';
import {
  createCursorCondition,
  createPage,
  createPageLimit,
  FIRST_PAGE_CURSOR,
} from '../../utils/pagination.ts';
import type { Page } from '../../validators/common.validator.ts';
import type { Cursor } from '../../validators/cursor.validator.ts';
import type { PublicCustomer } from '../../validators/friend.validator.ts';
import { removeFriend, requireFriend } from './friend.service.ts';
import { publicCustomerColumns } from './publicCustomer.service.ts';

const PAGE_SIZE = 50;

const isBlockedCustomer = eq(customers.id, customerBlocks.blockedCustomerId);

const getPageQuery = memoizeByDatabase((database) => {
  const { customerId, blockedCustomerId, createdAt } = customerBlocks;
  const isAfterCursor = createCursorCondition(createdAt, blockedCustomerId);
  return database
    .select({ ...publicCustomerColumns, createdAt })
    .from(customerBlocks)
    .innerJoin(customers, isBlockedCustomer)
    .where(and(eq(customerId, sql.placeholder('customerId')), isAfterCursor))
    .orderBy(desc(createdAt), desc(blockedCustomerId))
    .limit(createPageLimit(PAGE_SIZE))
    .prepare();
});

function createBlockCondition(customerId: string, blockedCustomerId: string): SQL | undefined {
  return and(
    eq(customerBlocks.customerId, customerId),
    eq(customerBlocks.blockedCustomerId, blockedCustomerId),
  );
}

/** Lists the customers whom `customerId` has blocked, newest first. */
export function listBlockedCustomers(
  context: AppContext,
  customerId: string,
  cursor: Cursor = FIRST_PAGE_CURSOR,
): Page<PublicCustomer> {
  return createPage(getPageQuery(context.database).all({ customerId, ...cursor }), {
    pageSize: PAGE_SIZE,
    getSortKey: (row) => [row.createdAt, row.customerId],
    serializeRow: ({ createdAt, ...customer }) => customer,
  });
}

export function findBlockedCustomer(
  context: AppContext,
  customerId: string,
  blockedCustomerId: string,
): PublicCustomer | undefined {
  return context.database
    .select(publicCustomerColumns)
    .from(customerBlocks)
    .innerJoin(customers, isBlockedCustomer)
    .where(createBlockCondition(customerId, blockedCustomerId))
    .get();
}

/** Blocks only a friend or requester, because the list of blocks would reveal a stranger's name. */
export function blockCustomer(
  context: AppContext,
  customerId: string,
  blockedCustomerId: string,
): void {
  runTransaction(context.database, () => {
    if (findBlockedCustomer(context, customerId, blockedCustomerId)) return;
    requireFriend(context, customerId, blockedCustomerId);
    removeFriend(context, customerId, blockedCustomerId);
    context.database
      .insert(customerBlocks)
      .values({ customerId, blockedCustomerId, createdAt: context.getNow().toISOString() })
      .run();
  });
}

export function unblockCustomer(
  context: AppContext,
  customerId: string,
  blockedCustomerId: string,
): void {
  context.database
    .delete(customerBlocks)
    .where(createBlockCondition(customerId, blockedCustomerId))
    .run();
}
