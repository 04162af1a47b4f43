import { addListener, removeListener } from '@reduxjs/toolkit';
import { convertToApiError } from '@/api/apiError';
import { createBackupClient, type BackupClient } from '@/api/backupClient';
import { generatedApi, type BackupSummary } from '@/api/generated/endpoints';
import { playSuccessHaptic } from '@/services/haptics';
import { showErrorToast, showSuccessToast } from '@/services/toast';
import { isAccountReset } from '@/store/account/accountActions';
import { selectCustomerId } from '@/store/account/sessionSlice';
import type { AppThunk } from '@/store/types';
import { trackUsageEvent } from '@/store/usageEvents';
import type { TransferKind } from '@/types/collection';
import { describeStorageError } from '@/utils/storageError';
import { selectBackupCustomerId, selectIsTransferRunning, transferChanged } from './backupSlice';
import { backUpRecords } from './backupThunks';
import { resetBackupAccount } from './recordThunks';
import { restoreRecords } from './restoreThunks';

const SUCCESS_MESSAGES: Record<TransferKind, string> = {
  backup: 'Your collection is backed up',
  restore: 'Your collection is restored',
};
const NO_BACKUP_MESSAGE = 'This account has no backup. Are you signed in to the right one?';

/** Also updates the cached summary, from which screens derive the backup's status. */
function fetchSummary(client: BackupClient): AppThunk<Promise<BackupSummary>> {
  return async (dispatch) => {
    const value = await client.getSummary();
    dispatch(
      generatedApi.util.upsertQueryEntries([
        { endpointName: 'getBackupSummary', arg: undefined, value },
      ]),
    );
    return value;
  };
}

/** Resolves to a message if the transfer was incomplete, otherwise null. */
function transferRecords(
  kind: TransferKind,
  customerId: string,
  client: BackupClient,
): AppThunk<Promise<string | null>> {
  return async (dispatch, getState) => {
    try {
      const summary = await dispatch(fetchSummary(client));
      if (kind === 'restore' && summary.backedUpAt === null) return NO_BACKUP_MESSAGE;
      if (selectBackupCustomerId(getState()) !== customerId) {
        await dispatch(resetBackupAccount(customerId));
      }
      const errorMessage = await dispatch(
        kind === 'backup' ? backUpRecords(client, summary) : restoreRecords(client),
      );
      await dispatch(fetchSummary(client));
      return errorMessage;
    } catch (error) {
      return describeStorageError(error, convertToApiError(error).message);
    }
  };
}

/** Shows a toast as well, because the user may have left the Collection tab. */
function reportOutcome(kind: TransferKind, errorMessage: string | null): AppThunk<void> {
  return (dispatch) => {
    if (errorMessage !== null) {
      dispatch(transferChanged({ kind, status: 'failed', errorMessage }));
      showErrorToast(`Your ${kind} didn’t finish`);
      return;
    }
    dispatch(transferChanged(null));
    showSuccessToast(SUCCESS_MESSAGES[kind]);
    playSuccessHaptic();
    if (kind === 'backup') dispatch(trackUsageEvent('backup_completed'));
  };
}

/**
 * Stops at a sign-in or sign-out, so that no request reaches an account other than `customerId`,
 * and when the customer erases their data, so that none is uploaded again.
 */
function runTransfer(kind: TransferKind, customerId: string): AppThunk {
  return async (dispatch, _getState, { httpClient }) => {
    const abortController = new AbortController();
    const accountListener = {
      matcher: isAccountReset,
      effect: () => abortController.abort(),
    };
    const client = createBackupClient(httpClient, abortController.signal);

    dispatch(
      transferChanged({ kind, status: 'running', progress: { completedCount: 0, totalCount: 0 } }),
    );
    dispatch(addListener(accountListener));
    const errorMessage = await dispatch(transferRecords(kind, customerId, client));
    dispatch(removeListener(accountListener));

    if (abortController.signal.aborted) dispatch(transferChanged(null));
    else dispatch(reportOutcome(kind, errorMessage));
  };
}

/**
 * Backs up to, or restores from, the signed-in account; `selectTransfer` reports the outcome.
 * If the device last used another account's backup, it first waits for the user's confirmation.
 */
export function startTransfer(kind: TransferKind, { isAccountConfirmed = false } = {}): AppThunk {
  return async (dispatch, getState) => {
    const customerId = selectCustomerId(getState());
    if (customerId === null || selectIsTransferRunning(getState())) return;
    const isSameAccount = (selectBackupCustomerId(getState()) ?? customerId) === customerId;
    if (isSameAccount || isAccountConfirmed) await dispatch(runTransfer(kind, customerId));
    else dispatch(transferChanged({ kind, status: 'awaitingConfirmation' }));
  };
}
