import { expect } from '@playwright/test';
import { buildCrystal, buildCrystalPhoto } from '../frontend/test/support/crystalFactory';
import { launchApp, test } from './support/fixtures';

const PHOTO_URL = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" />',
)}`;

test('a double tap magnifies the full-screen photo', async ({ page }) => {
  const photos = [buildCrystalPhoto({ url: PHOTO_URL, thumbnailUrl: PHOTO_URL })];
  await page.route('**/api/v1/crystals', (route) =>
    route.fulfill({ json: { items: [buildCrystal({ photos })] } }),
  );
  await launchApp(page, '/crystal/amethyst');
  await page.getByRole('button', { name: 'Amethyst, photo 1 of 1' }).click();
  const { width, height } = page.viewportSize();
  const photo = page.getByRole('dialog').getByTestId('photo-image');
  const getPhotoWidth = async () => (await photo.boundingBox()).width;
  await expect.poll(getPhotoWidth).toBe(width);

  await page.mouse.dblclick(width / 2, height / 2);

  await expect.poll(getPhotoWidth).toBeCloseTo(width * 3);
});
