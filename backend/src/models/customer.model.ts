import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const customers = sqliteTable(
  'customers',
  {
    /** The website's account id. */
    id: text().primaryKey(),
    /** Trimmed and lower-cased. */
    email: text().notNull().unique(),
    displayName: text().notNull(),
    passwordHash: text().notNull(),
    inviteCode: text().notNull().unique(),
    birthDate: text(),
    /** The sum of the customer's points ledger. It can be negative. */
    pointsBalance: integer().notNull().default(0),
    createdAt: text().notNull(),
    /** The timestamp of the newest `customer.upserted` event applied. */
    updatedAt: text().notNull(),
  },
  (table) => [index('customers_name').on(sql`lower(display_name)`, table.id)],
);

export type CustomerRow = typeof customers.$inferSelect;
