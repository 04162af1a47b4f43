import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  CompletedChallenge,
  CrystalView,
  GameActivity,
  QuizResult,
} from '@/types/gameActivity';

type ActivityState = Pick<GameActivity, 'crystalViews' | 'quizResults' | 'completedChallenges'>;

const initialState: ActivityState = { crystalViews: [], quizResults: [], completedChallenges: [] };

/** Like the collection, this belongs to the device: it outlasts a sign-out and is never uploaded. */
export const activitySlice = createSlice({
  name: 'gameActivity',
  initialState,
  reducers: {
    activityLoaded: (_state, action: PayloadAction<ActivityState>) => action.payload,
    crystalViewStored(state, { payload: view }: PayloadAction<CrystalView>) {
      const otherViews = state.crystalViews.filter(({ crystalId }) => crystalId !== view.crystalId);
      state.crystalViews = [...otherViews, view];
    },
    quizResultStored(state, action: PayloadAction<QuizResult>) {
      state.quizResults.push(action.payload);
    },
    challengeCompleted(state, action: PayloadAction<CompletedChallenge>) {
      state.completedChallenges.unshift(action.payload);
    },
  },
  selectors: {
    selectRecordedActivity: (state) => state,
    /** Newest first. */
    selectCompletedChallenges: (state) => state.completedChallenges,
    selectIsChallengeCompleted: (state, weekKey: string) =>
      state.completedChallenges.some((challenge) => challenge.weekKey === weekKey),
  },
});

export const { activityLoaded, crystalViewStored, quizResultStored, challengeCompleted } =
  activitySlice.actions;
export const { selectRecordedActivity, selectCompletedChallenges, selectIsChallengeCompleted } =
  activitySlice.selectors;
