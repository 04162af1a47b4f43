import { index, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { customers } from './customer.model.ts';

export type NameReportResolution = 'hidden' | 'dismissed';
export type NameReportStatus = 'open' | NameReportResolution;

export const nameReports = sqliteTable(
  'name_reports',
  {
    id: text().primaryKey(),
    /** Null once the reporter's account is deleted. The report stays, so a hidden name does too. */
    reporterId: text().references(() => customers.id, { onDelete: 'set null' }),
    reportedCustomerId: text()
      .notNull()
      .references(() => customers.id, { onDelete: 'cascade' }),
    /** The name at the time of the report. */
    displayName: text().notNull(),
    status: text().$type<NameReportStatus>().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('name_reports_reporter').on(
      table.reporterId,
      table.reportedCustomerId,
      table.displayName,
    ),
    index('name_reports_name').on(table.reportedCustomerId, table.displayName, table.status),
    index('name_reports_list').on(table.status, table.createdAt, table.id),
  ],
);

export type NameReportRow = typeof nameReports.$inferSelect;
