import { defineConfig } from '@playwright/test';
import { chromiumOnPath, headlessShellOnPath } from './scripts/test-tools';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/mongod.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    {
      name: 'shell',
      grepInvert: /@notifications/,
      use: { launchOptions: { executablePath: headlessShellOnPath() ?? chromiumOnPath() } },
    },
    // The headless shell refuses notifications.
    {
      name: 'chromium',
      grep: /@notifications/,
      use: { channel: 'chromium', launchOptions: { executablePath: chromiumOnPath() } },
    },
  ],
});
