import {
  getLastLiveSession,
  getNextLiveSession,
  listReplays,
  listUpcomingLiveSessions,
} from '../services/live/liveSessionList.service.ts';
import type { List, Page } from '../validators/common.validator.ts';
import type { PageQuery } from '../validators/cursor.validator.ts';
import type {
  LastLiveSession,
  LiveSession,
  NextLiveSession,
  Replay,
} from '../validators/liveSession.validator.ts';
import type { ApiRequest } from './request.ts';

export function handleGetNextLiveSession({ context }: ApiRequest): NextLiveSession | null {
  return getNextLiveSession(context);
}

export function handleListUpcomingLiveSessions({ context }: ApiRequest): List<LiveSession> {
  return { items: listUpcomingLiveSessions(context) };
}

export function handleGetLastLiveSession({
  context,
  customerId,
}: ApiRequest): LastLiveSession | null {
  return getLastLiveSession(context, customerId);
}

export function handleListReplays({
  context,
  customerId,
  query,
}: ApiRequest<{ query: PageQuery }>): Page<Replay> {
  return listReplays(context, customerId, query.cursor);
}
