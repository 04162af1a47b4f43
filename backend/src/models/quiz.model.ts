import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import type { QuizAttempt, SolvedQuizQuestion } from '../validators/quiz.validator.ts';
import type { QuizKind } from '../validators/quizQuestion.validator.ts';
import { customers } from './customer.model.ts';
import { prizes } from './prize.model.ts';

/** One week's quiz. `questions` is copied from the bank, and a row never changes. */
export const quizzes = sqliteTable(
  'quizzes',
  {
    id: text().primaryKey(),
    weekKey: text().notNull(),
    kind: text().$type<QuizKind>().notNull(),
    questions: text({ mode: 'json' }).$type<SolvedQuizQuestion[]>().notNull(),
  },
  (table) => [uniqueIndex('quizzes_week').on(table.weekKey, table.kind)],
);

export type QuizRow = typeof quizzes.$inferSelect;

/** A customer's attempts at one quiz. The nullable columns are null only after an erasure. */
export const quizEntries = sqliteTable(
  'quiz_entries',
  {
    quizId: text()
      .notNull()
      .references(() => quizzes.id),
    customerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    attemptCount: integer().notNull(),
    bestScore: integer(),
    bestAttempt: text({ mode: 'json' }).$type<QuizAttempt>(),
    latestAttempt: text({ mode: 'json' }).$type<QuizAttempt>(),
  },
  (table) => [
    primaryKey({ columns: [table.customerId, table.quizId] }),
    index('quiz_entries_score').on(table.quizId, table.bestScore),
  ],
);

export type QuizEntryRow = typeof quizEntries.$inferSelect;

/** The primary key allows one draw a week. */
export const prizeDraws = sqliteTable(
  'prize_draws',
  {
    weekKey: text().primaryKey(),
    drawnAt: text().notNull(),
    entrantCount: integer().notNull(),
    topScore: integer(),
    /** Null if nobody entered, or the winner's account was deleted. */
    prizeId: text().references(() => prizes.id, { onDelete: 'set null' }),
  },
  (table) => [index('prize_draws_prize').on(table.prizeId)],
);
