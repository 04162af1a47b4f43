import { loadSession } from './account/sessionThunks';
import { recoverDrafts } from './collection/draftThunks';
import { loadPhotos } from './collection/photoThunks';
import { loadCollectionRecords } from './collection/recordThunks';
import { loadGameActivity } from './games/activityThunks';
import { loadEarnedBadges } from './games/badgeThunks';
import { loadJournal } from './games/journalThunks';
import { loadCatalogue } from './guide/catalogueThunks';
import { appStarted, startupFailed } from './lifecycleSlice';
import { loadCachedQueries } from './queryPersistence';
import { loadSubmissions } from './quiz/storageThunks';
import { loadSettings } from './settingsSlice';
import type { AppThunk } from './types';

/** Reads everything stored on the device into the store. It sends no request. */
export function loadStoredState(): AppThunk {
  return async (dispatch) => {
    await dispatch(loadSession());
    await dispatch(loadSettings());
    await dispatch(loadCachedQueries());
    await dispatch(loadCatalogue());
    await dispatch(loadCollectionRecords());
    await dispatch(loadPhotos());
    await dispatch(recoverDrafts());
    await dispatch(loadGameActivity());
    await dispatch(loadJournal());
    await dispatch(loadEarnedBadges());
    await dispatch(loadSubmissions());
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
