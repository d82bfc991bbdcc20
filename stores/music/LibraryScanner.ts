import { groupByKeys } from '../../domain/math/groupByKeys';
import { applyNewTags } from '../../domain/music/deviceSongEdits';
import type { ScanResult } from '../../domain/music/ScanResult';
import type { DeviceFile, DeviceSong } from '../../model/deviceSong';
import type { MusicFiles, PickedMusicFile } from '../../services/MusicServices';
import { waitForModule } from '../waitForModule';
import type { SongTable } from './SongTable';

/** Each save sorts the library and renders its screen, so new songs are saved in batches. */
const SAVE_INTERVAL_MS = 1500;

export interface ScanProgress {
  doneCount: number;
  totalCount: number;
}

/** One pass that reconciles `table` with the files. It reads tags, and decodes no audio. */
export class LibraryScanner {
  private readonly result: ScanResult = {
    addedCount: 0,
    foundCount: 0,
    missingCount: 0,
    duplicateCount: 0,
    failedCount: 0,
  };
  private readonly unsavedSongs = new Map<string, DeviceSong>();
  /** The known songs whose file was not listed or is read again. */
  private readonly absentSongIds = new Set<string>();
  /** The songs before the scan. A missing song can share its path with the one that replaced it. */
  private songsByPath = new Map<string, DeviceSong[]>();
  private isCancelled = false;

  constructor(
    private readonly musicFiles: MusicFiles,
    private readonly table: SongTable,
    private readonly onProgress: (progress: ScanProgress) => void,
  ) {}

  /** Stops after the current file, and keeps the songs that were read. */
  cancelScan(): void {
    this.isCancelled = true;
  }

  async addPickedFiles(files: PickedMusicFile[]): Promise<ScanResult> {
    await this.indexFiles(files.map(file => () => file.saveCopy()));
    return this.result;
  }

  /** `files` is every music file that the app can read. */
  async reconcileFiles(
    files: DeviceFile[],
    { retriesProblems }: { retriesProblems: boolean },
  ): Promise<ScanResult> {
    const newFiles = new Map(files.map(file => [file.path, file]));
    const songs = this.table.listSongs();
    this.songsByPath = groupByKeys(songs, song => [song.file.path]);
    for (const song of songs) {
      const { path, sizeBytes } = song.file;
      const isUnchanged = newFiles.get(path)?.sizeBytes === sizeBytes;
      const needsRetry = retriesProblems
        ? song.problem !== null
        : song.problem === 'missing';
      if (isUnchanged && !needsRetry) {
        newFiles.delete(path);
      } else {
        this.absentSongIds.add(song.id);
      }
    }
    await this.indexFiles([...newFiles.values()].map(file => async () => file));
    if (!this.isCancelled) {
      await this.markAbsentSongs();
    }
    return this.result;
  }

  private async indexFiles(
    fileLoaders: (() => Promise<DeviceFile>)[],
  ): Promise<void> {
    // The tag parsers are large, and launch does not need them.
    const { readDeviceSong } = await waitForModule(
      import('../../domain/music/readDeviceSong'),
    );
    let savedAtMs = Date.now();
    for (const [doneCount, loadFile] of fileLoaders.entries()) {
      if (this.isCancelled) {
        break;
      }
      this.onProgress({ doneCount, totalCount: fileLoaders.length });
      try {
        const file = await loadFile();
        await this.addSong(
          await readDeviceSong(file, this.musicFiles.openFile(file)),
        );
      } catch {
        this.result.failedCount += 1;
      }
      if (Date.now() - savedAtMs >= SAVE_INTERVAL_MS) {
        await this.saveSongs();
        savedAtMs = Date.now();
      }
    }
    await this.saveSongs();
  }

  private async addSong(song: DeviceSong): Promise<void> {
    const knownSong =
      this.unsavedSongs.get(song.id) ?? this.table.getSong(song.id);
    if (!knownSong) {
      this.addUnknownSong(song);
    } else if (this.isAbsent(knownSong)) {
      this.restoreSong(knownSong, song);
    } else {
      await this.discardDuplicate(song.file);
    }
  }

  /** New tags change a file's id, so a retagged song is identified by its path and duration. */
  private addUnknownSong(song: DeviceSong): void {
    const retaggedSong = this.songsByPath
      .get(song.file.path)
      ?.find(
        ({ id, durationS }) =>
          this.absentSongIds.has(id) && durationS === song.durationS,
      );
    if (retaggedSong) {
      this.absentSongIds.delete(retaggedSong.id);
      this.unsavedSongs.set(retaggedSong.id, applyNewTags(retaggedSong, song));
    } else {
      this.unsavedSongs.set(song.id, song);
      this.result.addedCount += 1;
    }
  }

  private restoreSong(
    knownSong: DeviceSong,
    { file, problem }: DeviceSong,
  ): void {
    this.absentSongIds.delete(knownSong.id);
    this.unsavedSongs.set(knownSong.id, { ...knownSong, file, problem });
    if (knownSong.problem === 'missing' || knownSong.file.path !== file.path) {
      this.result.foundCount += 1;
    }
  }

  private isAbsent({ id, problem }: DeviceSong): boolean {
    return problem === 'missing' || this.absentSongIds.has(id);
  }

  private async discardDuplicate(file: DeviceFile): Promise<void> {
    if (file.isCopy) {
      await this.musicFiles.deleteCopy(file);
      this.result.duplicateCount += 1;
    }
  }

  private async saveSongs(): Promise<void> {
    const songs = [...this.unsavedSongs.values()];
    this.unsavedSongs.clear();
    await this.table.saveSongs(songs);
  }

  /** A playable song keeps its tempo and corrections in case its file is restored. */
  private async markAbsentSongs(): Promise<void> {
    const songs = [...this.absentSongIds]
      .flatMap(id => this.table.getSong(id) ?? [])
      .filter(({ problem }) => problem !== 'missing');
    const missingSongs = songs
      .filter(({ problem }) => problem === null)
      .map((song): DeviceSong => ({ ...song, problem: 'missing' }));
    this.result.missingCount = missingSongs.length;
    await this.table.saveSongs(missingSongs);
    await this.table.removeSongs(songs.filter(({ problem }) => problem));
  }
}
