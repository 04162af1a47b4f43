import { TEST_STAFF } from '../../backend/dev/testStaff';

export const LAPTOP_VIEWPORT = { width: 1280, height: 800 };

/** Signs in to the back office as the test staff account and opens `path`. */
export async function signInAsStaff(page, backend, path = '/admin/') {
  await page.goto(backend.serverUrl + path);
  await page.getByLabel('Email').fill(TEST_STAFF.email);
  await page.getByLabel('Password').fill(TEST_STAFF.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.waitForURL((url) => url.pathname !== '/admin/sign-in');
}
