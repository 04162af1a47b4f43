import { expect } from '@playwright/test';
import { TEST_CUSTOMERS, TEST_PASSWORD } from '../../backend/dev/testLogins';
import { launchApp, submitSignIn, test } from '../support/fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;

async function fetchLastDrawDate(request, { apiBaseUrl }) {
  const data = { email: TEST_CUSTOMERS.rowan.email, password: TEST_PASSWORD };
  const signInResponse = await request.post(`${apiBaseUrl}/auth/login`, { data });
  const headers = { Authorization: `Bearer ${(await signInResponse.json()).accessToken}` };
  const drawsResponse = await request.get(`${apiBaseUrl}/daily-draws`, { headers });
  return (await drawsResponse.json()).items[0].date;
}

test('acceptance check 7: the seventh draw shows a streak of 7 and a prize line at price 0', async ({
  page,
  request,
  backend,
}) => {
  // On the system clock, midnight could pass after the sample draws were dated.
  const lastDrawDate = await fetchLastDrawDate(request, backend);
  await page.clock.setSystemTime(Date.parse(`${lastDrawDate}T12:00Z`) + DAY_MS);
  await launchApp(page, '/sign-in');
  await submitSignIn(page);
  await page.getByRole('button', { name: 'Today’s card is waiting' }).click();
  await expect(page.getByRole('heading', { name: '6 days in a row' })).toBeVisible();

  await page.getByRole('button', { name: 'Turn the card over' }).click();

  await expect(page.getByRole('heading', { name: '7 days in a row' })).toBeVisible();
  const basketResponse = page.waitForResponse(/\/basket\/prizes\//);
  await page.getByRole('button', { name: 'Add to basket' }).click();
  const { lines } = await (await basketResponse).json();
  expect(lines).toContainEqual(
    expect.objectContaining({ prizeKind: 'streak7', unitPriceMinor: 0 }),
  );
  await page.getByRole('button', { name: 'View basket' }).click();
  await expect(page.getByRole('button', { name: 'Remove Rose quartz tumble' })).toBeVisible();
});
