import { expect } from '@playwright/test';
import { TEST_CUSTOMERS } from '../../backend/dev/testLogins';
import { launchApp, submitSignIn, test } from '../support/fixtures';
import { signInAsStaff } from './support';

test.beforeEach(async ({ page, backend }) => {
  await signInAsStaff(page, backend);
  await page.getByRole('link', { name: 'Open the desk' }).click();
  await expect(page.getByLabel('Customer', { exact: true })).toBeFocused();
  await page.waitForLoadState();
});

/** Types into the focused picker, waits until `optionName` is selected and moves to the next field. */
async function chooseOption(page, search, optionName) {
  await page.keyboard.type(search);
  await expect(page.getByRole('radio', { name: optionName })).toBeChecked();
  await page.keyboard.press('Enter');
}

test('a claim recorded from the keyboard appears on Me', async ({ page }) => {
  await chooseOption(page, 'isl', 'Isla');
  await chooseOption(page, 'azur', 'Azurite rosette');
  await page.keyboard.type('55');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('status')).toContainText('Isla claimed Azurite rosette for £55.00');

  await launchApp(page, '/sign-in');
  await submitSignIn(page, TEST_CUSTOMERS.isla);
  await page.getByRole('tab', { name: 'Me', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Your live-sale basket' })).toBeVisible();
  await expect(page.getByText('1 piece · £55.00')).toBeVisible();
});

test('the code for a new chat handle can be copied', async ({ page }) => {
  await chooseOption(page, '@fern.fan', 'New handle');
  await chooseOption(page, 'azur', 'Azurite rosette');
  await page.keyboard.press('Enter');
  const confirmation = page.getByRole('status');
  const code = await confirmation.getByRole('code').textContent();
  await page.waitForLoadState();

  await confirmation.getByRole('button', { name: 'Copy' }).click();

  await page.getByRole('searchbox').press('ControlOrMeta+V');
  await expect(page.getByRole('searchbox')).toHaveValue(code);
});

test('tapping another match chooses it and moves to the next field', async ({ page }) => {
  await chooseOption(page, 'isl', 'Isla');
  await page.keyboard.type('Azurite');

  await page.getByText('New piece').click();

  await expect(page.getByLabel('Price each')).toBeFocused();
  await expect(page.getByRole('radio', { name: 'New piece' })).toBeChecked();
});

test('a match for earlier text is not submitted when a search fails', async ({ page }) => {
  await chooseOption(page, 'isl', 'Isla');
  await chooseOption(page, 'azur', 'Azurite rosette');
  await page.route('**/suggestions/*', (route) => route.abort());
  await page.getByLabel('Customer', { exact: true }).fill('morgan');
  await expect(page.getByRole('alert')).toContainText('We couldn’t search');

  await page.getByRole('button', { name: 'Record claim' }).click();

  await expect(page.getByRole('radio', { name: 'morgan@example.com' })).toBeChecked();
  await expect(page.getByText('No claims yet')).toBeVisible();
});

test('starting a sale takes a confirmation', async ({ page }) => {
  await page.getByRole('button', { name: 'Start now' }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Yes, start now' }).click();

  await expect(page.getByRole('button', { name: 'End sale' })).toBeVisible();
});
