import { useState } from 'react';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => Promise<void>;
}

/** Returns list props that show the spinner only for a refresh that the user started. */
export function usePullToRefresh(refreshData: (() => unknown) | undefined): PullToRefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await refreshData?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return { refreshing: isRefreshing, onRefresh: handleRefresh };
}
