import { expect } from '@playwright/test';
import { addCollectionItem, getItemCard } from '../support/collection';
import { launchApp, test } from '../support/fixtures';

test('acceptance check 5: deleting the only item shows the empty state', async ({ page }) => {
  await launchApp(page, '/collection');
  await addCollectionItem(page, { name: 'Beach agate' });

  await getItemCard(page, 'Beach agate').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page.getByRole('button', { name: 'Delete crystal' }).click();

  await expect(page.getByText('Start your collection')).toBeVisible();
});
