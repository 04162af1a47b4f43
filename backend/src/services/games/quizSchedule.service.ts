import { gte } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { scheduledQuizzes, type ScheduledQuiz } from '../../models/quizSchedule.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { findQuizQuestion } from './quizQuestion.service.ts';
import { assertWeekNotStarted, getCurrentWeek } from './week.service.ts';

/** Lists the choices of staff for the current and later weeks. */
export function listScheduledQuizzes(context: AppContext): ScheduledQuiz[] {
  return context.database
    .select()
    .from(scheduledQuizzes)
    .where(gte(scheduledQuizzes.weekKey, getCurrentWeek(context).weekKey))
    .orderBy(scheduledQuizzes.weekKey)
    .all();
}

/** Sets the first questions of a future quiz. Rotation supplies the rest, or all if there are none. */
export function scheduleQuiz(context: AppContext, quiz: ScheduledQuiz): void {
  assertWeekNotStarted(context, quiz.weekKey);
  const questions = quiz.questionIds.map((questionId) => findQuizQuestion(context, questionId));
  if (!questions.every((question) => question?.isActive && question.kind === quiz.kind)) {
    const message = 'Choose only active questions that belong to this quiz.';
    throw new ApiError(409, 'QUESTION_UNAVAILABLE', message);
  }
  context.database
    .insert(scheduledQuizzes)
    .values(quiz)
    .onConflictDoUpdate({ target: [scheduledQuizzes.weekKey, scheduledQuizzes.kind], set: quiz })
    .run();
}
