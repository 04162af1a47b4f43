import { findLatestPrizeDraw } from '../services/games/prizeDraw.service.ts';
import { listQuizzes } from '../services/games/quiz.service.ts';
import { listQuizEntries, submitQuizAttempt } from '../services/games/quizAttempt.service.ts';
import type { IdParams, List } from '../validators/common.validator.ts';
import type {
  LatestPrizeDraw,
  QuizAttemptBody,
  QuizAttemptResult,
  QuizEntry,
  QuizList,
} from '../validators/quiz.validator.ts';
import type { ApiRequest, CustomerRequest } from './request.ts';

export function handleListQuizzes({ context }: ApiRequest): QuizList {
  return listQuizzes(context);
}

export function handleSubmitQuizAttempt({
  context,
  customerId,
  params,
  body,
}: CustomerRequest<{ params: IdParams; body: QuizAttemptBody }>): QuizAttemptResult {
  return submitQuizAttempt(context, customerId, { quizId: params.id, ...body });
}

export function handleListQuizEntries({ context, customerId }: CustomerRequest): List<QuizEntry> {
  return { items: listQuizEntries(context, customerId) };
}

export function handleGetLatestPrizeDraw({ context, customerId }: ApiRequest): LatestPrizeDraw {
  return { prizeDraw: findLatestPrizeDraw(context, customerId) };
}
