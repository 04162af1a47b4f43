import { randomUUID } from 'node:crypto';
import { and, desc, eq } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import {
  nameReports,
  type NameReportResolution,
  type NameReportRow,
  type NameReportStatus,
} from '../../models/nameReport.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import {
  DEFAULT_LIST_QUERY,
  sliceNumberedPage,
  type ListQuery,
  type NumberedPage,
} from '../../utils/numberedPage.ts';
import { findBlockedCustomer } from './customerBlock.service.ts';
import { requireFriend } from './friend.service.ts';
import { HIDDEN_NAME_REPLACEMENT } from './publicCustomer.service.ts';
import { createSearchCondition } from '../staff/staffSearch.service.ts';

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
  { search, pageNumber }: ListQuery = DEFAULT_LIST_QUERY,
): NumberedPage<NameReportRow> {
  const isMatch = createSearchCondition(context.database, [nameReports.displayName], search);
  const reports = context.database
    .select()
    .from(nameReports)
    .where(and(eq(nameReports.status, status), isMatch))
    .orderBy(desc(nameReports.createdAt), desc(nameReports.id))
    .all();
  return sliceNumberedPage(pageNumber, reports);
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
