import isEqual from 'fast-deep-equal';
import type { BackupItem, BackupWishlistItem } from '@/api/generated/endpoints';
import { readBackupCustomerId, replaceBackupCustomerId } from '@/database/backupAccountRepository';
import {
  readCollectionItem,
  readCollectionItems,
  writeCollectionItem,
} from '@/database/collectionItemRepository';
import {
  readWishlistItem,
  readWishlistItems,
  writeWishlistItem,
} from '@/database/wishlistItemRepository';
import type { AppThunk } from '@/store/types';
import { mergeItems, mergeWishlistItems } from '@/utils/collection/backupMerge';
import { mergeServerVersion, type CollectionRecords } from '@/utils/collection/backupStatus';
import { backupAccountLoaded } from './backupSlice';
import { collectionItemsStored } from './collectionSlice';
import { wishlistItemsStored } from './wishlistSlice';

export function loadCollectionRecords(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(collectionItemsStored(await database.runTransaction(readCollectionItems)));
    dispatch(wishlistItemsStored(await database.runTransaction(readWishlistItems)));
    dispatch(backupAccountLoaded(await database.runTransaction(readBackupCustomerId)));
  };
}

/** Makes `customerId` the backup account, and marks every record as not backed up. */
export function resetBackupAccount(customerId: string): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.runTransaction((transaction) =>
      replaceBackupCustomerId(transaction, customerId),
    );
    await dispatch(loadCollectionRecords());
  };
}

/** Merges records from the server into the versions that the device holds now, atomically. */
export function mergeServerRecords(serverRecords: {
  items: BackupItem[];
  wishlist: BackupWishlistItem[];
}): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const receivedAt = new Date().toISOString();
    const changedRecords: CollectionRecords = { items: [], wishlist: [] };
    await database.runTransaction(async (transaction) => {
      for (const serverItem of serverRecords.items) {
        const storedItem = await readCollectionItem(transaction, serverItem.id);
        const item = mergeServerVersion(storedItem, serverItem, mergeItems, receivedAt);
        if (isEqual(item, storedItem)) continue;
        await writeCollectionItem(transaction, item);
        changedRecords.items.push(item);
      }
      for (const serverItem of serverRecords.wishlist) {
        const storedItem = await readWishlistItem(transaction, serverItem.crystalId);
        const item = mergeServerVersion(storedItem, serverItem, mergeWishlistItems, receivedAt);
        if (isEqual(item, storedItem)) continue;
        await writeWishlistItem(transaction, item);
        changedRecords.wishlist.push(item);
      }
    });
    dispatch(collectionItemsStored(changedRecords.items));
    dispatch(wishlistItemsStored(changedRecords.wishlist));
  };
}
