import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { expectNoSeriousAxeViolation, LAPTOP_VIEWPORT, signInAsStaff } from './support';

/** Each entry is a page's path, then the links to follow from it. */
const PAGE_SEQUENCES = [
  ['/admin'],
  ['/admin/live', 'The collector’s cabinet', 'Featured pieces', 'Details'],
  ['/admin/live/new'],
  ['/admin/live/claims', 'Peach stilbite'],
  ['/admin/customers', 'Rowan'],
  ['/admin/orders', 'FS-'],
  ['/admin/activity'],
  ['/admin/settings', 'Staff', 'Your password'],
  ['/admin/unknown'],
];

async function expectAccessiblePage(page) {
  await expectNoSeriousAxeViolation(page);
  const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect(contentWidth, page.url()).toBeLessThanOrEqual(page.viewportSize().width);
}

async function expectAccessiblePages({ page, backend }) {
  await page.goto(`${backend.serverUrl}/admin/sign-in`);
  await expectAccessiblePage(page);
  await signInAsStaff(page, backend);
  for (const [path, ...linkNames] of PAGE_SEQUENCES) {
    await page.goto(backend.serverUrl + path);
    await expectAccessiblePage(page);
    for (const name of linkNames) {
      const linkPath = await page.getByRole('link', { name }).first().getAttribute('href');
      await page.goto(backend.serverUrl + linkPath);
      await expectAccessiblePage(page);
    }
  }
}

test.describe('on a laptop', () => {
  test.use({ viewport: LAPTOP_VIEWPORT });
  test('back office pages fit and have no serious axe violation', expectAccessiblePages);
});

test.describe('on a narrow screen in dark mode', () => {
  test.use({ colorScheme: 'dark', hasTouch: true });
  test('back office pages fit and have no serious axe violation', expectAccessiblePages);
});
