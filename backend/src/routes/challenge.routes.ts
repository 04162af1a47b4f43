import { handleGetCurrentChallenge } from '../controllers/challenge.controller.ts';
import { challengeSchema } from '../validators/challenge.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const challengeRoutes = [
  defineRoute({
    method: 'get',
    path: '/challenges/current',
    operationId: 'getCurrentChallenge',
    summary: 'Returns the challenge of the current week. The device measures progress.',
    access: 'public',
    response: challengeSchema,
    controller: handleGetCurrentChallenge,
  }),
];
