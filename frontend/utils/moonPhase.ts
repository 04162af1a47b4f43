import { millisecondsInDay } from 'date-fns/constants';
import { toRadians } from './illustration/geometry/point';
import { getCyclicItem } from './sequence';

// docs/moon.md describes the method. A "quarter index" counts the principal phases since the
// reference new moon: 0 is that new moon, 1 its first quarter, 2 its full moon, 4 the next new moon.

export const SYNODIC_MONTH_MS = 29.53059 * millisecondsInDay;
const REFERENCE_MEAN_NEW_MOON_MS = Date.parse('2000-01-06T14:20:00Z');
const QUARTERS_PER_LUNATION = 4;

const PRINCIPAL_PHASES = ['new', 'firstQuarter', 'full', 'lastQuarter'] as const;
type PrincipalPhase = (typeof PRINCIPAL_PHASES)[number];

interface PhaseEvent {
  phase: PrincipalPhase;
  instant: Date;
}

/**
 * Each term adds `amplitude × sin(angle)` days. `moon`, `sun` and `latitude` are the multiples of
 * the Moon's mean anomaly, the Sun's mean anomaly and the Moon's argument of latitude in `angle`.
 */
const PERIODIC_TERMS = [
  { moon: 1, sun: 0, latitude: 0, amplitudes: { new: -0.4072, full: -0.40614, quarter: -0.62801 } },
  { moon: 0, sun: 1, latitude: 0, amplitudes: { new: 0.17241, full: 0.17302, quarter: 0.17172 } },
  { moon: 2, sun: 0, latitude: 0, amplitudes: { new: 0.01608, full: 0.01614, quarter: 0.00862 } },
  { moon: 0, sun: 0, latitude: 2, amplitudes: { new: 0.01039, full: 0.01043, quarter: 0.00804 } },
  { moon: 1, sun: -1, latitude: 0, amplitudes: { new: 0.00739, full: 0.00734, quarter: 0.00454 } },
  {
    moon: 1,
    sun: 1,
    latitude: 0,
    amplitudes: { new: -0.00514, full: -0.00515, quarter: -0.01183 },
  },
  { moon: 0, sun: 2, latitude: 0, amplitudes: { new: 0.00208, full: 0.00209, quarter: 0.00204 } },
];

function getQuarterTimeMs(quarterIndex: number): number {
  const lunationCount = quarterIndex / QUARTERS_PER_LUNATION;
  const moonAnomaly = toRadians(201.5643 + 385.81693528 * lunationCount);
  const sunAnomaly = toRadians(2.5534 + 29.1053567 * lunationCount);
  const latitudeArgument = toRadians(160.7108 + 390.67050284 * lunationCount);
  const phase = getCyclicItem(PRINCIPAL_PHASES, quarterIndex);
  const amplitudeKey = phase === 'new' || phase === 'full' ? phase : 'quarter';

  let correctionDays = 0;
  for (const { moon, sun, latitude, amplitudes } of PERIODIC_TERMS) {
    const angle = moon * moonAnomaly + sun * sunAnomaly + latitude * latitudeArgument;
    correctionDays += amplitudes[amplitudeKey] * Math.sin(angle);
  }
  const meanTimeMs = REFERENCE_MEAN_NEW_MOON_MS + lunationCount * SYNODIC_MONTH_MS;
  // An integer, so that the value is unchanged by a round trip through Date.
  return Math.round(meanTimeMs + correctionDays * millisecondsInDay);
}

/** Returns the quarter index of the latest principal phase at or before `date`. */
function findQuarterIndex(date: Date): number {
  if (Number.isNaN(date.getTime())) throw new RangeError('date is invalid: its time value is NaN');
  const lunationCount = (date.getTime() - REFERENCE_MEAN_NEW_MOON_MS) / SYNODIC_MONTH_MS;
  const nearestIndex = Math.round(lunationCount * QUARTERS_PER_LUNATION);
  return getQuarterTimeMs(nearestIndex) <= date.getTime() ? nearestIndex : nearestIndex - 1;
}

/** Returns the first new moon, quarter or full moon strictly after `afterDate`. */
export function getNextPhaseEvent(afterDate: Date): PhaseEvent {
  const quarterIndex = findQuarterIndex(afterDate) + 1;
  return {
    phase: getCyclicItem(PRINCIPAL_PHASES, quarterIndex),
    instant: new Date(getQuarterTimeMs(quarterIndex)),
  };
}

/** Returns the instant of the first full moon strictly after `afterDate`. */
export function getNextFullMoon(afterDate: Date): Date {
  const { phase, instant } = getNextPhaseEvent(afterDate);
  return phase === 'full' ? instant : getNextFullMoon(instant);
}

/** Returns the position of `date` in its lunation: 0 at new moon, 0.5 at full moon, below 1. */
export function getPhaseFraction(date: Date): number {
  const quarterIndex = findQuarterIndex(date);
  const startMs = getQuarterTimeMs(quarterIndex);
  const endMs = getQuarterTimeMs(quarterIndex + 1);
  const quarterCount = quarterIndex + (date.getTime() - startMs) / (endMs - startMs);
  const lunationCount = quarterCount / QUARTERS_PER_LUNATION;
  return lunationCount - Math.floor(lunationCount);
}

/** Returns the illuminated fraction of the Moon's disc, from 0 to 1. */
export function getIlluminatedFraction(phaseFraction: number): number {
  return (1 - Math.cos(2 * Math.PI * phaseFraction)) / 2;
}
