import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { QuizKind } from '../validators/quizQuestion.validator.ts';

/** The question bank. A question has one kind, so a practice quiz never shows a prize answer. */
export const quizQuestions = sqliteTable(
  'quiz_questions',
  {
    id: text().primaryKey(),
    kind: text().$type<QuizKind>().notNull(),
    crystalId: text().notNull(),
    prompt: text().notNull(),
    correctOption: text().notNull(),
    incorrectOptions: text({ mode: 'json' }).$type<string[]>().notNull(),
    explanation: text().notNull(),
    isActive: integer({ mode: 'boolean' }).notNull(),
    /** The normalized words that a staff search matches. */
    searchText: text().notNull(),
    lastUsedWeekKey: text(),
    /** Once set, launch content no longer replaces the row. */
    staffEditedAt: text(),
  },
  (table) => [index('quiz_questions_kind').on(table.kind, table.id)],
);

export type QuizQuestionRow = typeof quizQuestions.$inferSelect;
