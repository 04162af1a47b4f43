import { expect } from '@playwright/test';
import { expectNoSeriousAxeViolation } from './support/axe';
import { addCollectionItem } from './support/collection';
import { launchApp, submitSignIn, test } from './support/fixtures';

/** Each entry is a path, then the buttons to press from it. Each opens a screen or a sheet. */
const GUEST_SEQUENCES = [
  ['/crystal/amethyst', 'Shop this crystal'],
  ['/crystal/amethyst/compare/fluorite'],
  ['/photo-credits'],
  ['/', 'Filters'],
  ['/shop'],
  ['/basket'],
  ['/collection'],
  ['/me'],
  ['/sign-in'],
  ['/games'],
  ['/games/badges'],
  ['/games/badges/first-draw'],
  ['/games/challenge'],
  ['/games/crystal-finder'],
  ['/games/moon', 'Share card'],
  ['/games/star-sign', 'Date of birth'],
  ['/unknown'],
];

const CUSTOMER_SEQUENCES = [
  ['/live', 'Play The collector’s cabinet'],
  ['/featured-products'],
  ['/products/amethyst-cluster'],
  ['/basket', 'Remove Purple fluorite cubes'],
  ['/me', 'Sign out'],
  ['/points'],
  ['/prizes'],
  ['/claim-code'],
  ['/notifications'],
  ['/privacy', 'Delete my data'],
  ['/friends', 'Enter a friend’s code'],
  ['/friends/blocked'],
  ['/games/leaderboard'],
  ['/games/daily-card'],
  ['/games/journal', 'Amethyst', 'Edit your answer'],
  ['/games/quizzes', 'Prize quiz rules'],
  ['/games/quizzes/result'],
  ['/games/quizzes/meanings'],
];

const COLLECTION_SEQUENCES = [
  ['/collection/edit'],
  ['/collection', 'Sort'],
  ['/collection?tab=wishlist', 'Add to wishlist'],
  ['/collection', 'Beach agate', 'Delete'],
];

/** Opens `path` as the browser's Forward button does, which is much faster than a reload. */
async function navigateTo(page, path) {
  const readPageText = () => page.locator('body').innerText();
  const previousText = await readPageText();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await expect.poll(readPageText).not.toBe(previousText);
}

async function expectAccessibleScreen(page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).not.toBeInViewport();
  await expectNoSeriousAxeViolation(page);
}

async function expectAccessibleSequences(page, sequences) {
  const dialog = page.getByRole('dialog');
  for (const [path, ...buttonNames] of sequences) {
    await navigateTo(page, path);
    await expectAccessibleScreen(page);
    for (const name of buttonNames) {
      const previousUrl = page.url();
      await page.getByRole('button', { name }).first().click();
      await expect.poll(() => page.url() !== previousUrl || dialog.isVisible()).toBe(true);
      await expectAccessibleScreen(page);
    }
    await page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
  }
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme, axe finds no serious violation`, () => {
    test.slow();
    // Reduced motion keeps axe from measuring contrast in the middle of a fade.
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('on the consent sheet and a guest’s screens', async ({ page }) => {
      const consentSheet = page.getByRole('dialog', { name: 'Welcome to Fernstone' });
      await page.goto('/');
      await consentSheet.waitFor();
      await expectAccessibleScreen(page);
      await consentSheet.getByRole('button', { name: 'No' }).click();
      await consentSheet.waitFor({ state: 'hidden' });
      await expectAccessibleSequences(page, GUEST_SEQUENCES);
    });

    test('on a customer’s screens', async ({ page }) => {
      await launchApp(page, '/sign-in');
      await submitSignIn(page);
      await expectAccessibleSequences(page, [['/orders', 'FS-']]);
      const checkoutResultPath = `/checkout-result?orderId=${page.url().split('/').at(-1)}`;
      await expectAccessibleSequences(page, [[checkoutResultPath], ...CUSTOMER_SEQUENCES]);
    });

    test('on the screens of a collection with an item', async ({ page }) => {
      await launchApp(page, '/collection');
      await addCollectionItem(page, { name: 'Beach agate' });
      await expectAccessibleSequences(page, COLLECTION_SEQUENCES);
    });
  });
}
