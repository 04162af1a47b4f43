import type { AppContext } from '../../config/context.ts';
import { ApiError } from '../../utils/ApiError.ts';
import { getShopWeek, type ShopWeek } from '../../utils/shopTime.ts';

export function getCurrentWeek(context: AppContext): ShopWeek {
  return getShopWeek(context.getNow());
}

export function assertWeekNotClosed(context: AppContext, weekKey: string): void {
  if (weekKey < getCurrentWeek(context).weekKey) {
    throw new ApiError(409, 'WEEK_CLOSED', 'That week is over. Choose this week or a later one.');
  }
}

export function assertWeekNotStarted(context: AppContext, weekKey: string): void {
  if (weekKey <= getCurrentWeek(context).weekKey) {
    throw new ApiError(409, 'WEEK_STARTED', 'That week has already begun. Choose a later one.');
  }
}
