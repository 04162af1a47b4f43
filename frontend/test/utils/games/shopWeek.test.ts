import { TEST_WEEK } from '@/test/support/gamesFactory';
import { formatDaysLeft } from '@/utils/shopWeek';

it.each([
  [TEST_WEEK.firstDate, '7 days left'],
  [TEST_WEEK.lastDate, 'Last day'],
])('labels %s "%s"', (today, expectedLabel) => {
  expect(formatDaysLeft(TEST_WEEK, today)).toBe(expectedLabel);
});
