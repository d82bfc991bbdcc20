import fc from 'fast-check';
import { selectExportTracks } from './selectExportTracks';

const BPM_BY_TYPE = {
  climb: 75,
  cruise: 90,
  descent: 100,
  fast: 180,
  easy: 160,
};

/** Each section is `[type, durationS, the whole durations of its tracks]`. */
function createSegmentedPlaylist(sections) {
  const segments = [];
  const tracks = [];
  sections.forEach(([type, segmentDurationS, trackDurationsS], segmentRef) => {
    const startS = segments.at(-1)?.endS ?? 0;
    segments.push({
      startS,
      endS: startS + segmentDurationS,
      type,
      bpm: BPM_BY_TYPE[type],
    });
    trackDurationsS.forEach(durationS =>
      tracks.push({ position: tracks.length, durationS, segmentRef }),
    );
  });
  return { segments, tracks };
}

function selectPositions(playlist) {
  return selectExportTracks(playlist).tracks.map(track => track.position);
}

/** Counts second by second. Returns -1 when `tracks` end before `segments`. */
function countMatchedSeconds(tracks, segments) {
  const playedTypes = tracks.flatMap(track =>
    Array(track.durationS).fill(segments[track.segmentRef].type),
  );
  const expectedTypes = segments.flatMap(({ startS, endS, type }) =>
    Array(endS - startS).fill(type),
  );
  return playedTypes.length < expectedTypes.length
    ? -1
    : expectedTypes.filter((type, second) => type === playedTypes[second])
        .length;
}

function listSubsets(items) {
  return items.reduce(
    (subsets, item) => subsets.flatMap(subset => [subset, [...subset, item]]),
    [[]],
  );
}

describe('selectExportTracks', () => {
  const ride = createSegmentedPlaylist([
    ['climb', 210, [200, 240]],
    ['descent', 200, [210]],
  ]);

  it('omits a track that would mostly play on the wrong terrain', () => {
    expect(selectPositions(ride)).toEqual([0, 2]);
  });

  it('returns the omitted tracks', () => {
    expect(selectExportTracks(ride).omittedTracks).toEqual([ride.tracks[1]]);
  });

  it('follows the phases of an interval run', () => {
    const run = createSegmentedPlaylist([
      ['easy', 180, [240]],
      ['fast', 60, [200]],
      ['easy', 180, [200]],
    ]);
    expect(selectPositions(run)).toEqual([0, 2]);
  });

  it('keeps every track of a playlist without segments', () => {
    expect(selectPositions({ ...ride, segments: null })).toEqual([0, 1, 2]);
  });

  it('keeps every track when together they are too short', () => {
    expect(
      selectPositions(createSegmentedPlaylist([['climb', 900, [200, 200]]])),
    ).toEqual([0, 1]);
  });

  it('matches as much time as the best covering subset', () => {
    const durationS = fc.integer({ min: 3, max: 20 });
    const section = fc.tuple(
      fc.constantFrom('climb', 'cruise', 'descent'),
      durationS,
      fc.array(durationS, { minLength: 1, maxLength: 2 }),
    );
    const property = fc.property(
      fc.array(section, { minLength: 1, maxLength: 4 }),
      sections => {
        const playlist = createSegmentedPlaylist(sections);
        const bestS = Math.max(
          ...listSubsets(playlist.tracks).map(subset =>
            countMatchedSeconds(subset, playlist.segments),
          ),
        );
        expect(
          countMatchedSeconds(
            selectExportTracks(playlist).tracks,
            playlist.segments,
          ),
        ).toBe(bestS);
      },
    );
    fc.assert(property, { seed: 4 });
  });
});
