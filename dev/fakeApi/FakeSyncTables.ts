import type { StoredRecord } from '../../domain/sync/resolveRecordWrite';
import type { PlaylistChange } from '../../domain/sync/selectChangePage';
import type { Playlist } from '../../model/playlist';
import type { RecordKey } from '../../model/sync';
import type { FakeBackend } from './FakeBackend';

interface RecordRow extends StoredRecord {
  changeNumber: number;
}

export interface MutationRow {
  acceptedRevision: number | null;
  conflictCopyId: string | null;
}

/** One user's rows of the server's sync tables. */
export class FakeSyncTables {
  constructor(
    private readonly backend: FakeBackend,
    readonly userId: string,
  ) {}

  findPlaylistRow(id: string): PlaylistChange | null {
    return this.readValue(`playlists/${id}`);
  }

  listPlaylistRows(): PlaylistChange[] {
    return this.listValues('playlists');
  }

  countPlaylists(): number {
    return this.readValue<number>('playlistCount') ?? 0;
  }

  savePlaylist(id: string, playlist: Playlist | null): void {
    const previousPlaylist = this.findPlaylistRow(id)?.playlist;
    this.writeValue(
      'playlistCount',
      this.countPlaylists() + (playlist ? 1 : 0) - (previousPlaylist ? 1 : 0),
    );
    this.writeValue(`playlists/${id}`, {
      id,
      playlist,
      changeNumber: this.incrementChangeNumber(),
    });
  }

  findRecord({ kind, id }: RecordKey): RecordRow | null {
    return this.readValue(`records/${kind}/${id}`);
  }

  listRecords(): RecordRow[] {
    return this.listValues('records');
  }

  saveRecord(record: StoredRecord): void {
    this.writeValue(`records/${record.kind}/${record.id}`, {
      ...record,
      changeNumber: this.incrementChangeNumber(),
    });
    if (record.kind === 'profile') {
      this.writeValue('user', {
        ...this.readValue<object>('user'),
        ...record.value,
      });
    }
  }

  findMutation(mutationId: string): MutationRow | null {
    return this.readValue(`mutations/${mutationId}`);
  }

  saveMutation(mutationId: string, row: MutationRow): MutationRow {
    this.writeValue(`mutations/${mutationId}`, row);
    return row;
  }

  private incrementChangeNumber(): number {
    const changeNumber = (this.readValue<number>('changeNumber') ?? 0) + 1;
    this.writeValue('changeNumber', changeNumber);
    return changeNumber;
  }

  private listValues<Value>(tableName: string): Value[] {
    const userPrefix = `${this.userId}/`;
    return this.backend.options.serverStore
      .getAllKeys()
      .filter(key => key.startsWith(`${userPrefix}${tableName}/`))
      .flatMap(
        key => this.readValue<Value>(key.slice(userPrefix.length)) ?? [],
      );
  }

  private readValue<Value>(name: string): Value | null {
    return this.backend.readUserValue<Value>(this.userId, name);
  }

  private writeValue(name: string, value: unknown): void {
    this.backend.writeUserValue(this.userId, name, value);
  }
}

/** Starts an authenticated request, and returns the tables of its user. */
export function openUserTables(backend: FakeBackend): FakeSyncTables {
  return new FakeSyncTables(backend, backend.beginAuthenticatedRequest());
}
