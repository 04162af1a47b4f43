import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { LiveSessionStatus } from '../validators/liveSession.validator.ts';

export const liveSessions = sqliteTable(
  'live_sessions',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    startsAt: text().notNull(),
    status: text().$type<LiveSessionStatus>().notNull(),
    /** When the status became `ended` or `cancelled`. Null before that. */
    endedAt: text(),
    watchUrl: text(),
    replayUrl: text(),
    /** In display order. */
    featuredProductIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  },
  (table) => [
    index('live_sessions_status_start').on(table.status, table.startsAt, table.id),
    index('live_sessions_start').on(table.startsAt),
  ],
);

export type LiveSessionRow = typeof liveSessions.$inferSelect;
