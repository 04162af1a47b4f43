import { expect } from '@playwright/test';
import { launchApp, test } from '../support/fixtures';
import { applyFilters, fetchCrystals } from '../support/guide';

const MAX_ROW_HEIGHT = 140;

async function getListedNames(page) {
  const rowTexts = await page.getByRole('link').allInnerTexts();
  return rowTexts.map((rowText) => rowText.split('\n')[0]).sort();
}

test('acceptance check 1: purple and crown lists only crystals with both, and Clear filters restores all', async ({
  page,
  backend,
}) => {
  const crystals = await fetchCrystals(backend);
  const expectedNames = crystals
    .filter(({ colours, chakras }) => colours.includes('purple') && chakras.includes('crown'))
    .map(({ name }) => name)
    .sort();
  expect(expectedNames).toContain('Amethyst');
  await launchApp(page);

  await applyFilters(page, ['Purple', 'Crown']);

  // The list mounts only the rows that fit the viewport.
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height + expectedNames.length * MAX_ROW_HEIGHT });
  await expect.poll(() => getListedNames(page)).toEqual(expectedNames);

  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expect(page.getByText(`${crystals.length} crystals`, { exact: true })).toBeVisible();
  await expect(page.getByText(crystals[0].name, { exact: true })).toBeVisible();
});
