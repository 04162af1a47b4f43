import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isAccountChange, selectCustomerId } from '@/store/account/sessionSlice';
import type { RootState } from '@/store/types';
import type { QuizSubmission, SubmissionOutcome } from '@/types/quiz';

interface SubmissionState {
  /** At most one for each quiz and customer. */
  submissions: QuizSubmission[];
  outcomesByQuizId: Partial<Record<string, SubmissionOutcome>>;
}

const initialState: SubmissionState = { submissions: [], outcomesByQuizId: {} };

export const submissionSlice = createSlice({
  name: 'quizSubmissions',
  initialState,
  reducers: {
    submissionsChanged(state, action: PayloadAction<QuizSubmission[]>) {
      state.submissions = action.payload;
    },
    outcomeChanged(state, action: PayloadAction<{ quizId: string; outcome: SubmissionOutcome }>) {
      state.outcomesByQuizId[action.payload.quizId] = action.payload.outcome;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAccountChange, (state) => {
      state.outcomesByQuizId = {};
    });
  },
  selectors: {
    selectSubmissions: (state) => state.submissions,
    selectSubmissionOutcome: (state, quizId: string) => state.outcomesByQuizId[quizId],
  },
});

export const { submissionsChanged, outcomeChanged } = submissionSlice.actions;
export const { selectSubmissions, selectSubmissionOutcome } = submissionSlice.selectors;

/** Returns the current customer's submission for `quizId`, or else a guest's. */
export function selectSubmission(state: RootState, quizId: string): QuizSubmission | undefined {
  const submissions = selectSubmissions(state).filter((submission) => submission.quizId === quizId);
  return (
    submissions.find(({ customerId }) => customerId === selectCustomerId(state)) ??
    submissions.find(({ customerId }) => customerId === null)
  );
}
