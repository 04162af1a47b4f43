import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { customers } from './customer.model.ts';

export const dailyDraws = sqliteTable(
  'daily_draws',
  {
    customerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    /** The local date of the device, as YYYY-MM-DD. */
    date: text().notNull(),
    /** Neither id is a foreign key, so a stale cache on the device never loses a draw. */
    crystalId: text().notNull(),
    questionId: text(),
    answer: text().notNull(),
    answeredAt: text(),
    /** The number of consecutive dates that end with `date`. */
    streakAfter: integer().notNull().default(1),
    /** Whether the first upload arrived before `date` had ended in every time zone. */
    isOnTime: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.customerId, table.date] })],
);

/** One row for each streak prize earned. It outlives the draws, so that they cannot earn it again. */
export const streakMilestones = sqliteTable(
  'streak_milestones',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    /** The date on which the streak reached a multiple of 7. */
    date: text().notNull(),
    customerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    /** Null while the prize is deferred. */
    awardedAt: text(),
  },
  (table) => [
    index('streak_milestones_date').on(table.customerId, table.date),
    index('streak_milestones_awarded').on(table.customerId, table.awardedAt),
  ],
);
