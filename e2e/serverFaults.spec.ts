import { expect } from '@playwright/test';
import { TEST_CUSTOMERS } from '../backend/dev/testLogins';
import { launchApp, test } from './support/fixtures';
import { openCrystal } from './support/guide';
import { getAmount, openBasketWithProduct } from './support/shop';

const API_URL_PATTERN = '**/api/v1/**';

async function interceptRequests(page, handleRoute) {
  await page.route(API_URL_PATTERN, handleRoute);
  return () => page.unroute(API_URL_PATTERN);
}

function respondWithHtml(page, status) {
  return interceptRequests(page, (route) =>
    route.fulfill({ status, contentType: 'text/html', body: '<h1>Down for maintenance</h1>' }),
  );
}

/** Each function starts a fault, and resolves to the function that ends it. */
const FAULTS = {
  'takes over 10 s to respond': (page) => interceptRequests(page, () => {}),
  'returns an HTML error page': (page) => respondWithHtml(page, 502),
  'is down': async (_page, backend) => {
    await backend.stop();
    return backend.start;
  },
};

async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
}

function getOfflineBanner(page) {
  return page.getByRole('alert').filter({ hasText: "You're offline" });
}

function getProductCard(page) {
  return page.getByRole('link', { name: '£' }).first();
}

async function launchAndFillCache(page) {
  await launchApp(page, '/shop');
  await getProductCard(page).waitFor();
  await openTab(page, 'Live');
  await page.getByRole('timer').waitFor();
  await openTab(page, 'Guide');
  await openCrystal(page, { id: 'amethyst', name: 'Amethyst' });
  // Writes commit in order, so once this one shows, the responses above are stored too.
  await page.getByRole('button', { name: 'Add to wishlist' }).click();
  await page.getByRole('button', { name: 'Remove from wishlist' }).waitFor();
}

for (const [description, startFault] of Object.entries(FAULTS)) {
  test.describe(`when the server ${description}`, () => {
    test('a restarted app shows its saved Shop, Live and Guide', async ({ page, backend }) => {
      await launchAndFillCache(page);

      await startFault(page, backend);
      await page.goto('/shop');

      await expect(getProductCard(page)).toBeVisible();
      await expect(getOfflineBanner(page)).toBeVisible();
      await openTab(page, 'Live');
      await expect(page.getByRole('timer')).toBeVisible();
      await openTab(page, 'Guide');
      await openCrystal(page, { id: 'zircon', name: 'Zircon' });
    });

    test('checkout is disabled until it recovers', async ({ page, backend }) => {
      const checkoutButton = page.getByRole('button', { name: 'Checkout' });
      await openBasketWithProduct(page, 'amethyst-cluster', TEST_CUSTOMERS.morgan);
      await page.getByRole('button', { name: 'Back', exact: true }).click();

      const endFault = await startFault(page, backend);
      await page.getByRole('button', { name: '1 in basket' }).click();

      await expect(getOfflineBanner(page)).toBeVisible();
      await expect(getAmount(page, 'Total')).toHaveText('£20.00');
      await expect(checkoutButton).toBeDisabled();
      await endFault();
      await expect(checkoutButton).toBeEnabled();
    });
  });
}

test('a first launch that gets an HTML page with status 200 offers a retry', async ({ page }) => {
  const endFault = await respondWithHtml(page, 200);
  await launchApp(page, '/shop');
  await expect(page.getByRole('heading', { name: 'We couldn’t load the shop' })).toBeVisible();

  await endFault();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getProductCard(page)).toBeVisible();
});
