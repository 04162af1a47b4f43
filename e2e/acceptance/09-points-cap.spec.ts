import { expect } from '@playwright/test';
import { TEST_CUSTOMERS } from '../../backend/dev/testLogins';
import { test } from '../support/fixtures';
import { getAmount, openBasketWithProduct } from '../support/shop';

test('acceptance check 9: a £3 subtotal uses 300 of 1,000 points and totals £0.00', async ({
  page,
}) => {
  await openBasketWithProduct(page, 'carnelian-tumble', TEST_CUSTOMERS.morgan);
  await expect(getAmount(page, 'Subtotal')).toHaveText('£3.00');
  await expect(page.getByText('1,000 left after')).toBeVisible();

  await page.getByRole('button', { name: 'Use maximum' }).click();

  await expect(getAmount(page, 'Total')).toHaveText('£0.00');
  await expect(page.getByText('300 points = £3.00 off')).toBeVisible();
});
