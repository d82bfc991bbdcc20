import type { TempoAnalysis } from '../../model/bpm';
import {
  createMusicFile,
  getSongRow,
  MICROPHONE_MUSIC,
  openTool,
  selectTool,
  SILENT_FILE,
  TEXT_FILE,
  touchPad,
} from '../e2e/bpmSteps';
import { clickButton, completeSignIn, pickFiles } from '../e2e/fixtures';
import { test } from './fixtures';

const LONG_TITLE =
  'The Long Way Round the Reservoir Before Sunrise on the Coldest Sunday of the Year with Nobody Else Awake to See It';

/** In bytes per second; -1 is unlimited. */
const SLOW_UPLINK = {
  offline: false,
  latency: 0,
  downloadThroughput: -1,
  uploadThroughput: 20_000,
};

const UNCERTAIN_ANALYSIS: TempoAnalysis = {
  bpm: 86,
  alternateBpm: 172,
  isOctaveUncertain: true,
  confidence: 0.9,
  verified: true,
  steadiness: 1,
  beatDivision: 2,
  beatTimesS: [0.1],
  firstBeatS: 0.1,
  durationS: 30,
};

test.use({ permissions: ['microphone'] });

test('tap and search', async ({ page, captureScreen }) => {
  await page.goto('/bpm');
  await captureScreen('bpm-tap-empty');
  await touchPad(page, 8, 0.5);
  await captureScreen('bpm-tap');

  await selectTool(page, 'Search');
  await captureScreen('bpm-search-empty');
  await page.getByRole('searchbox').fill('light');
  await getSongRow(page, 'First Light').first().click();
  await captureScreen('bpm-search');

  await page.context().setOffline(true);
  await selectTool(page, 'Listen');
  await clickButton(page, 'Start listening');
  await captureScreen('bpm-listen-offline');
});

test('upload and listen', async ({ page, backend, captureScreen }) => {
  await openTool(page, 'Listen');
  await captureScreen('bpm-listen-ready');
  await clickButton(page, 'Start listening');
  await captureScreen('bpm-listen-recording');
  await page.getByText("Instep doesn't know this song").waitFor();
  await captureScreen('bpm-listen-unknown');

  await selectTool(page, 'Upload');
  await captureScreen('bpm-upload-empty');
  await pickFiles(page, 'Choose a file', TEXT_FILE);
  await page.getByText("Couldn't measure this file").waitFor();
  await captureScreen('bpm-upload-failed');

  const file = createMusicFile('Garage Demo', MICROPHONE_MUSIC);
  const session = await page.context().newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', SLOW_UPLINK);
  await pickFiles(page, 'Choose a file', file);
  await captureScreen('bpm-upload-sending');
  await clickButton(page, 'Cancel');
  await session.send('Network.emulateNetworkConditions', {
    ...SLOW_UPLINK,
    uploadThroughput: -1,
  });

  await pickFiles(page, 'Choose a file', file);
  await page.getByRole('status', { name: '128 BPM' }).waitFor();
  await captureScreen('bpm-upload');
  await clickButton(page, 'Keep in My uploads');
  await completeSignIn(page, backend);
  await page.getByText('Kept in My uploads').waitFor();

  await selectTool(page, 'Listen');
  await clickButton(page, 'Listen again');
  await page.getByText('Garage Demo').waitFor();
  await captureScreen('bpm-listen');

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await clickButton(page, 'Listen again');
  await page.getByText('Microphone access is off').waitFor();
  await captureScreen('bpm-listen-denied');
});

test('octave in doubt', async ({ page, backend, captureScreen }) => {
  await page.route(`${backend.url}/bpm/analyse`, route =>
    route.fulfill({ json: UNCERTAIN_ANALYSIS }),
  );
  await openTool(page, 'Upload');
  await pickFiles(
    page,
    'Choose a file',
    createMusicFile('Garage Demo', { bpm: 86, durationS: 30 }),
  );
  await clickButton(page, 'Hear 172');
  await captureScreen('bpm-upload-doubt');
});

test('my uploads', async ({ page, backend, captureScreen }) => {
  await page.goto('/my-music/uploads');
  await captureScreen('uploads-signed-out');
  await clickButton(page, 'Sign in to add songs');
  await completeSignIn(page, backend);

  await pickFiles(
    page,
    'Add songs',
    [LONG_TITLE, 'Towpath', 'Hill Repeats', 'Garage Demo'].map((title, index) =>
      createMusicFile(title, {
        seed: index,
        bpm: 104 + 8 * index,
        durationS: 64 + 7 * index,
      }),
    ),
  );
  await getSongRow(page, 'Garage Demo').click({ timeout: 60_000 });
  await captureScreen('uploads');
  await clickButton(page, 'Edit song');
  await captureScreen('uploads-edit');
  await clickButton(page, 'Save');

  await pickFiles(page, 'Add songs', [SILENT_FILE]);
  await page.getByText('Not added').waitFor();
  await page.context().setOffline(true);
  await pickFiles(page, 'Add songs', [
    createMusicFile(LONG_TITLE, {}),
    TEXT_FILE,
  ]);
  await captureScreen('uploads-failed');

  await page.context().setOffline(false);
  // The handler leaves the request pending.
  await page.route(`${backend.url}/uploads`, () => {});
  await page.reload();
  await captureScreen('uploads-loading');
});
