import { expect } from '@playwright/test';
import { launchApp, submitSignIn, test } from '../support/fixtures';

test('acceptance check 10: an early-access product is hidden from a guest and visible after sign-in', async ({
  page,
}) => {
  const publicProduct = page.getByRole('link', { name: 'Azurite rosette' });
  const earlyProduct = page.getByRole('link', { name: 'Labradorite freeform' });
  await launchApp(page, '/shop');
  await expect(publicProduct).toBeVisible();
  await expect(earlyProduct).toBeHidden();

  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignIn(page);

  await expect(earlyProduct).toBeVisible();
  await expect(earlyProduct).toContainText('Early access');
});
