import { expect } from '@playwright/test';
import { TEST_CUSTOMERS } from '../backend/dev/testLogins';
import { test } from './support/fixtures';
import { openBasketWithProduct } from './support/shop';

test('paying on the website completes the order and empties the basket', async ({ page }) => {
  await openBasketWithProduct(page, 'amethyst-cluster', TEST_CUSTOMERS.morgan);
  await page.getByRole('button', { name: 'Use maximum' }).click();
  const websitePromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Checkout · £10.00' }).click();
  const website = await websitePromise;
  await expect(page.getByRole('heading', { name: 'Payment still pending' })).toBeVisible();

  await website.getByRole('button', { name: /^Pay/ }).click();
  await website.getByRole('button', { name: 'Close this window' }).waitFor();
  await website.close();

  await expect(page.getByRole('heading', { name: 'Paid. Thank you!' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Your basket is empty')).toBeVisible();
});
