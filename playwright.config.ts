import { defineConfig } from '@playwright/test';
import { chromiumOnPath, headlessShellOnPath } from './scripts/test-tools';

/** Whole days, faults, other devices, real footage, and the audit of every screen. */
const LONG = ['days/*.spec.ts', '{first-day,footage,screen-faults,phone-browsers,tablet,small-planner,access}.spec.ts'];
const SHELL = { launchOptions: { executablePath: headlessShellOnPath() ?? chromiumOnPath() } };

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
    // Caching the app on each new device costs a sixth of a test. One that reopens it offline allows the worker.
    { name: 'shell', testIgnore: LONG, grepInvert: /@notifications/, use: { ...SHELL, serviceWorkers: 'block' } },
    { name: 'days', testMatch: LONG, grepInvert: /@notifications/, use: SHELL },
    // The headless shell refuses notifications.
    {
      name: 'chromium',
      grep: /@notifications/,
      use: { channel: 'chromium', launchOptions: { executablePath: chromiumOnPath() } },
    },
  ],
});
