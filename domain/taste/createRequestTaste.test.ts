import { generateRequestSchema } from '../../model/generation';
import type { LibraryContent } from '../../model/library';
import { DEFAULT_TUNING } from '../../model/tuning';
import { createLibraryImportRecord } from '../../test/factories/library';
import { createSong } from '../../test/factories/song';
import { createRequestTaste, NEWEST_SONG_COUNT } from './createRequestTaste';
import { ImportedLibrary } from './ImportedLibrary';
import type { UserTaste } from './UserTaste';

const RATED_AT = '2026-01-01T00:00:00.000Z';
const RUN_AT_170 = generateRequestSchema.parse({
  mode: 'run',
  targetBpm: 170,
  goalTimeS: 3000,
  randomSeed: 1,
});

function createTaste(
  content: Partial<LibraryContent>,
  overrides: Partial<UserTaste> = {},
): UserTaste {
  return {
    songRatings: {},
    artistRatings: {},
    recentPlaylists: [],
    library: new ImportedLibrary([createLibraryImportRecord(content)]),
    ...overrides,
  };
}

it('orders picked artists before imported ones, and those by their number of songs', () => {
  const taste = createTaste(
    {
      artists: [
        { id: 'rare', name: 'Rare', songCount: 1 },
        { id: 'frequent', name: 'Frequent', songCount: 9 },
      ],
    },
    {
      artistRatings: {
        picked: { name: 'Picked', verdict: 'liked', ratedAt: RATED_AT },
      },
    },
  );

  const { likedArtistIds } = createRequestTaste(taste, null, DEFAULT_TUNING);

  expect(likedArtistIds).toEqual(['picked', 'frequent', 'rare']);
});

it('sends an imported song that the user blocked only as blocked', () => {
  const song = createSong();
  const taste = createTaste(
    { songs: [song] },
    {
      songRatings: {
        [song.id]: { ...song, verdict: 'blocked', ratedAt: RATED_AT },
      },
    },
  );

  expect(createRequestTaste(taste, null, DEFAULT_TUNING)).toMatchObject({
    likedSongIds: [],
    blockedSongIds: [song.id],
  });
});

it.each([
  { bpm: 171, likedSongsOnly: false, isSent: true },
  { bpm: 85, likedSongsOnly: false, isSent: true },
  { bpm: 177, likedSongsOnly: false, isSent: false },
  { bpm: 177, likedSongsOnly: true, isSent: true },
  { bpm: 120, likedSongsOnly: true, isSent: false },
])(
  'sends an older like at $bpm BPM for a run at 170 with likedSongsOnly $likedSongsOnly: $isSent',
  ({ bpm, likedSongsOnly, isSent }) => {
    const song = createSong({ bpm });
    const newerSongs = Array.from({ length: NEWEST_SONG_COUNT }, () =>
      createSong(),
    );
    const taste = createTaste({ songs: [...newerSongs, song] });

    const { likedSongIds } = createRequestTaste(taste, RUN_AT_170, {
      ...DEFAULT_TUNING,
      likedSongsOnly,
    });

    expect(likedSongIds.includes(song.id)).toBe(isSent);
  },
);
