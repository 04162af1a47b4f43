import { loadSession } from './account/sessionThunks';
import { loadCatalogue } from './guide/catalogueThunks';
import { appStarted, startupFailed } from './lifecycleSlice';
import { loadCachedQueries } from './queryPersistence';
import { loadSettings } from './settingsSlice';
import type { AppThunk } from './types';

/** Reads everything stored on the device into the store. It sends no request. */
export function loadStoredState(): AppThunk {
  return async (dispatch) => {
    await dispatch(loadSession());
    await dispatch(loadSettings());
    await dispatch(loadCachedQueries());
    await dispatch(loadCatalogue());
  };
}

export function startApp(): AppThunk {
  return async (dispatch) => {
    try {
      await dispatch(loadStoredState());
      dispatch(appStarted());
    } catch (error) {
      console.error('loadStoredState failed', error);
      dispatch(startupFailed());
    }
  };
}
