import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PointsEntryKind } from '../validators/points.validator.ts';
import { customers } from './customer.model.ts';
import { orders } from './order.model.ts';

/** The append-only ledger whose sum is `customers.pointsBalance`. */
export const pointsEntries = sqliteTable(
  'points_entries',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    customerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    kind: text().$type<PointsEntryKind>().notNull(),
    pointsDelta: integer().notNull(),
    /** Shown to the customer. */
    reason: text().notNull(),
    /** Set for a redemption and its refund. */
    orderId: text().references(() => orders.id),
    createdAt: text().notNull(),
  },
  (table) => [
    index('points_entries_customer').on(table.customerId, table.createdAt),
    index('points_entries_order').on(table.orderId),
  ],
);
