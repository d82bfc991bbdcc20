import { clickButton, pickFiles } from '../e2e/fixtures';
import { getTrackRows } from '../e2e/playlistSteps';
import { test } from './fixtures';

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

test('empty workout', async ({ page, captureScreen }) => {
  await page.goto('/workout');
  await pickFiles(page, 'Import', 'dev/activities/samples/one-climb.tcx');
  await page.getByText(/not a planned workout/).waitFor();
  await captureScreen('workout-import-error');
});
