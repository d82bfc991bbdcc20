/** The user's commands that move a playhead. */
import { findSongIndex } from '../../domain/playback/createQueue';
import type { Playhead } from './Playhead';

/** Later than this in a song, Previous restarts the song. */
const RESTART_THRESHOLD_S = 3;

/** A playhead's position, in values that outlive the app's process. */
export interface PlayheadPosition {
  sectionIndex: number;
  sectionElapsedS: number;
  isSectionHeld: boolean;
  songId?: string;
  songPositionS: number;
}

/** `elapsedS` is a time in the song, or in the section if no song plays. */
export function seekToPosition(playhead: Playhead, elapsedS: number): void {
  const { sectionClock, songPlayer } = playhead;
  const cursor = songPlayer.getCursor();
  if (cursor?.item.track) {
    const { rate } = songPlayer.createRequest(cursor);
    playhead.moveToCursor({ item: cursor.item, positionS: elapsedS * rate });
  } else {
    sectionClock.moveToSection(sectionClock.index, elapsedS);
  }
}

/** A song of another tempo also moves the clock, to the start of that song's section. */
export function skipToIndex(playhead: Playhead, index: number): void {
  const item = playhead.program.queue[index];
  const isInSection = playhead.selector
    .listItems(playhead.getSection())
    .includes(item);
  if (!isInSection && item.segmentRef !== null) {
    playhead.sectionClock.moveToSection(item.segmentRef);
    playhead.updatePosition();
  }
  playhead.moveToCursor({ item, positionS: 0 });
}

export function skipToNextSection({ sectionClock }: Playhead): void {
  sectionClock.moveToSection(sectionClock.index + 1);
}

/** Where no song plays, Next and Previous move between sections. */
export function skipToNext(playhead: Playhead): void {
  if (playhead.getSongId()) {
    playhead.moveToNextItem();
  } else if (playhead.program.sections.length > 1) {
    skipToNextSection(playhead);
  }
}

export function skipToPrevious(playhead: Playhead): void {
  const { sectionClock, selector, songPlayer } = playhead;
  const cursor = songPlayer.getCursor();
  if (!cursor?.item.track) {
    const step = sectionClock.getElapsedS() > RESTART_THRESHOLD_S ? 0 : 1;
    sectionClock.moveToSection(Math.max(sectionClock.index - step, 0));
    return;
  }
  const playedS =
    cursor.positionS - songPlayer.createRequest(cursor).plan.startS;
  const previousItem =
    playedS > RESTART_THRESHOLD_S
      ? undefined
      : selector.findPreviousItem(playhead.getSongId(), playhead.getSection());
  playhead.moveToCursor({ item: previousItem ?? cursor.item, positionS: 0 });
}

export function getPosition(playhead: Playhead): PlayheadPosition {
  const { sectionClock, songPlayer } = playhead;
  return {
    sectionIndex: sectionClock.index,
    sectionElapsedS: sectionClock.getElapsedS(),
    isSectionHeld: sectionClock.isHeld,
    songId: playhead.getSongId(),
    songPositionS: songPlayer.getCursor()?.positionS ?? 0,
  };
}

export function restorePosition(
  playhead: Playhead,
  position: PlayheadPosition,
): void {
  const { sectionClock, selector } = playhead;
  sectionClock.moveToSection(position.sectionIndex, position.sectionElapsedS);
  sectionClock.setHeld(position.isSectionHeld);
  const items = selector.listItems(playhead.getSection());
  const index = findSongIndex(items, position.songId);
  if (index !== -1) {
    playhead.moveToCursor({
      item: items[index],
      positionS: position.songPositionS,
    });
  }
}
