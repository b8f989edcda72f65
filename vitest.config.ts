import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,app,dev}/**/*.test.ts'],
    // No account in the tests uses this zone, so code that depends on the process's zone fails.
    env: { TZ: 'Asia/Tokyo' },
    isolate: false,
    // Each worker runs a server, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
