import type { TrackChoices } from '../../domain/playback/applyTrackChoices';
import type {
  AudioAvailability,
  PlaybackMode,
} from '../../domain/playback/playbackMode';
import type { PublicPlaylist } from '../../model/playlist';
import type { SwingTempo } from '../../model/swing';
import type { Track } from '../../model/track';
import type { PlaybackState } from './PlaybackState';
import type { PlayheadPosition } from './playheadCommands';

/** A draft or a saved playlist has an `id`, and a shared one has none. */
export type ListenPlaylist = PublicPlaylist & { id?: string };

export interface ListenState extends PlaybackState {
  playlist: ListenPlaylist | null;
  /** Null until the user chooses, for a playlist that has no default mode. */
  mode: PlaybackMode | null;
  availability: AudioAvailability;
  tempoOverrideBpm: number | null;
  swingOverride: SwingTempo | null;
  trackChoices: TrackChoices;
  /** True for playback that an earlier process of the app started. */
  isRestored: boolean;
  startPlaylist(playlist: ListenPlaylist, mode?: PlaybackMode): void;
  /** Opens a playlist at `position`, paused. */
  restorePlaylist(
    playlist: ListenPlaylist,
    mode: PlaybackMode,
    position: PlayheadPosition,
    trackChoices: TrackChoices,
  ): void;
  getPosition(): PlayheadPosition | null;
  /** Applies an edit of the playlist without interrupting it. */
  updatePlaylist(playlist: ListenPlaylist): void;
  /** Drops the server's audio of a song that has been deleted there. */
  removeSongAudio(songId: string): void;
  selectMode(mode: PlaybackMode): void;
  /** Starts again from the beginning when the playlist has ended. */
  resumePlayback(): void;
  pausePlayback(): void;
  /** Also clears the playlist, which closes the mini player. */
  stopPlayback(): void;
  seekToPosition(positionS: number): void;
  skipToIndex(index: number): void;
  skipToNext(): void;
  skipToPrevious(): void;
  skipToSection(index: number): void;
  skipToNextSection(): void;
  /** A held section's clock is stopped while its music continues. */
  setSectionHeld(isHeld: boolean): void;
  /** The music glides to `bpm`, within the limits of Lock to target. Null returns to the playlist's target. */
  setTempoOverride(bpm: number | null): void;
  /** Plays `track`, which need not be in the playlist, after the current song. Null withdraws the choice. */
  setNextTrack(track: Track | null): void;
  /** Replaces the swing of the cues, and the tempo where no song plays. */
  setSwingOverride(swing: SwingTempo | null): void;
}
