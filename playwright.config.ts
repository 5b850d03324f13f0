import { defineConfig } from '@playwright/test';
import { chromiumOnPath } from './scripts/test-tools';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/mongod.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: { executablePath: chromiumOnPath() }, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
