import { insertCompletedChallenge } from '@/database/gameActivityRepository';
import type { AppThunk } from '@/store/types';
import { measureChallenge } from '@/utils/challenge';
import { selectCachedChallenge, selectGameActivity } from './activitySelectors';
import { challengeCompleted, selectIsChallengeCompleted } from './activitySlice';
import { saveProgress } from './activityThunks';

/** Records the cached challenge once its goal is met, so that a later deletion cannot undo it. */
export function recordChallengeCompletion(): AppThunk {
  return async (dispatch, getState) => {
    const challenge = selectCachedChallenge(getState());
    if (!challenge || selectIsChallengeCompleted(getState(), challenge.week.weekKey)) return;
    const progressCount = measureChallenge(challenge, selectGameActivity(getState()));
    if (progressCount < challenge.goal.targetCount) return;

    const completion = {
      weekKey: challenge.week.weekKey,
      title: challenge.title,
      completedAt: new Date().toISOString(),
    };
    dispatch(challengeCompleted(completion));
    await dispatch(
      saveProgress((transaction) => insertCompletedChallenge(transaction, completion)),
    );
  };
}
