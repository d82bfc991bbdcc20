import { Buffer } from 'buffer';
import { v5 as createNameUuid } from 'uuid';
import { MAX_AUDIO_FILE_BYTES, MAX_AUDIO_SAMPLE_COUNT } from '../../model/bpm';
import type {
  DeviceFile,
  DeviceSong,
  FileProblem,
} from '../../model/deviceSong';
import type { ReadableFile } from '../../model/readableFile';
import { MAX_FULL_AUDIO_DURATION_S } from '../playback/audioSource';
import { convertToStoredName } from '../song/storedName';
import { hasExplicitTitle } from '../song/explicitContent';
import { mapGenreLabel } from '../song/mapGenreLabel';
import { normalizeText } from '../song/normalizeText';
import { toDeviceSongId } from '../song/songOrigin';
import { deriveNameFields } from './deviceSongEdits';
import { getBaseName } from './musicFileNames';
import { readSongTags, type SongTags } from './readSongTags';

/** Taggers write 0 for an unknown tempo, and some write it multiplied by 10 or 100. */
const MIN_TAGGED_BPM = 50;
const MAX_TAGGED_BPM = 220;
/** Distinguishes two files of equal name and size. */
const ID_SAMPLE_BYTES = 32;
const ID_NAMESPACE = '5b0c7f0e-3c1d-4d55-9a52-7e6f1c2ab940';

/** Returns the song of `file` before its audio is analysed. Rejects when `content` cannot be read. */
export async function readDeviceSong(
  file: DeviceFile,
  content: ReadableFile,
): Promise<DeviceSong> {
  const sample = await readIdSample(content);
  const tags = await readSongTags(content);
  const title =
    convertToStoredName(tags.title) ||
    convertToStoredName(getBaseName(file.name)) ||
    'Untitled';
  const artist = convertToStoredName(tags.artist);
  const bpm = isPlausibleBpm(tags.bpm) ? tags.bpm : null;
  return {
    // The id is independent of the path, so a file keeps it when it moves and on another device.
    id: toDeviceSongId(
      createNameUuid(
        [title, artist, file.sizeBytes, sample].join('|'),
        ID_NAMESPACE,
      ),
    ),
    ...deriveNameFields(title, artist),
    genres: [...new Set(tags.genres.map(normalizeText).flatMap(mapGenreLabel))],
    year: tags.year,
    explicit: tags.isExplicit || hasExplicitTitle(title),
    durationS: tags.durationS && Math.max(1, Math.round(tags.durationS)),
    file,
    problem: findFileProblem(file, tags),
    bpm,
    bpmSource: bpm === null ? null : 'tag',
    measurement: null,
  };
}

async function readIdSample(content: ReadableFile): Promise<string> {
  const offset = Math.floor(content.sizeBytes / 2);
  const length = Math.min(ID_SAMPLE_BYTES, content.sizeBytes - offset);
  return Buffer.from(await content.readBytes(offset, length)).toString('hex');
}

function isPlausibleBpm(bpm: number | null): boolean {
  return bpm !== null && bpm >= MIN_TAGGED_BPM && bpm <= MAX_TAGGED_BPM;
}

/** Also keeps from the decoder any file that could exhaust the memory. */
function findFileProblem(
  { sizeBytes }: DeviceFile,
  { durationS, isProtected, sampleCount }: SongTags,
): FileProblem | null {
  if (isProtected) {
    return 'protected';
  }
  if (durationS === null) {
    return sizeBytes > MAX_AUDIO_FILE_BYTES ? 'damaged' : null;
  }
  if (durationS > MAX_FULL_AUDIO_DURATION_S) {
    return 'tooLong';
  }
  return sampleCount > MAX_AUDIO_SAMPLE_COUNT ? 'unsupported' : null;
}
