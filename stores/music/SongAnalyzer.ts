import { applyMeasurement } from '../../domain/music/deviceSongEdits';
import { needsAnalysis } from '../../domain/music/deviceSongStatus';
import type { AudioMeasurement } from '../../domain/music/measureAudio';
import { measureExcerpts } from '../../domain/music/measureExcerpts';
import { getDecodingProblem } from '../../domain/music/musicFileNames';
import { MAX_FULL_AUDIO_DURATION_S } from '../../domain/playback/audioSource';
import { ANALYSIS_SAMPLE_RATE_HZ } from '../../domain/signal/sampleRate';
import type { Beats } from '../../model/beats';
import type { DeviceSong, FileProblem } from '../../model/deviceSong';
import type { MusicServices } from '../../services/MusicServices';
import type { SongTable } from './SongTable';

/** Measures one song, and saves the result or the file's problem in `table`. */
export class SongAnalyzer {
  private readonly pendingBeats = new Map<string, Promise<Beats | null>>();

  constructor(
    private readonly services: MusicServices,
    private readonly table: SongTable,
  ) {}

  /** A song without any tempo comes first, because a tagged one is already usable. */
  findNextSong(): DeviceSong | undefined {
    const songs = this.table.listSongs().filter(needsAnalysis);
    return songs.find(({ bpm }) => bpm === null) ?? songs.at(0);
  }

  async analyzeExcerpt(songId: string): Promise<void> {
    await this.analyzeSong(songId, channels =>
      measureExcerpts(channels, excerpt =>
        this.services.audioAnalyzer.measureAudio(excerpt),
      ),
    );
  }

  /** Measures the whole song on first use. Concurrent calls share one measurement. */
  loadBeats(songId: string): Promise<Beats | null> {
    const beats =
      this.pendingBeats.get(songId) ??
      this.readOrMeasureBeats(songId).finally(() =>
        this.pendingBeats.delete(songId),
      );
    this.pendingBeats.set(songId, beats);
    return beats;
  }

  async saveProblem(songId: string, problem: FileProblem): Promise<void> {
    await this.table.updateSong(songId, song => ({ ...song, problem }));
  }

  private async readOrMeasureBeats(songId: string): Promise<Beats | null> {
    const storedBeats = await this.table.readBeats(songId);
    if (storedBeats !== undefined) {
      return storedBeats;
    }
    const measurement = await this.analyzeSong(songId, channels =>
      this.services.audioAnalyzer.measureAudio(channels),
    );
    if (!measurement) {
      return null;
    }
    const { tempo } = measurement;
    const beats = tempo && { bpm: tempo.bpm, beatTimesS: tempo.beatTimesS };
    await this.table.writeBeats(songId, beats);
    return beats;
  }

  /** Returns null when the song has no playable file. */
  private async analyzeSong(
    songId: string,
    measureChannels: (channels: Float32Array[]) => Promise<AudioMeasurement>,
  ): Promise<AudioMeasurement | null> {
    const channels = await this.decodeSong(songId);
    if (!channels) {
      return null;
    }
    const durationS = Math.max(
      1,
      Math.round(channels[0].length / ANALYSIS_SAMPLE_RATE_HZ),
    );
    // A file's header can omit or understate its duration.
    if (durationS > MAX_FULL_AUDIO_DURATION_S) {
      await this.saveProblem(songId, 'tooLong');
      return null;
    }
    const { tempo, energy } = await measureChannels(channels);
    await this.table.updateSong(songId, song =>
      applyMeasurement(
        { ...song, durationS },
        {
          bpm: tempo?.bpm ?? null,
          verified: tempo?.verified ?? false,
          beatDivision: tempo?.beatDivision ?? null,
          energy,
        },
      ),
    );
    return { tempo, energy };
  }

  private async decodeSong(songId: string): Promise<Float32Array[] | null> {
    const { audioAnalyzer, musicFiles } = this.services;
    const song = this.table.getSong(songId);
    if (!song || song.problem) {
      return null;
    }
    const audio = await musicFiles.readAudio(song.file);
    if (audio === null) {
      await this.saveProblem(songId, 'missing');
      return null;
    }
    try {
      return await audioAnalyzer.decodeAudio(audio);
    } catch {
      const problem = getDecodingProblem(song.file.name, song.durationS);
      await this.saveProblem(songId, problem);
      return null;
    }
  }
}
