import { countBeats } from '../../domain/playback/BeatGrid';
import { getItemBpm } from '../../domain/playback/createQueue';
import {
  IDLE_PLAYBACK,
  ZERO_PROGRESS,
  type PlaybackProgress,
  type PlaybackState,
} from './PlaybackState';
import type { Playhead } from './Playhead';

/** Returns what the screens show of `playhead` at `nowS` on the audio clock. */
export function describePlayhead(
  playhead: Playhead,
  output: Pick<PlaybackState, 'status' | 'isOutputBusy'>,
  nowS: number,
): { state: PlaybackState; progress: PlaybackProgress } {
  const { sectionClock, skippedItems, songPlayer } = playhead;
  const { queue, sections } = playhead.program;
  const cursor = songPlayer.getCursor();
  if (!cursor) {
    return {
      state: { ...IDLE_PLAYBACK, status: 'ended', queue, skippedItems },
      progress: ZERO_PROGRESS,
    };
  }
  const { item } = cursor;
  const voice = songPlayer.mixer.current;
  const request = voice?.request ?? songPlayer.createRequest(cursor);
  const { rate } = voice?.getRateSpan() ?? request;
  const { grid, endS, musicEndS } = request.plan;
  const clipStatus = songPlayer.getClipStatus();
  const section = playhead.getSection();
  const sectionElapsedS = sectionClock.getElapsedS();
  const nextItem = playhead.findNextCursor()?.item;
  const gridPositionS = voice?.getPositionS(nowS) ?? cursor.positionS;
  const beatCount = countBeats(grid, gridPositionS);
  return {
    state: {
      ...output,
      queue,
      index: queue.indexOf(item),
      item,
      nextItem: nextItem?.track ? nextItem : null,
      sections,
      section,
      isSectionHeld: sectionClock.isHeld,
      skippedItems,
      durationS: section && !item.track ? section.durationS : endS / rate,
      bpm:
        clipStatus === 'loading' && !voice ? getItemBpm(item) : grid.bpm * rate,
      hasMusic: musicEndS !== null && cursor.positionS < musicEndS,
      isPhaseUnknown: grid.isPhaseUnknown,
      clipStatus,
    },
    progress: {
      positionS: item.track ? cursor.positionS / rate : sectionElapsedS,
      sectionElapsedS,
      beatCount,
      beatsPerS: countBeats(grid, gridPositionS + rate) - beatCount,
    },
  };
}
