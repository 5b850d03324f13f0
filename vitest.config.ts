import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The server runs on UTC, and set time must never depend on that.
    env: { TZ: 'UTC' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'rules', include: ['{packages/*,apps/planner}/test/**/*.test.ts'], isolate: false },
      },
      ...['server', 'long'].map((name) => ({
        extends: true as const,
        test: {
          name,
          include: [`test/${name}/**/*.test.ts`],
          globalSetup: 'test/support/mongod.ts',
          isolate: false,
          ...(name === 'long' && { testTimeout: 600_000 }),
        },
      })),
    ],
  },
});
