import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

/** These call `vi.mock`, so they need their own module graph. */
const MODULE_MOCK_FILES = ['server/audio/uploads/uploadRoutes.test.ts'];

const projectOptions = {
  globals: true,
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  cacheDir: 'build/vitest',
  test: {
    globalSetup: ['test/server/globalSetup.ts'],
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      {
        test: {
          ...projectOptions,
          name: 'shared',
          include: [
            '{bench,dev,domain,model,server,services,stores,test,theme,web}/**/*.test.ts',
          ],
          exclude: [...defaultExclude, ...MODULE_MOCK_FILES],
          // Loading the server's modules again for each file costs more than most tests.
          isolate: false,
          restoreMocks: true,
        },
      },
      {
        test: {
          ...projectOptions,
          name: 'isolated',
          include: MODULE_MOCK_FILES,
        },
      },
    ],
  },
});
