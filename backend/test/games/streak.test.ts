import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listDailyDraws, syncDailyDraws } from '../../src/services/games/dailyDraw.service.ts';
import { createCustomer } from '../support/customerFactory.ts';
import { createTestContext } from '../support/testServer.ts';
import { buildDraws } from './support/drawFactory.ts';
import { startGamesServer } from './support/gamesServer.ts';

/** Syncs a draw at each local time, dated as the device would date it, and returns each streak. */
async function drawAtLocalTimes(...localTimes) {
  const { context, rowan } = await startGamesServer();
  const streakDayCounts = [];
  for (const localTime of localTimes) {
    context.setNow(localTime);
    streakDayCounts.push((await rowan.syncDates(localTime.slice(0, 10))).streakDayCount);
  }
  return streakDayCounts;
}

it('continues when clocks go forward', async () => {
  const streaks = await drawAtLocalTimes(
    '2027-03-27T23:55+00:00',
    '2027-03-28T00:05+00:00',
    '2027-03-29T00:01+01:00',
  );

  expect(streaks).toEqual([1, 2, 3]);
});

it('continues when clocks go back and draws are over 48 hours apart', async () => {
  const streaks = await drawAtLocalTimes(
    '2027-10-30T00:05+01:00',
    '2027-10-31T23:55+00:00',
    '2027-11-01T00:05+00:00',
  );

  expect(streaks).toEqual([1, 2, 3]);
});

it('continues after travel east to a date that is ahead of the server', async () => {
  const streaks = await drawAtLocalTimes('2027-01-08T06:00+00:00', '2027-01-09T07:00+09:00');

  expect(streaks).toEqual([1, 2]);
});

it('does not reset after travel west to an earlier date', async () => {
  const streaks = await drawAtLocalTimes(
    '2027-01-08T09:00+13:00',
    '2027-01-09T09:00+13:00',
    '2027-01-08T20:00-10:00',
    '2027-01-10T23:00-10:00',
  );

  expect(streaks).toEqual([1, 2, 2, 3]);
});

it('resets to 1 after a missed day', async () => {
  const streaks = await drawAtLocalTimes(
    '2027-01-05T12:00Z',
    '2027-01-06T23:55Z',
    '2027-01-08T00:05Z',
  );

  expect(streaks).toEqual([1, 2, 1]);
});

it.each([
  ['2027-01-08T11:59:59Z', 2],
  ['2027-01-08T12:00:00Z', 0],
])('lapses only when the next date has ended in every time zone (%s)', async (now, expected) => {
  const { context, rowan } = await startGamesServer();
  context.setNow(now);

  expect((await rowan.syncDates('2027-01-05', '2027-01-06')).streakDayCount).toBe(expected);
});

it('joins the draws of two devices', async () => {
  const { rowan } = await startGamesServer();
  await rowan.syncDates('2027-01-04', '2027-01-05');
  await rowan.syncDates('2027-01-07', '2027-01-08');

  expect((await rowan.syncDates('2027-01-06')).streakDayCount).toBe(5);
});

it('gives the same result for a repeated upload', async () => {
  const { rowan } = await startGamesServer();
  const firstResult = await rowan.syncDates('2027-01-06', '2027-01-08');

  expect(await rowan.syncDates('2027-01-06', '2027-01-08')).toEqual(firstResult);
});

it('stores the same streaks for any order and grouping of uploads', () => {
  const context = createTestContext();
  const storeUploads = (uploads) => {
    const { id } = createCustomer(context);
    for (const draws of uploads) syncDailyDraws(context, id, draws);
    return listDailyDraws(context, id);
  };
  const uploadsArbitrary = fc.array(
    fc.shuffledSubarray(buildDraws('2026-12-28', '2027-01-08'), { maxLength: 4 }),
  );

  fc.assert(
    fc.property(uploadsArbitrary, (uploads) => {
      expect(storeUploads(uploads)).toEqual(storeUploads([uploads.flat()]));
    }),
    { seed: 1, numRuns: 30 },
  );
});
