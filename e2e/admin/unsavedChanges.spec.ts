import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { signInAsStaff } from './support';

test('another form on the page asks before it discards typed text', async ({ page, backend }) => {
  const dialogTypes = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });
  await signInAsStaff(page, backend, '/admin/products/moldavite');
  await page.getByLabel('Description').fill('Olive green, 2 cm.');

  await page.getByRole('button', { name: 'Update stock' }).click();

  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
});
