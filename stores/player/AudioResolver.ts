import type { StoreApi } from 'zustand';
import {
  countOfflineTracks,
  type OfflineCounts,
} from '../../domain/download/countOfflineTracks';
import {
  createSongDownload,
  findSongDownload,
  type SongDownload,
} from '../../domain/download/songDownload';
import {
  createDeviceSource,
  getListenSource,
  getPreviewSource,
  isServerUrl,
  type AudioSource,
  type PlayableMedia,
  type UnavailableReason,
} from '../../domain/playback/audioSource';
import { isDeviceSongId } from '../../domain/song/songOrigin';
import { waitForTimeout } from '../../domain/waitForTimeout';
import type { Beats } from '../../model/beats';
import type { DeviceSong } from '../../model/deviceSong';
import type { Track } from '../../model/track';
import type { BpmApi } from '../../services/api/BpmApi';
import type { AudioClip, AudioScheduler } from '../../services/AudioPlayer';
import { ListenerSet, type Unsubscribe } from '../../services/ListenerSet';
import type { DownloadedSongs } from '../download/DownloadedSongs';
import type {
  DeviceSongLookup,
  SongReference,
} from '../music/DeviceSongLookup';

/** Enough to read a file's stored beats. Measuring them takes seconds on a phone. */
export const BEATS_TIMEOUT_MS = 200;

interface ResolverServices {
  api: { bpm: Pick<BpmApi, 'getBeats'> };
  audioPlayer: AudioScheduler;
}

type ReadableStore<State> = Pick<StoreApi<State>, 'getState' | 'subscribe'>;

type PlayableSong = PlayableMedia & SongReference;

/** Which audio of which song. */
export interface RecordingRequest {
  songId: string;
  source: AudioSource;
}

export interface Recording {
  clip: AudioClip;
  /** Null when they were never measured or cannot be loaded. */
  beats: Beats | null;
  /** Set while a file's beats are being measured. */
  pendingBeats?: Promise<Beats | null>;
}

/** Finds a song's audio when it is played: a file on this device, then a download, then the server, then a preview. */
export class AudioResolver {
  /** Emits when a song's source can have changed. */
  readonly changes = new ListenerSet();
  private readonly unsubscribeFromLibrary: Unsubscribe;

  constructor(
    private readonly services: ResolverServices,
    private readonly deviceMusic: ReadableStore<DeviceSongLookup>,
    private readonly downloadedSongs: DownloadedSongs,
  ) {
    downloadedSongs.changes.subscribe(this.changes.emit);
    this.unsubscribeFromLibrary = deviceMusic.subscribe(() =>
      this.changes.emit(),
    );
  }

  /** Until this is true, no song resolves to a file on this device. */
  isLibraryLoaded(): boolean {
    return this.deviceMusic.getState().isLoaded;
  }

  loadLibrary(): Promise<void> {
    return this.deviceMusic.getState().loadLibrary();
  }

  findListenSource = (song: PlayableSong): AudioSource | null =>
    this.findDeviceSource(song) ?? getListenSource(song);

  /** Prefers the short preview to full audio that needs a connection. */
  findPreviewSource = (song: PlayableSong): AudioSource | null =>
    this.findDeviceSource(song) ??
    this.findDownloadedSource(song) ??
    getPreviewSource(song);

  /** Returns the song on this device whose file plays in place of `song`. */
  findDeviceSong = (song: SongReference): DeviceSong | null => {
    const deviceSong = this.deviceMusic.getState().findSong(song);
    if (deviceSong?.problem !== null) {
      return null;
    }
    // Without an artist, a title such as "Track 01" does not identify a recording.
    const isIdentified =
      deviceSong.id === song.songId || deviceSong.artistIds.length > 0;
    return isIdentified ? deviceSong : null;
  };

  hasDeviceFile = (song: SongReference): boolean =>
    this.findDeviceSong(song) !== null;

  /** Returns null for a catalogue track, and for one of the user's own that can play. */
  findUnavailableReason = (track: Track): UnavailableReason | null => {
    if (
      !track.isPrivate ||
      !this.isLibraryLoaded() ||
      this.findListenSource(track)
    ) {
      return null;
    }
    if (!isDeviceSongId(track.songId)) {
      return 'deletedUpload';
    }
    return this.deviceMusic.getState().findSong(track)?.problem
      ? 'fileProblem'
      : 'otherDevice';
  };

