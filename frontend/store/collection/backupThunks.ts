import { convertToApiError, type ApiError } from '@/api/apiError';
import type { BackupClient } from '@/api/backupClient';
import type { BackupSummary } from '@/api/generated/endpoints';
import type { AppThunk } from '@/store/types';
import type { CollectionItem } from '@/types/collection';
import { splitIntoBatches } from '@/utils/batches';
import { compareRecordsWithBackup, type CollectionRecords } from '@/utils/collection/backupStatus';
import { selectCollectionRecords, transferProgressed, type TransferProgress } from './backupSlice';
import { selectCollectionEntry } from './collectionSlice';
import { selectPhotoUri } from './photoSlice';
import { mergeServerRecords } from './recordThunks';

const BATCH_SIZE = 50;
const REFUSAL_STATUSES = [400, 409, 413];
const LIMIT_ERROR_CODE = 'BACKUP_LIMIT_EXCEEDED';
const QUOTA_ERROR_CODES = ['BACKUP_STORAGE_FULL', LIMIT_ERROR_CODE];
const PHOTO_ERROR_CODES = ['PHOTO_MISSING', 'INVALID_IMAGE'];

interface BackupRun {
  client: BackupClient;
  /** The items that the backup held when this run began. */
  existingItemIds: Set<string>;
  progress: TransferProgress;
  /** Why the server refused each item that it refused. The backup continues without them. */
  refusalsByItemId: Map<string, ApiError>;
  /** Set once the account has no room for photos, after which no upload is attempted. */
  quotaRefusal: ApiError | null;
  /** Set once the account has no room for items, after which no new item is attempted. */
  isItemLimitReached: boolean;
}

function isNewItem(run: BackupRun, item: CollectionItem): boolean {
  return !run.existingItemIds.has(item.id);
}

function isOverItemLimit(run: BackupRun, item: CollectionItem): boolean {
  return run.isItemLimitReached && isNewItem(run, item);
}

/** Resolves to the error if the server refused the request's content. Other failures reject. */
async function catchRefusal(request: Promise<void>): Promise<ApiError | null> {
  try {
    await request;
    return null;
  } catch (error) {
    const apiError = convertToApiError(error);
    if (apiError.status !== null && REFUSAL_STATUSES.includes(apiError.status)) return apiError;
    throw error;
  }
}

function sendRecords(client: BackupClient, { items, wishlist }: CollectionRecords): AppThunk {
  return async (dispatch) => {
    const mergedRecords = await client.mergeChanges({
      items: items.map(({ backedUpAt, ...item }) => item),
      wishlist: wishlist.map(({ backedUpAt, ...item }) => item),
    });
    await dispatch(mergeServerRecords(mergedRecords));
  };
}

function sendItem(run: BackupRun, item: CollectionItem): AppThunk {
  return async (dispatch) => {
    if (isOverItemLimit(run, item)) return;
    const records = { items: [item], wishlist: [] };
    const refusal = await catchRefusal(dispatch(sendRecords(run.client, records)));
    if (!refusal) return;
    run.refusalsByItemId.set(item.id, refusal);
    if (refusal.code === LIMIT_ERROR_CODE && isNewItem(run, item)) run.isItemLimitReached = true;
  };
}

/** The server stores all of a batch or none, so a refused batch is sent again item by item. */
function sendItems(run: BackupRun, items: CollectionItem[]): AppThunk {
  return async (dispatch) => {
    if (items.length === 0) return;
    const refusal = await catchRefusal(dispatch(sendRecords(run.client, { items, wishlist: [] })));
    if (!refusal) return;
    for (const item of items) await dispatch(sendItem(run, item));
  };
}

/** Uploads the photos of `item` that are in `missingPhotoIds`, and removes them from that set. */
function uploadItemPhotos(
  run: BackupRun,
  item: CollectionItem,
  missingPhotoIds: Set<string>,
): AppThunk {
  return async (_dispatch, getState, { photoStore }) => {
    for (const photoId of item.photoIds) {
      // An item is sent even without a photo's file, since another device may have removed it.
      if (!missingPhotoIds.has(photoId) || !selectPhotoUri(getState(), photoId)) continue;
      const uploadPart = await photoStore.createUploadPart(photoId);
      const refusal =
        run.quotaRefusal ?? (await catchRefusal(run.client.uploadPhoto(photoId, uploadPart)));
      if (refusal) {
        run.refusalsByItemId.set(item.id, refusal);
        if (QUOTA_ERROR_CODES.includes(refusal.code)) run.quotaRefusal = refusal;
        return;
      }
      missingPhotoIds.delete(photoId);
    }
  };
}

function backUpBatch(run: BackupRun, items: CollectionItem[]): AppThunk {
  return async (dispatch) => {
    const photoIds = items.flatMap((item) => item.photoIds);
    const missingPhotoIds = new Set(await run.client.findMissingPhotoIds(photoIds));
    for (const item of items) {
      await dispatch(uploadItemPhotos(run, item, missingPhotoIds));
      if (item.deletedAt) continue;
      run.progress = { ...run.progress, completedCount: run.progress.completedCount + 1 };
      dispatch(transferProgressed(run.progress));
    }
    const uploadedItems = items.filter((item) => !run.refusalsByItemId.has(item.id));
    await dispatch(sendItems(run, uploadedItems));
  };
}

function describeRefusal(itemId: string, refusal: ApiError): AppThunk<string> {
  return (_dispatch, getState) => {
    const entry = selectCollectionEntry(getState(), itemId);
    return entry && PHOTO_ERROR_CODES.includes(refusal.code)
      ? `A photo of “${entry.name}” is damaged or isn’t on this phone. Remove it to back that piece up.`
      : refusal.message;
  };
}

/** Sends every pending record. Resolves to a message if the server refused any, otherwise null. */
export function backUpRecords(
  client: BackupClient,
  summary: BackupSummary,
): AppThunk<Promise<string | null>> {
  return async (dispatch, getState) => {
    const { items, wishlist } = compareRecordsWithBackup(
      selectCollectionRecords(getState()),
      summary,
    ).pendingRecords;
    const tombstones = items.filter((item) => item.deletedAt !== null);
    const changedItems = items.filter((item) => item.deletedAt === null);
    const progress = { completedCount: 0, totalCount: changedItems.length };
    const run: BackupRun = {
      client,
      existingItemIds: new Set(Object.keys(summary.itemVersions)),
      progress,
      refusalsByItemId: new Map(),
      quotaRefusal: null,
      isItemLimitReached: false,
    };
    dispatch(transferProgressed(progress));

    // Deletions go first, because they make room in an account that is at its limit.
    for (const batch of splitIntoBatches([...tombstones, ...changedItems], BATCH_SIZE)) {
      const acceptableItems = batch.filter((item) => !isOverItemLimit(run, item));
      await dispatch(backUpBatch(run, acceptableItems));
    }
    // Sent even if empty, so that the server records the time of this backup.
    await dispatch(sendRecords(client, { items: [], wishlist }));

    const [firstRefusal] = run.refusalsByItemId;
    return firstRefusal ? dispatch(describeRefusal(...firstRefusal)) : null;
  };
}
