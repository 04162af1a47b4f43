import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import type { ShopWeek } from '@/api/generated/endpoints';
import { hasWeekClosed } from '@/utils/shopWeek';

function subscribeToMinutes(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, millisecondsInMinute);
  return () => clearInterval(intervalId);
}

/** Returns whether a cached response for `week` is out of date, and renders again when it is. */
export function useHasWeekClosed(week: ShopWeek | undefined): boolean {
  return useSyncExternalStore(
    subscribeToMinutes,
    () => week !== undefined && hasWeekClosed(week, new Date()),
  );
}
