import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/browser';
import { PREVIEW_URL } from './scripts/previewUrl';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  reporter: 'dot',
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Pacific/Auckland',
    actionTimeout: 15_000,
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: { command: 'npm run preview:serve', url: PREVIEW_URL, reuseExistingServer: !process.env.CI },
});
