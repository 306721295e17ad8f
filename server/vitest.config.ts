import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // A zone far from London exposes code that depends on the server's own.
    env: { TZ: 'America/Los_Angeles' },
    // Each worker has its own pool, and a stock PostgreSQL allows 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
