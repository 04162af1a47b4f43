import type { Quiz, QuizAttemptResult } from '@/api/generated/endpoints';

/** A finished quiz that the server has not accepted. */
export interface QuizSubmission {
  quizId: string;
  kind: Quiz['kind'];
  closesAt: string;
  optionIndexes: number[];
  /** Null for a guest's answers, which are sent only on request because they use up an attempt. */
  customerId: string | null;
  /** A rejected submission is never sent again. It is kept to be marked after the draw. */
  isRejected: boolean;
}

/** The state of a quiz's latest request. A `failed` one is retried; a `rejected` one is not. */
export type SubmissionOutcome =
  | { status: 'sending' }
  | { status: 'scored'; result: QuizAttemptResult }
  | { status: 'failed' | 'rejected'; message: string };

export interface QuizScore {
  score: number;
  total: number;
}
