import { expect } from '@playwright/test';
import { launchApp, submitSignIn } from './fixtures';

/** Adds a product as a guest, signs in as `customer` when asked, and opens the basket. */
export async function openBasketWithProduct(page, productId, customer) {
  await launchApp(page, `/products/${productId}`);
  await page.getByRole('button', { name: 'Add to basket' }).click();
  await submitSignIn(page, customer);
  await page.getByRole('button', { name: '1 in basket' }).click();
  await expect(page.getByRole('heading', { name: 'Your basket' })).toBeVisible();
}

/** Locates the amount beside `label` in the totals. */
export function getAmount(page, label) {
  return page.getByText(label, { exact: true }).locator('..').getByText('£');
}
