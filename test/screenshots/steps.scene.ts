import type { Page } from '@playwright/test';
import { createRun, WALKING } from '../../dev/steps/StepGenerator';
import { clickButton } from '../e2e/fixtures';
import { openDraft } from '../e2e/listenSteps';
import {
  createMovementDispatcher,
  denyMotionPermission,
} from '../e2e/stepSensor';
import { generateDevPlaylist } from '../factories/playback';
import { test } from './fixtures';

async function startRunPlaylist(page: Page) {
  await openDraft(
    page,
    await generateDevPlaylist(
      { mode: 'run', targetBpm: 170, goalTimeS: 1500 },
      { title: '5K in 25:00' },
    ),
  );
  await clickButton(page, 'Listen');
}

test('follow my steps', async ({ page, captureScreen }) => {
  const dispatchMovement = createMovementDispatcher(page);
  await startRunPlaylist(page);
  await clickButton(page, 'Sound');
  await page.getByRole('switch', { name: 'Steps' }).click();
  await clickButton(page, 'Close');
  await dispatchMovement(createRun(166), 20);
  await captureScreen('steps-hold');

  await page.getByRole('radio', { name: 'Follow my steps' }).click();
  for (const cadenceSpm of [167, 168, 170, 169, 171, 174, 175, 173, 174, 173]) {
    await dispatchMovement(createRun(cadenceSpm), 15);
  }
  await page.getByText('music is with you').waitFor();
  await captureScreen('steps-follow');

  await dispatchMovement(WALKING, 15);
  await clickButton(page, 'Pause');
  await captureScreen('steps-paused');

  await clickButton(page, 'Finish run');
  await captureScreen('steps-summary');
});

test('follow without a sensor', async ({ page, captureScreen }) => {
  await startRunPlaylist(page);
  await page.getByRole('radio', { name: 'Follow my steps' }).click();
  await page.getByText('No motion sensor').waitFor();
  await captureScreen('steps-no-sensor');
});

test('measure my cadence', async ({ page, captureScreen }) => {
  const dispatchMovement = createMovementDispatcher(page);
  await page.goto('/');
  await page.getByRole('radio', { name: 'Run' }).click();
  await clickButton(page, /Your stride/);
  await clickButton(page, /Measure my cadence/);
  await captureScreen('steps-measure');

  await clickButton(page, 'Start');
  await dispatchMovement(createRun(174), 12);
  await captureScreen('steps-measuring');

  await dispatchMovement(createRun(174), 9);
  await captureScreen('steps-measured');

  await denyMotionPermission(page);
  await clickButton(page, 'Measure again');
  await captureScreen('steps-denied');
});
