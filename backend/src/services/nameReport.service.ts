import { randomUUID } from 'node:crypto';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../config/context.ts';
import { memoizeByDatabase } from '../config/database.ts';
import { nameReports, type NameReportRow } from '../models/nameReport.model.ts';
import { ApiError } from '../utils/ApiError.ts';
import { createCursorCondition, createPage, FIRST_PAGE_CURSOR } from '../utils/pagination.ts';
import type { Page } from '../validators/common.validator.ts';
import type { Cursor } from '../validators/cursor.validator.ts';
import type { NameReportResolution, NameReportStatus } from '../validators/nameReport.validator.ts';
import { findBlockedCustomer } from './customerBlock.service.ts';
import { requireFriend } from './friend.service.ts';
import { HIDDEN_NAME_REPLACEMENT } from './publicCustomer.service.ts';

const PAGE_SIZE = 50;

const getPageQuery = memoizeByDatabase((database) => {
  const { id, status, createdAt } = nameReports;
  return database
    .select()
    .from(nameReports)
    .where(and(eq(status, sql.placeholder('status')), createCursorCondition(createdAt, id)))
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_SIZE + 1)
    .prepare();
});

/** Reports the name of a friend, requester or blocked customer. A repeat changes nothing. */
export function reportCustomerName(
  context: AppContext,
  reporterId: string,
  reportedCustomerId: string,
): void {
  const { displayName } =
    findBlockedCustomer(context, reporterId, reportedCustomerId) ??
    requireFriend(context, reporterId, reportedCustomerId);
  if (displayName === HIDDEN_NAME_REPLACEMENT) return;
  context.database
    .insert(nameReports)
    .values({
      id: randomUUID(),
      reporterId,
      reportedCustomerId,
      displayName,
      status: 'open',
      createdAt: context.getNow().toISOString(),
    })
    .onConflictDoNothing()
    .run();
}

/** Lists reports for staff, newest first. */
export function listNameReports(
  context: AppContext,
  status: NameReportStatus,
  cursor: Cursor = FIRST_PAGE_CURSOR,
): Page<NameReportRow> {
  return createPage(getPageQuery(context.database).all({ status, ...cursor }), {
    pageSize: PAGE_SIZE,
    getSortKey: (row) => [row.createdAt, row.id],
    serializeRow: (row) => row,
  });
}

/** Resolves every report of the same customer and name. Dismissing a hidden name shows it again. */
export function resolveNameReport(
  context: AppContext,
  reportId: string,
  resolution: NameReportResolution,
): void {
  const { database } = context;
  const report = database.select().from(nameReports).where(eq(nameReports.id, reportId)).get();
  if (!report) throw new ApiError(404, 'REPORT_NOT_FOUND', 'We could not find that report.');
  database
    .update(nameReports)
    .set({ status: resolution })
    .where(
      and(
        eq(nameReports.reportedCustomerId, report.reportedCustomerId),
        eq(nameReports.displayName, report.displayName),
      ),
    )
    .run();
}
