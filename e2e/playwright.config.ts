import { execSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

// Set PREVIEW_URL to test a running dev server. Otherwise `webServer` serves the exported preview
// on a free port, and Playwright sets the variable from the named group in `wait`.
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig({
  outputDir: 'results',
  reporter: 'list',
  fullyParallel: true,
  // The default counts every core of a container's host.
  workers: Math.ceil(availableParallelism() / 2),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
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
        command: 'sirv ../frontend/dev/dist --single --no-clear --no-logs --port 0',
        wait: { stdout: /(?<preview_url>http:\/\/localhost:\d+)/ },
      },
});
