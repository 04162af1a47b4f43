import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Returns the YYYY-MM-DD date of `instant` in the device's time zone. */
export function formatLocalDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns local midnight of a YYYY-MM-DD date. `new Date(localDate)` would return UTC midnight. */
export function parseLocalDate(localDate: string): Date {
  return parseISO(localDate);
}
