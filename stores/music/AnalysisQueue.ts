import type { SongAnalyzer } from './SongAnalyzer';

/** `failed`: the analysis thread or the storage failed, so no song is marked with a problem. */
export type AnalysisStatus = 'idle' | 'running' | 'paused' | 'failed';

export interface AnalysisState {
  status: AnalysisStatus;
  /** The mean time per song in this run. Null until one is done. */
  songTimeMs: number | null;
}

/** Analyses one song at a time, which bounds memory: a playlist's beats first, then each new song. */
export class AnalysisQueue {
  private beatSongIds: string[] = [];
  private isRunning = false;

  constructor(
    private readonly analyzer: SongAnalyzer,
    private isPaused: boolean,
    private readonly onChange: (state: AnalysisState) => void,
  ) {}

  /** A pause stops the analysis of new songs. A playlist still gets its beats. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    this.publishState('running');
    this.runQueue();
  }

  /** Replaces the songs whose beats are measured ahead of playback. */
  prepareBeats(songIds: string[]): void {
    this.beatSongIds = [...songIds];
    this.runQueue();
  }

  async runQueue(): Promise<void> {
    if (this.isRunning) {
      return;
    }
    this.isRunning = true;
    this.publishState('running');
    try {
      await this.analyzeSongs();
      this.publishState('idle');
    } catch {
      this.publishState('failed');
    } finally {
      this.isRunning = false;
    }
  }

  private async analyzeSongs(): Promise<void> {
    let songCount = 0;
    let totalTimeMs = 0;
    while (true) {
      const beatSongId = this.beatSongIds.shift();
      if (beatSongId) {
        await this.analyzer.loadBeats(beatSongId);
        continue;
      }
      const song = this.isPaused ? undefined : this.analyzer.findNextSong();
      if (!song) {
        return;
      }
      const startMs = Date.now();
      await this.analyzer.analyzeExcerpt(song.id);
      songCount += 1;
      totalTimeMs += Date.now() - startMs;
      this.publishState('running', totalTimeMs / songCount);
    }
  }

  private publishState(
    status: AnalysisStatus,
    songTimeMs: number | null = null,
  ): void {
    this.onChange({ status: this.isPaused ? 'paused' : status, songTimeMs });
  }
}
