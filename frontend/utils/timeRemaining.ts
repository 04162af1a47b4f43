import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

const MAX_DISPLAYED_HOURS = 48;

/** "3 days left", "22 h left" or "5 min left", rounded down. Null from `deadline` onwards. */
export function formatTimeRemaining(deadline: string, nowMs: number): string | null {
  const remainingMs = Date.parse(deadline) - nowMs;
  if (remainingMs <= 0) return null;
  const minuteCount = Math.floor(remainingMs / millisecondsInMinute);
  const hourCount = Math.floor(minuteCount / minutesInHour);
  if (hourCount > MAX_DISPLAYED_HOURS) return `${Math.floor(hourCount / 24)} days left`;
  if (hourCount > 0) return `${hourCount} h left`;
  return minuteCount > 0 ? `${minuteCount} min left` : 'Under 1 min left';
}
