import type { PublicPlaylist } from '../../model/playlist';
import type { Segment } from '../../model/segment';
import { MIN_BPM } from '../../model/tempo';
import { formatSegmentTitle } from '../format/segmentText';
import { getMusicSegmentRef } from '../playlist/segmentWindows';
import {
  findTargetBpm,
  getRequiredDurationS,
  getSegments,
  getTempoPlan,
} from '../playlist/TempoTarget';
import type { QueueItem } from './createQueue';

/** Without music, a shape changes tempo this often. */
const SHAPE_STEP_DURATION_S = 60;
/** Long enough for the last tone and spoken cue. */
const MIN_FINISH_DURATION_S = 3;

/** A time span of the section clock. */
export interface Section {
  /** A `finish` follows the last segment. A playlist without segments consists of `step`s, which have no cues. */
  type: 'segment' | 'finish' | 'step';
  /** Null unless `type` is `segment`. */
  segment: Segment | null;
  title: string;
  startS: number;
  durationS: number;
  targetBpm: number;
  /** The `segmentRef` of the section's tracks. Sections with the same value continue each other's song. */
  musicRef: number;
}

export function listSections(playlist: PublicPlaylist): Section[] {
  const segments = getSegments(playlist);
  return segments
    ? listSegmentSections(playlist, segments)
    : listSteps(playlist);
}

export function createClickItem(section: Section): QueueItem {
  const { startS, durationS, targetBpm } = section;
  return {
    track: null,
    source: null,
    segmentRef: null,
    startS,
    durationS,
    hasFixedDuration: true,
    targetBpm,
    rate: 1,
  };
}

function listSegmentSections(
  playlist: PublicPlaylist,
  segments: Segment[],
): Section[] {
  const sections = segments.map((segment, index): Section => ({
    type: 'segment',
    segment,
    title: formatSegmentTitle(segments, index),
    startS: segment.startS,
    durationS: segment.endS - segment.startS,
    targetBpm: segment.bpm,
    musicRef: getMusicSegmentRef(segments, index),
  }));
  const lastSection = sections[sections.length - 1];
  const endS = lastSection.startS + lastSection.durationS;
  const marginS = getRequiredDurationS(playlist) - endS;
  return [
    ...sections,
    {
      ...lastSection,
      type: 'finish',
      segment: null,
      title: playlist.mode === 'ride' ? 'Ride done' : 'Workout done',
      startS: endS,
      durationS: Math.max(marginS, MIN_FINISH_DURATION_S),
    },
  ];
}

function listSteps(playlist: PublicPlaylist): Section[] {
  const totalS = Math.max(playlist.totalS, getRequiredDurationS(playlist));
  const stepS =
    getTempoPlan(playlist).type === 'shape' ? SHAPE_STEP_DURATION_S : totalS;
  const fallbackBpm = playlist.tracks.at(0)?.matchedBpm ?? MIN_BPM;
  return Array.from({ length: Math.ceil(totalS / stepS) }, (_, index) => {
    const startS = index * stepS;
    const durationS = Math.min(stepS, totalS - startS);
    const bpm = findTargetBpm(playlist, startS + durationS / 2) ?? fallbackBpm;
    return {
      type: 'step',
      segment: null,
      title: playlist.title,
      startS,
      durationS,
      targetBpm: Math.round(bpm),
      musicRef: index,
    };
  });
}
