import { isDeepStrictEqual } from 'node:util';
import { and, count, eq, getTableColumns, gt, isNull, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase } from '../../config/database.ts';
import { backupItems } from '../../models/backup.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { assertWithinBackupLimit } from '../../utils/backupLimit.ts';
import { mergeItems, recordItemChange } from '../../utils/backupMerge.ts';
import { createPageLimit, slicePage } from '../../utils/pagination.ts';
import { createRowPlaceholders } from '../../utils/placeholders.ts';
import {
  MAX_PHOTO_RECORD_COUNT,
  type BackupItem,
  type BackupItemInput,
} from '../../validators/backup.validator.ts';
import type { Page } from '../../validators/common.validator.ts';
import { updatePhotoReferences } from './backupPhoto.service.ts';

const MAX_ITEM_COUNT = 10_000;
/** Includes tombstones, which are never pruned because a device can stay offline indefinitely. */
const MAX_ROW_COUNT = 50_000;
const PAGE_SIZE = 200;

const { customerId: customerIdColumn, ...itemColumns } = getTableColumns(backupItems);

const getItemQuery = memoizeByDatabase((database) =>
  database
    .select(itemColumns)
    .from(backupItems)
    .where(
      and(
        eq(customerIdColumn, sql.placeholder('customerId')),
        eq(backupItems.id, sql.placeholder('id')),
      ),
    )
    .prepare(),
);

const getUpsertStatement = memoizeByDatabase((database) => {
  const row = createRowPlaceholders(backupItems);
  return database
    .insert(backupItems)
    .values(row)
    .onConflictDoUpdate({ target: [customerIdColumn, backupItems.id], set: row })
    .prepare();
});

/** Refuses input whose `photoHistory` would silently override its `photoIds`. */
function normalizeItem(input: BackupItemInput): BackupItem {
  const item = recordItemChange(input);
  const expectedPhotoIds = input.deletedAt ? [] : [...new Set(input.photoIds)];
  const isConsistent =
    item.photoHistory.updatedAt === item.updatedAt &&
    isDeepStrictEqual(item.photoIds, expectedPhotoIds);
  if (isConsistent) return item;
  throw new ApiError(
    400,
    'INVALID_REQUEST',
    `item "${input.id}" differs from its photoHistory, so updatedAt "${input.updatedAt}" must be later than every timestamp in photoHistory`,
  );
}

function saveItem(context: AppContext, customerId: string, input: BackupItemInput): BackupItem {
  const storedItem = getItemQuery(context.database).get({ customerId, id: input.id });
  const receivedItem = normalizeItem(input);
  const item = mergeItems(storedItem ?? receivedItem, receivedItem);
  if (isDeepStrictEqual(item, storedItem)) return item;

  const recordCount = item.photoHistory.records.length;
  assertWithinBackupLimit(
    recordCount,
    MAX_PHOTO_RECORD_COUNT,
    'photos of one piece, past and present',
  );
  updatePhotoReferences(context, customerId, storedItem?.photoIds ?? [], item.photoIds);
  getUpsertStatement(context.database).run({ ...item, customerId });
  return item;
}

/** Returns the merged version of each input. Call it in a transaction, since it can throw part-way. */
export function saveBackupItems(
  context: AppContext,
  customerId: string,
  inputs: BackupItemInput[],
): BackupItem[] {
  const items = inputs.map((input) => saveItem(context, customerId, input));
  const { rowCount, tombstoneCount } = context.database
    .select({ rowCount: count(), tombstoneCount: count(backupItems.deletedAt) })
    .from(backupItems)
    .where(eq(customerIdColumn, customerId))
    .get()!;
  assertWithinBackupLimit(rowCount - tombstoneCount, MAX_ITEM_COUNT, 'pieces');
  assertWithinBackupLimit(rowCount, MAX_ROW_COUNT, 'pieces, counting deleted ones');
  return items;
}

/** Pages by id, which never changes, so a concurrent backup cannot make a restore skip an item. */
export function listBackupItems(
  context: AppContext,
  customerId: string,
  cursor = '',
): Page<BackupItem> {
  const rows = context.database
    .select(itemColumns)
    .from(backupItems)
    .where(and(eq(customerIdColumn, customerId), gt(backupItems.id, cursor)))
    .orderBy(backupItems.id)
    .limit(createPageLimit(PAGE_SIZE))
    .all();
  return slicePage(rows, PAGE_SIZE, (row) => row.id);
}

/** Returns the `updatedAt` of each item by id, omitting tombstones. */
export function getBackupItemVersions(
  context: AppContext,
  customerId: string,
): Record<string, string> {
  const rows = context.database
    .select({ id: backupItems.id, updatedAt: backupItems.updatedAt })
    .from(backupItems)
    .where(and(eq(customerIdColumn, customerId), isNull(backupItems.deletedAt)))
    .all();
  return Object.fromEntries(rows.map(({ id, updatedAt }) => [id, updatedAt]));
}
