import { accountApi } from '@/api/accountApi';
import { writeRegisteredCrystalIds } from '@/database/deviceRegistrationRepository';
import { readWishlistItems, writeWishlistItem } from '@/database/wishlistItemRepository';
import { selectBackupCustomerId } from '@/store/collection/backupSlice';
import { loadCollectionRecords, resetBackupAccount } from '@/store/collection/recordThunks';
import { UNTRACKED } from '@/store/requestOptions';
import type { AppThunk } from '@/store/types';
import { getOwnerId } from '@/utils/ownerId';
import { getNextTimestamp } from '@/utils/timestamps';
import { customerDataDeleted } from './accountActions';
import { assertOwnerIsCurrent, enqueueAccountTask } from './accountQueue';
import { eraseBirthDate } from './birthDateThunks';

function requestDeletion(customerId: string): AppThunk {
  return async (dispatch, getState) => {
    assertOwnerIsCurrent(getState(), getOwnerId(customerId));
    await dispatch(accountApi.endpoints.deleteCustomerData.initiate(undefined, UNTRACKED)).unwrap();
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
  return async (dispatch, getState) => {
    if (selectBackupCustomerId(getState()) !== customerId) return;
    await dispatch(resetBackupAccount(customerId));
  };
}

/** Turns all stock alerts off at once, because any that stayed on would register the device again. */
export function resetStockAlerts(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    await database.runTransaction(async (transaction) => {
      await writeRegisteredCrystalIds(transaction, []);
      const items = await readWishlistItems(transaction);
      for (const item of items.filter(({ notifyOnStock }) => notifyOnStock)) {
        const updatedAt = getNextTimestamp(item.updatedAt, new Date());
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
