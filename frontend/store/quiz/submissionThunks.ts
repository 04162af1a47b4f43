import { convertToApiError, type ApiError } from '@/api/apiError';
import { quizApi } from '@/api/quizApi';
import { enqueueAccountTask } from '@/store/account/accountQueue';
import { selectCustomerId } from '@/store/account/sessionSlice';
import { recordQuizResult } from '@/store/games/activityThunks';
import { UNTRACKED } from '@/store/requestOptions';
import type { AppThunk } from '@/store/types';
import type { QuizSubmission, SubmissionOutcome } from '@/types/quiz';
import { deleteSubmissions, updateSubmissions } from './storageThunks';
import { outcomeChanged, selectSubmission, selectSubmissions } from './submissionSlice';

/** The quiz is unknown or closed, or has no attempts left. */
const REJECTION_STATUSES: ApiError['status'][] = [404, 409];

function postAttempt({
  quizId,
  optionIndexes,
}: QuizSubmission): AppThunk<Promise<SubmissionOutcome>> {
  return async (dispatch) => {
    const request = { id: quizId, body: { optionIndexes } };
    const { data: result, error } = await dispatch(
      quizApi.endpoints.submitQuizAttempt.initiate(request, UNTRACKED),
    );
    if (result) return { status: 'scored', result };
    const { status, message } = convertToApiError(error);
    return { status: REJECTION_STATUSES.includes(status) ? 'rejected' : 'failed', message };
  };
}

function storeOutcome(submission: QuizSubmission, outcome: SubmissionOutcome): AppThunk {
  return async (dispatch) => {
    if (outcome.status === 'rejected') {
      await dispatch(
        updateSubmissions((stored) =>
          stored.map((item) => (item === submission ? { ...item, isRejected: true } : item)),
        ),
      );
    }
    if (outcome.status !== 'scored') return;
    await dispatch(deleteSubmissions((item) => item === submission));
    if (submission.kind !== 'prize') return;
    const { quizId, score, total } = outcome.result;
    await dispatch(recordQuizResult({ quizId, kind: 'prize', score, total }));
  };
}

/** Sends the signed-in customer's submissions. A repeated request uses up no further attempt. */
export function sendSubmissions(): AppThunk {
  return enqueueAccountTask((customerId) => async (dispatch, getState) => {
    const isStillSignedIn = (): boolean => selectCustomerId(getState()) === customerId;
    const submissions = selectSubmissions(getState()).filter(
      (submission) => submission.customerId === customerId && !submission.isRejected,
    );
    for (const submission of submissions) {
      if (!isStillSignedIn()) return;
      const { quizId } = submission;
      dispatch(outcomeChanged({ quizId, outcome: { status: 'sending' } }));
      const outcome = await dispatch(postAttempt(submission));
      if (isStillSignedIn()) dispatch(outcomeChanged({ quizId, outcome }));
      await dispatch(storeOutcome(submission, outcome));
    }
  });
}

/** Stores `answers` as the current user's only submission for their quiz. A customer's is sent. */
export function submitAnswers(
  answers: Omit<QuizSubmission, 'customerId' | 'isRejected'>,
): AppThunk {
  return async (dispatch, getState) => {
    const { quizId } = answers;
    const customerId = selectCustomerId(getState());
    const previousSubmission = selectSubmission(getState(), quizId);
    // Replaces the previous attempt's outcome at once, since the request may wait in a queue.
    if (customerId) dispatch(outcomeChanged({ quizId, outcome: { status: 'sending' } }));
    await dispatch(
      updateSubmissions((stored) => [
        ...stored.filter((item) => item !== previousSubmission),
        { ...answers, customerId, isRejected: false },
      ]),
    );
    await dispatch(sendSubmissions());
  };
}
