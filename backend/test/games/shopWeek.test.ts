import { expect, it } from 'vitest';
import { findShopWeek, getShopWeek } from '../../src/utils/shopTime.ts';

it.each([
  ['2026-12-31T12:00:00Z', '2026-W53'],
  ['2027-01-03T23:59:59.999Z', '2026-W53'],
  ['2027-01-04T00:00:00Z', '2027-W01'],
  ['2028-01-01T12:00:00Z', '2027-W52'],
  ['2029-12-31T12:00:00Z', '2030-W01'],
  ['2027-06-06T22:59:59.999Z', '2027-W22'],
  ['2027-06-06T23:00:00Z', '2027-W23'],
])('puts %s in week %s', (timestamp, expectedWeekKey) => {
  expect(getShopWeek(new Date(timestamp)).weekKey).toBe(expectedWeekKey);
});

it('spans two years in week 53', () => {
  expect(getShopWeek(new Date('2027-01-01T12:00:00Z'))).toMatchObject({
    firstDate: '2026-12-28',
    lastDate: '2027-01-03',
  });
});

it.each([
  ['forward', '2027-03-22T00:00:00.000Z', '2027-03-28T23:00:00.000Z'],
  ['back', '2027-10-24T23:00:00.000Z', '2027-11-01T00:00:00.000Z'],
])('closes at London midnight in the week that clocks go %s', (_direction, startsAt, closesAt) => {
  expect(getShopWeek(new Date(startsAt))).toMatchObject({ startsAt, closesAt });
});

it('accepts the key of week 53 in a year that has one', () => {
  expect(findShopWeek('2026-W53').firstDate).toBe('2026-12-28');
});

it.each(['2027-W53', '2027-W00', '2027-W1', '2027-01-04', ''])(
  'refuses the week key "%s"',
  (weekKey) => {
    expect(findShopWeek(weekKey)).toBeNull();
  },
);
