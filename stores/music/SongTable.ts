import { groupByKeys } from '../../domain/math/groupByKeys';
import type { Beats } from '../../model/beats';
import type { DeviceSong } from '../../model/deviceSong';
import { ListenerSet } from '../../services/ListenerSet';
import type { MusicStorage } from '../../services/MusicServices';

/** A page holds the songs whose ids start with the same two hexadecimal digits. */
const PAGE_KEYS = Array.from({ length: 256 }, (_, index) =>
  getPageKey(index.toString(16).padStart(2, '0')),
);

export type SongUpdate = [
  songId: string,
  update: (song: DeviceSong) => DeviceSong,
];

/** Undefined stands for a song that is not in the table. */
type SongWrite = [
  songId: string,
  getNewSong: (storedSong: DeviceSong | undefined) => DeviceSong | undefined,
];

export interface SongChange {
  song: DeviceSong;
  /** Undefined for a new song. */
  previousSong: DeviceSong | undefined;
}

/**
 * The device's songs in MusicStorage, with a cache in memory. A change rewrites only its page, and starts
 * from the stored page, because the cache can lack a write that another browser tab has just made. Pages are
 * not validated on read, which would take seconds for a large library; their keys carry the format version.
 */
export class SongTable {
  /** Emits the saved songs, or none after a load, a removal or another tab's write. */
  readonly changes = new ListenerSet<SongChange[]>();
  /** In the order of `listSongs`. */
  private songsById = new Map<string, DeviceSong>();
  private songsByIdentityKey: Map<string, DeviceSong[]> | null = null;
  private isSorted = true;
  private loading: Promise<void> | null = null;

  constructor(private readonly storage: MusicStorage) {
    storage.subscribeToExternalChanges?.(key => {
      if (this.loading && PAGE_KEYS.includes(key)) {
        // A failed read leaves the cache stale, which affects no write.
        this.reloadPage(key).catch(() => undefined);
      }
    });
  }

  /** Reads the storage once. After a rejection, the next call tries again. */
  loadSongs(): Promise<void> {
    this.loading ??= this.readPages().catch(error => {
      this.loading = null;
      throw error;
    });
    return this.loading;
  }

  /** Ordered by artist, then title. */
  listSongs(): DeviceSong[] {
    const songs = Array.from(this.songsById.values());
    if (!this.isSorted) {
      songs.sort((first, second) =>
        first.identityKey < second.identityKey ? -1 : 1,
      );
      this.songsById = new Map(songs.map(song => [song.id, song]));
      this.isSorted = true;
    }
    return songs;
  }

  isEmpty(): boolean {
    return this.songsById.size === 0;
  }

  getSong(songId: string): DeviceSong | undefined {
    return this.songsById.get(songId);
  }

  findByIdentityKey(identityKey: string): DeviceSong[] {
    this.songsByIdentityKey ??= groupByKeys(this.listSongs(), song => [
      song.identityKey,
    ]);
    // The index is rebuilt only when a key changes, so its entries can be earlier versions.
    const entries = this.songsByIdentityKey.get(identityKey) ?? [];
    return entries.flatMap(({ id }) => this.getSong(id) ?? []);
  }

  /** A song that is already stored stays as it is. */
  addSongs(songs: DeviceSong[]): Promise<void> {
    return this.writeSongs(
      songs.map(song => [song.id, storedSong => storedSong ?? song]),
    );
  }

  /** Skips a song that has been removed. */
  updateSongs(updates: SongUpdate[]): Promise<void> {
    return this.writeSongs(
      updates.map(([songId, update]) => [
        songId,
        storedSong => storedSong && update(storedSong),
      ]),
    );
  }

  updateSong(...update: SongUpdate): Promise<void> {
    return this.updateSongs([update]);
  }

  async removeSongs(songs: DeviceSong[]): Promise<void> {
    await this.writeSongs(songs.map(({ id }) => [id, () => undefined]));
    await Promise.all(
      songs.map(({ id }) => this.storage.removeKey(getBeatsKey(id))),
    );
  }

  /** Returns undefined until the whole song is measured, and null when it has no steady beat. */
  async readBeats(songId: string): Promise<Beats | null | undefined> {
    const text = await this.storage.getString(getBeatsKey(songId));
    return text === undefined ? undefined : JSON.parse(text);
  }

  writeBeats(songId: string, beats: Beats | null): Promise<void> {
    return this.storage.updateString(getBeatsKey(songId), () =>
      JSON.stringify(beats),
    );
  }

  private async readPages(): Promise<void> {
    const texts = await Promise.all(
      PAGE_KEYS.map(pageKey => this.storage.getString(pageKey)),
    );
    texts.flatMap(parsePage).forEach(song => this.cacheSong(song));
    this.changes.emit([]);
  }

  private async reloadPage(pageKey: string): Promise<void> {
    await this.loading;
    const songs = parsePage(await this.storage.getString(pageKey));
    for (const songId of this.songsById.keys()) {
      if (getPageKey(songId) === pageKey) {
        this.songsById.delete(songId);
      }
    }
    songs.forEach(song => this.cacheSong(song));
    this.changes.emit([]);
  }

  private cacheSong(song: DeviceSong): void {
    if (this.getSong(song.id)?.identityKey !== song.identityKey) {
      this.isSorted = false;
      this.songsByIdentityKey = null;
    }
    this.songsById.set(song.id, song);
  }

  private async writeSongs(writes: SongWrite[]): Promise<void> {
    if (writes.length === 0) {
      return;
    }
    const changes: SongChange[] = [];
    for (const [songId, song] of await this.writePages(writes)) {
      if (song) {
        changes.push({ song, previousSong: this.getSong(songId) });
        this.cacheSong(song);
      } else {
        this.songsById.delete(songId);
      }
    }
    this.changes.emit(changes);
  }

  /** Returns the result of `writes` by song id. */
  private async writePages(
    writes: SongWrite[],
  ): Promise<Map<string, DeviceSong | undefined>> {
    const writtenSongs = new Map<string, DeviceSong | undefined>();

    function applyWrites(
      text: string | undefined,
      pageWrites: SongWrite[],
    ): string {
      const page = new Map<string, DeviceSong | undefined>(
        parsePage(text).map(song => [song.id, song]),
      );
      for (const [songId, getNewSong] of pageWrites) {
        const song = getNewSong(page.get(songId));
        page.set(songId, song);
        writtenSongs.set(songId, song);
      }
      return JSON.stringify([...page.values()].filter(Boolean));
    }

    const writesByPageKey = groupByKeys(writes, ([songId]) => [
      getPageKey(songId),
    ]);
    await Promise.all(
      [...writesByPageKey].map(([pageKey, pageWrites]) =>
        this.storage.updateString(pageKey, text =>
          applyWrites(text, pageWrites),
        ),
      ),
    );
    return writtenSongs;
  }
}

function parsePage(text: string | undefined): DeviceSong[] {
  return JSON.parse(text ?? '[]');
}

function getPageKey(songId: string): string {
  return `v1/songs/${songId.slice(0, 2)}`;
}

function getBeatsKey(songId: string): string {
  return `v1/beats/${songId}`;
}
