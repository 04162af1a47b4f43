import { expect } from '@playwright/test';
import { TEST_CUSTOMERS } from '../../backend/dev/testLogins';
import { addCollectionItem, getPhotoWidth } from '../support/collection';
import { connectToBackend, launchApp, submitSignIn, test } from '../support/fixtures';

const ITEMS = [
  { name: 'Beach agate', photoWidth: 400 },
  { name: 'Pyrite cube', photoWidth: 500 },
  { name: 'Birthday geode', photoWidth: 600 },
];

/** Returns a page with empty storage, as after a reinstall. */
async function reinstallApp(browser, backend) {
  const page = await browser.newPage();
  await connectToBackend(page.context(), backend);
  return page;
}

test('acceptance check 6: three items come back with their photos after a reinstall', async ({
  page,
  browser,
  backend,
}) => {
  await launchApp(page, '/collection');
  for (const item of ITEMS) await addCollectionItem(page, item);
  await page.getByRole('button', { name: 'Back up now' }).click();
  await submitSignIn(page, TEST_CUSTOMERS.isla);
  await expect(page.getByText('All backed up')).toBeVisible();

  const newPage = await reinstallApp(browser, backend);
  await launchApp(newPage, '/sign-in');
  await submitSignIn(newPage, TEST_CUSTOMERS.isla);
  await newPage.getByRole('button', { name: 'Restore now' }).click();

  for (const { name, photoWidth } of ITEMS) {
    await expect.poll(() => getPhotoWidth(newPage, name)).toBe(photoWidth);
  }
  await newPage.close();
});
