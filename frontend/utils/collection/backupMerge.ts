// Mirrors backend/src/utils/backupMerge.ts; a property test fails if their results differ.
// Timestamps are UTC ISO text with milliseconds, which sorts by time. See docs/backup.md.
import type {
  BackupItem,
  BackupWishlistItem,
  PhotoHistory,
  PhotoRecord,
} from '@/api/generated/endpoints';

type UnrecordedItem = Omit<BackupItem, 'photoHistory'> & { photoHistory: PhotoHistory | null };

const ITEM_TIE_BREAK_FIELDS: (keyof BackupItem)[] = [
  'notes',
  'customName',
  'crystalId',
  'acquiredOn',
  'pricePaidMinor',
  'createdAt',
  'deletedAt',
];
const WISHLIST_TIE_BREAK_FIELDS: (keyof BackupWishlistItem)[] = [
  'notifyOnStock',
  'id',
  'createdAt',
  'deletedAt',
];

/** The later `updatedAt` wins, then an edit over a tombstone, then the greater JSON text. */
function selectWinner<Version extends BackupItem | BackupWishlistItem>(
  first: Version,
  second: Version,
  tieBreakFields: (keyof Version)[],
): Version {
  if (first.updatedAt !== second.updatedAt) {
    return first.updatedAt > second.updatedAt ? first : second;
  }
  if (first.deletedAt && !second.deletedAt) return second;
  if (second.deletedAt && !first.deletedAt) return first;
  const serializeFields = (version: Version): string =>
    JSON.stringify(tieBreakFields.map((field) => version[field] ?? ''));
  return serializeFields(first) > serializeFields(second) ? first : second;
}

function selectLaterTime<Time extends string | null>(first: Time, second: Time): Time {
  return (first ?? '') > (second ?? '') ? first : second;
}

function compareIds(first: PhotoRecord, second: PhotoRecord): number {
  return first.id < second.id ? -1 : 1;
}

/** The newest version's photos come first, in that version's order. */
function compareDisplayOrder(first: PhotoRecord, second: PhotoRecord): number {
  if (first.listedAt !== second.listedAt) return first.listedAt > second.listedAt ? -1 : 1;
  return first.sortIndex - second.sortIndex || compareIds(first, second);
}

function mergePhotoRecords(first: PhotoRecord, second: PhotoRecord): PhotoRecord {
  return {
    ...(compareDisplayOrder(first, second) < 0 ? first : second),
    addedAt: selectLaterTime(first.addedAt, second.addedAt),
    removedAt: selectLaterTime(first.removedAt, second.removedAt),
  };
}

function mergePhotoHistories(first: PhotoHistory, second: PhotoHistory): PhotoHistory {
  const recordsById = new Map<string, PhotoRecord>();
  for (const record of [...first.records, ...second.records]) {
    recordsById.set(record.id, mergePhotoRecords(recordsById.get(record.id) ?? record, record));
  }
  return {
    updatedAt: selectLaterTime(first.updatedAt, second.updatedAt),
    clearedAt: selectLaterTime(first.clearedAt, second.clearedAt),
    records: [...recordsById.values()].sort(compareIds),
  };
}

function listCurrentPhotos({ records, clearedAt }: PhotoHistory): PhotoRecord[] {
  return records
    .filter(({ addedAt, removedAt }) => removedAt === null || addedAt >= removedAt)
    .filter(({ listedAt }) => clearedAt === null || listedAt >= clearedAt)
    .sort(compareDisplayOrder);
}

function applyPhotoHistory(item: UnrecordedItem, photoHistory: PhotoHistory): BackupItem {
  return { ...item, photoHistory, photoIds: listCurrentPhotos(photoHistory).map(({ id }) => id) };
}

/** Returns the history of one edit or deletion of a version that had `previousPhotos`. */
function describeChange(item: UnrecordedItem, previousPhotos: PhotoRecord[]): PhotoHistory {
  const { updatedAt, deletedAt, photoIds } = item;
  if (deletedAt) return { updatedAt, clearedAt: updatedAt, records: [] };
  const listedRecords = photoIds.map((id, sortIndex) => {
    const addedAt = previousPhotos.find((record) => record.id === id)?.addedAt ?? updatedAt;
    return { id, addedAt, removedAt: null, listedAt: updatedAt, sortIndex };
  });
  const removedRecords = previousPhotos
    .filter(({ id }) => !photoIds.includes(id))
    .map((record) => ({ ...record, removedAt: updatedAt }));
  return { updatedAt, clearedAt: null, records: [...listedRecords, ...removedRecords] };
}

/**
 * Brings `photoHistory` up to date with a created, edited or deleted item. `item.photoHistory` is
 * that of the version that was changed, or null. A change that is already recorded has no effect.
 */
export function recordItemChange(item: UnrecordedItem): BackupItem {
  const { photoHistory, updatedAt } = item;
  if (photoHistory?.updatedAt === updatedAt) return applyPhotoHistory(item, photoHistory);
  const previousHistory = photoHistory ?? { updatedAt, clearedAt: null, records: [] };
  const change = describeChange(item, listCurrentPhotos(previousHistory));
  return applyPhotoHistory(item, mergePhotoHistories(previousHistory, change));
}

/** Merges two versions that have the same `id`. */
export function mergeItems(first: BackupItem, second: BackupItem): BackupItem {
  return applyPhotoHistory(
    selectWinner(first, second, ITEM_TIE_BREAK_FIELDS),
    mergePhotoHistories(first.photoHistory, second.photoHistory),
  );
}

/** Merges two versions that have the same `crystalId`. */
export function mergeWishlistItems(
  first: BackupWishlistItem,
  second: BackupWishlistItem,
): BackupWishlistItem {
  return selectWinner(first, second, WISHLIST_TIE_BREAK_FIELDS);
}
