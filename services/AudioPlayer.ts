import type { AudioLevels } from '../domain/playback/measureLevels';
import type { Tone } from '../domain/playback/Tone';
import type { FadeOut } from '../domain/playback/Voice';
import type { EncodedAudio } from './EncodedAudio';
import type { Unsubscribe } from './ListenerSet';

/** The language of the app's text. */
export const SPEECH_LANGUAGE = 'en-GB';

/** Stops what was scheduled and frees its resources. Call it once, also after a natural end. */
export type Cancel = () => void;

export interface ClipSchedule {
  /** The time at which the clip's position `offsetS` is heard. A late start skips what it missed. */
  startTimeS: number;
  offsetS: number;
  /** Changes the tempo and preserves the pitch. */
  rate: number;
  fadeInS: number;
}

/** A clip that plays until its recording ends, it fades out or it is cancelled. */
export interface ClipPlayback {
  /** Causes no gap. The playback must have started, and any earlier change must have taken effect. */
  changeRate(rate: number, timeS: number): void;
  /** Replaces any earlier fade-out. */
  setFadeOut(fadeOut: FadeOut | null): void;
  cancel: Cancel;
}

/** A decoded recording. Four minutes of stereo take 85 MB. */
export interface AudioClip {
  durationS: number;
  levels: AudioLevels;
  /** Applies `levels.gain`. */
  schedulePlayback(schedule: ClipSchedule): ClipPlayback;
}

/** What the lock screen shows. */
export interface NowPlaying {
  title: string;
  artist: string;
  album: string;
  /** An absolute URL. */
  artUrl: string | null;
  durationS: number;
  positionS: number;
  isPlaying: boolean;
}

/** A lock-screen or headset command, or a change that the system imposes. */
export type AudioEvent =
  | { type: 'play' | 'pause' | 'stop' | 'next' | 'previous' }
  | { type: 'seek'; positionS: number }
  | { type: 'interruptionBegan' | 'outputDisconnected' }
  | { type: 'interruptionEnded'; shouldResume: boolean };

/** An `exclusive` session pauses other apps, and a `mixed` one plays over them. */
export type SessionSharing = 'exclusive' | 'mixed';

/** The app's claim on the system's audio output and media controls. */
export interface AudioSession {
  /** Claims the output and starts the audio clock. A browser requires a user gesture for the first call. */
  activateSession(sharing?: SessionSharing): Promise<void>;
  /** Stops the audio clock, and keeps the claim so that an interruption can end. */
  suspendSession(): void;
  /** Stops the audio clock, and lets other apps resume. Never rejects. */
  releaseSession(): Promise<void>;
  setNowPlaying(nowPlaying: NowPlaying | null): void;
  /** Calls `onEnd` later, when the speech has finished or failed, unless it is cancelled first. */
  speakText(text: string, onEnd: () => void): Cancel;
  subscribe(listener: (event: AudioEvent) => void): Unsubscribe;
}

/** Every time is in seconds on the audio clock. */
export interface AudioScheduler {
  getCurrentTimeS(): number;
  /** Downloads and decodes `url`. Rejects with `network_unavailable` when its host is unreachable. */
  loadClip(url: string, signal: AbortSignal): Promise<AudioClip>;
  /** Decodes an audio file, unless `signal` aborts before it starts. An ArrayBuffer is unusable afterwards. */
  decodeClip(audio: EncodedAudio, signal?: AbortSignal): Promise<AudioClip>;
  scheduleTone(tone: Tone): Cancel;
  /** Lowers every clip, and no tone, until each call has been cancelled. */
  duckMusic(): Cancel;
  /** Unlike a JavaScript timer, this fires while the phone is locked. */
  scheduleCallback(timeS: number, callback: () => void): Cancel;
}

/** Screens use it through stores/player, which lets only one sound play at a time. */
export interface AudioPlayer extends AudioSession, AudioScheduler {}
