/** The fictional catalogue. The phone's dev entry imports this file, so it uses no Node module. */
import { createRandom, type Random } from '../../domain/math/createRandom';
import { deriveSongIdentity } from '../../domain/song/deriveSongIdentity';
import type { GenreId } from '../../model/genre';
import type { Song } from '../../model/song';
import { DEV_BANDS } from './devBands';
import { DEV_SONG_TITLES } from './devSongTitles';

export const DEV_MEDIA_PATH = '/dev/media';

/** Offsets from a cluster's tempo. Doubled for half time, they stay within ±2. */
const BPM_OFFSETS = [0, 0.6, -0.4, 0, -0.9, 0.3, 0.9, -0.6];
const ACOUSTIC_GENRES: GenreId[] = ['folk', 'country', 'soul', 'latin'];
const TRIPLE_METRE_BPMS = [104, 116];
const EXPLICIT_SONG_INTERVAL = 23;
/** Each band starts a year after the previous one, and releases a song a year. */
const FIRST_YEAR = 1972;

/** Weighted so that the default run, ride, intervals, bell and golf presets fill without widening. */
const SONG_BPMS = [
  ...[90, 160, 166, 170].flatMap(bpm => createCluster(bpm, 18)),
  ...[75, 100, 112, 129, 150, 176, 186, 194].flatMap(bpm =>
    createCluster(bpm, 10),
  ),
  ...Array.from({ length: 38 }, (_value, index) => 120 + index),
  ...[80, 80.5, 102, 104, 106, 108, 110, 114, 116, 118],
];

export interface DevSong extends Song {
  durationS: number;
  firstBeatS: number;
}

export const DEV_SONGS: DevSong[] = SONG_BPMS.map(createDevSong);

function createCluster(bpm: number, songCount: number): number[] {
  return Array.from(
    { length: songCount },
    (_value, index) => bpm + BPM_OFFSETS[index % BPM_OFFSETS.length],
  );
}

function createDevSong(bpm: number, index: number): DevSong {
  const random = createRandom(index);
  const id = createSongId(index);
  const title = DEV_SONG_TITLES[index];
  const bandIndex = index % DEV_BANDS.length;
  const { name: artist, genre } = DEV_BANDS[bandIndex];
  const { artistIds, workKey } = deriveSongIdentity({ title, artist });
  const firstBeatS = drawNumber(random, 0.05, 0.3);
  return {
    id,
    recordingId: null,
    isrc: null,
    title,
    artist,
    artistIds,
    workKey,
    genres: [genre],
    bpm,
    verified: true,
    popularity: Math.round(drawNumber(random, 3, 97)),
    durationS: Math.round(drawNumber(random, 195, 255)),
    year: FIRST_YEAR + bandIndex + Math.floor(index / DEV_BANDS.length),
    beatsPerBar: TRIPLE_METRE_BPMS.includes(bpm) ? 3 : 4,
    beatDivision: 2,
    explicit: (index + 1) % EXPLICIT_SONG_INTERVAL === 0,
    isRated: true,
    energy: drawNumber(random, 0.55, 0.95),
    danceability: drawNumber(random, 0.45, 0.9),
    valence: drawNumber(random, 0.2, 0.95),
    acousticness: drawNumber(
      random,
      0,
      ACOUSTIC_GENRES.includes(genre) ? 0.7 : 0.2,
    ),
    isPlaylistEligible: true,
    isPrivate: false,
    previewUrl: `${DEV_MEDIA_PATH}/${id}/preview.wav`,
    audioUrl: `${DEV_MEDIA_PATH}/${id}/full.wav`,
    artUrl: null,
    firstBeatS,
    previewFirstBeatS: firstBeatS,
  };
}

/** Returns a stable UUID. Fibonacci hashing spreads the ids, because sampling reads them in order. */
function createSongId(index: number): string {
  const hash = Math.imul(index + 1, 0x9e3779b1) >>> 0;
  const prefix = hash.toString(16).padStart(8, '0');
  return `${prefix}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Returns a number with two decimals. */
function drawNumber(random: Random, min: number, max: number): number {
  return Math.round((min + random() * (max - min)) * 100) / 100;
}
