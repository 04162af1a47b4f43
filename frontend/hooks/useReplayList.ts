import { listPageItems } from '@/api/cursorPaging';
import type { Replay } from '@/api/generated/endpoints';
import { useListReplaysInfiniteQuery } from '@/api/liveApi';
import { getPagingState, type PagingState } from '@/utils/pagingState';

export interface ReplayList extends PagingState {
  /** Undefined until the first page has loaded. */
  replays: Replay[] | undefined;
  refreshReplays: () => unknown;
}

export function useReplayList(): ReplayList {
  const replaysQuery = useListReplaysInfiniteQuery();
  const { currentData, isFetching, refetch } = replaysQuery;
  return {
    replays: currentData && listPageItems(currentData),
    ...getPagingState(replaysQuery),
    refreshReplays: () => (isFetching ? undefined : refetch()),
  };
}
