import type { QueueItem } from '../../domain/playback/createQueue';
import type { Section } from '../../domain/playback/listSections';
import type { ClipStatus } from './ClipCache';

export type PlaybackStatus =
  'idle' | 'loading' | 'playing' | 'paused' | 'ended';

/** Changes with the track or a command, never with progress. */
export interface PlaybackState {
  status: PlaybackStatus;
  queue: QueueItem[];
  /** The index of `item` in `queue`, or -1. */
  index: number;
  /** Null before the start and after the end. */
  item: QueueItem | null;
  /** The song that Next plays. */
  nextItem: QueueItem | null;
  sections: Section[];
  /** Null in a sequence. */
  section: Section | null;
  isSectionHeld: boolean;
  /** The elapsed time that the current song takes, or the section where no song plays. */
  durationS: number;
  /** The tempo that is heard. */
  bpm: number;
  /** False while only tones sound. */
  hasMusic: boolean;
  /** True when the tones can fall between the beats of the music. */
  isPhaseUnknown: boolean;
  /** Null for an item without audio. */
  clipStatus: ClipStatus | null;
  /** The items that failed to load just before the current one. */
  skippedItems: QueueItem[];
  /** True when the system rejected the audio output, as it does during a call. */
  isOutputBusy: boolean;
}

/** Changes once a second during playback. */
export interface PlaybackProgress {
  positionS: number;
  sectionElapsedS: number;
  /** The fractional number of beats since the first beat. */
  beatCount: number;
  /** How much `beatCount` grows in the next second. */
  beatsPerS: number;
}

export const IDLE_PLAYBACK: PlaybackState = {
  status: 'idle',
  queue: [],
  index: -1,
  item: null,
  nextItem: null,
  sections: [],
  section: null,
  isSectionHeld: false,
  durationS: 0,
  bpm: 0,
  hasMusic: false,
  isPhaseUnknown: false,
  clipStatus: null,
  skippedItems: [],
  isOutputBusy: false,
};

export const ZERO_PROGRESS: PlaybackProgress = {
  positionS: 0,
  sectionElapsedS: 0,
  beatCount: 0,
  beatsPerS: 0,
};

/** True from Play until Pause or the end, loading included. */
export function selectIsActive({ status }: PlaybackState): boolean {
  return status === 'playing' || status === 'loading';
}
