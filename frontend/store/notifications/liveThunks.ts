import { extendedLiveApi, liveApi } from '@/api/liveApi';
import { shopApi } from '@/api/shopApi';
import { readFiredIds } from '@/database/notificationLogRepository';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { selectClockOffsetMs } from '@/store/live/serverClock';
import { FETCH_ONCE } from '@/store/requestOptions';
import { selectSettings } from '@/store/settingsSlice';
import type { AppThunk } from '@/store/types';
import { listOnNowAlerts } from '@/utils/reminders';
import { presentNewNotifications } from './presentationThunks';
import { reconcileReminders } from './reminderThunks';

// A listener stores each response. These thunks also wait for its reminders, because the system
// can suspend the app as soon as a background run ends.

/** Updates the reminders of upcoming sessions, and announces one that is on without a reminder. */
export function syncLiveSessions(): AppThunk {
  return async (dispatch, getState, { database }) => {
    if (!selectSettings(getState()).liveReminders) return;
    const [upcoming] = await Promise.all([
      dispatch(liveApi.endpoints.listUpcomingLiveSessions.initiate(undefined, FETCH_ONCE)),
      // For the clock offset.
      dispatch(extendedLiveApi.endpoints.getNextLiveSession.initiate(undefined, FETCH_ONCE)),
    ]);
    if (!upcoming.isSuccess) return;
    await dispatch(reconcileReminders());

    const now = new Date();
    const firedIds = await database.runTransaction((transaction) => readFiredIds(transaction, now));
    const serverNowMs = now.getTime() + selectClockOffsetMs(getState());
    await dispatch(
      presentNewNotifications(listOnNowAlerts(upcoming.data.items, firedIds, serverNowMs)),
    );
  };
}

/** Updates the reminders of the customer's reservation deadlines. */
export function syncLiveReservations(): AppThunk {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;
    await dispatch(shopApi.endpoints.listLiveBaskets.initiate(undefined, FETCH_ONCE));
    await dispatch(reconcileReminders());
  };
}
