import { expect } from '@playwright/test';
import { launchApp, test } from './support/fixtures';
import { fetchCrystals, openCrystal, waitForDatabaseWrites } from './support/guide';

test('the Guide works after the backend stops and the app restarts', async ({ page, backend }) => {
  const crystals = await fetchCrystals(backend);
  const resultCount = page.getByText(`${crystals.length} crystals`, { exact: true });
  await launchApp(page);
  await openCrystal(page, crystals[0]);
  await waitForDatabaseWrites(page);

  await backend.stop();
  await page.goto('/');

  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(resultCount).toBeVisible();
  await openCrystal(page, crystals.at(-1));
  await expect(page.getByText(crystals.at(-1).summary)).toBeVisible();
});
