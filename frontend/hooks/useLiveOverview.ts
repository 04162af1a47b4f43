import { useIsFocused } from 'expo-router';
import type { LastLiveSession, LiveBasket, LiveSession } from '@/api/generated/endpoints';
import {
  useGetLastLiveSessionQuery,
  useGetNextLiveSessionQuery,
  useListUpcomingLiveSessionsQuery,
} from '@/api/liveApi';
import { useListLiveBasketsQuery } from '@/api/shopApi';
import { selectIsSignedIn } from '@/store/account/sessionSlice';
import { hasExceededMaxDuration } from '@/utils/liveSessions';
import { useAppSelector } from './useAppStore';
import { useServerClock } from './useServerClock';

const POLL_INTERVAL_MS = 20_000;

export interface LiveOverview {
  /** The session that is on or starts next, then the later ones. Undefined until loaded. */
  sessions: LiveSession[] | undefined;
  /** Why `sessions` did not load. */
  error: unknown;
  lastSession: LastLiveSession | null | undefined;
  lastSessionError: unknown;
  liveBaskets: LiveBasket[];
  refreshOverview: () => Promise<unknown>;
}

/** The two responses can differ in age, and `nextSession` decides what comes first. */
function mergeSessions(nextSession: LiveSession, upcomingSessions: LiveSession[]): LiveSession[] {
  const laterSessions = upcomingSessions.filter(
    ({ id, startsAt }) => id !== nextSession.id && startsAt >= nextSession.startsAt,
  );
  return [nextSession, ...laterSessions];
}

/** Polls while the screen is focused and the app is in the foreground. */
export function useLiveOverview(): LiveOverview {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const pollingInterval = useIsFocused() ? POLL_INTERVAL_MS : 0;
  const options = { pollingInterval, skipPollingIfUnfocused: true };
  const nextQuery = useGetNextLiveSessionQuery(undefined, options);
  const upcomingQuery = useListUpcomingLiveSessionsQuery(undefined, options);
  const lastQuery = useGetLastLiveSessionQuery(undefined, options);
  const basketsQuery = useListLiveBasketsQuery(undefined, { ...options, skip: !isSignedIn });

  const sessions = nextQuery.data
    ? mergeSessions(nextQuery.data, upcomingQuery.data?.items ?? [])
    : [];
  const endedCount = useServerClock(
    (nowMs) => sessions.filter((session) => hasExceededMaxDuration(session, nowMs)).length,
  );

  return {
    sessions: nextQuery.data === undefined ? undefined : sessions.slice(endedCount),
    error: nextQuery.error,
    lastSession: lastQuery.currentData,
    lastSessionError: lastQuery.error,
    liveBaskets: basketsQuery.currentData?.items ?? [],
    refreshOverview: () =>
      Promise.all(
        [nextQuery, upcomingQuery, lastQuery, basketsQuery]
          .filter((query) => !query.isUninitialized && !query.isFetching)
          .map((query) => query.refetch()),
      ),
  };
}
