import { DEV_SONGS } from '../../dev/catalog/devSongs';
import {
  NO_STEADY_BEAT_MESSAGE,
  UNSUPPORTED_AUDIO_MESSAGE,
} from '../../model/bpm';
import {
  createMusicFile,
  getSongRow,
  MICROPHONE_MUSIC,
  openTool,
  selectTool,
  SILENT_FILE,
  TEXT_FILE,
  touchPad,
} from './bpmSteps';
import {
  clickButton,
  completeSignIn,
  expect,
  pickFiles,
  test,
} from './fixtures';
import { getTrackTitles } from './playlistSteps';

/** Covers a 10 s recording, or encoding two minutes of audio, on a busy machine. */
const AUDIO_TIMEOUT_MS = 60_000;

test.use({ permissions: ['microphone'] });

test('acceptance 9: eight taps 0.5 s apart show 120 BPM', async ({ page }) => {
  await page.goto('/bpm');

  await touchPad(page, 8, 0.5);

  await expect(page.getByRole('button', { name: 'Tap the beat' })).toHaveText(
    '120BPM',
  );
  await expect(page.getByRole('radio', { name: '120 8 taps' })).toBeChecked();
});

test('the tap pad counts each key press and click once', async ({ page }) => {
  await page.goto('/bpm');
  const pad = page.getByRole('button', { name: 'Tap the beat' });

  await pad.click();
  await page.keyboard.press('Space');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('radio', { name: '3 taps' })).toBeVisible();
});

test('Search shows the tempo of a misspelt song', async ({ page }) => {
  const song = DEV_SONGS.find(({ title }) => title === 'Paper Satellites')!;
  await openTool(page, 'Search');

  await page.getByRole('searchbox').fill('paper satelites');

  await expect(getSongRow(page, song.title)).toContainText(
    `${Math.round(song.bpm)}BPM`,
  );
});

test('Upload measures a file', async ({ page }) => {
  await openTool(page, 'Upload');

  await pickFiles(page, 'Choose a file', createMusicFile('Demo', { bpm: 110 }));

  await expect(page.getByRole('status', { name: '110 BPM' })).toBeVisible({
    timeout: AUDIO_TIMEOUT_MS,
  });
});

test('Listen identifies a kept track through the microphone', async ({
  page,
  backend,
}) => {
  await openTool(page, 'Upload');
  await pickFiles(
    page,
    'Choose a file',
    createMusicFile('Garage Demo', MICROPHONE_MUSIC),
  );
  await clickButton(page, 'Keep in My uploads');
  await completeSignIn(page, backend);
  await page
    .getByText('Kept in My uploads')
    .waitFor({ timeout: AUDIO_TIMEOUT_MS });

  await selectTool(page, 'Listen');
  await clickButton(page, 'Start listening');

  await expect(
    page.getByRole('group', { name: /^Garage Demo,.* 128 BPM$/ }),
  ).toBeVisible({ timeout: AUDIO_TIMEOUT_MS });
});

test.describe('My uploads', () => {
  test.beforeEach(async ({ page, backend }) => {
    await page.goto('/my-music/uploads');
    await clickButton(page, 'Sign in to add songs');
    await completeSignIn(page, backend);
  });

  test('builds a playlist from a corrected track, without a deleted one', async ({
    page,
  }) => {
    await pickFiles(page, 'Add songs', [
      createMusicFile('Corrected', { seed: 1, bpm: 120, durationS: 61 }),
      createMusicFile('Deleted', { seed: 2, bpm: 160, durationS: 61 }),
    ]);
    await getSongRow(page, 'Deleted').click({ timeout: AUDIO_TIMEOUT_MS });
    await clickButton(page, 'Delete Deleted');
    await clickButton(page, 'Delete');
    await getSongRow(page, 'Deleted').waitFor({ state: 'hidden' });
    await getSongRow(page, 'Corrected').click();
    await clickButton(page, 'Edit song');
    await page.getByLabel('Beats per minute').fill('160');
    await clickButton(page, 'Save');

    await clickButton(page, 'Build from these');
    await clickButton(page, 'Generate');

    expect(await getTrackTitles(page)).toEqual(['Corrected']);
  });

  test('names the reason for each rejected file and keeps the rest', async ({
    page,
  }) => {
    await pickFiles(page, 'Add songs', [
      TEXT_FILE,
      SILENT_FILE,
      createMusicFile('Demo', {}),
    ]);

    await expect(getSongRow(page, 'Demo')).toBeVisible({
      timeout: AUDIO_TIMEOUT_MS,
    });
    await expect(page.getByText(UNSUPPORTED_AUDIO_MESSAGE)).toBeVisible();
    await expect(page.getByText(NO_STEADY_BEAT_MESSAGE)).toBeVisible();
  });
});
