import type { UnknownAction } from '@reduxjs/toolkit';
import { customerDataDeleted } from '@/store/account/accountActions';
import { isAccountChange } from '@/store/account/sessionSlice';
import { catalogueRefreshSucceeded } from '@/store/guide/catalogueSlice';
import { appStarted, isSyncTrigger, selectHasAppStarted } from '@/store/lifecycleSlice';
import type { RootState, StartListening } from '@/store/types';
import { selectCachedChallenge, selectGameActivity } from './activitySelectors';
import { awardBadges } from './badgeThunks';
import { recordChallengeCompletion } from './challengeThunks';
import { eraseJournal } from './drawThunks';
import { loadJournal } from './journalThunks';
import { prefetchGameContent } from './refreshThunks';
import { syncJournal } from './syncThunks';

function hasProgressChanged(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  if (!selectHasAppStarted(state)) return false;
  return (
    appStarted.match(action) ||
    selectGameActivity(state) !== selectGameActivity(previousState) ||
    selectCachedChallenge(state) !== selectCachedChallenge(previousState)
  );
}

export function registerGamesListeners(startListening: StartListening): void {
  startListening({
    actionCreator: catalogueRefreshSucceeded,
    effect: (_action, { dispatch }) => dispatch(prefetchGameContent()),
  });
  startListening({
    matcher: isSyncTrigger,
    effect: (_action, { dispatch }) => dispatch(syncJournal()),
  });
  startListening({
    matcher: isAccountChange,
    effect: async (_action, { dispatch }) => {
      // An account change discards any request that is in progress.
      dispatch(prefetchGameContent());
      await dispatch(loadJournal());
      await dispatch(syncJournal());
    },
  });
  startListening({
    actionCreator: customerDataDeleted,
    effect: ({ payload }, { dispatch }) => void dispatch(eraseJournal(payload.customerId)),
  });
  startListening({
    predicate: hasProgressChanged,
    effect: async (_action, { dispatch }) => {
      await dispatch(recordChallengeCompletion());
      await dispatch(awardBadges());
    },
  });
}
