import type { SongDownload } from '../../domain/download/songDownload';
import { isConnectionError } from '../../domain/playback/audioSource';
import { hasErrorCode } from '../../model/errors';
import type { NetworkMonitor } from '../../services/NetworkMonitor';
import type { DownloadedSongs } from './DownloadedSongs';

export interface QueueState {
  /** The song in flight. */
  progress: { songId: string; fraction: number } | null;
  /** A failure that every other song would repeat, and that therefore stops the queue. */
  interruption: 'offline' | 'storageFull' | null;
  /** The songs that failed for another reason. The queue continues without them. */
  failedSongIds: string[];
}

export const IDLE_QUEUE: QueueState = {
  progress: null,
  interruption: null,
  failedSongIds: [],
};

interface QueueOptions {
  songs: DownloadedSongs;
  networkMonitor: NetworkMonitor;
  /** Returns the songs that are still to be downloaded, in order. */
  listPendingSongs(): SongDownload[];
  onChange(state: QueueState): void;
}

/** Downloads one song at a time, so that the start of a playlist is ready first. */
export class DownloadQueue {
  private state = IDLE_QUEUE;
  private abortController = new AbortController();
  private isRunning = false;

  constructor(private readonly options: QueueOptions) {}

  /** Aborts the song in flight if it is no longer pending, and downloads the pending ones. */
  async runQueue(): Promise<void> {
    if (this.isRunning) {
      this.abortUnlessPending();
      return;
    }
    this.isRunning = true;
    for (let song = this.findNextSong(); song; song = this.findNextSong()) {
      await this.downloadSong(song);
    }
    this.isRunning = false;
  }

  clearFailures(): void {
    this.setState({ interruption: null, failedSongIds: [] });
  }

  private abortUnlessPending(): void {
    const isPending = this.options
      .listPendingSongs()
      .some(({ songId }) => songId === this.state.progress?.songId);
    if (!isPending) {
      this.abortController.abort();
    }
  }

  private findNextSong(): SongDownload | undefined {
    const { interruption, failedSongIds } = this.state;
    const songs = interruption ? [] : this.options.listPendingSongs();
    return songs.find(({ songId }) => !failedSongIds.includes(songId));
  }

  private async downloadSong(song: SongDownload): Promise<void> {
    const { songId } = song;
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    this.setState({ progress: { songId, fraction: 0 } });
    try {
      await this.options.songs.saveSong(song, {
        signal,
        onProgress: fraction => this.updateProgress(songId, fraction),
      });
    } catch (error) {
      if (!signal.aborted) {
        this.recordFailure(song, error);
      }
    }
    this.setState({ progress: null });
  }

  /** A throttled progress event can arrive after its download has ended. */
  private updateProgress(songId: string, fraction: number): void {
    if (this.state.progress?.songId === songId) {
      this.setState({ progress: { songId, fraction } });
    }
  }

  private recordFailure({ songId, url }: SongDownload, error: unknown): void {
    if (isConnectionError(error, url, this.options.networkMonitor.isOnline())) {
      this.setState({ interruption: 'offline' });
    } else if (hasErrorCode(error, 'quota_exceeded')) {
      this.setState({ interruption: 'storageFull' });
    } else {
      this.setState({ failedSongIds: [...this.state.failedSongIds, songId] });
    }
  }

  private setState(changes: Partial<QueueState>): void {
    this.state = { ...this.state, ...changes };
    this.options.onChange(this.state);
  }
}
