import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The results of recent back office submissions, so that a repeat is not applied again. */
export const formSubmissions = sqliteTable(
  'form_submissions',
  {
    idempotencyKey: text().primaryKey(),
    result: text({ mode: 'json' }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [index('form_submissions_created').on(table.createdAt)],
);
