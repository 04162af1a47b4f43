import { convertToApiError, type ApiError } from '@/api/apiError';
import { gamesApi } from '@/api/gamesApi';
import type { DailyDraw } from '@/api/generated/endpoints';
import { replaceSyncedDraws, replaceUploadedDraws } from '@/database/dailyDrawRepository';
import { createSerialQueue } from '@/store/serialQueue';
import type { AppThunk, RootState } from '@/store/types';
import type { JournalDraw, JournalOwnerId } from '@/types/journal';
import { splitIntoBatches } from '@/utils/batches';
import { listUploadableDraws } from '@/utils/dailyDraw';
import { formatLocalDate } from '@/utils/localDate';
import {
  journalSyncSettled,
  journalSyncStarted,
  prizeDeferralReceived,
  selectDraws,
  selectJournalOwnerId,
} from './journalSlice';
import { updateJournal } from './journalThunks';

const UPLOAD_BATCH_SIZE = 100;

const { endpoints } = gamesApi;
const enqueueSync = createSerialQueue();

/** Resolves to the server's reason for refusing a draw, or to null if it accepted all of them. */
type UploadThunk = AppThunk<Promise<ApiError | null>>;

/** A request carries the token of whoever is signed in when it is sent. */
function assertOwnerIsCurrent(state: RootState, ownerId: JournalOwnerId): void {
  if (selectJournalOwnerId(state) !== ownerId)
    throw new Error(`ownerId "${ownerId}" is no longer signed in`);
}

function sendDraws(ownerId: JournalOwnerId, draws: JournalDraw[]): AppThunk {
  return async (dispatch, getState) => {
    assertOwnerIsCurrent(getState(), ownerId);
    const body = { draws: draws.map(({ ownerId, syncStatus, ...upload }) => upload) };
    const result = await dispatch(
      endpoints.syncDailyDraws.initiate({ body }, { track: false }),
    ).unwrap();
    assertOwnerIsCurrent(getState(), ownerId);
    dispatch(prizeDeferralReceived(result.deferredUntil));
    await dispatch(
      updateJournal(ownerId, (transaction) =>
        replaceUploadedDraws(transaction, ownerId, draws, result.draws),
      ),
    );
  };
}

/** One invalid draw refuses a whole request, so a refused batch is bisected to send the others. */
function uploadBatches(ownerId: JournalOwnerId, batches: JournalDraw[][]): UploadThunk {
  return async (dispatch) => {
    let refusal: ApiError | null = null;
    for (const batch of batches) {
      try {
        await dispatch(sendDraws(ownerId, batch));
      } catch (error) {
        const apiError = convertToApiError(error);
        if (apiError.status !== 400) throw error;
        refusal =
          batch.length > 1
            ? await dispatch(
                uploadBatches(ownerId, splitIntoBatches(batch, Math.ceil(batch.length / 2))),
              )
            : apiError;
      }
    }
    return refusal;
  };
}

function uploadDraws(ownerId: JournalOwnerId): UploadThunk {
  return (dispatch, getState) => {
    const draws = listUploadableDraws(selectDraws(getState()), formatLocalDate(new Date()));
    // An empty upload awards a deferred prize that has become due.
    const batches = draws.length > 0 ? splitIntoBatches(draws, UPLOAD_BATCH_SIZE) : [[]];
    return dispatch(uploadBatches(ownerId, batches));
  };
}

function downloadDraws(ownerId: JournalOwnerId): AppThunk {
  return async (dispatch, getState) => {
    const serverDraws: DailyDraw[] = [];
    let cursor: string | undefined;
    do {
      const page = await dispatch(
        endpoints.listDailyDraws.initiate({ cursor }, { subscribe: false, forceRefetch: true }),
      ).unwrap();
      assertOwnerIsCurrent(getState(), ownerId);
      serverDraws.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    await dispatch(
      updateJournal(ownerId, (transaction) =>
        replaceSyncedDraws(transaction, ownerId, serverDraws),
      ),
    );
  };
}

function runSync(): AppThunk {
  return async (dispatch, getState) => {
    const ownerId = selectJournalOwnerId(getState());
    if (ownerId === 'guest') return;
    dispatch(journalSyncStarted());
    let syncError: ApiError | null;
    try {
      syncError = await dispatch(uploadDraws(ownerId));
      await dispatch(downloadDraws(ownerId));
    } catch (error) {
      syncError = convertToApiError(error);
    }
    if (selectJournalOwnerId(getState()) === ownerId) dispatch(journalSyncSettled(syncError));
  };
}

/** Uploads and then downloads the customer's draws, after any earlier sync. It never rejects. */
export function syncJournal(): AppThunk {
  return enqueueSync(runSync());
}
