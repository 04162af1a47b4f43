import { useEffect } from 'react';
import type { ShopWeek } from '@/api/generated/endpoints';
import { useHasWeekClosed } from './useHasWeekClosed';

/** Returns whether `week` has closed, and calls `refetchQuery` when it does. */
export function useWeekExpiry(week: ShopWeek | undefined, refetchQuery: () => unknown): boolean {
  const hasClosed = useHasWeekClosed(week);

  useEffect(() => {
    if (hasClosed) refetchQuery();
  }, [hasClosed, refetchQuery]);

  return hasClosed;
}
