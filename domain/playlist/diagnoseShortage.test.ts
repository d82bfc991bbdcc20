import { createMemorySongSource } from '../../dev/fakeApi/createMemorySongSource';
import { createRequest, createSongs } from '../../test/factories/generation';
import { createPlaylist } from '../../test/factories/playlist';
import { diagnoseShortage } from './diagnoseShortage';
import { revisePlaylist } from './revisePlaylist';

/** Generates 30 minutes at 160 BPM, which takes nine songs, and diagnoses the result. */
async function diagnosePlaylist(songs, overrides = {}) {
  const source = createMemorySongSource(songs);
  const fillPlaylist = ({ tuning, tracks, removedSongIds }) =>
    revisePlaylist(source, {
      ...createRequest({ tuning }),
      tracks,
      change: { type: 'fill' },
      appliedToleranceBpm: null,
      excludedSongIds: removedSongIds,
    });
  const playlist = createPlaylist({
    durationS: 1800,
    tracks: [],
    ...overrides,
  });
  const { tracks } = await fillPlaylist(playlist);
  return diagnoseShortage({ ...playlist, tracks }, fillPlaylist);
}

it.each([
  ['genres', ['jazz'], {}],
  ['excludedGenres', ['pop'], {}],
  ['hideExplicit', true, { explicit: true }],
  ['allowHalfAndDouble', false, { bpm: 80 }],
  ['privateSongsOnly', true, {}],
  ['likedSongsOnly', true, {}],
  ['keepArtistsApart', true, { artistIds: ['only artist'] }],
])('identifies %s as the cause', async (name, value, songFields) => {
  const diagnosis = await diagnosePlaylist(createSongs(9, songFields), {
    tuning: { [name]: value },
  });

  expect(diagnosis).toEqual({ restrictions: [name], shortfallS: 0 });
});

it('identifies the removed songs as the cause', async () => {
  const songs = createSongs(9);

  const diagnosis = await diagnosePlaylist(songs, {
    removedSongIds: [songs[0].id],
  });

  expect(diagnosis.restrictions).toEqual(['removedSongIds']);
});

it('omits a restriction that excludes no song', async () => {
  const tuning = { genres: ['pop'], allowHalfAndDouble: false };

  const diagnosis = await diagnosePlaylist(createSongs(9, { bpm: 80 }), {
    tuning,
  });

  expect(diagnosis.restrictions).toEqual(['allowHalfAndDouble']);
});

it('lists two restrictions when removing one is not enough', async () => {
  const tuning = { genres: ['jazz'], allowHalfAndDouble: false };

  const diagnosis = await diagnosePlaylist(createSongs(9, { bpm: 80 }), {
    tuning,
  });

  expect(diagnosis.restrictions).toEqual(['genres', 'allowHalfAndDouble']);
});

it('keeps explicit songs hidden when another change is enough', async () => {
  const songs = [
    ...createSongs(9),
    ...createSongs(9, { genres: ['jazz'], explicit: true }),
  ];

  const diagnosis = await diagnosePlaylist(songs, {
    tuning: { genres: ['jazz'], hideExplicit: true },
  });

  expect(diagnosis.restrictions).toEqual(['genres']);
});

it('reports the time that is still missing', async () => {
  const diagnosis = await diagnosePlaylist(createSongs(6), {
    tuning: { genres: ['jazz'] },
  });

  expect(diagnosis.shortfallS).toBe(600);
});

it('returns null when the catalogue has no more songs', async () => {
  expect(await diagnosePlaylist(createSongs(3))).toBeNull();
});
