import type { AppContext } from '../../config/context.ts';
import type { QuizQuestionRow } from '../../models/quizQuestion.model.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { findShopWeek, getShopWeek, type ShopWeek } from '../../utils/shopTime.ts';
import type { ChallengeContent } from '../../validators/challenge.validator.ts';
import { QUIZ_QUESTION_COUNT } from '../../validators/quizQuestion.validator.ts';
import { ensureCurrentChallenge, listScheduledChallenges } from './challenge.service.ts';
import { getStaffProduct, type StaffProduct } from '../products/productStaffList.service.ts';
import { requireQuizQuestion } from './questionStaff.service.ts';
import { listScheduledQuizzes, scheduleQuiz } from './quizSchedule.service.ts';
import { assertWeekNotClosed, getCurrentWeek } from './week.service.ts';
import { listWeeklyPrizes } from './weeklyPrize.service.ts';

const LISTED_WEEK_COUNT = 8;

/** What staff have set for a week that has not closed. */
export interface WeekPlan extends ShopWeek {
  isCurrent: boolean;
  prizeProduct: StaffProduct | null;
  /** Null for a future week that will take a launch challenge. */
  challenge: ChallengeContent | null;
  scheduledQuestions: QuizQuestionRow[];
}

/** Omits a question that was withdrawn after it was scheduled. */
function listScheduledQuestions(context: AppContext, weekKey: string): QuizQuestionRow[] {
  return listScheduledQuizzes(context)
    .filter((quiz) => quiz.weekKey === weekKey)
    .flatMap((quiz) => quiz.questionIds.map((id) => requireQuizQuestion(context, id)))
    .filter((question) => question.isActive);
}

function buildWeekPlan(context: AppContext, week: ShopWeek): WeekPlan {
  const isForWeek = ({ weekKey }: { weekKey: string }): boolean => weekKey === week.weekKey;
  const isCurrent = isForWeek(getCurrentWeek(context));
  const productId = listWeeklyPrizes(context).find(isForWeek)?.productId;
  const challenge = isCurrent
    ? ensureCurrentChallenge(context)
    : listScheduledChallenges(context).find(isForWeek);
  return {
    ...week,
    isCurrent,
    prizeProduct: productId ? getStaffProduct(context, productId) : null,
    challenge: challenge ?? null,
    scheduledQuestions: listScheduledQuestions(context, week.weekKey),
  };
}

export function getWeekPlan(context: AppContext, weekKey: string): WeekPlan {
  const week = findShopWeek(weekKey);
  if (!week) throw new ApiError(404, 'WEEK_NOT_FOUND', 'We could not find that week.');
  assertWeekNotClosed(context, weekKey);
  return buildWeekPlan(context, week);
}

/** Lists the current week first. */
export function listWeekPlans(context: AppContext): WeekPlan[] {
  const plans: WeekPlan[] = [];
  let week = getCurrentWeek(context);
  while (plans.length < LISTED_WEEK_COUNT) {
    plans.push(buildWeekPlan(context, week));
    week = getShopWeek(new Date(week.closesAt));
  }
  return plans;
}

/** Adds a question to its quiz in a future week, or removes it. */
export function setQuestionScheduled(
  context: AppContext,
  weekKey: string,
  questionId: string,
  isScheduled: boolean,
): void {
  const { kind } = requireQuizQuestion(context, questionId);
  const questionIds = listScheduledQuestions(context, weekKey)
    .filter((question) => question.kind === kind && question.id !== questionId)
    .map((question) => question.id);
  if (isScheduled) questionIds.push(questionId);
  if (questionIds.length > QUIZ_QUESTION_COUNT) {
    const message = `That quiz already has ${QUIZ_QUESTION_COUNT} questions. Remove one first.`;
    throw new ApiError(409, 'QUIZ_FULL', message);
  }
  scheduleQuiz(context, { weekKey, kind, questionIds });
}
