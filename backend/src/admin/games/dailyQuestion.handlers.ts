import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { saveDailyQuestion } from '../../services/games/dailyQuestion.service.ts';
import {
  requireDailyQuestion,
  searchDailyQuestions,
} from '../../services/games/questionStaff.service.ts';
import { dailyQuestionContentSchema } from '../../validators/dailyQuestion.validator.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { checkboxField } from '../forms/fields.ts';
import { createForm, type FormState } from '../forms/formState.ts';
import { parseListQuery } from '../forms/listQuery.ts';
import { submitForm } from '../forms/submitForm.ts';
import { buildGamesResult, GAMES_PATH } from './gamesResult.ts';

const questionFormSchema = z.object({
  text: dailyQuestionContentSchema.shape.text,
  isActive: checkboxField,
});

function renderQuestion(response: AdminResponse, form: FormState, questionId?: string): void {
  response.render('games/dailyQuestion', { form, questionId });
}

function submitQuestion(response: AdminResponse, questionId?: string): Promise<void> {
  return submitForm(response, {
    schema: questionFormSchema,
    save: (question) => {
      saveDailyQuestion(response.locals.context, { ...question, id: questionId ?? randomUUID() });
      const description = `Saved the daily question “${question.text}”`;
      return buildGamesResult(`${GAMES_PATH}/daily-questions`, description);
    },
    renderRefusal: (form) => renderQuestion(response, form, questionId),
  });
}

export function handleListDailyQuestions(request: AdminRequest, response: AdminResponse): void {
  const page = searchDailyQuestions(response.locals.context, parseListQuery(request));
  response.render('games/dailyQuestions', { page });
}

export function handleShowNewDailyQuestion(_request: AdminRequest, response: AdminResponse): void {
  renderQuestion(response, createForm({ isActive: true }));
}

export function handleAddDailyQuestion(
  _request: AdminRequest,
  response: AdminResponse,
): Promise<void> {
  return submitQuestion(response);
}

export function handleShowDailyQuestion(
  request: AdminRequest<'id'>,
  response: AdminResponse,
): void {
  const question = requireDailyQuestion(response.locals.context, request.params.id);
  renderQuestion(response, createForm(question), question.id);
}

export function handleEditDailyQuestion(
  request: AdminRequest<'id'>,
  response: AdminResponse,
): Promise<void> {
  const { id } = requireDailyQuestion(response.locals.context, request.params.id);
  return submitQuestion(response, id);
}
