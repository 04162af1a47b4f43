import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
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

export async function expectNoSeriousAxeViolation(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.target).join(', ')}`);
  expect(seriousViolations, page.url()).toEqual([]);
}
