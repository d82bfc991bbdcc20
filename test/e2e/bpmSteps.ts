import type { Page } from '@playwright/test';
import { encodeWav } from '../../domain/encodeWav';
import { createMusicWav, type MusicOptions } from '../audio/synthesizeMusic';

/** What Chromium's fake microphone hears. */
export const MICROPHONE_MUSIC = {
  seed: 7,
  bpm: 128,
  durationS: 30,
  sampleRateHz: 16_000,
};

export function createMusicFile(title: string, options: MusicOptions) {
  return {
    name: `${title}.wav`,
    mimeType: 'audio/wav',
    buffer: createMusicWav(options),
  };
}

export const SILENT_FILE = {
  name: 'Silence.wav',
  mimeType: 'audio/wav',
  buffer: encodeWav(new Float32Array(80_000), 8000),
};

export const TEXT_FILE = {
  name: 'Notes.mp3',
  mimeType: 'audio/mpeg',
  buffer: Buffer.from('This is not audio.'),
};

export async function openTool(page: Page, name: string) {
  await page.goto('/bpm');
  await selectTool(page, name);
}

export function selectTool(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function getSongRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

/** Sends touches whose timestamps are `intervalS` apart, so that machine load does not affect the tempo. */
export async function touchPad(
  page: Page,
  tapCount: number,
  intervalS: number,
) {
  const box = (await page
    .getByRole('button', { name: 'Tap the beat' })
    .boundingBox())!;
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  const startS = Date.now() / 1000;
  for (let index = 0; index < tapCount; index++) {
    const timestamp = startS + index * intervalS;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [center],
      timestamp,
    });
    // Each touch lasts longer than the one before, so timing the release would give another tempo.
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp: timestamp + 0.03 * (index + 1),
    });
  }
}
