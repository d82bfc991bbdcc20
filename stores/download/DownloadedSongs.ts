import {
  isDownloaded,
  type FileSizes,
  type SongDownload,
} from '../../domain/download/songDownload';
import { isServerUrl } from '../../domain/playback/audioSource';
import { beatsSchema, type Beats } from '../../model/beats';
import type { BpmApi } from '../../services/api/BpmApi';
import type { TransferOptions } from '../../services/api/postAudioFile';
import type { DownloadFiles } from '../../services/DownloadFiles';
import type { EncodedAudio } from '../../services/EncodedAudio';
import { ListenerSet } from '../../services/ListenerSet';

interface SongServices {
  api: { bpm: Pick<BpmApi, 'getBeats'> };
  downloadFiles: DownloadFiles;
}

/** The songs in DownloadFiles. It keeps a listing in memory, which screens read synchronously. */
export class DownloadedSongs {
  readonly changes = new ListenerSet();
  /** Null until the first `refreshListing` has resolved. */
  fileSizes: FileSizes | null = null;

  constructor(private readonly services: SongServices) {}

  hasSong(download: SongDownload): boolean {
    return this.fileSizes !== null && isDownloaded(download, this.fileSizes);
  }

  /** A storage that cannot be read has no playable song. */
  async refreshListing(): Promise<FileSizes> {
    const fileSizes = await this.services.downloadFiles
      .listFiles()
      .catch(() => new Map<string, number>());
    this.fileSizes = fileSizes;
    this.changes.emit();
    return fileSizes;
  }

  /** Downloads those of the song's files that are absent. */
  async saveSong(
    { songId, url, audioFileName, beatsFileName }: SongDownload,
    options: TransferOptions,
  ): Promise<void> {
    const { api, downloadFiles } = this.services;
    const fileSizes = await downloadFiles.listFiles();
    if (!fileSizes.has(beatsFileName)) {
      const beats = isServerUrl(url)
        ? (await api.bpm.getBeats(songId, options.signal)).fullBeats
        : null;
      await downloadFiles.writeText(beatsFileName, JSON.stringify(beats));
    }
    if (!fileSizes.has(audioFileName)) {
      await downloadFiles.downloadFile(url, audioFileName, options);
    }
    await this.refreshListing();
  }

  readAudio({ audioFileName }: SongDownload): Promise<EncodedAudio> {
    return this.services.downloadFiles.readAudio(audioFileName);
  }

  async readBeats({ beatsFileName }: SongDownload): Promise<Beats | null> {
    const text = await this.services.downloadFiles.readText(beatsFileName);
    return beatsSchema.nullable().parse(JSON.parse(text));
  }

  /** Calls `listUsedNames` after the directory is read, because a download can start during the read. */
  async deleteUnusedFiles(listUsedNames: () => string[]): Promise<void> {
    const fileSizes = await this.refreshListing();
    const usedNames = new Set(listUsedNames());
    const names = [...fileSizes.keys()].filter(name => !usedNames.has(name));
    if (names.length > 0) {
      // The next call repeats a deletion that fails.
      await Promise.allSettled(
        names.map(name => this.services.downloadFiles.deleteFile(name)),
      );
      await this.refreshListing();
    }
  }
}
