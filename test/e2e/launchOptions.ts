import path from 'node:path';
import { findChromium } from './findChromium';

/** What Chromium's fake microphone hears. globalSetup.ts writes it. */
export const MICROPHONE_FILE_PATH = path.resolve('build/e2e/microphone.wav');

const DISABLED_FEATURES = [
  // These load two hidden pages for each window, at a second of CPU time per test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Chromium reads only the last --disable-features, so Playwright's defaults are repeated.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${MICROPHONE_FILE_PATH}`,
  ],
};
