import { expect } from '@playwright/test';
import { launchApp, submitSignIn, test } from '../support/fixtures';
import { fetchCrystals, waitForDatabaseWrites } from '../support/guide';
import { expectNoSeriousAxeViolation } from '../support/axe';
import { signInAsStaff } from './support';

/** Opens the back office in a second tab, beside the app. */
async function openBackOffice(context, backend, path) {
  const staffPage = await context.newPage();
  await signInAsStaff(staffPage, backend, path);
  return staffPage;
}

test('an imported delivery appears early for a customer and not for a guest', async ({
  page,
  backend,
}) => {
  const csv = [
    'Code;Title;Price;Stock;Crystal;Delivery;Early access from;Public from',
    `URU-1;Uruguay geode;£42,50;1;Amethyst;Uruguay;${new Date().toISOString()};01/01/2099 19:00`,
  ].join('\r\n');
  const file = { name: 'uruguay.csv', mimeType: 'text/csv', buffer: Buffer.from(`\ufeff${csv}`) };
  await signInAsStaff(page, backend, '/admin/products/import');
  await page.getByLabel('CSV file').setInputFiles(file);
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByRole('table', { name: 'Preview' })).toContainText('£42.50');
  await expectNoSeriousAxeViolation(page);
  await page.getByRole('button', { name: 'Import 1 piece' }).click();
  await expect(page.getByRole('status')).toContainText('1 piece added');

  const importedProduct = page.getByRole('link', { name: 'Uruguay geode' });
  await launchApp(page, '/shop');
  await expect(page.getByRole('link', { name: 'Azurite rosette' })).toBeVisible();
  await expect(importedProduct).toBeHidden();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignIn(page);

  await expect(importedProduct).toContainText('Early access');
});

test('a restock raises a wishlist alert', async ({ page, context, backend }) => {
  await launchApp(page, '/crystal/moldavite');
  await page.getByRole('button', { name: 'Add to wishlist' }).first().click();
  await expect(page.getByRole('button', { name: 'Remove from wishlist' }).first()).toBeVisible();
  await page.goto('/collection?tab=wishlist');
  await Promise.all([
    page.waitForResponse((response) => response.url().includes('/devices') && response.ok()),
    page.getByRole('switch', { name: 'Tell me when Moldavite comes in' }).click(),
  ]);

  const staffPage = await openBackOffice(context, backend, '/admin/products/moldavite');
  await staffPage.getByLabel('How many').fill('2');
  await staffPage.getByRole('button', { name: 'Update stock' }).click();
  await expect(staffPage.getByRole('status')).toContainText('Now 2 available');
  await staffPage.close();
  await page.reload();

  const notification = page.getByRole('button', { name: 'Notification: On your wishlist' });
  await expect(notification).toContainText('Moldavite');
});

test('an edited crystal reaches the cached guide and survives a server restart', async ({
  page,
  context,
  backend,
}) => {
  const summary = 'Violet quartz, as the shop describes it.';
  await launchApp(page, '/crystal/amethyst');
  await expect(page.getByRole('heading', { name: 'Amethyst' }).first()).toBeVisible();

  const staffPage = await openBackOffice(context, backend, '/admin/crystals/amethyst');
  await staffPage.getByLabel('Summary').fill(summary);
  await staffPage.getByRole('button', { name: 'Save entry' }).click();
  await expect(staffPage.getByRole('status')).toContainText('Entry saved');
  await staffPage.close();
  await page.reload();
  await expect(page.getByText(summary)).toBeVisible();
  await waitForDatabaseWrites(page);

  await backend.stop();
  await page.reload();
  await expect(page.getByText(summary)).toBeVisible();

  await backend.start();
  const crystals = await fetchCrystals(backend);
  expect(crystals.find(({ id }) => id === 'amethyst').summary).toBe(summary);
});
