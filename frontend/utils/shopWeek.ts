import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ShopWeek } from '@/api/generated/endpoints';
import { parseLocalDate } from './localDate';

export function hasWeekClosed(week: ShopWeek, now: Date): boolean {
  return now.getTime() >= Date.parse(week.closesAt);
}

export function isDuringWeek(timestamp: string, week: ShopWeek): boolean {
  return (
    Date.parse(timestamp) >= Date.parse(week.startsAt) && !hasWeekClosed(week, new Date(timestamp))
  );
}

/** "3 days left" or "Last day", counting `today` in the device's time zone. */
export function formatDaysLeft(week: ShopWeek, today: string): string {
  const dayCount =
    differenceInCalendarDays(Date.parse(week.closesAt) - 1, parseLocalDate(today)) + 1;
  return dayCount > 1 ? `${dayCount} days left` : 'Last day';
}
