import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { build, loadConfigFromFile } from 'vite';
import { clickButton } from '../e2e/fixtures';
import { test } from './fixtures';
import { patchFontScale } from './largeText';

const SOURCE_DIRECTORY = path.resolve('test/screenshots/watchClient');
const OUTPUT_DIRECTORY = path.resolve('build/e2e/watchClient');
const CAPTURE_TIMEOUT_MS = 90_000;

/** The release web client has no watch, so this scene builds one with a fake watch. */
async function buildWatchClient() {
  const { config } = await loadConfigFromFile({
    command: 'build',
    mode: 'production',
  });
  config.build.outDir = OUTPUT_DIRECTORY;
  config.build.rolldownOptions.input = `${SOURCE_DIRECTORY}/index.html`;
  await build({
    ...config,
    configFile: false,
    root: SOURCE_DIRECTORY,
    logLevel: 'error',
  });
}

async function openWatchClient(page: Page) {
  await page.route('**/swing/**', route =>
    route.fulfill({ path: `${OUTPUT_DIRECTORY}/index.html` }),
  );
  await page.route('**/assets/*', (route, request) =>
    route.fulfill({ path: OUTPUT_DIRECTORY + new URL(request.url()).pathname }),
  );
  await page.route('**/assets/*.js', async (route, request) => {
    const scriptPath = OUTPUT_DIRECTORY + new URL(request.url()).pathname;
    await route.fulfill({
      body: patchFontScale(await readFile(scriptPath, 'utf8')),
      contentType: 'text/javascript',
    });
  });
  await page.goto('/swing/measure/watch/full');
}

function setWatchReachable(page: Page, isReachable: boolean) {
  return page.evaluate(
    deliveryCount => {
      window.services.watchLink.deliveryCount = deliveryCount;
    },
    isReachable ? 1 : 0,
  );
}

test('golf capture with a watch', async ({ page, captureScreen }) => {
  await buildWatchClient();
  await openWatchClient(page);
  await captureScreen('swing-watch-ready');

  await setWatchReachable(page, false);
  await clickButton(page, 'Start');
  await captureScreen('swing-watch-connecting');

  await page
    .getByText('No watch found')
    .waitFor({ timeout: CAPTURE_TIMEOUT_MS });
  await captureScreen('swing-watch-unreachable');

  await setWatchReachable(page, true);
  await clickButton(page, 'Try again');
  await clickButton(page, 'Start');
  await page.getByRole('timer', { name: 'Swing now' }).waitFor();
  await setWatchReachable(page, false);
  await page.getByText('Missed').waitFor();
  await captureScreen('swing-watch-missed');
});
