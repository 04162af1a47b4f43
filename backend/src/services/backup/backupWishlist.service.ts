import { eq, getTableColumns } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { backupWishlistItems } from '../../models/backup.model.ts';
import { assertWithinBackupLimit } from '../../utils/backupLimit.ts';
import { mergeWishlistItems } from '../../utils/backupMerge.ts';
import {
  MAX_WISHLIST_ITEM_COUNT,
  type BackupWishlistItem,
} from '../../validators/backup.validator.ts';

const { customerId: customerIdColumn, ...itemColumns } = getTableColumns(backupWishlistItems);

/** Includes tombstones. */
export function listWishlistItems(context: AppContext, customerId: string): BackupWishlistItem[] {
  return context.database
    .select(itemColumns)
    .from(backupWishlistItems)
    .where(eq(customerIdColumn, customerId))
    .orderBy(backupWishlistItems.crystalId)
    .all();
}

/** Returns the merged version of each input. Call it in a transaction, since it can throw part-way. */
export function saveWishlistItems(
  context: AppContext,
  customerId: string,
  inputs: BackupWishlistItem[],
): BackupWishlistItem[] {
  const itemsByCrystalId = new Map(
    listWishlistItems(context, customerId).map((item) => [item.crystalId, item]),
  );
  const items = inputs.map((input) => {
    const item = mergeWishlistItems(itemsByCrystalId.get(input.crystalId) ?? input, input);
    itemsByCrystalId.set(item.crystalId, item);
    context.database
      .insert(backupWishlistItems)
      .values({ ...item, customerId })
      .onConflictDoUpdate({ target: [customerIdColumn, backupWishlistItems.crystalId], set: item })
      .run();
    return item;
  });
  assertWithinBackupLimit(itemsByCrystalId.size, MAX_WISHLIST_ITEM_COUNT, 'wishlist crystals');
  return items;
}
