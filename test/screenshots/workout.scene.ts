import { clickButton, expect, pickFiles } from '../e2e/fixtures';
import { getTrackRows } from '../e2e/playlistSteps';
import { test } from './fixtures';
import { installFontScale, scaleText, setFontScale } from './largeText';

test('run workout', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Run' }).click();
  await page.getByRole('checkbox', { name: 'Workout' }).click();
  await captureScreen('build-workout');

  await clickButton(page, 'Change workout');
  await captureScreen('workout-list');

  await page.getByRole('radio', { name: /Kilometre repeats/ }).click();
  await clickButton(page, /Sections/);
  await captureScreen('workout-editor');

  await clickButton(page, /^Fast/);
  await captureScreen('workout-section');
});

test('ride workout', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Ride' }).click();
  await clickButton(page, 'Plan a workout');
  await clickButton(page, 'Generate');
  await getTrackRows(page).first().waitFor();
  await captureScreen('playlist-workout');
});

test('Pause is in view on a small phone with large text', async ({
  page,
  context,
}) => {
  await installFontScale(context);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await page.getByRole('radio', { name: 'Ride' }).click();
  await clickButton(page, 'Plan a workout');
  await clickButton(page, 'Generate');
  await setFontScale(page, 2);
  await clickButton(page, 'Listen');
  await page.getByRole('timer').waitFor();

  await scaleText(page, 2);

  await expect(page.getByRole('button', { name: 'Pause' })).toBeInViewport({
    ratio: 1,
  });
});

test('empty workout', async ({ page, captureScreen }) => {
  await page.goto('/workout');
  await pickFiles(page, 'Import', 'dev/activities/samples/one-climb.tcx');
  await page.getByText(/not a planned workout/).waitFor();
  await captureScreen('workout-import-error');
});
