import { convertToApiError } from '@/api/apiError';
import type { BackupClient } from '@/api/backupClient';
import { generatedApi } from '@/api/generated/endpoints';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { FETCH_ONCE } from '@/store/requestOptions';
import type { AppThunk } from '@/store/types';
import { compareRecordsWithBackup } from '@/utils/collection/backupStatus';
import { formatCount } from '@/utils/counts';
import {
  restoreOfferChanged,
  selectCollectionRecords,
  selectTransfer,
  transferProgressed,
} from './backupSlice';
import { photoStored, selectUndownloadedPhotoIds } from './photoSlice';
import { mergeServerRecords } from './recordThunks';

/** Does nothing if the backup lacks the photo. Its item keeps the reference either way. */
function downloadPhoto(client: BackupClient, photoId: string): AppThunk {
  return async (dispatch, _getState, { photoStore }) => {
    try {
      const content = await client.downloadPhoto(photoId);
      dispatch(photoStored(await photoStore.writePhoto(photoId, content)));
    } catch (error) {
      if (convertToApiError(error).code !== 'PHOTO_NOT_FOUND') throw error;
    }
  };
}

/**
 * Merges the whole backup into the device, then downloads each photo that has no file.
 * Resolves to a message if the backup lacks any of those photos, otherwise null.
 */
export function restoreRecords(client: BackupClient): AppThunk<Promise<string | null>> {
  return async (dispatch, getState) => {
    let cursor: string | null = null;
    do {
      const page = await client.getPage(cursor);
      await dispatch(mergeServerRecords(page));
      cursor = page.nextCursor;
    } while (cursor !== null);

    const photoIds = selectUndownloadedPhotoIds(getState());
    for (const [index, photoId] of photoIds.entries()) {
      dispatch(transferProgressed({ completedCount: index, totalCount: photoIds.length }));
      await dispatch(downloadPhoto(client, photoId));
    }

    const missingCount = selectUndownloadedPhotoIds(getState()).length;
    return missingCount > 0
      ? `We couldn’t find ${formatCount(missingCount, 'photo')} in this account’s backup. Everything else is restored.`
      : null;
  };
}

/** Best effort: the Collection tab makes the same offer for as long as it applies. */
export function offerRestore(): AppThunk {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    const { data: summary } = await dispatch(
      generatedApi.endpoints.getBackupSummary.initiate(undefined, FETCH_ONCE),
    );
    // A user who signed in to start a transfer is already on the Collection tab.
    if (selectTransfer(getState()) !== null) return;
    const { restorableItemCount: itemCount, restorableWishlistCount: wishlistCount } =
      compareRecordsWithBackup(selectCollectionRecords(getState()), summary);
    if (itemCount + wishlistCount > 0) dispatch(restoreOfferChanged({ itemCount, wishlistCount }));
  };
}
