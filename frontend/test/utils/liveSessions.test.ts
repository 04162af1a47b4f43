import {
  describeCountdown,
  describeEndedSession,
  formatRelativeTime,
  formatSessionDuration,
  getSecondsUntilStart,
  splitCountdown,
} from '@/utils/liveSessions';
import { buildLiveSession, buildReplay, createTimestamp } from '../support/liveFactories';

it('splits seconds into days, hours, minutes and seconds', () => {
  expect(splitCountdown(93_784)).toEqual({ days: 1, hours: 2, minutes: 3, seconds: 4 });
});

it.each([
  ['18:59:59.999', 1],
  ['19:00', 0],
  ['19:30', 0],
])('at %s counts %i seconds to a 19:00 start', (clockTime, expectedSeconds) => {
  const nowMs = Date.parse(createTimestamp(clockTime));

  expect(getSecondsUntilStart(buildLiveSession(), nowMs)).toBe(expectedSeconds);
});

it.each([
  [86_520, 'Starts in 1 day, 2 minutes'],
  [59, 'Starts in less than a minute'],
])('describes %i seconds as "%s"', (totalSeconds, expectedText) => {
  expect(describeCountdown(splitCountdown(totalSeconds))).toBe(expectedText);
});

it.each([
  ['2027-01-15T19:00Z', 'today, 7 pm'],
  ['2027-01-16T00:30Z', 'tomorrow, 12:30 am'],
  ['2027-01-21T19:00Z', 'Thursday, 7 pm'],
  ['2027-01-22T19:00Z', 'Fri 22 Jan, 7 pm'],
  ['2027-07-02T18:00Z', 'Fri 2 Jul, 7 pm'],
])('formats %s as "%s"', (isoTime, expectedText) => {
  expect(formatRelativeTime(new Date(isoTime), new Date('2027-01-15T12:00Z'))).toBe(expectedText);
});

it.each([
  ['20:40', '1 h 40 min'],
  ['21:00', '2 h'],
  ['19:45', '45 min'],
  ['19:00', ''],
])('formats a session from 19:00 to %s as "%s"', (endTime, expectedText) => {
  const session = buildLiveSession({ endedAt: createTimestamp(endTime) });

  expect(formatSessionDuration(session)).toBe(expectedText);
});

it('describes an ended session by its short date and product count', () => {
  const session = buildReplay({ featuredProductIds: ['geode', 'slice'] });

  expect(describeEndedSession(session)).toBe('2 Jan 2027 · 2\u00A0pieces');
});
