import { expect } from '@playwright/test';
import { launchApp, submitSignIn, test } from '../support/fixtures';

test('acceptance check 7: the seventh draw shows a streak of 7 and a prize line at price 0', async ({
  page,
}) => {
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
