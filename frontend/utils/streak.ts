import { millisecondsInDay } from 'date-fns/constants';

// Every date here is a YYYY-MM-DD local date, so no result depends on a UTC offset.

export const PRIZE_CYCLE_DAY_COUNT = 7;

export interface Streak {
  dayCount: number;
  /** The date of its newest draw. It is yesterday for a `dayCount` of 0. */
  lastDate: string;
}

export interface PrizeCycleDay {
  date: string;
  isDrawn: boolean;
}

export function addCalendarDays(date: string, dayCount: number): string {
  const utcMidnight = new Date(Date.parse(date) + dayCount * millisecondsInDay);
  return utcMidnight.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Maps each of `drawDates`, oldest first, to the number of consecutive dates that end with it. */
export function getStreakLengthsByDate(drawDates: string[]): Map<string, number> {
  const lengthsByDate = new Map<string, number>();
  for (const date of [...drawDates].sort()) {
    lengthsByDate.set(date, (lengthsByDate.get(addCalendarDays(date, -1)) ?? 0) + 1);
  }
  return lengthsByDate;
}

export function getLongestStreakLength(drawDates: string[]): number {
  return Math.max(0, ...getStreakLengthsByDate(drawDates).values());
}

/** Returns the longest run that ends yesterday, today or, after travel west, tomorrow. */
export function getCurrentStreak(drawDates: string[], today: string): Streak {
  const lengthsByDate = getStreakLengthsByDate(drawDates);
  return [-1, 0, 1]
    .map((dayOffset) => addCalendarDays(today, dayOffset))
    .map((lastDate) => ({ dayCount: lengthsByDate.get(lastDate) ?? 0, lastDate }))
    .reduce((longest, streak) => (streak.dayCount > longest.dayCount ? streak : longest));
}

/** Returns the seven days that lead to a prize. A finished cycle stays until its last day ends. */
export function listPrizeCycleDays({ dayCount, lastDate }: Streak, today: string): PrizeCycleDay[] {
  const remainder = dayCount % PRIZE_CYCLE_DAY_COUNT;
  const drawnDayCount = remainder === 0 && lastDate >= today ? PRIZE_CYCLE_DAY_COUNT : remainder;
  return Array.from({ length: PRIZE_CYCLE_DAY_COUNT }, (_, index) => ({
    date: addCalendarDays(lastDate, index + 1 - drawnDayCount),
    isDrawn: index < drawnDayCount,
  }));
}

/** Returns the date of the newest draw in `streak` that earned a prize, or null if none did. */
export function getLatestPrizeDate({ dayCount, lastDate }: Streak): string | null {
  if (dayCount < PRIZE_CYCLE_DAY_COUNT) return null;
  return addCalendarDays(lastDate, -(dayCount % PRIZE_CYCLE_DAY_COUNT));
}
