import { and, eq, inArray, sql } from 'drizzle-orm';
import type { AppContext } from '../../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../../config/database.ts';
import { quizzes, type QuizRow } from '../../models/quiz.model.ts';
import { quizQuestions, type QuizQuestionRow } from '../../models/quizQuestion.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { shuffleItems } from '../../utils/shuffleItems.ts';
import type { SolvedQuizQuestion } from '../../validators/quiz.validator.ts';
import {
  QUIZ_QUESTION_COUNT,
  quizKindSchema,
  type QuizKind,
} from '../../validators/quizQuestion.validator.ts';
import { listScheduledQuizzes } from './quizSchedule.service.ts';
import { getCurrentWeek } from './week.service.ts';

const getQuizQuery = memoizeByDatabase((database) =>
  database
    .select()
    .from(quizzes)
    .where(eq(quizzes.id, sql.placeholder('quizId')))
    .prepare(),
);

export function formatQuizId(weekKey: string, kind: QuizKind): string {
  return `${weekKey}-${kind}`;
}

function findQuiz(context: AppContext, quizId: string): QuizRow | undefined {
  return getQuizQuery(context.database).get({ quizId });
}

export function requireQuiz(context: AppContext, quizId: string): QuizRow {
  const quiz = findQuiz(context, quizId);
  if (!quiz) throw new ApiError(404, 'QUIZ_NOT_FOUND', 'We could not find that quiz.');
  return quiz;
}

/** Lists unused questions first, then the least recently used. Ties are in random order. */
function listActiveQuestions(context: AppContext, kind: QuizKind): QuizQuestionRow[] {
  return context.database
    .select()
    .from(quizQuestions)
    .where(and(eq(quizQuestions.kind, kind), eq(quizQuestions.isActive, true)))
    .orderBy(quizQuestions.lastUsedWeekKey, sql`random()`)
    .all();
}

/** Takes the questions scheduled for `weekKey` first, and those scheduled for later weeks last. */
function selectQuestions(context: AppContext, weekKey: string, kind: QuizKind): QuizQuestionRow[] {
  const questions = listActiveQuestions(context, kind);
  const schedule = listScheduledQuizzes(context).filter((quiz) => quiz.kind === kind);
  const scheduledIds = new Set(schedule.flatMap((quiz) => quiz.questionIds));
  const chosenIds = schedule.find((quiz) => quiz.weekKey === weekKey)?.questionIds ?? [];
  const candidates = new Set([
    ...chosenIds.flatMap((chosenId) => questions.filter(({ id }) => id === chosenId)),
    ...questions.filter(({ id }) => !scheduledIds.has(id)),
    ...questions,
  ]);
  return [...candidates].slice(0, QUIZ_QUESTION_COUNT);
}

function copyWithShuffledOptions(question: QuizQuestionRow): SolvedQuizQuestion {
  const { id, crystalId, prompt, explanation, correctOption, incorrectOptions } = question;
  const options = shuffleItems([correctOption, ...incorrectOptions]);
  const correctOptionIndex = options.indexOf(correctOption);
  return { id, crystalId, prompt, options, correctOptionIndex, explanation };
}

function createQuiz(context: AppContext, weekKey: string, kind: QuizKind): void {
  const questions = selectQuestions(context, weekKey, kind).map(copyWithShuffledOptions);
  if (questions.length === 0) return;
  const questionIds = questions.map(({ id }) => id);
  context.database
    .insert(quizzes)
    .values({ id: formatQuizId(weekKey, kind), weekKey, kind, questions })
    .run();
  context.database
    .update(quizQuestions)
    .set({ lastUsedWeekKey: weekKey })
    .where(inArray(quizQuestions.id, questionIds))
    .run();
}

function listStoredQuizzes(context: AppContext, weekKey: string): QuizRow[] {
  return quizKindSchema.options.flatMap(
    (kind) => findQuiz(context, formatQuizId(weekKey, kind)) ?? [],
  );
}

/**
 * Returns the current week's quizzes. The first call of a week copies them from the bank, omitting
 * a kind that has no active question.
 */
export function ensureCurrentQuizzes(context: AppContext): QuizRow[] {
  const { weekKey } = getCurrentWeek(context);
  const storedQuizzes = listStoredQuizzes(context, weekKey);
  if (storedQuizzes.length > 0) return storedQuizzes;
  return runTransaction(context.database, () => {
    for (const kind of quizKindSchema.options) createQuiz(context, weekKey, kind);
    return listStoredQuizzes(context, weekKey);
  });
}
