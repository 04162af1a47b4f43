import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The ids of deleted accounts, which a late webhook must not restore. */
export const customerTombstones = sqliteTable('customer_tombstones', {
  customerId: text().primaryKey(),
  deletedAt: text().notNull(),
});
