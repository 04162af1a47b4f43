import { expect } from '@playwright/test';
import { launchApp, test } from '../support/fixtures';
import { fetchNextSession, installSharedClock } from '../support/live';

const LEAD_TIME_MS = 30 * 60_000;

test('acceptance check 3: a local notification arrives 30 minutes before the start', async ({
  page,
  backend,
}) => {
  const session = await fetchNextSession(backend);
  const notification = page.getByRole('button', { name: /^Notification: Live sale starts at/ });
  await installSharedClock(page, () => session);
  await launchApp(page, '/live');
  await Promise.all([
    page.waitForEvent('console', (message) => message.text().includes(`liveSession:${session.id}`)),
    page.getByRole('switch', { name: 'Remind me' }).click(),
  ]);
  await page.getByRole('tab', { name: 'Me', exact: true }).click();

  await page.clock.pauseAt(Date.parse(session.startsAt) - LEAD_TIME_MS - 1000);
  await expect(notification).toBeHidden();
  await page.clock.runFor(2000);

  await expect(notification).toContainText(session.title);
});
