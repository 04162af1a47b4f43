import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const EXPORT_PORT = 8090;

// PREVIEW_URL runs the tests against a running dev server instead of the exported preview.
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig({
  outputDir: 'results',
  reporter: 'list',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    },
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `sirv ../frontend/dev/dist --single --quiet --port ${EXPORT_PORT}`,
        port: EXPORT_PORT,
      },
});
