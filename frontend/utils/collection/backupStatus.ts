import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import isEqual from 'fast-deep-equal';
import type { BackupSummary } from '@/api/generated/endpoints';
import type { BackupStatus, CollectionItem, WishlistItem } from '@/types/collection';
import { formatFullDate, formatTime } from '@/utils/dateFormatting';

/** Includes tombstones. */
export interface CollectionRecords {
  items: CollectionItem[];
  wishlist: WishlistItem[];
}

type CollectionRecord = CollectionItem | WishlistItem;

interface RecordComparison<Version> {
  pendingRecords: Version[];
  unsavedCount: number;
  restorableCount: number;
  outdatedCount: number;
}

/** `backupVersions` has the `updatedAt` of each record in the backup by key, without tombstones. */
function compareWithBackup<Version extends CollectionRecord>(
  records: Version[],
  getKey: (record: Version) => string,
  backupVersions: Record<string, string> | undefined,
): RecordComparison<Version> {
  const updatedAtByKey = new Map(Object.entries(backupVersions ?? {}));
  const getBackupUpdatedAt = (record: Version): string => updatedAtByKey.get(getKey(record)) ?? '';
  const isInBackup = (record: Version): boolean => updatedAtByKey.has(getKey(record));
  const isOutdated = (record: Version): boolean => record.updatedAt < getBackupUpdatedAt(record);
  // `backedUpAt` is wrong once the backup is erased, or the server returns to an older snapshot.
  const isNewerThanBackup = (record: Version): boolean =>
    backupVersions !== undefined &&
    !record.deletedAt &&
    record.updatedAt > getBackupUpdatedAt(record);
  const pendingRecords = records.filter(
    (record) => !record.backedUpAt || isNewerThanBackup(record),
  );
  // If the backup lists a record whose deletion it has received, another device brought it back.
  const knownRecords = records.filter((record) => !(record.deletedAt && record.backedUpAt));
  return {
    pendingRecords,
    unsavedCount: pendingRecords.filter((record) => !record.deletedAt || isInBackup(record)).length,
    restorableCount: updatedAtByKey.size - knownRecords.filter(isInBackup).length,
    outdatedCount: knownRecords.filter(isOutdated).length,
  };
}

export interface BackupComparison {
  /** What a backup must send. */
  pendingRecords: CollectionRecords;
  /** Counts `pendingRecords`, except deletions of records that the backup does not list. */
  unsavedCount: number;
  restorableItemCount: number;
  restorableWishlistCount: number;
  /** Counts the device's records of which the backup has a newer version. */
  outdatedCount: number;
}

/** Without a `summary`, as for a guest, it relies on each record's `backedUpAt`. */
export function compareRecordsWithBackup(
  records: CollectionRecords,
  summary: BackupSummary | undefined,
): BackupComparison {
  const items = compareWithBackup(records.items, (item) => item.id, summary?.itemVersions);
  const wishlist = compareWithBackup(
    records.wishlist,
    (item) => item.crystalId,
    summary?.wishlistVersions,
  );
  return {
    pendingRecords: { items: items.pendingRecords, wishlist: wishlist.pendingRecords },
    unsavedCount: items.unsavedCount + wishlist.unsavedCount,
    restorableItemCount: items.restorableCount,
    restorableWishlistCount: wishlist.restorableCount,
    outdatedCount: items.outdatedCount + wishlist.outdatedCount,
  };
}

/**
 * Merges the server's version of a record into the device's. The result counts as backed up only
 * if it equals `serverVersion`, so an edit made during an upload stays pending.
 */
export function mergeServerVersion<Version extends object>(
  storedVersion: (Version & BackupStatus) | undefined,
  serverVersion: Version,
  mergeVersions: (first: Version, second: Version) => Version,
  receivedAt: string,
): Version & BackupStatus {
  const backedUpAt = storedVersion?.backedUpAt ?? receivedAt;
  const mergedVersion = {
    ...mergeVersions(storedVersion ?? serverVersion, serverVersion),
    backedUpAt,
  };
  return isEqual(mergedVersion, { ...serverVersion, backedUpAt })
    ? mergedVersion
    : { ...mergedVersion, backedUpAt: null };
}

/** "Last backup today at 7:30 pm", "yesterday", "on Tuesday" or "on 3 May 2026". */
export function formatLastBackup(backedUpAt: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(now, backedUpAt);
  if (dayCount === 0) return `Last backup today at ${formatTime(backedUpAt)}`;
  if (dayCount === 1) return 'Last backup yesterday';
  const isWithinWeek = dayCount > 0 && dayCount < 7;
  return `Last backup on ${isWithinWeek ? format(backedUpAt, 'EEEE') : formatFullDate(backedUpAt)}`;
}
