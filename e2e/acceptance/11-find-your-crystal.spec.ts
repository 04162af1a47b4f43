import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { launchApp, test } from '../support/fixtures';
import { fetchCrystals } from '../support/guide';

async function readPngHeader(filePath) {
  const bytes = await readFile(filePath);
  return {
    signature: bytes.toString('ascii', 1, 4),
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
  };
}

test('acceptance check 11: five answers show three distinct crystals, and Share produces an image', async ({
  page,
  backend,
}) => {
  const catalogueNames = (await fetchCrystals(backend)).map(({ name }) => name);
  await launchApp(page, '/games/crystal-finder');

  for (const questionNumber of [1, 2, 3, 4, 5]) {
    await expect(page.getByText(`Question ${questionNumber} of 5`)).toBeVisible();
    await page.getByRole('radio').first().click();
  }

  await expect(page.getByRole('link')).toHaveCount(3);
  const shownNames = (await page.getByRole('link').allInnerTexts())
    .flatMap((text) => text.split('\n'))
    .filter((line) => catalogueNames.includes(line));
  expect(new Set(shownNames).size).toBe(3);

  await page.getByRole('button', { name: 'Share card' }).click();
  await expect(page.getByRole('img', { name: 'Preview of your card' })).toBeVisible();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share', exact: true }).click();

  const imagePath = await (await downloadPromise).path();
  expect(await readPngHeader(imagePath)).toEqual({ signature: 'PNG', width: 1080, height: 1350 });
});
