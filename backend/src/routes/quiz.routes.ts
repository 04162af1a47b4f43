import {
  handleGetLatestPrizeDraw,
  handleListQuizEntries,
  handleListQuizzes,
  handleSubmitQuizAttempt,
} from '../controllers/quiz.controller.ts';
import { idParamsSchema } from '../validators/common.validator.ts';
import {
  latestPrizeDrawSchema,
  quizAttemptBodySchema,
  quizAttemptResultSchema,
  quizEntryListSchema,
  quizListSchema,
} from '../validators/quiz.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const quizRoutes = [
  defineRoute({
    method: 'get',
    path: '/quizzes',
    operationId: 'listQuizzes',
    summary: 'Lists the quizzes of the current week. Only practice quizzes include their answers.',
    access: 'public',
    response: quizListSchema,
    controller: handleListQuizzes,
  }),
  defineRoute({
    method: 'post',
    path: '/quizzes/:id/attempts',
    operationId: 'submitQuizAttempt',
    summary: 'Scores an attempt. Repeating the previous answers uses no further attempt.',
    access: 'customer',
    params: idParamsSchema,
    body: quizAttemptBodySchema,
    response: quizAttemptResultSchema,
    controller: handleSubmitQuizAttempt,
  }),
  defineRoute({
    method: 'get',
    path: '/quiz-entries',
    operationId: 'listQuizEntries',
    summary: 'Lists the best attempt and the remaining attempts for each current quiz.',
    access: 'customer',
    response: quizEntryListSchema,
    controller: handleListQuizEntries,
  }),
  defineRoute({
    method: 'get',
    path: '/prize-draws/latest',
    operationId: 'getLatestPrizeDraw',
    summary: 'Returns the outcome and the answers of the last prize quiz to be drawn.',
    access: 'optional',
    response: latestPrizeDrawSchema,
    controller: handleGetLatestPrizeDraw,
  }),
];
