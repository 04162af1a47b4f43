import type { BackupItem, BackupWishlistItem } from '@/api/generated/endpoints';

export interface BackupStatus {
  /** Null until the server is known to hold this exact version. */
  backedUpAt: string | null;
}

/** A tombstone if `deletedAt` is set. Each of `photoIds` names a file of the PhotoStore. */
export type CollectionItem = BackupItem & BackupStatus;

/** A tombstone if `deletedAt` is set. There is at most one for each `crystalId`. */
export type WishlistItem = BackupWishlistItem & BackupStatus;

/** What a user can change about a CollectionItem. */
export type ItemFields = Pick<
  CollectionItem,
  'crystalId' | 'customName' | 'photoIds' | 'notes' | 'acquiredOn' | 'pricePaidMinor'
>;

/** ItemFields as the edit form holds them, with the price as typed. */
export type ItemFormValues = Omit<ItemFields, 'pricePaidMinor'> & { priceText: string };

/** An edit that has been neither saved nor discarded. */
export interface ItemDraft {
  itemId: string;
  /** The fields when the edit began. */
  initialFields: ItemFields;
  values: ItemFormValues;
  /** True while the camera or photo library is open for this edit. */
  isPickerOpen: boolean;
}

export type TransferKind = 'backup' | 'restore';
