import type { Beats } from '../../model/beats';
import { findPreviousBeatS, fitBeatTimesS, type BeatGrid } from './BeatGrid';
import type { QueueItem } from './createQueue';
import type { AudioLevels } from './measureLevels';

/** What is known of an item's audio once it has loaded. */
interface LoadedAudio {
  levels: Pick<AudioLevels, 'startS' | 'endS'>;
  beats: Beats | null;
}

/** What sounds during one queue item. Times are positions in its recording, so no rate changes them. */
export interface ItemPlan {
  startS: number;
  /** The last beat, on which the next item takes over. Infinite for a section's click. */
  joinS: number;
  endS: number;
  /** Null without audio. The click fills any time from here to `endS`. */
  musicEndS: number | null;
  grid: BeatGrid;
}

/** Without measured beats, the grid is even, from the song's `firstBeatS`. */
export function planItem(item: QueueItem, audio: LoadedAudio | null): ItemPlan {
  const { track, source } = item;
  if (!track || !source || !audio) {
    return planClick(item);
  }
  const { levels, beats } = audio;
  const measuredTimesS = beats && fitBeatTimesS(beats, track.matchedBpm);
  const grid: BeatGrid = {
    beatTimesS: measuredTimesS ?? [source.firstBeatS ?? 0],
    bpm: track.matchedBpm,
    songBeatStride: track.matchedBpm > track.bpm ? 2 : 1,
    isPhaseUnknown: !measuredTimesS && source.firstBeatS === null,
  };
  const endS = item.hasFixedDuration
    ? levels.startS + item.durationS
    : levels.endS;
  return {
    startS: levels.startS,
    joinS: findPreviousBeatS(grid, endS),
    endS,
    musicEndS: levels.endS,
    grid,
  };
}

function planClick({ track, durationS, targetBpm }: QueueItem): ItemPlan {
  const grid: BeatGrid = {
    beatTimesS: [0],
    bpm: targetBpm,
    songBeatStride: 1,
    isPhaseUnknown: false,
  };
  const endS = track ? findPreviousBeatS(grid, durationS) : Infinity;
  return { startS: 0, joinS: endS, endS, musicEndS: null, grid };
}
