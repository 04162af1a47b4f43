import { addHours } from 'date-fns/addHours';

const MIN_UTC_OFFSET_HOURS = -12;
const MAX_UTC_OFFSET_HOURS = 14;

function formatUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** Adds days to a YYYY-MM-DD date. It calculates in UTC, where every day has 24 hours. */
export function addCalendarDays(date: string, dayCount: number): string {
  return formatUtcDate(addHours(new Date(date), dayCount * 24));
}

/** Returns the date at `instant` in the westernmost time zone. Earlier dates have ended everywhere. */
export function getEarliestLocalDate(instant: Date): string {
  return formatUtcDate(addHours(instant, MIN_UTC_OFFSET_HOURS));
}

/** Returns the date at `instant` in the easternmost time zone. Later dates have begun nowhere. */
export function getLatestLocalDate(instant: Date): string {
  return formatUtcDate(addHours(instant, MAX_UTC_OFFSET_HOURS));
}
