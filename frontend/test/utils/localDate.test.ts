import { formatLocalDate, parseLocalDate } from '@/utils/localDate';

it('keeps the local date at midnight in summer time', () => {
  expect(formatLocalDate(new Date('2027-06-30T23:00:00Z'))).toBe('2027-07-01');
});

it('parses a date as local midnight', () => {
  expect(parseLocalDate('2027-07-01').toISOString()).toBe('2027-06-30T23:00:00.000Z');
});
