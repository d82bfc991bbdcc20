import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './test/e2e/launchOptions';

export default defineConfig({
  globalSetup: './test/e2e/globalSetup.ts',
  outputDir: 'build/e2e/results',
  reporter: 'list',
  forbidOnly: true,
  // On two cores, a third worker could starve the server's low-priority audio threads.
  workers: 2,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'test/e2e',
      testMatch: '*.spec.ts',
      fullyParallel: true,
      timeout: 120_000,
      // A target that moves between pointerdown and pointerup loses its click.
      use: { reducedMotion: 'reduce' },
    },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.scene.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 1.5 },
    },
  ],
});
