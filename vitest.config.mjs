import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['test/{domain,server,shifts,dev}/**/*.test.ts'],
    // The server's child processes inherit this, and so run from their TypeScript source.
    execArgv: ['--import', 'tsx'],
    // Each worker holds a few pools; more would pass PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    testTimeout: 30_000,
    hookTimeout: 90_000,
    expect: { requireAssertions: true, poll: { timeout: 10_000, interval: 25 } },
  },
});
