import { estimateClockOffsetMs } from '@/utils/serverClock';
import { baseApi } from './baseApi';
import { CURSOR_PAGING, type Cursor } from './cursorPaging';
import {
  generatedApi,
  type ListReplaysApiResponse,
  type NextLiveSession,
} from './generated/endpoints';

interface TimedLiveSession extends NextLiveSession {
  /** How far the server's clock was ahead of the device's. It is cached with the session. */
  clockOffsetMs: number;
}

export const liveApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Product'],
  endpoints: { getLastLiveSession: { providesTags: ['Product'] } },
});

// Injected into baseApi, because generatedApi's type has these names with other result types.
export const extendedLiveApi = baseApi.injectEndpoints({
  overrideExisting: true,
  endpoints: (build) => ({
    getNextLiveSession: build.query<TimedLiveSession | null, void>({
      async queryFn(_arg, _api, _extraOptions, sendRequest) {
        const sentAtMs = Date.now();
        const { data, error } = await sendRequest({ url: '/live/next' });
        if (error) return { error };
        const session = data as NextLiveSession | null;
        if (!session) return { data: null };
        const serverTimeMs = Date.parse(session.serverTime);
        const clockOffsetMs = estimateClockOffsetMs(serverTimeMs, sentAtMs, Date.now());
        return { data: { ...session, clockOffsetMs } };
      },
    }),
    listReplays: build.infiniteQuery<ListReplaysApiResponse, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/live/replays', params: { cursor: pageParam } }),
    }),
  }),
});

export const { useListUpcomingLiveSessionsQuery, useGetLastLiveSessionQuery } = liveApi;
export const { useGetNextLiveSessionQuery, useListReplaysInfiniteQuery } = extendedLiveApi;
