import { expect } from '@playwright/test';

export async function fetchCrystals(backend) {
  const response = await fetch(`${backend.apiBaseUrl}/crystals`);
  return (await response.json()).items;
}

/** Selects each of `labels` in the filter sheet, then closes it. */
export async function applyFilters(page, labels) {
  await page.getByRole('button', { name: /^Filters/ }).click();
  for (const name of labels) await page.getByRole('checkbox', { name, exact: true }).click();
  const showButton = page.getByRole('button', { name: /^Show \d+ crystal/ });
  await showButton.click();
  await expect(showButton).toBeHidden();
}

/** Searches the Guide for `crystal` and waits for its detail screen. */
export async function openCrystal(page, crystal) {
  await page.getByRole('searchbox', { name: 'Search crystals' }).fill(crystal.name);
  await page.getByRole('link').getByText(crystal.name, { exact: true }).click();
  await page.waitForURL(`/crystal/${crystal.id}`);
}

/**
 * Call it on a crystal's screen before a reload. It adds the crystal to the wishlist, which shows
 * only after its own write and every earlier one have committed.
 */
export async function waitForDatabaseWrites(page) {
  await page.getByRole('button', { name: 'Add to wishlist' }).first().click();
  await expect(page.getByRole('button', { name: 'Remove from wishlist' }).first()).toBeVisible();
}
