import { defineConfig } from 'vitest/config';

/** The server's tests of faults, upgrades and hosting, which `npm run test:long` runs. */
const HOSTING =
  'test/server/{backup,faults,fetch-mongod,formats,limits,restore-order,running,simulation,start,upgrades}.test.ts';
const globalSetup = 'test/support/mongod.ts';

export default defineConfig({
  test: {
    // The server runs on UTC, and set time must never depend on that.
    env: { TZ: 'UTC' },
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    projects: [
      { name: 'rules', include: ['{packages/*,apps/planner}/test/**/*.test.ts'] },
      { name: 'server', include: ['test/server/**/*.test.ts'], exclude: [HOSTING], globalSetup },
      { name: 'hosting', include: [HOSTING], globalSetup },
      { name: 'long', include: ['test/long/**/*.test.ts'], globalSetup, testTimeout: 600_000 },
    ].map((test) => ({ extends: true as const, test })),
  },
});
