import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CrystalView, GameActivity, QuizResult } from '@/types/gameActivity';

type ActivityState = Pick<GameActivity, 'crystalViews' | 'quizResults' | 'completedChallenges'>;

const initialState: ActivityState = { crystalViews: [], quizResults: [], completedChallenges: [] };

/** Like the collection, this belongs to the device: it outlasts a sign-out and is never uploaded. */
export const activitySlice = createSlice({
  name: 'gameActivity',
  initialState,
  reducers: {
    activityLoaded: (state, action: PayloadAction<Partial<ActivityState>>) => ({
      ...state,
      ...action.payload,
    }),
    crystalViewStored(state, { payload: view }: PayloadAction<CrystalView>) {
      const otherViews = state.crystalViews.filter(({ crystalId }) => crystalId !== view.crystalId);
      state.crystalViews = [...otherViews, view];
    },
    quizResultStored(state, action: PayloadAction<QuizResult>) {
      state.quizResults.push(action.payload);
    },
  },
  selectors: {
    selectCrystalViews: (state) => state.crystalViews,
    selectQuizResults: (state) => state.quizResults,
    selectCompletedChallenges: (state) => state.completedChallenges,
  },
});

export const { activityLoaded, crystalViewStored, quizResultStored } = activitySlice.actions;
export const { selectCrystalViews, selectQuizResults, selectCompletedChallenges } =
  activitySlice.selectors;
