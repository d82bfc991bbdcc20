import { getItemBpm, type QueueItem } from './createQueue';

const SECONDS_PER_MINUTE = 60;
/** The fade of a song that is cut at its `playDurationS`. */
const CUT_FADE_S = 2;

/** Evenly spaced beats from `firstBeatS` until `endS`, in item time. */
export interface BeatGrid {
  firstBeatS: number;
  endS: number;
  bpm: number;
  /** 2 for a half-time song, which has a beat on every second beat of the grid; otherwise 1. */
  songBeatStride: number;
  hasMusic: boolean;
}

/** What sounds during one queue item. Times are elapsed seconds from the item's start. */
export interface ItemPlan {
  durationS: number;
  music: { startS: number; endS: number; fadeOutS: number } | null;
  /** One grid for the music, then one for any time without it. */
  grids: BeatGrid[];
}

/** `clipDurationS` is the length of the decoded recording, or null when there is none. */
export function planItem(
  item: QueueItem,
  clipDurationS: number | null,
  audioStartS = 0,
): ItemPlan {
  const { track, source, rate } = item;
  if (!track || !source || clipDurationS === null) {
    const { durationS } = item;
    return { durationS, music: null, grids: [createClickGrid(item, 0)] };
  }

  const naturalEndS = audioStartS + clipDurationS / rate;
  const durationS = item.hasFixedDuration ? item.durationS : naturalEndS;
  const endS = Math.min(naturalEndS, durationS);
  const musicGrid: BeatGrid = {
    firstBeatS: audioStartS + (source.firstBeatS ?? 0) / rate,
    endS,
    bpm: getItemBpm(item),
    songBeatStride: track.matchedBpm > track.bpm ? 2 : 1,
    hasMusic: true,
  };
  const nextBeatS = getBeatTimeS(
    musicGrid,
    Math.ceil(countBeats(musicGrid, endS)),
  );
  return {
    durationS,
    music: {
      startS: audioStartS,
      endS,
      fadeOutS: endS < naturalEndS ? CUT_FADE_S : 0,
    },
    grids:
      endS < durationS
        ? [musicGrid, createClickGrid(item, nextBeatS)]
        : [musicGrid],
  };
}

export function findGrid({ grids }: ItemPlan, positionS: number): BeatGrid {
  return grids.find(({ endS }) => positionS < endS) ?? grids[grids.length - 1];
}

export function getBeatIntervalS({ bpm }: Pick<BeatGrid, 'bpm'>): number {
  return SECONDS_PER_MINUTE / bpm;
}

/** Returns the fractional number of beats from the grid's first beat to `timeS`. */
export function countBeats(grid: BeatGrid, timeS: number): number {
  return (timeS - grid.firstBeatS) / getBeatIntervalS(grid);
}

export function getBeatTimeS(grid: BeatGrid, beatIndex: number): number {
  return grid.firstBeatS + beatIndex * getBeatIntervalS(grid);
}

function createClickGrid(item: QueueItem, firstBeatS: number): BeatGrid {
  return {
    firstBeatS,
    endS: item.durationS,
    bpm: item.targetBpm,
    songBeatStride: 1,
    hasMusic: false,
  };
}
