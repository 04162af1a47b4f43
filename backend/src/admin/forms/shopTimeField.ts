import { tzOffset } from '@date-fns/tz';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { subMinutes } from 'date-fns/subMinutes';
import { z } from 'zod';
import { IN_SHOP_TIME_ZONE, SHOP_TIME_ZONE } from '../../utils/shopTime.ts';

const SKIPPED_TIME_MESSAGE =
  'The clocks go forward that night, so this time doesn’t exist. Choose 2 am or later.';
const REPEATED_TIME_MESSAGE =
  'The clocks go back that night, so this time happens twice. Choose before 1 am, or 2 am or later.';

const localTimeSchema = z.iso
  .datetime({ local: true, error: 'Choose a date and time' })
  .regex(/T\d\d:\d\d(:\d\d)?$/, 'Choose a date and time')
  .startsWith('20', 'Check the year');

/** Returns the value of a datetime-local input that shows `timestamp` in the shop's time zone. */
export function formatShopTimeInput(timestamp: string | Date): string {
  return format(timestamp, "yyyy-MM-dd'T'HH:mm", IN_SHOP_TIME_ZONE);
}

/** Lists the instants at which the shop's clock shows `localTime`: none or two at a clock change. */
function listInstants(localTime: string): Date[] {
  const localTimeAsUtc = new Date(`${localTime}Z`);
  const candidateOffsets = [-24, 24].map((hours) =>
    tzOffset(SHOP_TIME_ZONE, addHours(localTimeAsUtc, hours)),
  );
  return [...new Set(candidateOffsets)]
    .filter((offset) => tzOffset(SHOP_TIME_ZONE, subMinutes(localTimeAsUtc, offset)) === offset)
    .map((offset) => subMinutes(localTimeAsUtc, offset));
}

/**
 * Reads "2027-01-08T19:00" in the shop's time zone and outputs a UTC timestamp. An edit form passes
 * `storedTimestamp`, so that an untouched field keeps its seconds and its side of a clock change.
 */
export function createShopTimeField(storedTimestamp?: string): z.ZodType<string> {
  return localTimeSchema.transform((localTime, refinement) => {
    if (storedTimestamp && localTime === formatShopTimeInput(storedTimestamp)) {
      return storedTimestamp;
    }
    const [instant, secondInstant] = listInstants(localTime);
    if (instant && !secondInstant) return instant.toISOString();
    refinement.addIssue(instant ? REPEATED_TIME_MESSAGE : SKIPPED_TIME_MESSAGE);
    return z.NEVER;
  });
}
