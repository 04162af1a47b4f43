import { accountApi } from '@/api/accountApi';
import { replaceBackupCustomerId } from '@/database/backupAccountRepository';
import { writeRegisteredCrystalIds } from '@/database/deviceRegistrationRepository';
import { readWishlistItems, writeWishlistItem } from '@/database/wishlistItemRepository';
import { selectBackupCustomerId } from '@/store/collection/backupSlice';
import { loadCollectionRecords } from '@/store/collection/recordThunks';
import { syncJournal } from '@/store/games/syncThunks';
import type { AppThunk } from '@/store/types';
import { getNextUpdatedAt } from '@/utils/collection/itemChanges';
import { customerDataDeleted } from './accountActions';
import { enqueueAccountTask } from './accountQueue';
import { eraseBirthDate } from './birthDateThunks';
import { selectCustomerId } from './sessionSlice';

function requestDeletion(customerId: string): AppThunk {
  return async (dispatch, getState) => {
    // Waits for any upload of draws, which could otherwise arrive after the deletion.
    await dispatch(syncJournal());
    if (selectCustomerId(getState()) !== customerId) {
      throw new Error(`customerId "${customerId}" is no longer signed in`);
    }
    await dispatch(
      accountApi.endpoints.deleteCustomerData.initiate(undefined, { track: false }),
    ).unwrap();
    dispatch(customerDataDeleted({ customerId }));
    await dispatch(eraseBirthDate(customerId));
  };
}

/** Erases the signed-in customer's app data. Rejects unless the server confirms it. */
export function deleteCustomerData(): AppThunk {
  return enqueueAccountTask(requestDeletion);
}

/** Marks every record as not backed up, unless its backup is in another account. */
export function resetBackupStatus(customerId: string): AppThunk {
  return async (dispatch, getState, { database }) => {
    if (selectBackupCustomerId(getState()) !== customerId) return;
    await database.runTransaction((transaction) =>
      replaceBackupCustomerId(transaction, customerId),
    );
    await dispatch(loadCollectionRecords());
  };
}

/** Turns all stock alerts off at once, because any that stayed on would register the device again. */
export function resetStockAlerts(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.runTransaction(async (transaction) => {
      await writeRegisteredCrystalIds(transaction, []);
      const items = await readWishlistItems(transaction);
      for (const item of items.filter(({ notifyOnStock }) => notifyOnStock)) {
        const updatedAt = getNextUpdatedAt(item, new Date());
        await writeWishlistItem(transaction, {
          ...item,
          notifyOnStock: false,
          updatedAt,
          backedUpAt: null,
        });
      }
    });
    await dispatch(loadCollectionRecords());
  };
}
