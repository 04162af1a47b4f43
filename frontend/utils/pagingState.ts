interface InfiniteQueryResult {
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

export interface PagingState {
  /** Undefined during a retry. */
  error: unknown;
  hasNextPage: boolean;
  /** Does nothing during a request or after the last page. */
  loadNextPage: () => void;
}

export function getPagingState(query: InfiniteQueryResult): PagingState {
  const { error, isFetching, hasNextPage, fetchNextPage } = query;
  return {
    error: isFetching ? undefined : error,
    hasNextPage,
    loadNextPage: () => {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}
