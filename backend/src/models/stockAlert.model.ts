import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The latest time that each product arrived in stock. */
export const restocks = sqliteTable('restocks', {
  productId: text().primaryKey(),
  restockedAt: text().notNull(),
});
