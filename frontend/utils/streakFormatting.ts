import { formatCount } from './counts';
import { listPrizeCycleDays, type Streak } from './streak';

export function formatStreakTitle({ dayCount }: Streak): string {
  if (dayCount === 0) return 'Start a streak';
  return dayCount === 1 ? 'One day down' : `${formatCount(dayCount, 'day')} in a row`;
}

/** States how far away the next prize is. */
export function formatPrizeProgress(streak: Streak, today: string): string {
  if (streak.dayCount === 0) return 'Seven in a row earns a gift';
  const remainingDays = listPrizeCycleDays(streak, today).filter((day) => !day.isDrawn);
  if (remainingDays.length === 0) return 'You’ve earned a free gift';
  return `${formatCount(remainingDays.length, 'more card')} for a free gift`;
}
