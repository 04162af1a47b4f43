import { gamesApi } from '@/api/gamesApi';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import type { AppThunk } from '@/store/types';
import { hasWeekClosed } from '@/utils/challenge';
import { selectCachedChallenge } from './activitySelectors';
import { selectDailyQuestions } from './journalSlice';
import { syncJournal } from './syncThunks';

const { endpoints, util } = gamesApi;
const REFETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** Downloads what the games need offline, if it is missing. Their screens revalidate it. */
export function prefetchGameContent(): AppThunk<void> {
  return (dispatch, getState) => {
    const challenge = selectCachedChallenge(getState());
    if (!challenge || hasWeekClosed(challenge.week, new Date())) {
      void dispatch(endpoints.getCurrentChallenge.initiate(undefined, REFETCH_OPTIONS));
    }
    if (selectDailyQuestions(getState()).length === 0) {
      void dispatch(endpoints.listDailyQuestions.initiate(undefined, REFETCH_OPTIONS));
    }
  };
}

export function refreshDailyCard(): AppThunk {
  return (dispatch) => {
    dispatch(util.invalidateTags(['Prize']));
    return dispatch(syncJournal());
  };
}

export function refreshHub(): AppThunk {
  return async (dispatch, getState) => {
    await Promise.all([
      dispatch(syncJournal()),
      dispatch(endpoints.getCurrentChallenge.initiate(undefined, REFETCH_OPTIONS)),
      dispatch(endpoints.listQuizzes.initiate(undefined, REFETCH_OPTIONS)),
      selectIsSignedIn(getState()) &&
        dispatch(endpoints.getLeaderboard.initiate(undefined, REFETCH_OPTIONS)),
    ]);
  };
}
