import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  cacheDir: 'build/vitest',
  test: {
    globals: true,
    include: [
      '{bench,dev,domain,model,server,services,stores,test,theme,web}/**/*.test.ts',
    ],
    globalSetup: ['test/server/globalSetup.ts'],
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
