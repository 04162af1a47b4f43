import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const dailyQuestions = sqliteTable('daily_questions', {
  id: text().primaryKey(),
  text: text().notNull(),
  isActive: integer({ mode: 'boolean' }).notNull(),
  /** Once set, launch content no longer replaces the row. */
  staffEditedAt: text(),
});
