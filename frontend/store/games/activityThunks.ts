import {
  insertQuizResult,
  readCompletedChallenges,
  readCrystalViews,
  readQuizResults,
  writeCrystalView,
} from '@/database/gameActivityRepository';
import { saveRows, type WriteRows } from '@/store/saveRows';
import type { AppThunk } from '@/store/types';
import type { QuizResult } from '@/types/gameActivity';
import { activityLoaded, crystalViewStored, quizResultStored } from './activitySlice';

export function loadGameActivity(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const activity = await database.runTransaction(async (transaction) => ({
      crystalViews: await readCrystalViews(transaction),
      quizResults: await readQuizResults(transaction),
      completedChallenges: await readCompletedChallenges(transaction),
    }));
    dispatch(activityLoaded(activity));
  };
}

export function saveProgress(writeRows: WriteRows): AppThunk<Promise<boolean>> {
  return saveRows('We couldn’t save your progress.', writeRows);
}

export function recordCrystalView(crystalId: string): AppThunk {
  return async (dispatch) => {
    const view = { crystalId, viewedAt: new Date().toISOString() };
    const isSaved = await dispatch(
      saveProgress((transaction) => writeCrystalView(transaction, view)),
    );
    if (isSaved) dispatch(crystalViewStored(view));
  };
}

/**
 * Counts a finished quiz towards the challenge and badges. A prize quiz may be recorded with a null
 * `score` and again once it is scored. It sends no usage event and never rejects.
 */
export function recordQuizResult(outcome: Omit<QuizResult, 'finishedAt'>): AppThunk {
  return async (dispatch) => {
    const result = { ...outcome, finishedAt: new Date().toISOString() };
    const isSaved = await dispatch(
      saveProgress((transaction) => insertQuizResult(transaction, result)),
    );
    if (isSaved) dispatch(quizResultStored(result));
  };
}
