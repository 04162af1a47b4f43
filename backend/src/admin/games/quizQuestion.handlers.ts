import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { QuizQuestionRow } from '../../models/quizQuestion.model.ts';
import { requireQuizQuestion } from '../../services/games/questionStaff.service.ts';
import { listQuizQuestions, saveQuizQuestion } from '../../services/games/quizQuestion.service.ts';
import { idSchema } from '../../validators/common.validator.ts';
import {
  quizKindSchema,
  quizQuestionContentSchema,
} from '../../validators/quizQuestion.validator.ts';
import type { AdminRequest, AdminResponse } from '../adminTypes.ts';
import { listCrystalOptions } from '../crystals/crystalOptions.ts';
import { checkboxField } from '../forms/fields.ts';
import { createForm, type FormState } from '../forms/formState.ts';
import { parseFilter, parseListQuery } from '../forms/listQuery.ts';
import { createNestedFormSchema, flattenValue, selectFieldGroup } from '../forms/nestedFields.ts';
import { listLabelledOptions } from '../forms/selectOptions.ts';
import { submitForm } from '../forms/submitForm.ts';
import { buildGamesResult, GAMES_PATH } from './gamesResult.ts';
import { QUIZ_LABELS } from './quizLabels.ts';

const contentFieldsSchema: z.ZodType = z.object({
  ...quizQuestionContentSchema.shape,
  isActive: checkboxField,
});

const questionSchema = z
  .object({ kind: quizKindSchema })
  .and(contentFieldsSchema.pipe(quizQuestionContentSchema));

function renderQuestion(
  response: AdminResponse,
  form: FormState,
  question?: QuizQuestionRow,
): void {
  response.render('games/quizQuestion', {
    form,
    question,
    quizLabels: QUIZ_LABELS,
    quizOptions: listLabelledOptions(QUIZ_LABELS),
    crystalOptions: listCrystalOptions(response.locals.context),
  });
}

function submitQuestion(response: AdminResponse, stored?: QuizQuestionRow): Promise<void> {
  const id = stored?.id ?? randomUUID();
  return submitForm(response, {
    schema: createNestedFormSchema(
      (values) => ({
        id,
        // A question keeps its kind, because a practice quiz has already published its answers.
        kind: stored?.kind ?? values.kind,
        incorrectOptions: Object.values(selectFieldGroup(values, 'incorrectOptions')),
      }),
      questionSchema,
    ),
    save: ({ kind, ...question }) => {
      saveQuizQuestion(response.locals.context, kind, question);
      const description = `Saved the quiz question “${question.prompt}”`;
      return buildGamesResult(`${GAMES_PATH}/quiz-questions/${id}`, description);
    },
    fieldsByErrorCode: { CRYSTAL_NOT_FOUND: 'crystalId' },
    renderRefusal: (form) => renderQuestion(response, form, stored),
  });
}

export function handleListQuizQuestions(request: AdminRequest, response: AdminResponse): void {
  const page = listQuizQuestions(response.locals.context, {
    kind: parseFilter(request.query.quiz, QUIZ_LABELS),
    search: parseListQuery(request).search,
    // The cursor is in `?page=`, which the search box and the filters reset.
    cursor: idSchema.safeParse(request.query.page).data,
  });
  response.render('games/quizQuestions', { page, quizLabels: QUIZ_LABELS });
}

export function handleShowNewQuizQuestion(request: AdminRequest, response: AdminResponse): void {
  const kind = parseFilter(request.query.quiz, QUIZ_LABELS);
  renderQuestion(response, createForm({ kind, isActive: true }));
}

export function handleAddQuizQuestion(
  _request: AdminRequest,
  response: AdminResponse,
): Promise<void> {
  return submitQuestion(response);
}

export function handleShowQuizQuestion(request: AdminRequest<'id'>, response: AdminResponse): void {
  const question = requireQuizQuestion(response.locals.context, request.params.id);
  const values = { ...question, ...flattenValue('incorrectOptions', question.incorrectOptions) };
  renderQuestion(response, createForm(values), question);
}

export function handleEditQuizQuestion(
  request: AdminRequest<'id'>,
  response: AdminResponse,
): Promise<void> {
  return submitQuestion(response, requireQuizQuestion(response.locals.context, request.params.id));
}
