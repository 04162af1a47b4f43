import { expect } from '@playwright/test';
import { addCollectionItem, getItemCard, getPhotoWidth } from '../support/collection';
import { launchApp, test } from '../support/fixtures';

test('acceptance check 4: an item added offline is in the grid, and still there after a restart', async ({
  page,
  context,
  backend,
}) => {
  await backend.stop();
  await launchApp(page, '/collection');
  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();

  await addCollectionItem(page, {
    name: 'Beach agate',
    notes: 'Found at Whitby',
    photoWidth: 3000,
  });
  // The browser needs its network to load the app again. The backend stays down.
  await context.setOffline(false);
  await page.reload();

  await expect(getItemCard(page, 'Beach agate')).toContainText('Found at Whitby');
  await expect.poll(() => getPhotoWidth(page, 'Beach agate')).toBe(2048);
});
