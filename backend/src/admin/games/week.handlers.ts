import { scheduleChallenge, unscheduleChallenge } from '../../services/games/challenge.service.ts';
import { listQuizQuestions } from '../../services/games/quizQuestion.service.ts';
import { setWeeklyPrize } from '../../services/games/weeklyPrize.service.ts';
import {
  getWeekPlan,
  setQuestionScheduled,
  type WeekPlan,
} from '../../services/games/weekPlan.service.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { createForm, type FormState } from '../forms/formState.ts';
import { parseFilter, parseListQuery } from '../forms/listQuery.ts';
import { submitAction, submitForm, type SubmissionResult } from '../forms/submitForm.ts';
import { formatDate } from '../rendering/filters.ts';
import { challengeFormSchema, formatChallengeValues, GOAL_FIELD_OPTIONS } from './challengeForm.ts';
import { buildGamesResult, GAMES_PATH } from './gamesResult.ts';
import { renderPickerPage, submitProductChoice, type PickerPage } from './productPicker.ts';
import { PRACTICE_QUIZ_LABELS, QUIZ_LABELS } from './quizLabels.ts';

const MAX_CANDIDATE_QUESTION_COUNT = 10;

type WeekRequest = AdminRequest<'weekKey'>;
type WeekTab = 'prize' | 'challenge' | 'questions';

function getTabPath({ weekKey }: WeekPlan, tab: WeekTab): string {
  return `${GAMES_PATH}/weeks/${weekKey}/${tab}`;
}

function buildWeekResult(week: WeekPlan, tab: WeekTab, summary: string): SubmissionResult {
  const description = `${summary} for the week of ${formatDate(week.startsAt, 'd MMMM')}`;
  return buildGamesResult(getTabPath(week, tab), description);
}

function getPrizePage(week: WeekPlan): PickerPage {
  return { template: 'games/week/prize', chosenProductId: week.prizeProduct?.id, locals: { week } };
}

function renderChallenge(response: AdminResponse, week: WeekPlan, form: FormState): void {
  response.render('games/week/challenge', { week, form, options: GOAL_FIELD_OPTIONS });
}

export function handleShowWeeklyPrize({ params }: WeekRequest, response: AdminResponse): void {
  renderPickerPage(response, getPrizePage(getWeekPlan(response.locals.context, params.weekKey)));
}

export function handleSetWeeklyPrize(
  { params }: WeekRequest,
  response: AdminResponse,
): Promise<void> {
  const { context } = response.locals;
  const week = getWeekPlan(context, params.weekKey);
  return submitProductChoice(response, getPrizePage(week), ({ id, title }) => {
    setWeeklyPrize(context, { weekKey: week.weekKey, productId: id });
    return buildWeekResult(week, 'prize', `Made ${title} the prize`);
  });
}

export function handleClearWeeklyPrize({ params }: WeekRequest, response: AdminResponse): void {
  const { context } = response.locals;
  const week = getWeekPlan(context, params.weekKey);
  submitAction(response, {
    redirectPath: getTabPath(week, 'prize'),
    save: () => {
      setWeeklyPrize(context, { weekKey: week.weekKey, productId: null });
      return buildWeekResult(week, 'prize', 'Cleared the prize');
    },
  });
}

export function handleShowChallenge({ params }: WeekRequest, response: AdminResponse): void {
  const week = getWeekPlan(response.locals.context, params.weekKey);
  const values = week.challenge ? formatChallengeValues(week.challenge) : {};
  renderChallenge(response, week, createForm(values));
}

export function handleSetChallenge(request: WeekRequest, response: AdminResponse): Promise<void> {
  const { context } = response.locals;
  const week = getWeekPlan(context, request.params.weekKey);
  return submitForm(response, {
    schema: challengeFormSchema,
    save: (challenge) => {
      scheduleChallenge(context, { ...challenge, weekKey: week.weekKey });
      return buildWeekResult(week, 'challenge', `Made “${challenge.title}” the challenge`);
    },
    renderRefusal: (form) => renderChallenge(response, week, form),
  });
}

export function handleClearChallenge({ params }: WeekRequest, response: AdminResponse): void {
  const { context } = response.locals;
  const week = getWeekPlan(context, params.weekKey);
  submitAction(response, {
    redirectPath: getTabPath(week, 'challenge'),
    save: () => {
      unscheduleChallenge(context, week.weekKey);
      return buildWeekResult(week, 'challenge', 'Went back to a ready-made challenge');
    },
  });
}

export function handleShowWeekQuestions(request: WeekRequest, response: AdminResponse): void {
  const { context } = response.locals;
  const week = getWeekPlan(context, request.params.weekKey);
  const kind = parseFilter(request.query.quiz, QUIZ_LABELS) ?? 'prize';
  const scheduledIds = week.scheduledQuestions.map(({ id }) => id);
  const { items } = listQuizQuestions(context, { kind, search: parseListQuery(request).search });
  response.render('games/week/questions', {
    week,
    quizLabels: QUIZ_LABELS,
    practiceQuizLabels: PRACTICE_QUIZ_LABELS,
    candidates: items
      .filter(({ id, isActive }) => isActive && !scheduledIds.includes(id))
      .slice(0, MAX_CANDIDATE_QUESTION_COUNT),
  });
}

export function handleScheduleQuestion(request: WeekRequest, response: AdminResponse): void {
  const { context } = response.locals;
  const week = getWeekPlan(context, request.params.weekKey);
  const isScheduled = request.body.change === 'add';
  submitAction(response, {
    // The form posts to the page's own URL, so the search and filter survive the redirect.
    redirectPath: request.originalUrl,
    save: () => {
      setQuestionScheduled(context, week.weekKey, String(request.body.questionId), isScheduled);
      return buildWeekResult(week, 'questions', `${isScheduled ? 'Added' : 'Removed'} a question`);
    },
  });
}
