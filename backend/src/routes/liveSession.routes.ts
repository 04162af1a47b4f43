import {
  handleGetLastLiveSession,
  handleGetNextLiveSession,
  handleListReplays,
  handleListUpcomingLiveSessions,
} from '../controllers/liveSession.controller.ts';
import { createListSchema, createPageSchema } from '../validators/common.validator.ts';
import { pageQuerySchema } from '../validators/cursor.validator.ts';
import {
  lastLiveSessionSchema,
  liveSessionSchema,
  nextLiveSessionSchema,
  replaySchema,
} from '../validators/liveSession.validator.ts';
import { defineRoute } from './defineRoute.ts';

export const liveSessionRoutes = [
  defineRoute({
    method: 'get',
    path: '/live/next',
    operationId: 'getNextLiveSession',
    summary: 'Returns the session that is on now or starts next, or null.',
    access: 'public',
    response: nextLiveSessionSchema.nullable(),
    controller: handleGetNextLiveSession,
  }),
  defineRoute({
    method: 'get',
    path: '/live/upcoming',
    operationId: 'listUpcomingLiveSessions',
    summary: 'Lists every session that is on now or scheduled, starting with the next.',
    access: 'public',
    response: createListSchema(liveSessionSchema),
    controller: handleListUpcomingLiveSessions,
  }),
  defineRoute({
    method: 'get',
    path: '/live/last',
    operationId: 'getLastLiveSession',
    summary: 'Returns the latest ended session with its visible featured products, or null.',
    access: 'optional',
    response: lastLiveSessionSchema.nullable(),
    controller: handleGetLastLiveSession,
  }),
  defineRoute({
    method: 'get',
    path: '/live/replays',
    operationId: 'listReplays',
    summary: 'Lists the ended sessions that have a replay, newest first.',
    access: 'optional',
    query: pageQuerySchema,
    response: createPageSchema(replaySchema),
    controller: handleListReplays,
  }),
];
