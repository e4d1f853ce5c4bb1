import { defineConfig } from '@playwright/test';

import { chromiumOptions, PHONE_VIEWPORT } from './scripts/lib/chromium';

export default defineConfig({
  testDir: '__tests__/browser',
  outputDir: '.cache/test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: { viewport: PHONE_VIEWPORT, actionTimeout: 30_000, launchOptions: chromiumOptions() },
});
