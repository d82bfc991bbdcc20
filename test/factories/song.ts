import type { Song } from '../../model/song';

let songCount = 0;

/** Returns a valid UUID that depends only on `index`. */
export function createIndexedUuid(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Each song has its own id, title and artist. */
export function createSong(overrides: Partial<Song> = {}): Song {
  songCount += 1;
  return {
    id: createIndexedUuid(songCount),
    recordingId: null,
    isrc: null,
    title: `Song ${songCount}`,
    artist: `Artist ${songCount}`,
    artistIds: [`artist ${songCount}`],
    workKey: `artist ${songCount}|song ${songCount}`,
    genres: ['pop'],
    bpm: 160,
    verified: true,
    popularity: 50,
    durationS: 200,
    year: null,
    beatsPerBar: 4,
    beatDivision: null,
    explicit: false,
    isRated: true,
    energy: 0.7,
    danceability: 0.6,
    valence: 0.5,
    acousticness: 0.1,
    isPlaylistEligible: true,
    isPrivate: false,
    previewUrl: null,
    audioUrl: null,
    artUrl: null,
    firstBeatS: null,
    previewFirstBeatS: null,
    ...overrides,
  };
}
