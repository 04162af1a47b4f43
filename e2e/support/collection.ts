import { expect } from '@playwright/test';

/** Draws a PNG whose width identifies it. */
async function createPhotoFile(page, width) {
  const dataUrl = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL(),
    { width, height: 300 },
  );
  return {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

export function getItemCard(page, name) {
  return page.getByRole('button', { name });
}

/** Resolves to the decoded width of the photo on an item's card, or 0 if it has not loaded. */
export function getPhotoWidth(page, name) {
  return getItemCard(page, name)
    .locator('img')
    .evaluate((image) => image.naturalWidth);
}

/** Adds an item from the Collection tab, and waits for its card. */
export async function addCollectionItem(page, { name, notes = '', photoWidth = 400 }) {
  await page.getByRole('button', { name: 'Add to collection' }).click();
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photos' }).click();
  await (await fileChooserPromise).setFiles(await createPhotoFile(page, photoWidth));
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Notes', { exact: true }).fill(notes);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getItemCard(page, name)).toBeVisible();
}
