import { subDays } from 'date-fns/subDays';
import { FULL_MOONS, NEW_MOONS } from '@/test/support/moonDates';
import { formatLocalDate } from '@/utils/localDate';
import {
  getIlluminatedFraction,
  getNextFullMoon,
  getNextPhaseEvent,
  getPhaseFraction,
} from '@/utils/moonPhase';

describe('getNextFullMoon', () => {
  it('gives the London date of all 62 full moons from 2026 to 2030', () => {
    const dates = [];
    let fullMoon = getNextFullMoon(new Date(2026, 0, 1));
    while (fullMoon.getFullYear() <= 2030) {
      dates.push(formatLocalDate(fullMoon));
      fullMoon = getNextFullMoon(fullMoon);
    }

    expect(dates).toHaveLength(62);
    expect(dates).toEqual(FULL_MOONS.map(([, londonDate]) => londonDate));
  });

  it('returns a full moon that is one millisecond away', () => {
    const fullMoon = getNextFullMoon(new Date(2027, 0, 1));

    expect(getNextFullMoon(new Date(fullMoon.getTime() - 1))).toEqual(fullMoon);
  });

  it('skips a full moon at exactly afterDate', () => {
    const januaryFullMoon = getNextFullMoon(new Date(2027, 0, 1));

    expect(formatLocalDate(getNextFullMoon(januaryFullMoon))).toBe('2027-02-20');
  });

  it('works before the reference new moon of 2000', () => {
    expect(formatLocalDate(getNextFullMoon(new Date(1999, 11, 1)))).toBe('1999-12-22');
  });

  it('rejects an invalid date', () => {
    expect(() => getNextFullMoon(new Date(NaN))).toThrow('date is invalid');
  });
});

describe('getNextPhaseEvent', () => {
  it.each([
    ['full', FULL_MOONS],
    ['new', NEW_MOONS],
  ])('is within 6 minutes of every %s moon', (_phase, referenceRows) => {
    const errorsInMinutes = referenceRows.map(([utcInstant]) => {
      const { instant } = getNextPhaseEvent(subDays(utcInstant, 2));
      return Math.abs(instant.getTime() - Date.parse(utcInstant)) / 60_000;
    });

    expect(Math.max(...errorsInMinutes)).toBeLessThan(6);
  });

  it.each([
    ['2027-01-01', 'new', '2027-01-07'],
    ['2027-01-10', 'firstQuarter', '2027-01-15'],
    ['2027-01-17', 'full', '2027-01-22'],
    ['2027-01-24', 'lastQuarter', '2027-01-29'],
  ])('follows %s with the %s phase on %s', (afterDate, expectedPhase, expectedDate) => {
    const { phase, instant } = getNextPhaseEvent(new Date(afterDate));

    expect([phase, formatLocalDate(instant)]).toEqual([expectedPhase, expectedDate]);
  });
});

describe('getPhaseFraction', () => {
  it('is 0.5 at every full moon', () => {
    const fractions = FULL_MOONS.map(([utcInstant]) => getPhaseFraction(new Date(utcInstant)));

    expect(fractions).toEqual(FULL_MOONS.map(() => expect.closeTo(0.5, 3)));
  });

  it('is positive before the reference new moon of 2000', () => {
    expect(getPhaseFraction(new Date('1999-12-22T17:31:00Z'))).toBeCloseTo(0.5, 3);
  });
});

it.each([
  [0, 0],
  [0.25, 0.5],
  [0.5, 1],
  [0.75, 0.5],
])('at phase fraction %d, illuminates %d of the disc', (phaseFraction, expectedFraction) => {
  expect(getIlluminatedFraction(phaseFraction)).toBeCloseTo(expectedFraction);
});
