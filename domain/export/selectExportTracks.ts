/**
 * Streaming services play whole songs, so a playlist whose tracks are cut at
 * segment boundaries drifts off its segments. This module selects the subset to
 * export, by dynamic programming over track index and elapsed seconds.
 */
import type { Playlist } from '../../model/playlist';
import type { Effort, Segment } from '../../model/segment';
import type { Track } from '../../model/track';

/** Bounds the work. The result is optimal up to about six hours; longer playlists use coarser time buckets. */
const MAX_STATE_COUNT = 4_000_000;

/** Where one song spans several short segments, the tempo of the hardest matters most. */
const EFFORT_WEIGHTS: Record<Effort, number> = {
  easy: 0.5,
  steady: 1,
  hard: 2,
  allOut: 2,
};

export interface ExportSelection {
  /** In playlist order. */
  tracks: Track[];
  omittedTracks: Track[];
}

/** A sequence of whole tracks, as a list linked from its last track. */
interface Sequence {
  lastTrack: Track | null;
  previous: Sequence | null;
  elapsedS: number;
  /** The time during which the playing track suits the current segment, weighted by its effort. */
  matchedS: number;
  /** The index of the segment that contains `elapsedS`. */
  segmentIndex: number;
}

const EMPTY_SEQUENCE: Sequence = {
  lastTrack: null,
  previous: null,
  elapsedS: 0,
  matchedS: 0,
  segmentIndex: 0,
};

/** A track suits every segment with the type and BPM of the one that it was chosen for. */
function appendTrack(
  sequence: Sequence,
  track: Track,
  segments: Segment[],
): Sequence {
  const ownSegment =
    track.segmentRef === null ? undefined : segments[track.segmentRef];
  const elapsedS = sequence.elapsedS + track.durationS;
  let { matchedS, segmentIndex } = sequence;
  for (; segmentIndex < segments.length; segmentIndex += 1) {
    const {
      startS,
      endS,
      type,
      bpm,
      effort = 'steady',
    } = segments[segmentIndex];
    if (type === ownSegment?.type && bpm === ownSegment.bpm) {
      matchedS +=
        EFFORT_WEIGHTS[effort] *
        (Math.min(endS, elapsedS) - Math.max(startS, sequence.elapsedS));
    }
    if (endS > elapsedS) {
      break;
    }
  }
  return {
    lastTrack: track,
    previous: sequence,
    elapsedS,
    matchedS,
    segmentIndex,
  };
}

/** Returns the best sequence that lasts until the final segment ends, if there is one. */
function findBestSequence(
  tracks: Track[],
  segments: Segment[],
): Sequence | null {
  const durationS = segments[segments.length - 1].endS;
  const bucketS = Math.ceil((durationS * tracks.length) / MAX_STATE_COUNT);
  const finalBucket = Math.ceil(durationS / bucketS);
  const bestByBucket = new Array<Sequence | null>(finalBucket + 1).fill(null);
  bestByBucket[0] = EMPTY_SEQUENCE;

  for (const track of tracks) {
    // Descending order keeps a track from extending a sequence that already contains it.
    for (let bucket = finalBucket - 1; bucket >= 0; bucket -= 1) {
      const sequence = bestByBucket[bucket];
      if (sequence === null) {
        continue;
      }
      const candidate = appendTrack(sequence, track, segments);
      const endBucket =
        candidate.elapsedS >= durationS
          ? finalBucket
          : Math.floor(candidate.elapsedS / bucketS);
      if (candidate.matchedS > (bestByBucket[endBucket]?.matchedS ?? -1)) {
        bestByBucket[endBucket] = candidate;
      }
    }
  }
  return bestByBucket[finalBucket];
}

function listTracks(sequence: Sequence): Track[] {
  const tracks: Track[] = [];
  for (
    let node: Sequence | null = sequence;
    node?.lastTrack;
    node = node.previous
  ) {
    tracks.push(node.lastTrack);
  }
  return tracks.reverse();
}

/**
 * Returns the ordered subset of whole tracks that covers the segments and keeps
 * the most time on the right one. A playlist without segments, or one too short
 * to cover them, is exported whole.
 */
export function selectExportTracks({
  tracks,
  segments,
}: Pick<Playlist, 'tracks' | 'segments'>): ExportSelection {
  const sequence =
    segments?.length && tracks.length > 0
      ? findBestSequence(tracks, segments)
      : null;
  const selectedTracks = sequence === null ? tracks : listTracks(sequence);
  return {
    tracks: selectedTracks,
    omittedTracks: tracks.filter(track => !selectedTracks.includes(track)),
  };
}
