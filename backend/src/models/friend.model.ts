import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { FriendStatus } from '../validators/friend.validator.ts';
import { customers } from './customer.model.ts';

/** A friendship or request is two rows, one for each customer. */
export const friendships = sqliteTable(
  'friendships',
  {
    customerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    friendId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    status: text().$type<FriendStatus>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.customerId, table.friendId] }),
    index('friendships_friend').on(table.friendId),
  ],
);

export const customerBlocks = sqliteTable(
  'customer_blocks',
  {
    customerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    blockedCustomerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    createdAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockedCustomerId, table.customerId] }),
    index('customer_blocks_list').on(table.customerId, table.createdAt, table.blockedCustomerId),
  ],
);
