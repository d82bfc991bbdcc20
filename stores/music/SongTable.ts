import { groupByKeys } from '../../domain/math/groupByKeys';
import type { Beats } from '../../model/beats';
import type { DeviceSong } from '../../model/deviceSong';
import { ListenerSet } from '../../services/ListenerSet';
import type { MusicStorage } from '../../services/MusicServices';

/** A page holds the songs whose ids start with the same two hexadecimal digits. */
const PAGE_IDS = Array.from({ length: 256 }, (_, index) =>
  index.toString(16).padStart(2, '0'),
);

export interface SongChange {
  song: DeviceSong;
  /** Undefined for a new song. */
  previousSong: DeviceSong | undefined;
}

/**
 * The device's songs, in memory and in MusicStorage. A change rewrites only its page. Pages are not
 * validated on read, which would take seconds for a large library; their keys carry the format version.
 */
export class SongTable {
  /** Emits the saved songs, or none after a load or a removal. */
  readonly changes = new ListenerSet<SongChange[]>();
  /** In the order of `listSongs`. */
  private songsById = new Map<string, DeviceSong>();
  private readonly pages = new Map(PAGE_IDS.map(id => [id, new Set<string>()]));
  private songsByIdentityKey: Map<string, DeviceSong[]> | null = null;
  private isSorted = true;
  private loading: Promise<void> | null = null;

  constructor(private readonly storage: MusicStorage) {}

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

  async saveSongs(songs: DeviceSong[]): Promise<void> {
    const changes = songs.map(song => ({
      song,
      previousSong: this.getSong(song.id),
    }));
    songs.forEach(song => this.setSong(song));
    await this.commitChanges(songs, changes);
  }

  async removeSongs(songs: DeviceSong[]): Promise<void> {
    for (const { id } of songs) {
      this.songsById.delete(id);
      this.pages.get(getPageId(id))?.delete(id);
    }
    await this.commitChanges(songs, []);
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
    return this.storage.setString(getBeatsKey(songId), JSON.stringify(beats));
  }

  private async readPages(): Promise<void> {
    const texts = await Promise.all(
      PAGE_IDS.map(pageId => this.storage.getString(getPageKey(pageId))),
    );
    for (const text of texts) {
      const songs: DeviceSong[] = JSON.parse(text ?? '[]');
      songs.forEach(song => this.setSong(song));
    }
    this.changes.emit([]);
  }

  private setSong(song: DeviceSong): void {
    if (this.getSong(song.id)?.identityKey !== song.identityKey) {
      this.pages.get(getPageId(song.id))?.add(song.id);
      this.isSorted = false;
      this.songsByIdentityKey = null;
    }
    this.songsById.set(song.id, song);
  }

  private async commitChanges(
    songs: DeviceSong[],
    changes: SongChange[],
  ): Promise<void> {
    if (songs.length === 0) {
      return;
    }
    this.changes.emit(changes);
    const pageIds = new Set(songs.map(({ id }) => getPageId(id)));
    await Promise.all([...pageIds].map(pageId => this.writePage(pageId)));
  }

  private writePage(pageId: string): Promise<void> {
    const songIds = [...(this.pages.get(pageId) ?? [])];
    return this.storage.setString(
      getPageKey(pageId),
      JSON.stringify(songIds.map(id => this.getSong(id))),
    );
  }
}

function getPageId(songId: string): string {
  return songId.slice(0, 2);
}

function getPageKey(pageId: string): string {
  return `v1/songs/${pageId}`;
}

function getBeatsKey(songId: string): string {
  return `v1/beats/${songId}`;
}
