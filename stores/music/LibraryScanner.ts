import { groupByKeys } from '../../domain/math/groupByKeys';
import {
  addDuplicateFile,
  applyNewTags,
} from '../../domain/music/deviceSongEdits';
import type { ScanResult } from '../../domain/music/ScanResult';
import type { DeviceFile, DeviceSong } from '../../model/deviceSong';
import type { MusicFiles, PickedMusicFile } from '../../services/MusicServices';
import { waitForModule } from '../waitForModule';
import type { SongTable, SongUpdate } from './SongTable';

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
  private readonly unsavedSongs: DeviceSong[] = [];
  private readonly unsavedUpdates: SongUpdate[] = [];
  /** The path that this pass has given to each new, restored or retagged song, by song id. */
  private readonly assignedPaths = new Map<string, string>();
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

  /** `listFiles` returns every music file that the app can read. */
  async reconcileFiles(
    listFiles: () => Promise<DeviceFile[]>,
    { retriesProblems }: { retriesProblems: boolean },
  ): Promise<ScanResult> {
    // The songs are listed first, so that one that another browser tab adds meanwhile is not missing.
    const songs = this.table.listSongs();
    const files = await listFiles();
    const newFiles = new Map(files.map(file => [file.path, file]));
    const isUnchanged = ({ path, sizeBytes }: DeviceFile): boolean =>
      newFiles.get(path)?.sizeBytes === sizeBytes;
    this.songsByPath = groupByKeys(songs, song => [song.file.path]);
    for (const { id, file, duplicateFiles = [], problem } of songs) {
      const needsRetry = retriesProblems
        ? problem !== null
        : problem === 'missing';
      if (isUnchanged(file) && !needsRetry) {
        const knownFiles = [file, ...duplicateFiles.filter(isUnchanged)];
        knownFiles.forEach(({ path }) => newFiles.delete(path));
      } else {
        this.absentSongIds.add(id);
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
    const currentPath = this.findCurrentPath(song.id);
    const knownSong = this.table.getSong(song.id);
    if (currentPath === song.file.path) {
      // Another browser tab has added this file meanwhile.
      return;
    }
    if (currentPath !== undefined) {
      await this.skipDuplicate(song);
    } else if (knownSong) {
      this.restoreSong(knownSong, song);
    } else {
      this.addUnknownSong(song);
    }
  }

  /** Returns undefined for a song that is unknown or has lost its file. */
  private findCurrentPath(songId: string): string | undefined {
    const song = this.table.getSong(songId);
    const hasFile =
      song && song.problem !== 'missing' && !this.absentSongIds.has(songId);
    return (
      this.assignedPaths.get(songId) ?? (hasFile ? song.file.path : undefined)
    );
  }

  private assignFile(songId: string, { path }: DeviceFile): void {
    this.assignedPaths.set(songId, path);
    this.absentSongIds.delete(songId);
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
      this.assignFile(retaggedSong.id, song.file);
      this.unsavedUpdates.push([
        retaggedSong.id,
        storedSong => applyNewTags(storedSong, song),
      ]);
    } else {
      this.assignFile(song.id, song.file);
      this.unsavedSongs.push(song);
      this.result.addedCount += 1;
    }
  }

  /** The song's duplicates were not skipped, so they are recorded again when they are read. */
  private restoreSong(
    knownSong: DeviceSong,
    { file, problem }: DeviceSong,
  ): void {
    this.assignFile(knownSong.id, file);
    this.unsavedUpdates.push([
      knownSong.id,
      storedSong => ({ ...storedSong, file, problem, duplicateFiles: [] }),
    ]);
    if (knownSong.problem === 'missing' || knownSong.file.path !== file.path) {
      this.result.foundCount += 1;
    }
  }

  private async skipDuplicate({ id, file }: DeviceSong): Promise<void> {
    if (file.isCopy) {
      await this.musicFiles.deleteCopy(file);
      this.result.duplicateCount += 1;
    } else {
      this.unsavedUpdates.push([id, song => addDuplicateFile(song, file)]);
    }
  }

  private async saveSongs(): Promise<void> {
    await this.table.addSongs(this.unsavedSongs.splice(0));
    await this.table.updateSongs(this.unsavedUpdates.splice(0));
  }

  /** A playable song keeps its tempo and corrections in case its file is restored. */
  private async markAbsentSongs(): Promise<void> {
    const songs = [...this.absentSongIds]
      .flatMap(id => this.table.getSong(id) ?? [])
      .filter(({ problem }) => problem !== 'missing');
    const missingSongs = songs.filter(({ problem }) => problem === null);
    this.result.missingCount = missingSongs.length;
    await this.table.updateSongs(
      missingSongs.map(({ id }) => [
        id,
        song => ({ ...song, problem: 'missing' }),
      ]),
    );
    await this.table.removeSongs(songs.filter(({ problem }) => problem));
  }
}
