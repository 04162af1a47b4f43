import { subDays } from 'date-fns/subDays';
import { deleteLogEntriesBefore } from '@/database/notificationLogRepository';
import { loadSession } from '@/store/account/sessionThunks';
import { loadCollectionRecords } from '@/store/collection/recordThunks';
import { selectHasAppStarted } from '@/store/lifecycleSlice';
import { loadCachedQueries } from '@/store/queryPersistence';
import { loadSettings } from '@/store/settingsSlice';
import type { AppThunk } from '@/store/types';
import { syncLiveReservations, syncLiveSessions } from './liveThunks';
import { checkNotificationPermission } from './permissionSlice';
import { syncCustomerNotifications, syncStockAlerts } from './queueThunks';
import { reconcileReminders } from './reminderThunks';

/** Longer than the server keeps any notification. */
const LOG_RETENTION_DAYS = 120;

/** Brings the reminders and both queues up to date. A failed request leaves its part unchanged. */
export function syncNotifications(): AppThunk {
  return async (dispatch, _getState, { backgroundTask, database }) => {
    const isPermissionGranted = await dispatch(checkNotificationPermission());
    // A changed setting takes effect without waiting for the network.
    await dispatch(reconcileReminders());
    if (!isPermissionGranted) return dispatch(syncStockAlerts());

    await Promise.all([
      dispatch(syncLiveSessions()),
      dispatch(syncLiveReservations()),
      dispatch(syncCustomerNotifications()),
      dispatch(syncStockAlerts()),
      backgroundTask.scheduleRuns(),
    ]);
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
    const hasAppStarted = (): boolean => selectHasAppStarted(getState());
    const isSessionLoaded = hasAppStarted() || (await dispatch(loadSession()));
    // A sync as a guest would cancel the customer's reservation reminders.
    if (!isSessionLoaded) return;
    for (const loadState of [loadSettings, loadCachedQueries, loadCollectionRecords]) {
      if (hasAppStarted()) break;
      await dispatch(loadState());
    }
    await dispatch(syncNotifications());
  };
}
