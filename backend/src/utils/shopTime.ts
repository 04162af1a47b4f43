import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const SHOP_TIME_ZONE = 'Europe/London';

/** date-fns options that evaluate a calculation in the shop's time zone. */
export const IN_SHOP_TIME_ZONE = { in: tz(SHOP_TIME_ZONE) };

/** Returns the YYYY-MM-DD date of `instant` in the shop's time zone. */
export function formatShopDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd', IN_SHOP_TIME_ZONE);
}

/** Returns "7 pm" or "7:30 pm" in the shop's time zone. */
export function formatShopTime(timestamp: string): string {
  return format(timestamp, 'h:mm aaa', IN_SHOP_TIME_ZONE).replace(':00', '');
}

/** An ISO 8601 week, Monday to Sunday, in the shop's time zone. */
export interface ShopWeek {
  /** For example "2026-W53". Week keys sort as text. */
  weekKey: string;
  firstDate: string;
  lastDate: string;
  startsAt: string;
  /** Exclusive: the start of the next week. */
  closesAt: string;
}

function calculateShopWeek(instant: Date): ShopWeek {
  const start = startOfISOWeek(instant, IN_SHOP_TIME_ZONE);
  return {
    weekKey: format(start, "RRRR-'W'II"),
    firstDate: formatShopDate(start),
    lastDate: formatShopDate(addDays(start, 6)),
    // A zoned date's own toISOString() keeps its offset, and timestamps are stored in UTC.
    startsAt: new Date(start).toISOString(),
    closesAt: new Date(addWeeks(start, 1)).toISOString(),
  };
}

let cachedWeek: ShopWeek | undefined;

/** Returns the week that contains `instant`. The latest result is cached: zone lookups are slow. */
export function getShopWeek(instant: Date): ShopWeek {
  const timestamp = new Date(instant).toISOString();
  if (!cachedWeek || timestamp < cachedWeek.startsAt || timestamp >= cachedWeek.closesAt) {
    cachedWeek = calculateShopWeek(instant);
  }
  return cachedWeek;
}

/** Returns the week that `weekKey` names, or null if there is none, as for "2027-W53". */
export function findShopWeek(weekKey: string): ShopWeek | null {
  const start = parseISO(weekKey, IN_SHOP_TIME_ZONE);
  const week = isValid(start) ? calculateShopWeek(start) : null;
  return week?.weekKey === weekKey ? week : null;
}
