import { gamesApi } from '@/api/gamesApi';
import { generatedApi, type ShopWeek } from '@/api/generated/endpoints';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { FETCH_ONCE } from '@/store/requestOptions';
import type { AppThunk } from '@/store/types';
import { hasWeekClosed } from '@/utils/shopWeek';
import { selectCachedChallenge } from './activitySelectors';
import { selectDailyQuestions } from './journalSlice';
import { syncJournal } from './syncThunks';

const { endpoints, util } = gamesApi;

function isMissingOrClosed(content: { week: ShopWeek } | undefined): boolean {
  return !content || hasWeekClosed(content.week, new Date());
}

/** Downloads what the games need offline, if it is missing. Their screens revalidate it. */
export function prefetchGameContent(): AppThunk<void> {
  return (dispatch, getState) => {
    if (isMissingOrClosed(selectCachedChallenge(getState()))) {
      void dispatch(endpoints.getCurrentChallenge.initiate(undefined, FETCH_ONCE));
    }
    if (isMissingOrClosed(generatedApi.endpoints.listQuizzes.select()(getState()).data)) {
      void dispatch(endpoints.listQuizzes.initiate(undefined, FETCH_ONCE));
    }
    if (selectDailyQuestions(getState()).length === 0) {
      void dispatch(endpoints.listDailyQuestions.initiate(undefined, FETCH_ONCE));
    }
  };
}

export function refreshDailyCard(): AppThunk {
  return (dispatch) => {
    dispatch(util.invalidateTags(['Prize']));
    return dispatch(syncJournal());
  };
}

export function refreshGames(): AppThunk {
  return async (dispatch, getState) => {
    await Promise.all([
      dispatch(syncJournal()),
      dispatch(endpoints.getCurrentChallenge.initiate(undefined, FETCH_ONCE)),
      dispatch(endpoints.listQuizzes.initiate(undefined, FETCH_ONCE)),
      selectIsSignedIn(getState()) &&
        dispatch(endpoints.getLeaderboard.initiate(undefined, FETCH_ONCE)),
    ]);
  };
}
