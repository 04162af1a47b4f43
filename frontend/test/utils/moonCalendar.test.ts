import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { FULL_MOONS, NEW_MOONS } from '@/test/support/moonDates';
import { formatLocalDate, parseLocalDate } from '@/utils/localDate';
import {
  formatDaysUntil,
  formatMoonDetail,
  formatMoonTitle,
  getMoonDay,
  listMonthWeeks,
} from '@/utils/moonCalendar';

describe('getMoonDay', () => {
  it.each([
    ['full', FULL_MOONS],
    ['new', NEW_MOONS],
  ])('marks only the reference dates as %s moons', (phase, referenceRows) => {
    const days = eachDayOfInterval({ start: new Date(2026, 0, 1), end: new Date(2030, 11, 31) });

    const markedDays = days.filter((day) => getMoonDay(day).phase === phase);

    expect(markedDays.map(formatLocalDate)).toEqual(referenceRows.map(([, date]) => date));
  });

  it('reports a full moon until the end of its day', () => {
    expect(getMoonDay(new Date(2027, 0, 22, 23, 59)).phase).toBe('full');
  });
});

describe('formatMoonTitle', () => {
  const getTitle = (localDate) => formatMoonTitle(getMoonDay(parseLocalDate(localDate)));

  it.each([
    ['2027-01-07', 'New moon'],
    ['2027-01-08', 'Waxing crescent'],
    ['2027-01-15', 'First quarter'],
    ['2027-01-21', 'Waxing gibbous'],
    ['2027-01-22', 'Wolf Moon'],
    ['2027-01-23', 'Waning gibbous'],
    ['2027-01-29', 'Last quarter'],
    ['2027-02-05', 'Waning crescent'],
  ])('calls the moon of %s "%s"', (localDate, expectedTitle) => {
    expect(getTitle(localDate)).toBe(expectedTitle);
  });

  it('calls only the second full moon of a month a Blue Moon', () => {
    expect(['2026-05-01', '2026-05-31'].map(getTitle)).toEqual(['Flower Moon', 'Blue Moon']);
  });

  it('moves the Harvest Moon to October when that is nearer the equinox', () => {
    expect(['2028-09-04', '2028-10-03'].map(getTitle)).toEqual(['Corn Moon', 'Harvest Moon']);
  });
});

it.each([
  ['2027-01-11', /^About 1\d% lit$/],
  ['2027-01-22', /^Full at about 12:\d\d pm$/],
  ['2026-06-29', /^Almost full$/],
  ['2026-03-18', /^Almost dark$/],
])('describes the moon of %s as %s', (localDate, expectedPattern) => {
  expect(formatMoonDetail(getMoonDay(parseLocalDate(localDate)))).toMatch(expectedPattern);
});

describe('listMonthWeeks', () => {
  it('starts each week on Monday', () => {
    const firstDays = listMonthWeeks(new Date(2027, 0, 9)).map(([day]) => day.getDate());

    expect(firstDays).toEqual([28, 4, 11, 18, 25]);
  });

  it.each([
    ['forward', 2],
    ['back', 9],
  ])('lists each day once in the month when the clocks go %s', (_direction, monthIndex) => {
    const dayNumbers = listMonthWeeks(new Date(2027, monthIndex, 1))
      .flat()
      .filter((day) => day.getMonth() === monthIndex)
      .map((day) => day.getDate());

    expect(dayNumbers).toEqual(Array.from({ length: 31 }, (_, index) => index + 1));
  });
});

it.each([
  [new Date(2027, 0, 8, 1), 'today'],
  [new Date(2027, 0, 9, 1), 'tomorrow'],
  [new Date(2027, 0, 22, 1), 'in 14 days'],
])('counts calendar days to %s as "%s"', (date, expectedText) => {
  expect(formatDaysUntil(date, new Date(2027, 0, 8, 23))).toBe(expectedText);
});
