import type { Beats } from '../../model/beats';
import type { PublicPlaylist } from '../../model/playlist';
import type { ListenSettings } from '../../stores/player/listenSettingsStore';

export const SAMPLE_RATE_HZ = 44_100;

/** `timeS` is a multiple of 0.5. */
type RenderCommand = { timeS: number } & (
  { type: 'next' } | { type: 'tempo'; bpm: number }
);

export interface RenderRequest {
  /** The mode defaults to `tempo`. */
  playlist: Partial<PublicPlaylist>;
  settings?: Partial<ListenSettings>;
  /** The measured beats of every full recording. */
  beats?: Beats | null;
  commands?: RenderCommand[];
  durationS: number;
}

declare global {
  interface Window {
    /** Posts the 32-bit samples to /rendering: first all of the music, then all of the tones. Resolves to the times at which the song changed. */
    renderOffline(request: RenderRequest): Promise<number[]>;
  }
}
