import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ChallengeGoal } from '../validators/challenge.validator.ts';

/** One week's challenge, published by staff or copied from launch content when the week begins. */
export const challenges = sqliteTable('challenges', {
  weekKey: text().primaryKey(),
  title: text().notNull(),
  description: text().notNull(),
  goal: text({ mode: 'json' }).$type<ChallengeGoal>().notNull(),
});
export type ScheduledChallenge = typeof challenges.$inferSelect;
