import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { expectNoSeriousAxeViolation } from '../support/axe';
import { LAPTOP_VIEWPORT, signInAsStaff } from './support';

/** Each entry is a page's path, then the links to follow from it. */
const PAGE_SEQUENCES_BY_SECTION = {
  'live desk and shop': [
    ['/admin/live', 'The collector’s cabinet', 'Featured pieces', 'Details'],
    ['/admin/live/new'],
    ['/admin/live/claims', 'Peach stilbite'],
    ['/admin/products', 'Add a piece'],
    ['/admin/products/moldavite'],
    ['/admin/products/deliveries', 'Import a delivery'],
  ],
  'guide and games': [
    ['/admin/crystals', 'Add a stone'],
    ['/admin/crystals/amethyst', 'Photos'],
    ['/admin/games', 'Choose prize', 'Challenge', 'Questions'],
    ['/admin/games/streak-gift'],
    ['/admin/games/prizes', 'Names'],
    ['/admin/games/quiz-questions', 'Add question'],
    ['/admin/games/daily-questions', 'Add question'],
  ],
  other: [
    ['/admin'],
    ['/admin/customers', 'Rowan'],
    ['/admin/orders', 'FS-'],
    ['/admin/activity'],
    ['/admin/settings', 'Staff', 'Your password'],
    ['/admin/unknown'],
  ],
};

const BROWSER_OPTIONS_BY_DEVICE = {
  'a laptop': { viewport: LAPTOP_VIEWPORT },
  'a narrow screen in dark mode': { colorScheme: 'dark', hasTouch: true },
} as const;

async function expectAccessiblePage(page) {
  await expectNoSeriousAxeViolation(page);
  const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect(contentWidth, page.url()).toBeLessThanOrEqual(page.viewportSize().width);
}

async function expectAccessiblePages(page, backend, pageSequences) {
  await page.goto(`${backend.serverUrl}/admin/sign-in`);
  await expectAccessiblePage(page);
  await signInAsStaff(page, backend);
  for (const [path, ...linkNames] of pageSequences) {
    await page.goto(backend.serverUrl + path);
    await expectAccessiblePage(page);
    for (const name of linkNames) {
      const linkPath = await page.getByRole('link', { name }).first().getAttribute('href');
      await page.goto(backend.serverUrl + linkPath);
      await expectAccessiblePage(page);
    }
  }
}

for (const [device, browserOptions] of Object.entries(BROWSER_OPTIONS_BY_DEVICE)) {
  test.describe(`on ${device}`, () => {
    test.use(browserOptions);
    for (const [section, pageSequences] of Object.entries(PAGE_SEQUENCES_BY_SECTION)) {
      test(`${section} pages fit and have no serious axe violation`, ({ page, backend }) =>
        expectAccessiblePages(page, backend, pageSequences));
    }
  });
}
