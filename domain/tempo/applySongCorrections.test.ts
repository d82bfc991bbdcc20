import { createRidePlaylist } from '../../test/factories/playback';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { createSong } from '../../test/factories/song';
import { applySongCorrections } from './applySongCorrections';

const PLAYLIST = createPlaylist({
  targetBpm: 120,
  tracks: [createTrack({ bpm: 120 })],
});

/** Corrects the song of the last track of `playlist`. */
function correctLastTrack(playlist, songOverrides) {
  const song = createSong({
    id: playlist.tracks.at(-1).songId,
    isPrivate: true,
    ...songOverrides,
  });
  return applySongCorrections(playlist, new Map([[song.id, song]]));
}

describe('applySongCorrections', () => {
  it('renames a track', () => {
    const names = { title: 'Утренний бег', artist: 'Группа' };

    expect(correctLastTrack(PLAYLIST, names).tracks).toMatchObject([names]);
  });

  it.each([
    [126, 126],
    [60, 120],
    [240, 120],
  ])(
    'matches a song that is corrected to %i BPM at %i BPM',
    (bpm, matchedBpm) => {
      expect(correctLastTrack(PLAYLIST, { bpm }).tracks).toMatchObject([
        { bpm, matchedBpm },
      ]);
    },
  );

  it('restores the match when a mistyped tempo is corrected', () => {
    const mistyped = correctLastTrack(PLAYLIST, { bpm: 30 });

    expect(correctLastTrack(mistyped, { bpm: 120 }).tracks[0].matchedBpm).toBe(
      120,
    );
  });

  it("matches a ride's track to its own segment", () => {
    const { tracks } = correctLastTrack(createRidePlaylist(), { bpm: 120 });

    expect(tracks.at(-1).matchedBpm).toBe(60);
  });

  it('leaves the track of a shared song as it was saved', () => {
    expect(correctLastTrack(PLAYLIST, { isPrivate: false })).toEqual(PLAYLIST);
  });
});
