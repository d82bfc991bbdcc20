import { trackSchema } from '../../model/track';
import { createRequest, createSegments } from '../../test/factories/generation';
import { createSong } from '../../test/factories/song';
import {
  moveTrack,
  removeTracks,
  setSegmentMusic,
  type EditablePlaylist,
} from './playlistEdits';
import type { TempoTarget } from './TempoTarget';
import {
  findUnfilledSegmentRefs,
  getShortfallS,
  getTotalS,
  layOutTracks,
} from './trackLayout';

function createPlaylist(
  target: TempoTarget,
  entries: [title: string, durationS: number, segmentRef?: number][],
): EditablePlaylist {
  const tracks = layOutTracks(
    target,
    entries.map(([title, durationS, segmentRef]) => {
      const song = createSong({ title, durationS });
      return trackSchema.parse({
        ...song,
        songId: song.id,
        matchedBpm: song.bpm,
        position: 0,
        segmentRef,
      });
    }),
  );
  return { ...target, tracks, totalS: getTotalS(tracks) };
}

const run = createPlaylist(createRequest({ mode: 'run', goalTimeS: 300 }), [
  ['A', 200],
  ['B', 210],
  ['C', 220],
]);
const segments = createSegments([
  { durationS: 300, bpm: 90 },
  { durationS: 300, bpm: 75 },
  { durationS: 300, bpm: 90 },
]);
const ride = createPlaylist(createRequest({ mode: 'ride', segments }), [
  ['A', 200, 0],
  ['B', 180, 0],
  ['C', 100, 1],
  ['D', 400, 1],
  ['E', 310, 2],
]);

describe('removeTracks', () => {
  it('renumbers the tracks and updates totalS', () => {
    expect(removeTracks(run, [run.tracks[0].songId])).toMatchObject({
      tracks: [{ position: 0 }, { position: 1 }],
      totalS: 430,
    });
  });

  it('leaves a run short of its goal time plus five minutes', () => {
    const edited = removeTracks(run, [run.tracks[0].songId]);

    expect(getShortfallS(edited, edited.tracks)).toBe(170);
  });

  it('reports a segment that is no longer full', () => {
    const edited = removeTracks(ride, [ride.tracks[0].songId]);

    expect(findUnfilledSegmentRefs(edited, edited.tracks)).toEqual([0]);
  });

  it('gives the freed time to a track that was cut', () => {
    const edited = removeTracks(ride, [ride.tracks[2].songId]);

    expect(edited.tracks[2]).toMatchObject({ title: 'D', playDurationS: 300 });
  });
});

describe('moveTrack', () => {
  it('reorders and renumbers the tracks', () => {
    expect(moveTrack(run, 0, run.tracks[2]).tracks).toMatchObject([
      { title: 'B', position: 0 },
      { title: 'C', position: 1 },
      { title: 'A', position: 2 },
    ]);
  });

  it('cuts the new last track of a segment', () => {
    expect(moveTrack(ride, 0, ride.tracks[1]).tracks.slice(0, 2)).toMatchObject(
      [
        { title: 'B', playDurationS: 180 },
        { title: 'A', playDurationS: 120 },
      ],
    );
  });

  it('shortens every track of a segment rather than lose one', () => {
    expect(moveTrack(ride, 3, ride.tracks[2]).tracks.slice(2, 4)).toMatchObject(
      [
        { title: 'D', playDurationS: 240 },
        { title: 'C', playDurationS: 60 },
      ],
    );
  });

  it('moves a track into another segment of the same tempo', () => {
    expect(moveTrack(ride, 0, ride.tracks[4]).tracks[4]).toMatchObject({
      title: 'A',
      segmentRef: 2,
    });
  });

  it('moves a track to the start of a later segment', () => {
    const destination = { position: 3, segmentRef: 2 };

    expect(moveTrack(ride, 0, destination).tracks.slice(3)).toMatchObject([
      { title: 'A', segmentRef: 2 },
      { title: 'E', segmentRef: 2 },
    ]);
  });

  it('rejects a segment of another tempo', () => {
    expect(moveTrack(ride, 0, ride.tracks[2])).toBe(ride);
  });
});

describe('setSegmentMusic', () => {
  it('sets the tempo of the given segments', () => {
    expect(setSegmentMusic(ride, [0, 2], { bpm: 95 }).segments).toMatchObject([
      { bpm: 95 },
      { bpm: 75 },
      { bpm: 95 },
    ]);
  });

  it('empties only the segments whose tempo changes', () => {
    const edited = setSegmentMusic(ride, [0, 1], { bpm: 75 });

    expect(edited.tracks.map(track => track.title)).toEqual(['C', 'D', 'E']);
  });
});
