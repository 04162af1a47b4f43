import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { readSettings, writeSettings } from '@/database/settingsRepository';
import type { Settings } from '@/types/settings';
import { saveRows } from './saveRows';
import type { AppThunk } from './types';

const initialState: Settings = {
  analyticsOptIn: null,
  liveReminders: false,
  liveReminderMinutes: 30,
  fullMoonReminder: false,
  birthDate: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: { selectSettings: (state) => state },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;

export function loadSettings(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(settingsChanged(await database.runTransaction(readSettings)));
  };
}

/** Applies `changes` at once, so that an opt-out takes effect even if it cannot be stored. */
export function updateSettings(changes: Partial<Omit<Settings, 'birthDate'>>): AppThunk {
  return async (dispatch) => {
    dispatch(settingsChanged(changes));
    await dispatch(
      saveRows('We couldn’t save that for next time.', (transaction) =>
        writeSettings(transaction, changes),
      ),
    );
  };
}
