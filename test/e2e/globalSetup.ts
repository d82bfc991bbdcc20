import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createMusicWav } from '../audio/synthesizeMusic';
import { MICROPHONE_MUSIC } from './bpmSteps';
import { MICROPHONE_FILE_PATH } from './launchOptions';

export const WEB_DIRECTORY = path.resolve('build/e2e/web');

/** Builds the production web client that every worker's server serves. */
function buildWebClient() {
  execFileSync(
    'npx',
    ['vite', 'build', '--outDir', WEB_DIRECTORY, '--logLevel', 'error'],
    { stdio: 'inherit' },
  );
}

export default function writeSharedFiles() {
  buildWebClient();
  writeFileSync(MICROPHONE_FILE_PATH, createMusicWav(MICROPHONE_MUSIC));
}
