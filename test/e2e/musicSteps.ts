import { createId3Tag } from '../audio/createId3Tag';
import { encodeMonoMp3 } from '../audio/encodeLossy';
import { synthesizeMusic } from '../audio/synthesizeMusic';

const SAMPLE_RATE_HZ = 16_000;
const BPM_BY_TITLE = {
  'First Light': 120,
  Overpass: 122,
  Tidewater: 124,
  'Slow Comet': 126,
  'Second Wind': 128,
};

export const ALBUM_TITLES = Object.keys(BPM_BY_TITLE);

/** Returns five tagged MP3 files by one artist, each just over a minute long. */
export function createAlbumFiles() {
  return Promise.all(
    Object.entries(BPM_BY_TITLE).map(async ([title, bpm], index) => {
      const samples = synthesizeMusic({
        seed: index,
        bpm,
        durationS: 62,
        sampleRateHz: SAMPLE_RATE_HZ,
      });
      return {
        name: `0${index + 1}.mp3`,
        mimeType: 'audio/mpeg',
        buffer: Buffer.concat([
          createId3Tag({ title, artist: 'Harbour Lines', cover: Buffer.of() }),
          await encodeMonoMp3(samples, SAMPLE_RATE_HZ),
        ]),
      };
    }),
  );
}
