import { isNull, ne } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { countRows, memoizeByDatabase } from '../../config/database.ts';
import { dailyQuestions } from '../../models/dailyQuestion.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { readContentFile } from '../../utils/contentFiles.ts';
import {
  dailyQuestionContentSchema,
  type DailyQuestion,
} from '../../validators/dailyQuestion.validator.ts';

/** Bounds GET /daily-questions, which returns every question for use offline. */
export const MAX_DAILY_QUESTION_COUNT = 1000;

const getQuestionsQuery = memoizeByDatabase((database) => {
  const { id, text, isActive } = dailyQuestions;
  return database.select({ id, text, isActive }).from(dailyQuestions).orderBy(id).prepare();
});

export function listDailyQuestions(context: AppContext): DailyQuestion[] {
  return getQuestionsQuery(context.database).all();
}

export function readDailyQuestionFile(): DailyQuestion[] {
  return readContentFile('games/dailyQuestions.json', dailyQuestionContentSchema.array());
}

/** Inserts or updates each of `questions`, except those that staff have edited. */
export function loadDailyQuestions(context: AppContext, questions: DailyQuestion[]): void {
  for (const question of questions) {
    context.database
      .insert(dailyQuestions)
      .values(question)
      .onConflictDoUpdate({
        target: dailyQuestions.id,
        set: question,
        setWhere: isNull(dailyQuestions.staffEditedAt),
      })
      .run();
  }
}

function assertQuestionCapacity(context: AppContext, questionId: string): void {
  const isOtherQuestion = ne(dailyQuestions.id, questionId);
  if (countRows(context.database, dailyQuestions, isOtherQuestion) >= MAX_DAILY_QUESTION_COUNT) {
    const message = `There are already ${MAX_DAILY_QUESTION_COUNT} daily questions. Edit one instead.`;
    throw new ApiError(409, 'TOO_MANY_QUESTIONS', message);
  }
}

/** Stores a staff edit, or adds `question` if its id is new. */
export function saveDailyQuestion(context: AppContext, question: DailyQuestion): void {
  assertQuestionCapacity(context, question.id);
  const row = { ...question, staffEditedAt: context.getNow().toISOString() };
  context.database
    .insert(dailyQuestions)
    .values(row)
    .onConflictDoUpdate({ target: dailyQuestions.id, set: row })
    .run();
}
