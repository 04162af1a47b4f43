import { handleRecordUsageEvent } from '../controllers/usageEvent.controller.ts';
import { usageEventSchema } from '../validators/usageEvent.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const usageEventRoutes = [
  defineRoute({
    method: 'post',
    path: '/events',
    operationId: 'recordUsageEvent',
    summary: 'Increments the daily count of one anonymous usage event.',
    access: 'public',
    body: usageEventSchema,
    controller: handleRecordUsageEvent,
  }),
];
