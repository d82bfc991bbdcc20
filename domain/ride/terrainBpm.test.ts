import { setSegmentBpm, setTerrainBpm, summarizeTerrain } from './terrainBpm';

const SEGMENTS = [
  { startS: 0, endS: 100, type: 'climb', gradePct: 5, bpm: 75 },
  { startS: 100, endS: 300, type: 'cruise', gradePct: 0, bpm: 90 },
  { startS: 300, endS: 700, type: 'climb', gradePct: 5, bpm: 75 },
];

function listBpms(segments) {
  return segments.map(segment => segment.bpm);
}

describe('setTerrainBpm', () => {
  it('sets every segment of the type', () => {
    expect(listBpms(setTerrainBpm(SEGMENTS, 'climb', 80))).toEqual([
      80, 90, 80,
    ]);
  });

  it('clamps to 60 BPM', () => {
    expect(listBpms(setTerrainBpm(SEGMENTS, 'cruise', 59))).toEqual([
      75, 60, 75,
    ]);
  });
});

describe('setSegmentBpm', () => {
  it('sets only the segment at the index', () => {
    expect(listBpms(setSegmentBpm(SEGMENTS, [2], 80))).toEqual([75, 90, 80]);
  });
});

describe('summarizeTerrain', () => {
  it('totals each terrain that occurs', () => {
    expect(summarizeTerrain(SEGMENTS)).toEqual([
      {
        type: 'climb',
        segmentCount: 2,
        durationS: 500,
        bpm: 75,
        hasMixedBpm: false,
      },
      {
        type: 'cruise',
        segmentCount: 1,
        durationS: 200,
        bpm: 90,
        hasMixedBpm: false,
      },
    ]);
  });

  it('reports the BPM that covers the most time', () => {
    expect(summarizeTerrain(setSegmentBpm(SEGMENTS, [0], 70))[0]).toMatchObject(
      {
        bpm: 75,
        hasMixedBpm: true,
      },
    );
  });
});
