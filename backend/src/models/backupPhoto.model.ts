import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { customers } from './customer.model.ts';

export const backupPhotos = sqliteTable(
  'backup_photos',
  {
    /** No cascade, which would orphan the files. Call `deleteCustomerBackup` first. */
    customerId: text()
      .notNull()
      .references(() => customers.id),
    /** The SHA-256 digest of the bytes first uploaded, not of the stored copy. */
    id: text().notNull(),
    /** Unique to one upload, so that deleting an old file never affects a later upload. */
    storageKey: text().notNull(),
    byteCount: integer().notNull(),
    /** How many of the customer's items list the photo. */
    referenceCount: integer().notNull().default(0),
    /** The start of the retention period that applies while `referenceCount` is 0. */
    retainedAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.customerId, table.id] }),
    index('backup_photos_size').on(table.customerId, table.byteCount),
    index('backup_photos_retention').on(table.referenceCount, table.retainedAt),
  ],
);
