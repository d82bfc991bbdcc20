import { createSegments, createSongs } from '../../test/factories/generation';
import { createPlaylist, createTrack } from '../../test/factories/playlist';
import { createSong } from '../../test/factories/song';
import {
  addSong,
  addSongs,
  filterFittingSongs,
  findPlacement,
} from './addSongs';

const steady = createPlaylist();
const rise = createPlaylist({
  shape: { curve: 'rise', startBpm: 120, endBpm: 150 },
  durationS: 600,
});
const ride = createPlaylist({
  mode: 'ride',
  segments: createSegments([
    { durationS: 100, bpm: 90 },
    { durationS: 200, bpm: 75 },
    { durationS: 300, bpm: 90 },
  ]),
  tracks: [0, 1, 2].map(segmentRef =>
    createTrack({ segmentRef, durationS: 300 }),
  ),
});

describe('findPlacement', () => {
  it('matches a song in double time', () => {
    expect(findPlacement(steady, createSong({ bpm: 77 }))).toMatchObject({
      matchedBpm: 154,
      offsetBpm: -6,
    });
  });

  it('keeps the direct tempo when its double is also far from the target', () => {
    expect(findPlacement(steady, createSong({ bpm: 106 }))).toMatchObject({
      matchedBpm: 106,
      offsetBpm: -54,
    });
  });

  it('does not double a beat that divides in three', () => {
    const song = createSong({ bpm: 80, beatDivision: 3 });

    expect(findPlacement(steady, song).matchedBpm).toBe(80);
  });

  it('keeps the direct tempo when half and double time are off', () => {
    const playlist = createPlaylist({ tuning: { allowHalfAndDouble: false } });

    expect(findPlacement(playlist, createSong({ bpm: 80 })).offsetBpm).toBe(
      -80,
    );
  });

  it('returns the position at which a shape is nearest', () => {
    expect(findPlacement(rise, createSong({ bpm: 136 }))).toMatchObject({
      position: 1,
      offsetBpm: 1,
    });
  });

  it('returns the longest segment of the nearest tempo', () => {
    expect(findPlacement(ride, createSong({ bpm: 88 })).segmentRef).toBe(2);
  });

  it('measures against the requested segment', () => {
    expect(findPlacement(ride, createSong({ bpm: 88 }), 1).offsetBpm).toBe(13);
  });

  it('returns no offset for a playlist without a target', () => {
    expect(
      findPlacement(createPlaylist({ targetBpm: null }), createSong())
        .offsetBpm,
    ).toBe(0);
  });
});

describe('addSong', () => {
  it('appends and pins a song that generation would reject', () => {
    const song = createSong({
      bpm: 120,
      durationS: 900,
      isPlaylistEligible: false,
    });

    expect(addSong(steady, song).tracks[3]).toMatchObject({
      songId: song.id,
      isPinned: true,
    });
  });

  it("cuts the segment's other track to keep the length of a ride", () => {
    const { tracks } = addSong(ride, createSong({ bpm: 90 }));

    expect(tracks.map(track => track.playDurationS)).toEqual([
      100, 200, 200, 100,
    ]);
  });

  it('removes a track that has no time left in its segment', () => {
    const song = createSong({ bpm: 75 });

    expect(
      addSong(ride, song).tracks.filter(track => track.segmentRef === 1),
    ).toMatchObject([{ songId: song.id, playDurationS: 200 }]);
  });

  it('divides a segment between two added songs', () => {
    const { tracks } = addSongs(ride, createSongs(2, { bpm: 75 }));

    expect(tracks.map(track => track.playDurationS)).toEqual([
      100, 100, 100, 300,
    ]);
  });

  it('deletes the song from removedSongIds', () => {
    const song = createSong();

    expect(
      addSong({ ...steady, removedSongIds: [song.id] }, song).removedSongIds,
    ).toEqual([]);
  });

  it('rejects a song that is already in the playlist', () => {
    const song = createSong();

    expect(() => addSong(addSong(steady, song), song)).toThrow(
      'Already in the playlist',
    );
  });

  it('rejects a song without a duration', () => {
    expect(() => addSong(steady, createSong({ durationS: null }))).toThrow(
      'its length is unknown',
    );
  });
});

describe('addSongs', () => {
  it('spaces the songs in a steady playlist', () => {
    const { tracks } = addSongs(steady, createSongs(2));

    expect(tracks.map(track => track.isPinned)).toEqual([
      false,
      true,
      false,
      true,
      false,
    ]);
  });
});

describe('filterFittingSongs', () => {
  it('keeps the songs that fit any segment', () => {
    const songs = [76, 120, 180].map(bpm => createSong({ bpm }));

    expect(filterFittingSongs(ride, songs).map(song => song.bpm)).toEqual([
      76, 180,
    ]);
  });

  it('omits a half-time song whose beat divides in three', () => {
    const song = createSong({ bpm: 45, beatDivision: 3 });

    expect(filterFittingSongs(ride, [song])).toEqual([]);
  });

  it('omits a song that is in the playlist', () => {
    const song = createSong();

    expect(filterFittingSongs(addSong(steady, song), [song])).toEqual([]);
  });
});
