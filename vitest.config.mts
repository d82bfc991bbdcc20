import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

/** Each of these needs its own process. */
const ISOLATED_FILES = [
  // Reads the peak memory of the process.
  'server/audio/receiveFile.test.ts',
  // Calls `vi.mock`.
  'server/audio/uploads/uploadRoutes.test.ts',
];

const projectOptions = {
  globals: true,
  setupFiles: ['test/seedRandom.ts'],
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
            '{components,dev,domain,model,server,services,stores,test,theme,web}/**/*.test.ts',
          ],
          exclude: [...defaultExclude, ...ISOLATED_FILES],
          // Loading the server's modules again for each file costs more than most tests.
          isolate: false,
          restoreMocks: true,
        },
      },
      {
        test: {
          ...projectOptions,
          name: 'isolated',
          include: ISOLATED_FILES,
        },
      },
    ],
  },
});
