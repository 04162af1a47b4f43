import { expect } from '@playwright/test';
import { launchApp, test } from '../support/fixtures';
import { applyFilters, fetchCrystals, openCrystal, waitForDatabaseWrites } from '../support/guide';

function recordRequests(page) {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  return requests;
}

function listEventNames(requests) {
  return requests
    .filter((request) => request.url().endsWith('/events'))
    .map((request) => request.postDataJSON().name);
}

/** Filters the Guide, opens a crystal, restarts the app and visits every tab. */
async function browseApp(page, backend) {
  const [crystal] = await fetchCrystals(backend);
  await applyFilters(page, ['Purple']);
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await openCrystal(page, crystal);
  await expect(page.getByText(crystal.summary)).toBeVisible();
  await waitForDatabaseWrites(page);
  await page.goto('/');
  for (const name of ['Live', 'Shop', 'Collection', 'Me', 'Guide']) {
    await page.getByRole('tab', { name, exact: true }).click();
  }
}

test('acceptance check 12: no analytics request is sent after the user declines', async ({
  page,
  backend,
  baseURL,
}) => {
  const requests = recordRequests(page);
  await launchApp(page, '/', 'No');

  await browseApp(page, backend);

  const origins = new Set(requests.map((request) => new URL(request.url()).origin));
  expect(listEventNames(requests)).toEqual([]);
  expect(origins).toEqual(new Set([baseURL, backend.serverUrl]));
});

test('the same actions send usage events after the user agrees', async ({ page, backend }) => {
  const requests = recordRequests(page);
  await launchApp(page, '/', 'Yes');

  await browseApp(page, backend);

  await expect
    .poll(() => listEventNames(requests))
    .toEqual(expect.arrayContaining(['guide_filtered', 'crystal_viewed', 'app_opened']));
});
