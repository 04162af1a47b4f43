import { expect } from '@playwright/test';
import { launchApp, test } from '../support/fixtures';
import { fetchNextSession, installSharedClock, readCountdownSeconds } from '../support/live';

const TWO_HOURS_SECONDS = 2 * 60 * 60;
/** Covers the sample start time's rounding to a minute, and the time that the app takes to launch. */
const TOLERANCE_SECONDS = 5 * 60;

test('acceptance check 2: the countdown reads about two hours and ticks every second', async ({
  page,
  backend,
}) => {
  await installSharedClock(page, () => fetchNextSession(backend));
  await launchApp(page);

  await page.getByRole('tab', { name: 'Live', exact: true }).click();

  const initialSeconds = await readCountdownSeconds(page);
  expect(Math.abs(initialSeconds - TWO_HOURS_SECONDS)).toBeLessThan(TOLERANCE_SECONDS);

  const { startsAt } = await fetchNextSession(backend);
  await page.clock.pauseAt(Date.parse(startsAt) - 3_600_250);
  for (const expectedSeconds of [3600, 3599, 3598]) {
    await page.clock.runFor(1000);
    await expect.poll(() => readCountdownSeconds(page)).toBe(expectedSeconds);
  }
});

test('the Live tab reads "On now" from zero until a poll finds that the session has ended', async ({
  page,
  backend,
}) => {
  let session = await fetchNextSession(backend);
  await installSharedClock(page, () => session);
  await launchApp(page, '/live');
  await page.clock.setSystemTime(Date.parse(session.startsAt));
  await expect(page.getByText('On now')).toBeVisible();

  session = null;
  await page.clock.fastForward('00:20');

  await expect(page.getByText('No live sale scheduled yet')).toBeVisible();
});
