import type { ShopWeek } from '@/api/generated/endpoints';
import { useHasWeekClosed } from './useHasWeekClosed';

/** Returns `data` until its week closes, and undefined from then on. */
export function useOpenWeekData<Data extends { week: ShopWeek }>(
  data: Data | undefined,
): Data | undefined {
  return useHasWeekClosed(data?.week) ? undefined : data;
}
