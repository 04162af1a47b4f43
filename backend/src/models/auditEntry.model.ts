import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { customers } from './customer.model.ts';

export type AuditCategory =
  | 'liveReservation'
  | 'stock'
  | 'points'
  | 'order'
  | 'liveSession'
  | 'product'
  | 'crystal'
  | 'games'
  | 'settings';

/** The append-only record of what staff changed. */
export const auditEntries = sqliteTable(
  'audit_entries',
  {
    id: integer().primaryKey(),
    /** The name and email are copies, so an entry outlives the staff account. */
    staffName: text().notNull(),
    staffEmail: text().notNull(),
    category: text().$type<AuditCategory>().notNull(),
    description: text().notNull(),
    /** The back office page of the changed record. */
    targetPath: text(),
    customerId: text().references(() => customers.id, { onDelete: 'set null' }),
    createdAt: text().notNull(),
  },
  (table) => [
    index('audit_entries_category').on(table.category),
    index('audit_entries_customer').on(table.customerId),
  ],
);

export type AuditEntryRow = typeof auditEntries.$inferSelect;
