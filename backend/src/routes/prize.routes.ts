import { handleListPrizes } from '../controllers/prize.controller.ts';
import { createPageSchema } from '../validators/common.validator.ts';
import { pageQuerySchema } from '../validators/cursor.validator.ts';
import { prizeSchema } from '../validators/prize.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const prizeRoutes = [
  defineRoute({
    method: 'get',
    path: '/prizes',
    operationId: 'listPrizes',
    summary: 'Lists prizes, newest first.',
    access: 'customer',
    query: pageQuerySchema,
    response: createPageSchema(prizeSchema),
    controller: handleListPrizes,
  }),
];
