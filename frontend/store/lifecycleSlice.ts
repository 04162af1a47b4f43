import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { baseApi } from '@/api/baseApi';

interface LifecycleState {
  startupStatus: 'loading' | 'ready' | 'failed';
  /** True when the device has no network or the last request did not reach the API. */
  isOffline: boolean;
}

const initialState: LifecycleState = { startupStatus: 'loading', isOffline: false };

export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState,
  reducers: {
    appStarted(state) {
      state.startupStatus = 'ready';
    },
    startupFailed(state) {
      state.startupStatus = 'failed';
    },
    connectivityChanged(state, action: PayloadAction<{ isOffline: boolean }>) {
      state.isOffline = action.payload.isOffline;
    },
  },
  selectors: {
    selectStartupStatus: (state) => state.startupStatus,
    selectHasAppStarted: (state) => state.startupStatus === 'ready',
    selectIsOffline: (state) => state.isOffline,
  },
});

export const { appStarted, startupFailed, connectivityChanged } = lifecycleSlice.actions;
export const { selectStartupStatus, selectHasAppStarted, selectIsOffline } =
  lifecycleSlice.selectors;

// RTK Query refetches subscribed queries and pauses polling on these actions.
export const {
  onFocus: appForegrounded,
  onFocusLost: appBackgrounded,
  onOnline: connectionRestored,
} = baseApi.internalActions;

/** Matches each action after which a feature should synchronise with the server. */
export const isSyncTrigger = isAnyOf(appStarted, appForegrounded, connectionRestored);
