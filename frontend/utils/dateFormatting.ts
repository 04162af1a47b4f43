import { format } from 'date-fns/format';

/** "22 January 2027" */
export function formatFullDate(date: Date): string {
  return format(date, 'd MMMM yyyy');
}

/** "Friday 22 January" */
export function formatWeekdayDate(date: Date): string {
  return format(date, 'EEEE d MMMM');
}

/** "Fri 22 Jan" */
export function formatShortWeekdayDate(date: Date): string {
  return format(date, 'EEE d MMM');
}

/** "7 pm" or "7:30 pm" */
export function formatTime(date: Date): string {
  return format(date, date.getMinutes() === 0 ? 'h aaa' : 'h:mm aaa');
}
