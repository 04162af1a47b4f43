import { generatedApi } from '@/api/generated/endpoints';
import { selectIsSignedIn, signInScreenClosed } from '@/store/account/sessionSlice';
import type { AppThunk, StartListening } from '@/store/types';
import { compareRecordsWithBackup } from '@/utils/collection/backupStatus';
import { restoreOfferChanged, selectCollectionRecords, selectTransfer } from './backupSlice';

/** Best effort: the Collection tab makes the same offer for as long as it applies. */
function offerRestore(): AppThunk {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    const { data: summary } = await dispatch(
      generatedApi.endpoints.getBackupSummary.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    // A user who signed in to start a transfer is already on the Collection tab.
    if (selectTransfer(getState()) !== null) return;
    const { restorableItemCount: itemCount, restorableWishlistCount: wishlistCount } =
      compareRecordsWithBackup(selectCollectionRecords(getState()), summary);
    if (itemCount + wishlistCount > 0) dispatch(restoreOfferChanged({ itemCount, wishlistCount }));
  };
}

export function registerRestoreOfferListener(startListening: StartListening): void {
  startListening({
    actionCreator: signInScreenClosed,
    effect: (_action, { dispatch }) => dispatch(offerRestore()),
  });
}
