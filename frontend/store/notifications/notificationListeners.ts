import { isAnyOf } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { generatedApi } from '@/api/generated/endpoints';
import { isAccountChange, signedIn } from '@/store/account/sessionSlice';
import { selectStockAlertCrystalIds } from '@/store/collection/wishlistSlice';
import { appStarted, isSyncTrigger, selectStartupStatus } from '@/store/lifecycleSlice';
import { selectSettings } from '@/store/settingsSlice';
import type { RootState, StartListening } from '@/store/types';
import { createDeadlineEvent, createSessionEvent } from '@/utils/liveEvents';
import { permissionAnswered } from './permissionSlice';
import { reconcileReminders, rescheduleListedReminders, updateLiveEvents } from './reminderThunks';
import { syncNotifications } from './syncThunks';

function selectPreferences(state: RootState): unknown[] {
  const { liveReminders, liveReminderMinutes, fullMoonReminder } = selectSettings(state);
  return [liveReminders, liveReminderMinutes, fullMoonReminder, selectStockAlertCrystalIds(state)];
}

function registerReminderListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: (_action, { dispatch }) => dispatch(rescheduleListedReminders()),
  });
  startListening({
    matcher: generatedApi.endpoints.listUpcomingLiveSessions.matchFulfilled,
    effect: ({ payload }, { dispatch }) =>
      dispatch(updateLiveEvents('liveSession', payload.items.map(createSessionEvent))),
  });
  startListening({
    matcher: generatedApi.endpoints.listLiveBaskets.matchFulfilled,
    effect: ({ payload }, { dispatch }) =>
      dispatch(updateLiveEvents('liveReservation', payload.items.map(createDeadlineEvent))),
  });
  startListening({
    // Its response can change the clock offset.
    matcher: generatedApi.endpoints.getNextLiveSession.matchFulfilled,
    effect: (_action, { dispatch }) => dispatch(reconcileReminders()),
  });
  startListening({
    matcher: isAccountChange,
    effect: (_action, { dispatch }) => dispatch(updateLiveEvents('liveReservation', [])),
  });
}

export function registerNotificationListeners(startListening: StartListening): void {
  registerReminderListeners(startListening);
  startListening({
    matcher: isAnyOf(isSyncTrigger, signedIn, permissionAnswered),
    effect: (_action, { dispatch }) => dispatch(syncNotifications()),
  });
  startListening({
    // During start-up the state is incomplete, and a sync would drop whatever has not loaded.
    predicate: (_action, state, previousState) =>
      selectStartupStatus(state) === 'ready' &&
      !isEqual(selectPreferences(state), selectPreferences(previousState)),
    effect: (_action, { dispatch }) => dispatch(syncNotifications()),
  });
}
