import {
  handleListDailyDraws,
  handleListDailyQuestions,
  handleSyncDailyDraws,
} from '../controllers/dailyDraw.controller.ts';
import {
  dailyDrawPageSchema,
  dailyDrawQuerySchema,
  dailyDrawSyncBodySchema,
  dailyDrawSyncResultSchema,
} from '../validators/dailyDraw.validator.ts';
import { dailyQuestionListSchema } from '../validators/dailyQuestion.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const dailyDrawRoutes = [
  defineRoute({
    method: 'get',
    path: '/daily-questions',
    operationId: 'listDailyQuestions',
    summary: 'Lists every daily question, ordered by id.',
    access: 'public',
    response: dailyQuestionListSchema,
    controller: handleListDailyQuestions,
  }),
  defineRoute({
    method: 'get',
    path: '/daily-draws',
    operationId: 'listDailyDraws',
    summary: 'Lists stored draws, newest first.',
    access: 'customer',
    query: dailyDrawQuerySchema,
    response: dailyDrawPageSchema,
    controller: handleListDailyDraws,
  }),
  defineRoute({
    method: 'post',
    path: '/daily-draws',
    operationId: 'syncDailyDraws',
    summary: 'Merges draws by date, derives the streak and awards a streak prize that is due.',
    access: 'customer',
    body: dailyDrawSyncBodySchema,
    bodyLimit: '2mb',
    response: dailyDrawSyncResultSchema,
    controller: handleSyncDailyDraws,
  }),
];
