import type { Transaction } from '@/database/Database';
import { showErrorToast } from '@/services/toast';
import { describeStorageError } from '@/utils/storageError';
import type { AppThunk } from './types';

export type WriteRows = (transaction: Transaction) => Promise<void>;

/** Resolves to whether `writeRows` was committed. A failure shows `failureMessage` and its cause. */
export function saveRows(failureMessage: string, writeRows: WriteRows): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { database }) => {
    try {
      await database.runTransaction(writeRows);
      return true;
    } catch (error) {
      showErrorToast(`${failureMessage} ${describeStorageError(error)}`);
      return false;
    }
  };
}
