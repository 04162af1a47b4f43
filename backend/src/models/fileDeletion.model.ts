import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Media files that no row refers to. Storing them means that a crash leaves no orphaned file. */
export const fileDeletions = sqliteTable(
  'file_deletions',
  {
    storageKey: text().primaryKey(),
    dueAt: text().notNull(),
  },
  (table) => [index('file_deletions_due').on(table.dueAt)],
);
