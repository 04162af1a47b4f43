import { handleGetHealth } from '../controllers/health.controller.ts';
import { healthSchema } from '../validators/health.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Confirms that the server accepts requests.',
    access: 'public',
    response: healthSchema,
    controller: handleGetHealth,
  }),
];
