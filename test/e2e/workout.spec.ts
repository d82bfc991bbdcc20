import { ZWO_TEXT } from '../factories/workoutFiles';
import { clickButton, expect, pickFiles, test } from './fixtures';
import { getTracks } from './playlistSteps';

test('an imported and edited workout gives a playlist whose short sections share songs', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Ride' }).click();
  await clickButton(page, 'Plan a workout');
  await clickButton(page, 'Change workout');
  await pickFiles(page, 'Import', {
    name: 'sprints.zwo',
    mimeType: 'application/xml',
    buffer: Buffer.from(ZWO_TEXT),
  });
  await clickButton(page, /^All out, 0:30/);
  await page.getByRole('textbox', { name: 'Cadence' }).fill('120');
  await clickButton(page, 'Done');
  await clickButton(page, 'Use this workout');

  await clickButton(page, 'Generate');

  await expect(
    page.getByRole('button', { name: /^All out, 10.+120 BPM$/ }),
  ).toBeVisible();
  expect((await getTracks(page)).length).toBeLessThan(10);
});
