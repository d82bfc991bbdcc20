import type { Beats } from '../../model/beats';
import {
  countBeats,
  fitBeatTimesS,
  getBeatTimeS,
  type BeatGrid,
} from './BeatGrid';
import { getItemBpm, getResumeS, type QueueItem } from './createQueue';

/** The fade of a song that is cut at its `playDurationS`. */
const CUT_FADE_S = 2;

/** What is known of an item's audio once it has loaded. */
interface LoadedAudio {
  durationS: number;
  beats: Beats | null;
}

/** What sounds during one queue item. Times are elapsed seconds from the item's start. */
export interface ItemPlan {
  durationS: number;
  music: { startS: number; endS: number; fadeOutS: number } | null;
  /** One grid for the music, then one for any time without it. */
  grids: BeatGrid[];
}

/** Without measured beats, the music's grid is even, from the song's `firstBeatS`. */
export function planItem(
  item: QueueItem,
  audio: LoadedAudio | null,
  audioStartS = 0,
): ItemPlan {
  const { track, source, rate } = item;
  if (!track || !source || !audio) {
    const { durationS } = item;
    return { durationS, music: null, grids: [createClickGrid(item, 0)] };
  }

  const startS = audioStartS - getResumeS(item);
  const naturalEndS = startS + audio.durationS / rate;
  const durationS = item.hasFixedDuration ? item.durationS : naturalEndS;
  const endS = Math.min(naturalEndS, durationS);
  const measuredTimesS =
    audio.beats && fitBeatTimesS(audio.beats, track.matchedBpm);
  const beatTimesS = measuredTimesS ?? [source.firstBeatS ?? 0];
  const musicGrid: BeatGrid = {
    beatTimesS: beatTimesS.map(timeS => startS + timeS / rate),
    endS,
    bpm: getItemBpm(item),
    songBeatStride: track.matchedBpm > track.bpm ? 2 : 1,
    hasMusic: true,
    isPhaseUnknown: !measuredTimesS && source.firstBeatS === null,
  };
  const nextBeatS = getBeatTimeS(
    musicGrid,
    Math.ceil(countBeats(musicGrid, endS)),
  );
  return {
    durationS,
    music: {
      startS,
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

function createClickGrid(item: QueueItem, firstBeatS: number): BeatGrid {
  return {
    beatTimesS: [firstBeatS],
    endS: item.durationS,
    bpm: item.targetBpm,
    songBeatStride: 1,
    hasMusic: false,
    isPhaseUnknown: false,
  };
}
