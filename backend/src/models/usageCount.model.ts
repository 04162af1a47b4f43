import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { UsageEventName } from '../validators/usageEvent.validator.ts';

export const usageCounts = sqliteTable(
  'usage_counts',
  {
    /** YYYY-MM-DD in the shop's time zone. */
    date: text().notNull(),
    eventName: text().$type<UsageEventName>().notNull(),
    eventCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.eventName] })],
);
