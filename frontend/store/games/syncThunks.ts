import { convertToApiError, type ApiError } from '@/api/apiError';
import { gamesApi } from '@/api/gamesApi';
import type { DailyDraw } from '@/api/generated/endpoints';
import { replaceSyncedDraws, replaceUploadedDraws } from '@/database/dailyDrawRepository';
import { assertOwnerIsCurrent, enqueueAccountTask } from '@/store/account/accountQueue';
import { selectOwnerId } from '@/store/account/sessionSlice';
import { FETCH_ONCE, UNTRACKED } from '@/store/requestOptions';
import type { AppThunk } from '@/store/types';
import type { JournalDraw } from '@/types/journal';
import type { OwnerId } from '@/types/session';
import { splitIntoBatches } from '@/utils/batches';
import { listUploadableDraws } from '@/utils/dailyDraw';
import { formatLocalDate } from '@/utils/localDate';
import { getOwnerId } from '@/utils/ownerId';
import {
  journalSyncSettled,
  journalSyncStarted,
  prizeDeferralReceived,
  selectDraws,
} from './journalSlice';
import { updateJournal } from './journalThunks';

const UPLOAD_BATCH_SIZE = 100;

const { endpoints } = gamesApi;

/** Resolves to the server's reason for refusing a draw, or to null if it accepted all of them. */
type UploadThunk = AppThunk<Promise<ApiError | null>>;

function sendDraws(ownerId: OwnerId, draws: JournalDraw[]): AppThunk {
  return async (dispatch, getState) => {
    assertOwnerIsCurrent(getState(), ownerId);
    const body = { draws: draws.map(({ ownerId, syncStatus, ...upload }) => upload) };
    const result = await dispatch(endpoints.syncDailyDraws.initiate({ body }, UNTRACKED)).unwrap();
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
function uploadBatch(ownerId: OwnerId, batch: JournalDraw[]): UploadThunk {
  return async (dispatch) => {
    try {
      await dispatch(sendDraws(ownerId, batch));
      return null;
    } catch (error) {
      const apiError = convertToApiError(error);
      if (apiError.status !== 400) throw error;
      if (batch.length <= 1) return apiError;
      return dispatch(uploadBatches(ownerId, splitIntoBatches(batch, Math.ceil(batch.length / 2))));
    }
  };
}

function uploadBatches(ownerId: OwnerId, batches: JournalDraw[][]): UploadThunk {
  return async (dispatch) => {
    let refusal: ApiError | null = null;
    for (const batch of batches) refusal = (await dispatch(uploadBatch(ownerId, batch))) ?? refusal;
    return refusal;
  };
}

function uploadDraws(ownerId: OwnerId): UploadThunk {
  return (dispatch, getState) => {
    const draws = listUploadableDraws(selectDraws(getState()), formatLocalDate(new Date()));
    // An empty upload awards a deferred prize that has become due.
    const batches = draws.length > 0 ? splitIntoBatches(draws, UPLOAD_BATCH_SIZE) : [[]];
    return dispatch(uploadBatches(ownerId, batches));
  };
}

function downloadDraws(ownerId: OwnerId): AppThunk {
  return async (dispatch, getState) => {
    const serverDraws: DailyDraw[] = [];
    let cursor: string | undefined;
    do {
      const page = await dispatch(
        endpoints.listDailyDraws.initiate({ cursor }, FETCH_ONCE),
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

function exchangeDraws(customerId: string): AppThunk {
  return async (dispatch, getState) => {
    const ownerId = getOwnerId(customerId);
    if (selectOwnerId(getState()) !== ownerId) return;
    dispatch(journalSyncStarted());
    let syncError: ApiError | null;
    try {
      syncError = await dispatch(uploadDraws(ownerId));
      await dispatch(downloadDraws(ownerId));
    } catch (error) {
      syncError = convertToApiError(error);
    }
    if (selectOwnerId(getState()) === ownerId) dispatch(journalSyncSettled(syncError));
  };
}

/** Uploads and then downloads the customer's draws. It never rejects. */
export function syncJournal(): AppThunk {
  return enqueueAccountTask(exchangeDraws);
}
