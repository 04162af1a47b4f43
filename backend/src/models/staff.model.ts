import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const staffAccounts = sqliteTable('staff_accounts', {
  id: text().primaryKey(),
  /** Trimmed and lower-cased. */
  email: text().notNull().unique(),
  name: text().notNull(),
  passwordHash: text().notNull(),
  createdAt: text().notNull(),
});

export type StaffAccountRow = typeof staffAccounts.$inferSelect;

/** One row for each signed-in browser. Deleting the row signs it out. */
export const staffSessions = sqliteTable(
  'staff_sessions',
  {
    tokenHash: text().primaryKey(),
    staffId: text()
      .notNull()
      .references(() => staffAccounts.id, { onDelete: 'cascade' }),
    lastUsedAt: text().notNull(),
  },
  (table) => [index('staff_sessions_staff').on(table.staffId)],
);
