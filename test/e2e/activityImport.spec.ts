import { clickButton, expect, pickFiles, test } from './fixtures';
import { getTracks } from './playlistSteps';

async function importSample(page, mode, fileName) {
  await page.goto('/');
  await page.getByRole('radio', { name: mode }).click();
  await pickFiles(page, `Import ${mode}`, `dev/activities/samples/${fileName}`);
}

test('acceptance 4: a .gpx without cadence fills in distance and time, with a notice', async ({
  page,
}) => {
  await importSample(page, 'run', 'run-without-cadence.gpx');

  await expect(page.getByLabel('Distance')).toHaveValue('5');
  await expect(page.getByLabel('Goal time')).toHaveValue('0:27:30');
  await expect(page.getByText('No cadence in file')).toBeVisible();
});

test('a .fit file sets the cadence', async ({ page }) => {
  await importSample(page, 'run', 'long-run.fit');

  await expect(page.getByLabel('166 steps /min')).toBeVisible();
});

test('an import whose parser cannot be loaded shows "Needs connection"', async ({
  page,
}) => {
  await page.route('**/parseActivityFile*', route => route.abort());

  await importSample(page, 'run', 'long-run.fit');

  await expect(page.getByText('Needs connection')).toBeVisible();
});

test("acceptance 6: a climb is shown at 75, and 80 updates only that segment's tracks", async ({
  page,
}) => {
  await importSample(page, 'ride', 'one-climb.tcx');
  await expect(
    page.getByRole('img', { name: '1 climb at 75 BPM' }),
  ).toBeVisible();
  await clickButton(page, 'Generate');
  const otherTracks = (await getTracks(page)).filter(({ bpm }) => bpm > 85);

  await clickButton(page, /^Climb, .* 75 BPM/);
  await page
    .getByRole('button', { name: 'Increase Section BPM' })
    .click({ clickCount: 5 });
  await clickButton(page, 'Pick songs at 80 BPM');
  await page.getByText(/^Picked .* at 80 BPM/).waitFor();

  const tracks = await getTracks(page);
  expect(tracks.filter(({ bpm }) => Math.abs(bpm - 80) > 2)).toEqual(
    otherTracks,
  );
  expect(tracks.length).toBeGreaterThan(otherTracks.length);
});

test('a tap on the chart selects that segment', async ({ page }) => {
  await importSample(page, 'ride', 'several-activities.zip');
  await clickButton(page, /Sunday hills/);

  await page
    .getByRole('img', { name: 'Elevation chart' })
    .tap({ position: { x: 325, y: 60 } });

  await expect(page.getByText(/Section (\d+) of \1/)).toBeVisible();
});
