import { isAnyOf } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { generatedApi } from '@/api/generated/endpoints';
import { shopApi } from '@/api/shopApi';
import { isAccountChange, signedIn, signedOut } from '@/store/account/sessionSlice';
import { selectStockAlertCrystalIds } from '@/store/collection/wishlistSlice';
import { appStarted, isSyncTrigger, selectHasAppStarted } from '@/store/lifecycleSlice';
import { selectSettings } from '@/store/settingsSlice';
import type { RootState, StartListening } from '@/store/types';
import { createDeadlineEvent, createSessionEvent, hasNewReservation } from '@/utils/liveEvents';
import { permissionAnswered } from './permissionSlice';
import { syncCustomerNotifications } from './queueThunks';
import { reconcileReminders, rescheduleListedReminders, updateLiveEvents } from './reminderThunks';
import { syncNotifications } from './syncThunks';

const selectLiveBasketsQuery = generatedApi.endpoints.listLiveBaskets.select();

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

function registerCustomerListeners(startListening: StartListening): void {
  startListening({
    // The Live tab's polling finds a reservation that staff record while the app is open.
    matcher: generatedApi.endpoints.listLiveBaskets.matchFulfilled,
    effect: async ({ payload }, { dispatch, getOriginalState }) => {
      const previousBaskets = selectLiveBasketsQuery(getOriginalState()).data?.items;
      if (!previousBaskets || !hasNewReservation(payload.items, previousBaskets)) return;
      dispatch(shopApi.util.invalidateTags(['Basket']));
      await dispatch(syncCustomerNotifications());
    },
  });
  startListening({
    actionCreator: signedOut,
    effect: async ({ payload }, { extra }) => {
      // A session can expire in the background, before the user has read what was shown.
      if (!payload.hasExpired) await extra.pushGateway.dismissPresented();
    },
  });
}

export function registerNotificationListeners(startListening: StartListening): void {
  registerReminderListeners(startListening);
  registerCustomerListeners(startListening);
  startListening({
    matcher: isAnyOf(isSyncTrigger, signedIn, permissionAnswered),
    effect: (_action, { dispatch }) => dispatch(syncNotifications()),
  });
  startListening({
    // During start-up the state is incomplete, and a sync would drop whatever has not loaded.
    predicate: (_action, state, previousState) =>
      selectHasAppStarted(state) &&
      !isEqual(selectPreferences(state), selectPreferences(previousState)),
    effect: (_action, { dispatch }) => dispatch(syncNotifications()),
  });
}
