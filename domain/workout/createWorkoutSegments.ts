import type { Effort, Segment } from '../../model/segment';
import type { WorkoutBlock } from '../../model/workout';
import type { Runner } from '../run/Runner';
import { expandBlocks, getSectionBpm, getSectionDurationS } from './sections';

/** A shorter section would hold little more than the intro of a song. */
const MIN_OWN_MUSIC_DURATION_S = 120;

/** What a release that does not know efforts shows. */
const TYPE_BY_EFFORT: Record<Effort, Segment['type']> = {
  easy: 'easy',
  steady: 'cruise',
  hard: 'fast',
  allOut: 'fast',
};

/** Short sections of the same tempo and effort share the tracks of the first of them. */
export function createWorkoutSegments(
  blocks: WorkoutBlock[],
  runner: Runner,
): Segment[] {
  const segments: Segment[] = [];
  for (const { section, repeat } of expandBlocks(blocks)) {
    const { name, effort, length, cueNote } = section;
    const startS = segments.at(-1)?.endS ?? 0;
    const segment: Segment = {
      startS,
      endS: startS + getSectionDurationS(section),
      type: TYPE_BY_EFFORT[effort],
      gradePct: 0,
      bpm: getSectionBpm(section, runner),
      name,
      effort,
      ...(cueNote !== '' && { cueNote }),
      ...(length.type === 'distance' && { distanceM: length.distanceM }),
      ...(length.type === 'open' && { isOpenEnded: true }),
      ...(repeat && { repeat }),
    };
    const musicSegmentRef = segments.findIndex(earlier =>
      canShareMusic(earlier, segment),
    );
    segments.push(
      musicSegmentRef === -1 ? segment : { ...segment, musicSegmentRef },
    );
  }
  return segments;
}

function canShareMusic(first: Segment, second: Segment): boolean {
  return (
    isShort(first) &&
    isShort(second) &&
    first.bpm === second.bpm &&
    first.effort === second.effort
  );
}

function isShort({ startS, endS }: Segment): boolean {
  return endS - startS < MIN_OWN_MUSIC_DURATION_S;
}
