import { listPageItems } from '@/api/cursorPaging';
import type { Replay } from '@/api/generated/endpoints';
import { useListReplaysInfiniteQuery } from '@/api/liveApi';

export interface ReplayList {
  /** Undefined until the first page has loaded. */
  replays: Replay[] | undefined;
  error: unknown;
  hasNextPage: boolean;
  loadNextPage: () => void;
  refreshReplays: () => unknown;
}

export function useReplayList(): ReplayList {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useListReplaysInfiniteQuery();
  return {
    replays: currentData && listPageItems(currentData),
    error: isFetching ? undefined : error,
    hasNextPage,
    loadNextPage: () => {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
    refreshReplays: () => (isFetching ? undefined : refetch()),
  };
}
