import { join } from 'node:path';
import { createId3Tag } from '../audio/createId3Tag';
import { createSilentFlac } from '../audio/encodeFlac';
import { createSilentOpus, encodeMonoMp3 } from '../audio/encodeLossy';
import { createSilentAacM4a } from '../audio/encodeM4a';
import { createSongFile } from '../audio/songFile';
import { runInHermes } from './runInHermes';
import { readSongs } from './readSongs';

/** Babel transforms the tag parsers on every run. */
const TIMEOUT_MS = 180_000;

it(
  'reads the same songs in Hermes as in Node',
  { timeout: TIMEOUT_MS },
  async () => {
    const files = Object.entries({
      'song.mp3': Buffer.concat([
        createId3Tag({ title: 'Café 東京', taggedBpm: 174 }),
        await encodeMonoMp3(new Float32Array(88_200), 44_100),
      ]),
      'song.m4a': createSilentAacM4a(2),
      'song.flac': createSilentFlac(2),
      'song.opus': createSilentOpus(2),
      'song.wav': createSongFile(),
    }).map(([name, bytes]) => ({ name, base64: bytes.toString('base64') }));
    const modulePath = join(import.meta.dirname, 'readSongs.ts');

    const hermesSongs = await runInHermes(modulePath, 'readSongs', [files]);

    expect(hermesSongs).toEqual(await readSongs(files));
  },
);
