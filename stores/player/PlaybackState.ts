import type { QueueItem } from '../../domain/playback/createQueue';
import type { ClipStatus } from './ClipCache';

export type PlaybackStatus =
  'idle' | 'loading' | 'playing' | 'paused' | 'ended';

/** Changes with the track or a command, never with progress. */
export interface PlaybackState {
  status: PlaybackStatus;
  queue: QueueItem[];
  /** The index into `queue`. It equals the queue's length at the end. */
  index: number;
  /** The elapsed time that the current item takes. */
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
  /** True when the system refused the audio output, as it does during a call. */
  isOutputBusy: boolean;
}

/** Changes once a second during playback. */
export interface PlaybackProgress {
  positionS: number;
  /** The fractional number of beats since the first beat. */
  beatCount: number;
  /** How much `beatCount` grows in the next second. */
  beatsPerS: number;
}

export const IDLE_PLAYBACK: PlaybackState = {
  status: 'idle',
  queue: [],
  index: 0,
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
  beatCount: 0,
  beatsPerS: 0,
};

export function selectCurrentItem({
  queue,
  index,
}: PlaybackState): QueueItem | undefined {
  return queue[index];
}

/** True from Play until Pause or the end, loading included. */
export function selectIsActive({ status }: PlaybackState): boolean {
  return status === 'playing' || status === 'loading';
}
