import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { FULL_MOON_NAMES, MOON_PHASES, type MoonPhase } from '@/constants/moon';
import { formatTime } from './dateFormatting';
import {
  getIlluminatedFraction,
  getNextFullMoon,
  getNextPhaseEvent,
  getPhaseFraction,
  SYNODIC_MONTH_MS,
} from './moonPhase';
import { getCyclicItem } from './sequence';

/** The local hour at which a day without a principal phase is sampled. */
const EVENING_HOUR = 21;

export interface MoonDay {
  phase: MoonPhase;
  /** True on the one day that contains a new moon, a quarter or a full moon. */
  isPrincipalPhase: boolean;
  /** The instant of the principal phase, or otherwise the evening of the day. */
  instant: Date;
  phaseFraction: number;
}

function getIntermediatePhase(phaseFraction: number): MoonPhase {
  if (phaseFraction < 0.25) return 'waxingCrescent';
  if (phaseFraction < 0.5) return 'waxingGibbous';
  if (phaseFraction < 0.75) return 'waningGibbous';
  return 'waningCrescent';
}

/** Describes the Moon on the local calendar day of `date`. */
export function getMoonDay(date: Date): MoonDay {
  const dayStart = startOfDay(date);
  const event = getNextPhaseEvent(dayStart);
  const isPrincipalPhase = isSameDay(event.instant, date);
  const instant = isPrincipalPhase ? event.instant : setHours(dayStart, EVENING_HOUR);
  const phaseFraction = getPhaseFraction(instant);
  const phase = isPrincipalPhase ? event.phase : getIntermediatePhase(phaseFraction);
  return { phase, isPrincipalPhase, instant, phaseFraction };
}

/** Returns the weeks, Monday to Sunday, that overlap the month of `date`. */
export function listMonthWeeks(date: Date): Date[][] {
  const month = { start: startOfMonth(date), end: endOfMonth(date) };
  return eachWeekOfInterval(month, { weekStartsOn: 1 }).map((monday) =>
    Array.from({ length: daysInWeek }, (_, dayIndex) => addDays(monday, dayIndex)),
  );
}

/**
 * Returns the traditional name of the full moon at `instant`. The one nearest the September
 * equinox is the Harvest Moon, and the second in a calendar month is a Blue Moon.
 */
export function getFullMoonName(instant: Date): string {
  const equinoxMs = Date.parse(`${instant.getFullYear()}-09-22T21:00:00Z`);
  if (Math.abs(instant.getTime() - equinoxMs) < SYNODIC_MONTH_MS / 2) return 'Harvest Moon';
  if (!isSameDay(getNextFullMoon(startOfMonth(instant)), instant)) return 'Blue Moon';
  return getCyclicItem(FULL_MOON_NAMES, instant.getMonth());
}

/** "Waxing crescent", or a full moon's own name, such as "Wolf Moon". */
export function formatMoonTitle({ phase, instant }: MoonDay): string {
  return phase === 'full' ? getFullMoonName(instant) : MOON_PHASES[phase].label;
}

/** "About 34% lit", or for a principal phase "Full at about 12:20 pm". */
export function formatMoonDetail({
  phase,
  isPrincipalPhase,
  instant,
  phaseFraction,
}: MoonDay): string {
  if (isPrincipalPhase) {
    return `${phase === 'full' ? 'Full at' : 'At'} about ${formatTime(instant)}`;
  }
  const percentage = Math.round(getIlluminatedFraction(phaseFraction) * 100);
  if (percentage === 0) return 'Almost dark';
  return percentage === 100 ? 'Almost full' : `About ${percentage}% lit`;
}

/** "today", "tomorrow" or "in 14 days" */
export function formatDaysUntil(date: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(date, now);
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}
