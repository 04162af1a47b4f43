import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

export const SHOP_TIME_ZONE = 'Europe/London';

/** date-fns options that evaluate a calculation in the shop's time zone. */
export const IN_SHOP_TIME_ZONE = { in: tz(SHOP_TIME_ZONE) };

/** Returns the YYYY-MM-DD date of `instant` in the shop's time zone. */
export function formatShopDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd', IN_SHOP_TIME_ZONE);
}
