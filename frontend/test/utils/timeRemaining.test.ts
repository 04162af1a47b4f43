import { formatTimeRemaining } from '@/utils/timeRemaining';

it.each([
  ['2027-01-18T13:00:00Z', '3 days left'],
  ['2027-01-16T10:59:00Z', '22 h left'],
  ['2027-01-15T12:59:59Z', '59 min left'],
  ['2027-01-15T12:00:30Z', 'Under 1 min left'],
  ['2027-01-15T12:00:00Z', null],
])('formats the time from noon on 15 January until %s as %s', (deadline, expected) => {
  expect(formatTimeRemaining(deadline, Date.parse('2027-01-15T12:00:00Z'))).toBe(expected);
});
