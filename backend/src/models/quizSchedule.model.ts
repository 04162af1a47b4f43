import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { QuizKind } from '../validators/quizQuestion.validator.ts';
import { products } from './product.model.ts';

/** The questions that staff chose for a week. */
export const scheduledQuizzes = sqliteTable(
  'scheduled_quizzes',
  {
    weekKey: text().notNull(),
    kind: text().$type<QuizKind>().notNull(),
    questionIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.weekKey, table.kind] })],
);
export type ScheduledQuiz = typeof scheduledQuizzes.$inferSelect;

export const weeklyPrizes = sqliteTable('weekly_prizes', {
  weekKey: text().primaryKey(),
  productId: text().references(() => products.id),
});
export type WeeklyPrize = typeof weeklyPrizes.$inferSelect;
