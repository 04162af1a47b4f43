import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { PhotoHistory } from '../validators/backup.validator.ts';
import { customers } from './customer.model.ts';

export const backups = sqliteTable('backups', {
  customerId: text()
    .primaryKey()
    .references(() => customers.id, { onDelete: 'cascade' }),
  backedUpAt: text().notNull(),
});

export const backupItems = sqliteTable(
  'backup_items',
  {
    customerId: text()
      .notNull()
      .references(() => backups.customerId, { onDelete: 'cascade' }),
    id: text().notNull(),
    crystalId: text(),
    customName: text().notNull(),
    notes: text().notNull(),
    acquiredOn: text(),
    pricePaidMinor: integer(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    deletedAt: text(),
    photoIds: text({ mode: 'json' }).$type<string[]>().notNull(),
    photoHistory: text({ mode: 'json' }).$type<PhotoHistory>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.customerId, table.id] }),
    index('backup_items_deleted').on(table.customerId, table.deletedAt, table.id, table.updatedAt),
  ],
);

export const backupWishlistItems = sqliteTable(
  'backup_wishlist_items',
  {
    customerId: text()
      .notNull()
      .references(() => backups.customerId, { onDelete: 'cascade' }),
    crystalId: text().notNull(),
    id: text().notNull(),
    notifyOnStock: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    deletedAt: text(),
  },
  (table) => [primaryKey({ columns: [table.customerId, table.crystalId] })],
);
