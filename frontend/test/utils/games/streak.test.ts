import { listDatesEndingOn } from '@/test/support/gamesFactory';
import { formatLocalDate } from '@/utils/localDate';
import {
  getCurrentStreak,
  getLatestPrizeDate,
  getLongestStreakLength,
  listPrizeCycleDays,
} from '@/utils/streak';
import { formatPrizeProgress } from '@/utils/streakFormatting';

const TODAY = '2027-01-08';
const YESTERDAY = '2027-01-07';

const countStreakDays = (dates, today = TODAY) => getCurrentStreak(dates, today).dayCount;
const getDeviceDate = (isoTime) => formatLocalDate(new Date(isoTime));
const getDateInZone = (isoTime, timeZone) =>
  new Date(isoTime).toLocaleDateString('sv-SE', { timeZone });

describe('getCurrentStreak', () => {
  it('is 0 without draws', () => {
    expect(countStreakDays([])).toBe(0);
  });

  it('counts consecutive dates in any order', () => {
    expect(countStreakDays([YESTERDAY, TODAY, '2027-01-06'])).toBe(3);
  });

  it('keeps a streak that ended yesterday', () => {
    expect(countStreakDays(listDatesEndingOn(YESTERDAY, 6))).toBe(6);
  });

  it('is 0 after a missed day', () => {
    expect(countStreakDays(listDatesEndingOn('2027-01-06', 6))).toBe(0);
  });

  it('restarts at 1 with the draw after a missed day', () => {
    expect(countStreakDays([...listDatesEndingOn('2027-01-06', 6), TODAY])).toBe(1);
  });

  it('counts a repeated date once', () => {
    expect(countStreakDays([YESTERDAY, TODAY, TODAY])).toBe(2);
  });

  it.each([
    ['a new year', ['2026-12-30', '2026-12-31', '2027-01-01']],
    ['a leap day', ['2028-02-28', '2028-02-29', '2028-03-01']],
  ])('continues across %s', (_name, dates) => {
    expect(countStreakDays(dates, dates.at(-1))).toBe(3);
  });

  it('continues across the 23-hour day when the clocks go forward', () => {
    const dates = ['2027-03-27T23:59Z', '2027-03-28T22:59Z', '2027-03-28T23:01Z'].map(
      getDeviceDate,
    );

    expect(countStreakDays(dates, '2027-03-29')).toBe(3);
  });

  it('continues across the 25-hour day when the clocks go back', () => {
    const dates = ['2027-10-30T12:00Z', '2027-10-30T23:01Z', '2027-11-01T23:59Z'].map(
      getDeviceDate,
    );

    expect(countStreakDays(dates, '2027-11-01')).toBe(3);
  });

  it('continues after travel east, when the next date comes within hours', () => {
    const londonDate = getDateInZone('2027-01-07T08:00Z', 'Europe/London');
    const tokyoDate = getDateInZone('2027-01-07T22:00Z', 'Asia/Tokyo');

    expect(countStreakDays([londonDate, tokyoDate], tokyoDate)).toBe(2);
  });

  it('is kept after travel west to an earlier date', () => {
    const aucklandDate = getDateInZone('2027-01-07T20:00Z', 'Pacific/Auckland');
    const honoluluDate = getDateInZone('2027-01-08T05:00Z', 'Pacific/Honolulu');

    expect(countStreakDays(listDatesEndingOn(aucklandDate, 5), honoluluDate)).toBe(5);
  });

  it.each(['2027-01-09', '2031-06-01'])('ignores a draw that a wrong clock dated %s', (date) => {
    expect(countStreakDays([...listDatesEndingOn(YESTERDAY, 4), date])).toBe(4);
  });
});

it('finds the longest streak in a history', () => {
  expect(getLongestStreakLength([...listDatesEndingOn('2026-06-30', 9), TODAY])).toBe(9);
});

describe('listPrizeCycleDays', () => {
  it.each([
    { dayCount: 0, lastDate: YESTERDAY, firstDate: TODAY, drawnCount: 0 },
    { dayCount: 6, lastDate: YESTERDAY, firstDate: '2027-01-02', drawnCount: 6 },
    { dayCount: 7, lastDate: TODAY, firstDate: '2027-01-02', drawnCount: 7 },
    { dayCount: 7, lastDate: YESTERDAY, firstDate: TODAY, drawnCount: 0 },
    { dayCount: 16, lastDate: TODAY, firstDate: YESTERDAY, drawnCount: 2 },
  ])(
    'fills $drawnCount days for a streak of $dayCount that ends on $lastDate',
    ({ firstDate, drawnCount, ...streak }) => {
      const days = listPrizeCycleDays(streak, TODAY);

      expect(days[0].date).toBe(firstDate);
      expect(days.filter(({ isDrawn }) => isDrawn)).toHaveLength(drawnCount);
    },
  );
});

it.each([
  [6, null],
  [7, TODAY],
  [15, YESTERDAY],
])('dates the latest prize of a %i-day streak %s', (dayCount, expectedDate) => {
  expect(getLatestPrizeDate({ dayCount, lastDate: TODAY })).toBe(expectedDate);
});

it.each([
  [6, '1 more card for a free gift'],
  [8, '6 more cards for a free gift'],
  [14, 'You’ve earned a free gift'],
])('describes a %i-day streak as "%s"', (dayCount, expectedText) => {
  expect(formatPrizeProgress({ dayCount, lastDate: TODAY }, TODAY)).toBe(expectedText);
});
