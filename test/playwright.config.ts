import { defineConfig } from '@playwright/test';
import { loadEnvironment } from '@wirehand/server/app/run-entry-point';
import { findChromium } from './support/chromium.ts';

loadEnvironment();

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './support/global-setup.ts',
  build: { external: ['**/dist/**'] },
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    // Neither the site's zone nor the server's, so a leak of local time fails a test.
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
  },
});
