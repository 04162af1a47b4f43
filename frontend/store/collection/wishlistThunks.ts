import { readWishlistItem, writeWishlistItem } from '@/database/wishlistItemRepository';
import { showErrorToast } from '@/services/toast';
import { generateUuid } from '@/services/uuid';
import type { AppThunk } from '@/store/types';
import { trackUsageEvent } from '@/store/usageEvents';
import type { WishlistItem } from '@/types/collection';
import { describeStorageError } from '@/utils/storageError';
import { getNextTimestamp } from '@/utils/timestamps';
import { selectIsCrystalWished, wishlistItemsStored } from './wishlistSlice';

/** Writes the next version of a crystal's wishlist item, or shows why it could not. */
function saveWishlistItem(
  crystalId: string,
  { notifyOnStock = false, isDeleted = false } = {},
): AppThunk {
  return async (dispatch, _getState, { database }) => {
    try {
      const savedItem = await database.runTransaction(async (transaction) => {
        const storedItem = await readWishlistItem(transaction, crystalId);
        const updatedAt = getNextTimestamp(storedItem?.updatedAt, new Date());
        const item: WishlistItem = {
          id: storedItem?.id ?? generateUuid(),
          crystalId,
          notifyOnStock,
          createdAt: storedItem?.deletedAt === null ? storedItem.createdAt : updatedAt,
          updatedAt,
          deletedAt: isDeleted ? updatedAt : null,
          backedUpAt: null,
        };
        await writeWishlistItem(transaction, item);
        return item;
      });
      dispatch(wishlistItemsStored([savedItem]));
    } catch (error) {
      showErrorToast(`We couldn’t update your wishlist. ${describeStorageError(error)}`);
    }
  };
}

/** The stock alert starts off, because turning it on is what asks for notification permission. */
export function addToWishlist(crystalId: string): AppThunk {
  return async (dispatch, getState) => {
    if (selectIsCrystalWished(getState(), crystalId)) return;
    await dispatch(saveWishlistItem(crystalId));
    dispatch(trackUsageEvent('wishlist_item_added'));
  };
}

export function removeFromWishlist(crystalId: string): AppThunk {
  return saveWishlistItem(crystalId, { isDeleted: true });
}

export function setStockAlert(crystalId: string, notifyOnStock: boolean): AppThunk {
  return saveWishlistItem(crystalId, { notifyOnStock });
}
