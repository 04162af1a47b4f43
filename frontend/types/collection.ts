import type { BackupItem, BackupWishlistItem } from '@/api/generated/endpoints';

interface BackupStatus {
  /** Null until the server is known to hold this exact version. */
  backedUpAt: string | null;
}

/** A tombstone if `deletedAt` is set. Each of `photoIds` names a file of the PhotoStore. */
export type CollectionItem = BackupItem & BackupStatus;

/** A tombstone if `deletedAt` is set. There is at most one for each `crystalId`. */
export type WishlistItem = BackupWishlistItem & BackupStatus;
