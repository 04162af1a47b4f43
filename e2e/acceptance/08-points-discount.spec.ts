import { expect } from '@playwright/test';
import { TEST_CUSTOMERS } from '../../backend/dev/testLogins';
import { test } from '../support/fixtures';
import { getAmount, openBasketWithProduct } from '../support/shop';

async function removeSampleLiveReservation(page) {
  await page.getByRole('button', { name: 'Remove Purple fluorite cubes' }).click();
  await page.getByRole('button', { name: 'Give it up' }).click();
}

test('acceptance check 8: 500 points reduce a £20 subtotal to £15.00 and leave a balance of 0', async ({
  page,
}) => {
  await openBasketWithProduct(page, 'amethyst-cluster', TEST_CUSTOMERS.rowan);
  await removeSampleLiveReservation(page);
  await expect(getAmount(page, 'Subtotal')).toHaveText('£20.00');
  await expect(page.getByText('500 left after', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Use maximum' }).click();

  await expect(getAmount(page, 'Total')).toHaveText('£15.00');
  await expect(page.getByText('0 left after', { exact: true })).toBeVisible();
});
