import type { Quiz, ShopWeek } from '@/api/generated/endpoints';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { recordQuizResult } from '@/store/games/activityThunks';
import type { AppThunk } from '@/store/types';
import { trackUsageEvent } from '@/store/usageEvents';
import { scoreAnswers } from '@/utils/quiz';
import { deleteSubmissions } from './storageThunks';
import { submitAnswers } from './submissionThunks';

export function finishQuiz(quiz: Quiz, week: ShopWeek, optionIndexes: number[]): AppThunk {
  return async (dispatch, getState) => {
    const { id: quizId, kind } = quiz;
    const score = kind === 'prize' ? null : scoreAnswers(quiz.questions, optionIndexes).score;
    const shouldSubmit = kind === 'prize' || selectIsSignedIn(getState());

    dispatch(trackUsageEvent('quiz_finished'));
    await Promise.all([
      dispatch(recordQuizResult({ quizId, kind, score, total: quiz.questions.length })),
      // The previous week closes at `week.startsAt`, and its answers can still be marked.
      dispatch(deleteSubmissions(({ closesAt }) => closesAt < week.startsAt)),
      shouldSubmit &&
        dispatch(submitAnswers({ quizId, kind, closesAt: week.closesAt, optionIndexes })),
    ]);
  };
}