  /** Returns null until the library and the downloads have been read. */
  countOfflineTracks(tracks: Track[]): OfflineCounts | null {
    const { fileSizes } = this.downloadedSongs;
    return fileSizes && this.isLibraryLoaded()
      ? countOfflineTracks(tracks, fileSizes, this.hasDeviceFile)
      : null;
  }

  /**
   * Rejects as `loadClip` does. The music matters more than the click, so beats that fail to load
   * are null, and the click then keeps the song's mean tempo.
   */
  loadRecording(
    request: RecordingRequest,
    signal: AbortSignal,
  ): Promise<Recording> {
    const { deviceSongId, url } = request.source;
    if (deviceSongId) {
      return this.loadDeviceFile(deviceSongId, signal);
    }
    const download = createSongDownload(request.songId, url);
    if (request.source.isPreview || !this.downloadedSongs.hasSong(download)) {
      return this.loadFromNetwork(request, signal);
    }
    return this.loadDownload(download, signal).catch(() => {
      // The file may be missing.
      this.downloadedSongs.refreshListing();
      return this.loadFromNetwork(request, signal);
    });
  }

  /** A preview has no click, so it starts no measurement of a file's beats. */
  async loadPreviewClip(
    request: RecordingRequest,
    signal: AbortSignal,
  ): Promise<AudioClip> {
    const { deviceSongId } = request.source;
    return deviceSongId
      ? this.decodeDeviceFile(deviceSongId, signal)
      : (await this.loadRecording(request, signal)).clip;
  }

  /** `deviceMusic` outlives the resolver, which belongs to one account scope. */
  dispose(): void {
    this.unsubscribeFromLibrary();
  }

  private findDeviceSource(song: SongReference): AudioSource | null {
    const deviceSong = this.findDeviceSong(song);
    return deviceSong && createDeviceSource(deviceSong, song.songId);
  }

  private findDownloadedSource(song: PlayableSong): AudioSource | null {
    const download = findSongDownload(song);
    return download && this.downloadedSongs.hasSong(download)
      ? getListenSource(song)
      : null;
  }

  private async loadDeviceFile(
    songId: string,
    signal: AbortSignal,
  ): Promise<Recording> {
    const { loadBeats } = this.deviceMusic.getState();
    // A measurement also decodes the file, so running both at once would raise the peak memory.
    const clip = await this.decodeDeviceFile(songId, signal);
    const pendingBeats = loadBeats(songId).catch(() => null);
    return Promise.race([
      pendingBeats.then(beats => ({ clip, beats })),
      waitForTimeout(BEATS_TIMEOUT_MS).then(() => ({
        clip,
        beats: null,
        pendingBeats,
      })),
    ]);
  }

  private async decodeDeviceFile(
    songId: string,
    signal: AbortSignal,
  ): Promise<AudioClip> {
    const audio = await this.deviceMusic.getState().readAudio(songId);
    return this.services.audioPlayer.decodeClip(audio, signal);
  }

  private async loadDownload(
    download: SongDownload,
    signal: AbortSignal,
  ): Promise<Recording> {
    const beats = await this.downloadedSongs
      .readBeats(download)
      .catch(() => null);
    const audio = await this.downloadedSongs.readAudio(download);
    const clip = await this.services.audioPlayer.decodeClip(audio, signal);
    return { clip, beats };
  }

  private async loadFromNetwork(
    request: RecordingRequest,
    signal: AbortSignal,
  ): Promise<Recording> {
    const [clip, beats] = await Promise.all([
      this.services.audioPlayer.loadClip(request.source.url, signal),
      this.fetchBeats(request, signal).catch(() => null),
    ]);
    return { clip, beats };
  }

  private async fetchBeats(
    { songId, source }: RecordingRequest,
    signal: AbortSignal,
  ): Promise<Beats | null> {
    if (!isServerUrl(source.url)) {
      return null;
    }
    const beats = await this.services.api.bpm.getBeats(songId, signal);
    return source.isPreview ? beats.previewBeats : beats.fullBeats;
  }
}
