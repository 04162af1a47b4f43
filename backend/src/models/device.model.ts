import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { customers } from './customer.model.ts';

export const devices = sqliteTable(
  'devices',
  {
    /** A random UUID that the app generates for each installation. */
    id: text().primaryKey(),
    /** The last customer who was signed in on it, if any. Used only to erase their data. */
    customerId: text().references(() => customers.id, { onDelete: 'cascade' }),
    /** YYYY-MM-DD in the shop's time zone. */
    lastSeenOn: text().notNull(),
  },
  (table) => [
    index('devices_customer').on(table.customerId),
    index('devices_last_seen').on(table.lastSeenOn),
  ],
);
