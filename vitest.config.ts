import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('client', import.meta.url)) } },
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['**/*.phone.test.ts'],
    setupFiles: ['test/support/seededProperties.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    // Each file has a server with its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
  },
});
