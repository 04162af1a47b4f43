import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { z } from 'zod';
import { timestampInputSchema } from '../../../validators/common.validator.ts';
import { createShopTimeField } from '../../forms/shopTimeField.ts';

// "yy" precedes "yyyy", which would read "27" as the year 27. No numeric format is month-first.
const DATE_FORMATS = ['d M yy', 'd M yyyy', 'yyyy M d', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];
const TIME_FORMATS = ['H:mm', 'H:mm:ss', 'H:mm:ss:SSS', 'h:mma', 'h:mm:ssa', 'ha'];

// Two-digit years resolve to within 50 years of this date, which has no clock change in any zone.
const REFERENCE_DATE = new Date(2050, 0, 5);

const TIME_SUFFIX_PATTERN = /(?: at | |T)(\d\d?(?:[:.]\d{2,3}){1,3}(?: ?[ap]m)?|\d\d? ?[ap]m)$/i;
const WEEKDAY_OR_ORDINAL_PATTERN =
  /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(?:st|nd|rd|th)/gi;

function parseFirstFormat(text: string, formats: string[]): Date | null {
  for (const pattern of formats) {
    const date = parse(text, pattern, REFERENCE_DATE);
    if (isValid(date)) return date;
  }
  return null;
}

/** Converts "15/01/2027 7pm" to "2027-01-15T19:00". A date alone means the start of that day. */
function convertToLocalTime(text: string, refinement: z.RefinementCtx): string {
  const [dateText = '', timeText = '0:00'] = text
    .replace(WEEKDAY_OR_ORDINAL_PATTERN, '')
    .split(TIME_SUFFIX_PATTERN);
  const dateWords = dateText.replace(/[ ,./-]+/g, ' ').replace(/\bsept\b/i, 'Sep');
  const date = parseFirstFormat(dateWords.trim(), DATE_FORMATS);
  const time = parseFirstFormat(timeText.replace(' ', '').replaceAll('.', ':'), TIME_FORMATS);
  if (date && time) return `${format(date, 'yyyy-MM-dd')}T${format(time, 'HH:mm')}`;
  refinement.addIssue('Write the day, month, year and time, like 15/01/2027 19:00');
  return z.NEVER;
}

const shopTimeCell = z.preprocess(convertToLocalTime, createShopTimeField());

function parseTime(text: string): z.ZodSafeParseResult<string> {
  const hasOffset = /T.+(?:Z|[+-]\d\d:\d\d)$/.test(text);
  return (hasOffset ? timestampInputSchema : shopTimeCell).safeParse(text);
}

/**
 * Outputs a UTC timestamp. A time without a UTC offset is in the shop's time zone. Each schema caches
 * its results, because zone lookups are slow and a file repeats the same few times.
 */
export function createTimeCell(): z.ZodType<string> {
  const resultsByText = new Map<string, z.ZodSafeParseResult<string>>();
  return z.string().transform((text, refinement) => {
    const result = resultsByText.get(text) ?? parseTime(text);
    resultsByText.set(text, result);
    if (result.success) return result.data;
    refinement.addIssue(result.error.issues[0]!.message);
    return z.NEVER;
  });
}
