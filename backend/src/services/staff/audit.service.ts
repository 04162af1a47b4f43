import { and, count, desc, eq, getTableColumns } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import {
  auditEntries,
  type AuditCategory,
  type AuditEntryRow,
} from '../../models/auditEntry.model.ts';
import { customers } from '../../models/customer.model.ts';
import { selectNumberedPage, type ListQuery, type NumberedPage } from '../../utils/numberedPage.ts';
import { createSearchCondition } from './staffSearch.service.ts';
import type { Staff } from './staffSession.service.ts';

export interface NewAuditEntry {
  category: AuditCategory;
  /** Past tense, in staff's words. It omits the customer's name, which must go with their account. */
  description: string;
  targetPath?: string;
  customerId?: string | null;
}

type AuditEntry = AuditEntryRow & { customerName: string | null };

export function recordAuditEntry(context: AppContext, staff: Staff, entry: NewAuditEntry): void {
  const createdAt = context.getNow().toISOString();
  context.database
    .insert(auditEntries)
    .values({ ...entry, staffName: staff.name, staffEmail: staff.email, createdAt })
    .run();
}

/** Lists newest first. */
export function listAuditEntries(
  { database }: AppContext,
  { search, pageNumber }: ListQuery,
  category?: AuditCategory,
): NumberedPage<AuditEntry> {
  const searchColumns = [auditEntries.description, auditEntries.staffName, customers.displayName];
  const isCustomer = eq(customers.id, auditEntries.customerId);
  const isMatch = and(
    category && eq(auditEntries.category, category),
    createSearchCondition(database, searchColumns, search),
  );
  const { totalCount } = database
    .select({ totalCount: count() })
    .from(auditEntries)
    .leftJoin(customers, isCustomer)
    .where(isMatch)
    .get()!;
  return selectNumberedPage(pageNumber, totalCount, (limit, offset) =>
    database
      .select({ ...getTableColumns(auditEntries), customerName: customers.displayName })
      .from(auditEntries)
      .leftJoin(customers, isCustomer)
      .where(isMatch)
      .orderBy(desc(auditEntries.id))
      .limit(limit)
      .offset(offset)
      .all(),
  );
}
