import { readQuizSubmissions, replaceQuizSubmissions } from '@/database/quizSubmissionRepository';
import { saveProgress } from '@/store/games/activityThunks';
import type { AppThunk } from '@/store/types';
import type { QuizSubmission } from '@/types/quiz';
import { selectSubmissions, submissionsChanged } from './submissionSlice';

export function loadSubmissions(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(submissionsChanged(await database.runTransaction(readQuizSubmissions)));
  };
}

/** Changes the state first, so that answers can still be sent if they cannot be stored. */
export function updateSubmissions(
  applyChange: (submissions: QuizSubmission[]) => QuizSubmission[],
): AppThunk {
  return async (dispatch, getState) => {
    const submissions = applyChange(selectSubmissions(getState()));
    dispatch(submissionsChanged(submissions));
    await dispatch(saveProgress((transaction) => replaceQuizSubmissions(transaction, submissions)));
  };
}

export function deleteSubmissions(shouldDelete: (submission: QuizSubmission) => boolean): AppThunk {
  return async (dispatch, getState) => {
    if (!selectSubmissions(getState()).some(shouldDelete)) return;
    await dispatch(updateSubmissions((stored) => stored.filter((item) => !shouldDelete(item))));
  };
}
