import { clickButton, pickFiles } from '../e2e/fixtures';
import { getTrackRows } from '../e2e/playlistSteps';
import { test } from './fixtures';

const SAMPLE_DIRECTORY = 'dev/activities/samples';

test('ride', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Ride' }).click();
  await captureScreen('ride-empty');

  await pickFiles(
    page,
    'Import ride',
    `${SAMPLE_DIRECTORY}/several-activities.zip`,
  );
  await page.getByText('Which activity?').waitFor();
  await captureScreen('ride-choose-activity');

  await clickButton(page, /Sunday hills/);
  await captureScreen('build-ride');

  await clickButton(page, /^Your speed/);
  await captureScreen('ride-own-speed');
  await clickButton(page, 'Use this speed');

  await clickButton(page, 'Replace ride');
  await captureScreen('ride-recent');
  await page.getByRole('radio', { name: /Sunday hills/ }).click();

  await clickButton(page, 'Edit one section');
  await clickButton(page, 'Next section');
  await captureScreen('ride-section');

  await clickButton(page, 'Generate');
  await getTrackRows(page).first().waitFor();
  await captureScreen('playlist-ride');
});

test('run import', async ({ page, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Run' }).click();
  await pickFiles(
    page,
    'Import run',
    `${SAMPLE_DIRECTORY}/run-without-cadence.gpx`,
  );
  await page.getByText('No cadence in file').waitFor();
  await captureScreen('run-no-cadence');

  await pickFiles(page, 'Import run', `${SAMPLE_DIRECTORY}/one-climb.tcx`);
  await page.getByText('This looks like a ride').waitFor();
  await captureScreen('run-other-sport');

  await clickButton(page, 'Close');
  await page.getByRole('radio', { name: 'Ride' }).click();
  await pickFiles(
    page,
    'Import ride',
    `${SAMPLE_DIRECTORY}/route-without-time.gpx`,
  );
  await page.getByText('How fast will you ride?').waitFor();
  await captureScreen('ride-speed');
});
