import { and, desc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../../config/database.ts';
import { customers } from '../../models/customer.model.ts';
import { pointsEntries } from '../../models/pointsEntry.model.ts';
import { getSpendablePoints } from '../../utils/basketRules.ts';
import {
  createCursorCondition,
  createPage,
  createPageLimit,
  FIRST_PAGE_CURSOR,
} from '../../utils/pagination.ts';
import { createPlaceholders } from '../../utils/placeholders.ts';
import type { Page } from '../../validators/common.validator.ts';
import type { Cursor } from '../../validators/cursor.validator.ts';
import type { PointsEntry, PointsEntryKind } from '../../validators/points.validator.ts';
import { capPointsToRedeem } from './basketStorage.service.ts';
import { requireCustomer } from '../account/customerLookup.service.ts';

const PAGE_SIZE = 30;

export interface NewPointsEntry {
  customerId: string;
  kind: PointsEntryKind;
  pointsDelta: number;
  /** Shown to the customer. */
  reason: string;
  orderId?: string;
}

const getStatements = memoizeByDatabase((database) => ({
  updateBalance: database
    .update(customers)
    .set(createPlaceholders('pointsBalance'))
    .where(eq(customers.id, sql.placeholder('customerId')))
    .prepare(),
  insertEntry: database
    .insert(pointsEntries)
    .values(
      createPlaceholders('customerId', 'kind', 'pointsDelta', 'reason', 'orderId', 'createdAt'),
    )
    .prepare(),
  selectPage: database
    .select()
    .from(pointsEntries)
    .where(
      and(
        eq(pointsEntries.customerId, sql.placeholder('customerId')),
        createCursorCondition(pointsEntries.createdAt, pointsEntries.id),
      ),
    )
    .orderBy(desc(pointsEntries.createdAt), desc(pointsEntries.id))
    .limit(createPageLimit(PAGE_SIZE))
    .prepare(),
}));

/** The only writer of `customers.pointsBalance`. A `pointsDelta` of 0 records nothing. */
export function appendPointsEntry(context: AppContext, entry: NewPointsEntry): void {
  const { customerId, pointsDelta } = entry;
  if (pointsDelta === 0) return;
  const statements = getStatements(context.database);
  const createdAt = context.getNow().toISOString();
  runTransaction(context.database, () => {
    const pointsBalance = requireCustomer(context, customerId).pointsBalance + pointsDelta;
    statements.insertEntry.run({ orderId: null, ...entry, createdAt });
    statements.updateBalance.run({ customerId, pointsBalance });
    capPointsToRedeem(context, customerId, getSpendablePoints(pointsBalance));
  });
}

/** Lists newest first. */
export function listPointsEntries(
  context: AppContext,
  customerId: string,
  cursor: Cursor = FIRST_PAGE_CURSOR,
): Page<PointsEntry> {
  return createPage(getStatements(context.database).selectPage.all({ customerId, ...cursor }), {
    pageSize: PAGE_SIZE,
    getSortKey: (row) => [row.createdAt, row.id],
    serializeRow: ({ id, customerId, ...entry }) => ({ id: String(id), ...entry }),
  });
}
