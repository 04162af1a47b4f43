import { test as baseTest, expect } from '@playwright/test';
import { TEST_CUSTOMERS, TEST_PASSWORD } from '../../backend/dev/testLogins';
import { startBackendProcess } from '../../frontend/test/support/backendProcess';

/** Makes the app use `backend` in every page of the browser context. */
export async function connectToBackend(context, backend) {
  await context.addInitScript(
    (serverUrl) => localStorage.setItem('serverUrl', serverUrl),
    backend.serverUrl,
  );
}

/** Gives each test its own backend with sample data, and a freshly installed app that uses it. */
export const test = baseTest.extend({
  backend: async ({}, provideFixture) => {
    const backend = await startBackendProcess();
    await provideFixture(backend);
    await backend.dispose();
  },
  context: async ({ context, backend }, provideFixture) => {
    await connectToBackend(context, backend);
    await provideFixture(context);
  },
});

/** Opens `path` on first launch and answers the consent sheet. */
export async function launchApp(page, path = '/', consentAnswer = 'No') {
  await page.goto(path);
  const answerButton = page.getByRole('button', { name: consentAnswer, exact: true });
  await answerButton.click();
  await expect(answerButton).toBeHidden();
}

/** Completes the sign-in screen, which must already be open. */
export async function submitSignIn(page, customer = TEST_CUSTOMERS.rowan) {
  const passwordField = page.getByLabel('Password', { exact: true });
  await page.getByLabel('Email', { exact: true }).fill(customer.email);
  await passwordField.fill(TEST_PASSWORD);
  await passwordField.press('Enter');
  await passwordField.waitFor({ state: 'detached' });
}
