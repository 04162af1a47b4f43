import {
  millisecondsInHour,
  minutesInHour,
  secondsInDay,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import type { LiveSession } from '@/api/generated/endpoints';
import { formatCount } from './counts';
import { formatShortWeekdayDate, formatTime } from './dateFormatting';

const MAX_SESSION_DURATION_MS = 6 * millisecondsInHour;
const NO_BREAK_SPACE = '\u00A0';

interface CountdownParts {
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

export function getSecondsUntilStart(session: LiveSession, nowMs: number): number {
  return Math.max(0, Math.ceil((Date.parse(session.startsAt) - nowMs) / 1000));
}

/** The server ends every session after six hours, so a cached one is not shown as on for longer. */
export function hasExceededMaxDuration(session: LiveSession, nowMs: number): boolean {
  return nowMs - Date.parse(session.startsAt) >= MAX_SESSION_DURATION_MS;
}

export function splitCountdown(totalSeconds: number): CountdownParts {
  return {
    days: Math.floor(totalSeconds / secondsInDay),
    hours: Math.floor((totalSeconds % secondsInDay) / secondsInHour),
    minutes: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
    seconds: totalSeconds % secondsInMinute,
  };
}

/** For screen readers. It omits the seconds, which would interrupt speech on every tick. */
export function describeCountdown({ days, hours, minutes }: CountdownParts): string {
  const phrases = Object.entries({ day: days, hour: hours, minute: minutes })
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => formatCount(count, unit));
  return `Starts in ${phrases.join(', ') || 'less than a minute'}`;
}

function formatRelativeDay(date: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(date, now);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return dayCount > 1 && dayCount < 7 ? format(date, 'EEEE') : formatShortWeekdayDate(date);
}

/** "today, 7 pm", "Friday, 7:30 pm" or, from a week ahead, "Fri 22 Jan, 7 pm" */
export function formatRelativeTime(date: Date, now: Date): string {
  return `${formatRelativeDay(date, now)}, ${formatTime(date)}`;
}

/** "1 h 40 min", or an empty string for a session that has no duration. */
export function formatSessionDuration({ startsAt, endedAt }: LiveSession): string {
  const totalMinutes = differenceInMinutes(endedAt ?? startsAt, startsAt);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

/** "2 Jan 2027 · 24 pieces" */
export function describeEndedSession({ startsAt, featuredProductIds }: LiveSession): string {
  const date = format(startsAt, 'd MMM yyyy');
  if (featuredProductIds.length === 0) return date;
  return `${date} · ${formatCount(featuredProductIds.length, 'piece').replace(' ', NO_BREAK_SPACE)}`;
}
