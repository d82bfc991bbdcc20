import { type Segment, type Terrain, terrainSchema } from '../../model/segment';
import { MAX_BPM, MIN_BPM } from '../../model/tempo';
import { clampNumber } from '../math/clampNumber';
import { findMaxBy } from '../math/extrema';
import { calculateSum } from '../math/statistics';

export const DEFAULT_BPM_BY_TERRAIN: Record<Terrain, number> = {
  climb: 75,
  cruise: 90,
  descent: 100,
};

export interface TerrainSummary {
  type: Terrain;
  segmentCount: number;
  durationS: number;
  /** The BPM that covers the most time on this terrain. */
  bpm: number;
  /** True when a segment of this terrain has another BPM. */
  hasMixedBpm: boolean;
}

function clampBpm(bpm: number): number {
  return clampNumber(Math.round(bpm), MIN_BPM, MAX_BPM);
}

function sumDurations(segments: Segment[]): number {
  return calculateSum(segments.map(({ startS, endS }) => endS - startS));
}

function findPrevailingBpm(segments: Segment[]): number {
  const bpms = [...new Set(segments.map(segment => segment.bpm))];
  return findMaxBy(bpms, bpm =>
    sumDurations(segments.filter(segment => segment.bpm === bpm)),
  );
}

/** Sets the BPM of every segment of `type`. */
export function setTerrainBpm<Item extends Segment>(
  segments: Item[],
  type: Item['type'],
  bpm: number,
): Item[] {
  return segments.map(segment =>
    segment.type === type ? { ...segment, bpm: clampBpm(bpm) } : segment,
  );
}

/** Gives every segment of `type` the BPM that it has in `previousSegments`. */
export function restoreTerrainBpm<Item extends Segment>(
  segments: Item[],
  type: Item['type'],
  previousSegments: Item[],
): Item[] {
  return segments.map(segment => {
    const previous = previousSegments.find(
      ({ startS }) => startS === segment.startS,
    );
    return previous && segment.type === type
      ? { ...segment, bpm: previous.bpm }
      : segment;
  });
}

/** Sets the BPM of the segments at `segmentIndexes`. */
export function setSegmentBpm<Item extends Segment>(
  segments: Item[],
  segmentIndexes: number[],
  bpm: number,
): Item[] {
  return segments.map((segment, index) =>
    segmentIndexes.includes(index)
      ? { ...segment, bpm: clampBpm(bpm) }
      : segment,
  );
}

/** Returns a summary of each terrain that occurs in `segments`, in the order climb, cruise, descent. */
export function summarizeTerrain(segments: Segment[]): TerrainSummary[] {
  return terrainSchema.options.flatMap(type => {
    const matchingSegments = segments.filter(segment => segment.type === type);
    if (matchingSegments.length === 0) {
      return [];
    }
    const bpm = findPrevailingBpm(matchingSegments);
    return {
      type,
      segmentCount: matchingSegments.length,
      durationS: sumDurations(matchingSegments),
      bpm,
      hasMixedBpm: matchingSegments.some(segment => segment.bpm !== bpm),
    };
  });
}
