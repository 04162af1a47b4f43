import * as collection from './registration/collection';
import * as shop from './registration/shop';
import * as account from './registration/account';
import * as live from './registration/live';
import * as games from './registration/games';
import * as social from './registration/social';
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
    for (const load of [collection, shop, account, live, games, social].flatMap(
      (feature) => feature.loaders,
    ))
      await dispatch(load());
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
