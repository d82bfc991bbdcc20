import type { Beats } from '../../model/beats';
import type { DeviceSong } from '../../model/deviceSong';
import type { EncodedAudio } from '../../services/EncodedAudio';

/** The fields of a Track that identify its recording. */
export interface SongReference {
  songId: string;
  title: string;
  artist: string;
  durationS: number | null;
  /** True by default, for a song outside a playlist. */
  allowsExplicitFile?: boolean;
}

/** What playback needs from the music on this device. */
export interface DeviceSongLookup {
  /** False until `loadLibrary` has resolved. Launch does not load the library. */
  isLoaded: boolean;
  /** Reads the stored library on the first call. */
  loadLibrary(): Promise<void>;
  /**
   * Returns the song with the same id, or else a playable one with the same title, artist and
   * duration. The result's `problem` is set only when there is no playable copy.
   */
  findSong(reference: SongReference): DeviceSong | null;
  /** When the file does not exist, sets the song's `problem` to `missing` and rejects. */
  readAudio(songId: string): Promise<EncodedAudio>;
  /** Returns every beat of the song, and measures them on first use. Null without a steady beat. */
  loadBeats(songId: string): Promise<Beats | null>;
}
