import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatPrice } from '../../utils/money.ts';
import { formatShopTime, IN_SHOP_TIME_ZONE } from '../../utils/shopTime.ts';

const numberFormat = new Intl.NumberFormat('en-GB');
const relativeTimeFormat = new Intl.RelativeTimeFormat('en-GB', { numeric: 'auto' });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns "1 claim" or "1,200 claims". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${Math.abs(count) === 1 ? singular : plural}`;
}

/** `pattern` is a date-fns format. The default gives "Fri 8 Jan 2027". */
export function formatDate(timestamp: string, pattern = 'EEE d MMM yyyy'): string {
  return format(timestamp, pattern, IN_SHOP_TIME_ZONE);
}

export function formatDateTime(timestamp: string, datePattern?: string): string {
  return `${formatDate(timestamp, datePattern)}, ${formatShopTime(timestamp)}`;
}

/** Returns "in 2 hours" within a day, and otherwise counts dates: "tomorrow", "3 days ago". */
function formatRelativeTime(timestamp: string, now: string): string {
  if (differenceInDays(timestamp, now, IN_SHOP_TIME_ZONE) === 0) {
    return formatDistanceStrict(timestamp, now, { addSuffix: true });
  }
  const dayCount = differenceInCalendarDays(timestamp, now, IN_SHOP_TIME_ZONE);
  return relativeTimeFormat.format(dayCount, 'day');
}

/** A null `value` removes the parameter. */
function setQueryParameter(path: string, name: string, value: string | number | null): string {
  const url = new URL(path, 'http://localhost');
  if (value === null) url.searchParams.delete(name);
  else url.searchParams.set(name, String(value));
  return url.pathname + url.search;
}

function getInitial(name: string): string {
  return /[\p{Letter}\p{Number}]/u.exec(name)?.[0].toUpperCase() ?? '';
}

export const templateFilters = {
  formatCount,
  formatDate,
  formatDateTime,
  formatNumber,
  formatPrice,
  formatRelativeTime,
  getInitial,
  setQueryParameter,
};
