import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk } from '@/store/types';

interface PermissionState {
  /** Null until the system has been queried. */
  isGranted: boolean | null;
  /** True from a refused request until the sheet that offers Settings closes. */
  isSettingsOfferOpen: boolean;
}

const initialState: PermissionState = { isGranted: null, isSettingsOfferOpen: false };

export const permissionSlice = createSlice({
  name: 'notificationPermission',
  initialState,
  reducers: {
    permissionChecked(state, action: PayloadAction<boolean>) {
      state.isGranted = action.payload;
    },
    permissionAnswered: (_state, action: PayloadAction<boolean>) => ({
      isGranted: action.payload,
      isSettingsOfferOpen: !action.payload,
    }),
    settingsOfferClosed(state) {
      state.isSettingsOfferOpen = false;
    },
  },
  selectors: {
    selectIsPermissionGranted: (state) => state.isGranted,
    selectIsSettingsOfferOpen: (state) => state.isSettingsOfferOpen,
  },
});

const { permissionChecked } = permissionSlice.actions;
export const { permissionAnswered, settingsOfferClosed } = permissionSlice.actions;
export const { selectIsPermissionGranted, selectIsSettingsOfferOpen } = permissionSlice.selectors;

/** Reads the system permission without prompting. */
export function checkNotificationPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { pushGateway }) => {
    const isGranted = await pushGateway.hasPermission();
    dispatch(permissionChecked(isGranted));
    return isGranted;
  };
}

export function requestNotificationPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { pushGateway }) => {
    if (await dispatch(checkNotificationPermission())) return true;
    const isGranted = await pushGateway.requestPermission();
    dispatch(permissionAnswered(isGranted));
    return isGranted;
  };
}
