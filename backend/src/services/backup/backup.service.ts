import { eq } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { runTransaction } from '../../config/database.ts';
import { backups } from '../../models/backup.model.ts';
import type {
  BackupChanges,
  BackupMergeResult,
  BackupPage,
  BackupSummary,
} from '../../validators/backup.validator.ts';
import { getBackupItemVersions, listBackupItems, saveBackupItems } from './backupItem.service.ts';
import { deleteCustomerPhotos } from './backupPhoto.service.ts';
import { listWishlistItems, saveWishlistItems } from './backupWishlist.service.ts';

/** Merges all of `changes` into the customer's backup, or none of them. */
export function mergeBackup(
  context: AppContext,
  customerId: string,
  changes: BackupChanges,
): BackupMergeResult {
  const backedUpAt = context.getNow().toISOString();
  return runTransaction(context.database, () => {
    context.database
      .insert(backups)
      .values({ customerId, backedUpAt })
      .onConflictDoUpdate({ target: backups.customerId, set: { backedUpAt } })
      .run();
    return {
      items: saveBackupItems(context, customerId, changes.items),
      wishlist: saveWishlistItems(context, customerId, changes.wishlist),
      backedUpAt,
    };
  });
}

/** Includes tombstones. The whole wishlist is on the first page. */
export function getBackupPage(
  context: AppContext,
  customerId: string,
  cursor: string | undefined,
): BackupPage {
  return {
    ...listBackupItems(context, customerId, cursor),
    wishlist: cursor ? [] : listWishlistItems(context, customerId),
  };
}

export function getBackupSummary(context: AppContext, customerId: string): BackupSummary {
  const backup = context.database
    .select()
    .from(backups)
    .where(eq(backups.customerId, customerId))
    .get();
  return {
    backedUpAt: backup?.backedUpAt ?? null,
    itemVersions: getBackupItemVersions(context, customerId),
    wishlistVersions: Object.fromEntries(
      listWishlistItems(context, customerId)
        .filter(({ deletedAt }) => deletedAt === null)
        .map(({ crystalId, updatedAt }) => [crystalId, updatedAt]),
    ),
  };
}

/**
 * Erases the customer's items, wishlist and photos. It is synchronous, so it can be part of a
 * transaction; the photo files are queued for the next run of `deleteDueFiles`.
 */
export function deleteCustomerBackup(context: AppContext, customerId: string): void {
  runTransaction(context.database, () => {
    context.database.delete(backups).where(eq(backups.customerId, customerId)).run();
    deleteCustomerPhotos(context, customerId);
  });
}
