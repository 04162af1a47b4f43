import { subDays } from 'date-fns/subDays';
import { extendedLiveApi, liveApi } from '@/api/liveApi';
import { deleteLogEntriesBefore } from '@/database/notificationLogRepository';
import { loadSession } from '@/store/account/sessionThunks';
import { loadCollectionRecords } from '@/store/collection/recordThunks';
import { selectStartupStatus } from '@/store/lifecycleSlice';
import { loadCachedQueries } from '@/store/queryPersistence';
import { loadSettings, selectSettings } from '@/store/settingsSlice';
import type { AppThunk } from '@/store/types';
import { checkNotificationPermission } from './permissionSlice';
import { FETCH_ONCE } from './queryOptions';
import { syncCustomerNotifications, syncStockAlerts } from './queueThunks';
import { reconcileReminders } from './reminderThunks';

/** Longer than the server keeps any notification. */
const LOG_RETENTION_DAYS = 120;

function fetchLiveSchedule(): AppThunk {
  return async (dispatch, getState) => {
    if (!selectSettings(getState()).liveReminders) return;
    await Promise.all([
      dispatch(liveApi.endpoints.listUpcomingLiveSessions.initiate(undefined, FETCH_ONCE)),
      // For the clock offset.
      dispatch(extendedLiveApi.endpoints.getNextLiveSession.initiate(undefined, FETCH_ONCE)),
    ]);
  };
}

/** Brings the reminders and both queues up to date. A failed request leaves its part unchanged. */
export function syncNotifications(): AppThunk {
  return async (dispatch, _getState, { backgroundTask, database }) => {
    const isPermissionGranted = await dispatch(checkNotificationPermission());
    // A changed setting takes effect without waiting for the network.
    await dispatch(reconcileReminders());
    if (!isPermissionGranted) return dispatch(syncStockAlerts());

    await Promise.all([
      dispatch(fetchLiveSchedule()),
      dispatch(syncCustomerNotifications()),
      dispatch(syncStockAlerts()),
      backgroundTask.scheduleRuns(),
    ]);
    // A listener stores each response, and a background run must not end before it is applied.
    await dispatch(reconcileReminders());
    await database.runTransaction((transaction) =>
      deleteLogEntriesBefore(transaction, subDays(new Date(), LOG_RETENTION_DAYS)),
    );
  };
}

/**
 * The background task's handler. A headless launch has an empty store, so it loads what the sync
 * reads. A started app's state is at least as new as the stored state, and is never reloaded.
 */
export function runBackgroundSync(): AppThunk {
  return async (dispatch, getState) => {
    for (const loadState of [loadSession, loadSettings, loadCachedQueries, loadCollectionRecords]) {
      if (selectStartupStatus(getState()) === 'ready') break;
      await dispatch(loadState());
    }
    await dispatch(syncNotifications());
  };
}
