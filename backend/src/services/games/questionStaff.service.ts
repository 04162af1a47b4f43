import { desc } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { dailyQuestions } from '../../models/dailyQuestion.model.ts';
import type { QuizQuestionRow } from '../../models/quizQuestion.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { sliceNumberedPage, type ListQuery, type NumberedPage } from '../../utils/numberedPage.ts';
import type { DailyQuestion } from '../../validators/dailyQuestion.validator.ts';
import { listDailyQuestions } from './dailyQuestion.service.ts';
import { findQuizQuestion } from './quizQuestion.service.ts';
import { createSearchCondition } from '../staff/staffSearch.service.ts';

function rejectUnknownQuestion(): never {
  throw new ApiError(404, 'QUESTION_NOT_FOUND', 'We could not find that question.');
}

export function requireQuizQuestion(context: AppContext, questionId: string): QuizQuestionRow {
  return findQuizQuestion(context, questionId) ?? rejectUnknownQuestion();
}

export function requireDailyQuestion(context: AppContext, questionId: string): DailyQuestion {
  return listDailyQuestions(context).find(({ id }) => id === questionId) ?? rejectUnknownQuestion();
}

/** Lists the most recently edited first. */
export function searchDailyQuestions(
  { database }: AppContext,
  { search, pageNumber }: ListQuery,
): NumberedPage<DailyQuestion> {
  const rows = database
    .select()
    .from(dailyQuestions)
    .where(createSearchCondition(database, [dailyQuestions.text], search))
    .orderBy(desc(dailyQuestions.staffEditedAt), dailyQuestions.id)
    .all();
  return sliceNumberedPage(pageNumber, rows);
}
