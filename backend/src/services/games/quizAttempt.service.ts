import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../../config/database.ts';
import { quizEntries, type QuizEntryRow, type QuizRow } from '../../models/quiz.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import type { QuizAttempt, QuizAttemptResult, QuizEntry } from '../../validators/quiz.validator.ts';
import { ensureCurrentQuizzes, requireQuiz } from './quizRotation.service.ts';
import { getCurrentWeek } from './week.service.ts';

/** Each score reveals something about the answers, and unlimited attempts would reveal them all. */
export const MAX_PRIZE_ATTEMPT_COUNT = 3;

type QuizSubmission = Pick<QuizAttempt, 'quizId' | 'optionIndexes'>;

const getEntryQuery = memoizeByDatabase((database) => {
  const isCustomer = eq(quizEntries.customerId, sql.placeholder('customerId'));
  const isQuiz = eq(quizEntries.quizId, sql.placeholder('quizId'));
  return database.select().from(quizEntries).where(and(isCustomer, isQuiz)).prepare();
});

export function findQuizEntry(
  context: AppContext,
  customerId: string,
  quizId: string,
): QuizEntryRow | undefined {
  return getEntryQuery(context.database).get({ customerId, quizId });
}

function countRemainingAttempts(quiz: QuizRow, entry: QuizEntryRow | undefined): number | null {
  return quiz.kind === 'prize' ? MAX_PRIZE_ATTEMPT_COUNT - (entry?.attemptCount ?? 0) : null;
}

/** Returns an entry for each of the current week's quizzes, played or not. */
export function listQuizEntries(context: AppContext, customerId: string): QuizEntry[] {
  return ensureCurrentQuizzes(context).map((quiz) => {
    const entry = findQuizEntry(context, customerId, quiz.id);
    return {
      quizId: quiz.id,
      bestAttempt: entry?.bestAttempt ?? null,
      remainingAttemptCount: countRemainingAttempts(quiz, entry),
    };
  });
}

function assertAttemptAllowed(
  context: AppContext,
  quiz: QuizRow,
  entry: QuizEntryRow | undefined,
): void {
  if (quiz.weekKey !== getCurrentWeek(context).weekKey) {
    throw new ApiError(409, 'QUIZ_CLOSED', 'That quiz has closed. A new one is ready to play.');
  }
  if (countRemainingAttempts(quiz, entry) === 0) {
    const message = `You have had all ${MAX_PRIZE_ATTEMPT_COUNT} tries. A new quiz opens on Monday.`;
    throw new ApiError(409, 'ATTEMPT_LIMIT_REACHED', message);
  }
}

function scoreAttempt(context: AppContext, quiz: QuizRow, optionIndexes: number[]): QuizAttempt {
  const total = quiz.questions.length;
  if (optionIndexes.length !== total) {
    const message = `body.optionIndexes.length = ${optionIndexes.length}: expected ${total}`;
    throw new ApiError(400, 'INVALID_REQUEST', message);
  }
  const score = quiz.questions.filter(
    (question, index) => question.correctOptionIndex === optionIndexes[index],
  ).length;
  return {
    id: randomUUID(),
    quizId: quiz.id,
    weekKey: quiz.weekKey,
    optionIndexes,
    score,
    total,
    finishedAt: context.getNow().toISOString(),
  };
}

function recordAttempt(
  context: AppContext,
  customerId: string,
  attempt: QuizAttempt,
  previousEntry: QuizEntryRow | undefined,
): QuizEntryRow {
  const previousBest = previousEntry?.bestAttempt;
  const bestAttempt = previousBest && previousBest.score >= attempt.score ? previousBest : attempt;
  const changes = {
    attemptCount: (previousEntry?.attemptCount ?? 0) + 1,
    bestScore: bestAttempt.score,
    bestAttempt,
    latestAttempt: attempt,
  };
  return context.database
    .insert(quizEntries)
    .values({ customerId, quizId: attempt.quizId, ...changes })
    .onConflictDoUpdate({ target: [quizEntries.customerId, quizEntries.quizId], set: changes })
    .returning()
    .get();
}

function serializeResult(
  quiz: QuizRow,
  attempt: QuizAttempt,
  entry: QuizEntryRow,
): QuizAttemptResult {
  return {
    ...attempt,
    bestScore: entry.bestScore ?? attempt.score,
    remainingAttemptCount: countRemainingAttempts(quiz, entry),
  };
}

/** Repeating the previous answers returns the previous attempt, so a retried request is free. */
export function submitQuizAttempt(
  context: AppContext,
  customerId: string,
  { quizId, optionIndexes }: QuizSubmission,
): QuizAttemptResult {
  return runTransaction(context.database, () => {
    const quiz = requireQuiz(context, quizId);
    const entry = findQuizEntry(context, customerId, quizId);
    if (
      entry?.latestAttempt &&
      isDeepStrictEqual(entry.latestAttempt.optionIndexes, optionIndexes)
    ) {
      return serializeResult(quiz, entry.latestAttempt, entry);
    }
    assertAttemptAllowed(context, quiz, entry);
    const attempt = scoreAttempt(context, quiz, optionIndexes);
    return serializeResult(quiz, attempt, recordAttempt(context, customerId, attempt, entry));
  });
}
