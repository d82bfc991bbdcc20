import type {
  AccountTables,
  MutationOutcome,
  StoredPlaylist,
  StoredRecord,
} from '../../domain/sync/AccountTables';
import {
  resolveOwnPlaylist,
  type SongsById,
} from '../../domain/sync/resolveTracks';
import type { ChangedPlaylist } from '../../domain/sync/selectChangePage';
import type { Playlist } from '../../model/playlist';
import type { RecordKey, RecordKind } from '../../model/sync';
import type { KeyValueStore } from '../../services/KeyValueStore';
import type { FakeBackend } from './FakeBackend';

interface RecordRow extends StoredRecord {
  changeNumber: number;
}

const lastTransactionByStore = new WeakMap<KeyValueStore, Promise<unknown>>();

/** One user's rows of the server's sync tables. */
export class FakeSyncTables implements AccountTables {
  /** The fake's database is never restored. */
  readonly epoch = 'fake';

  constructor(
    private readonly backend: FakeBackend,
    private readonly songsById: SongsById,
    readonly userId: string,
  ) {}

  /** Transactions run one at a time. */
  runTransaction<Result>(
    run: (tables: this) => Promise<Result>,
  ): Promise<Result> {
    const { serverStore } = this.backend.options;
    const lastTransaction =
      lastTransactionByStore.get(serverStore) ?? Promise.resolve();
    const transaction = lastTransaction.then(() => run(this));
    lastTransactionByStore.set(serverStore, Promise.allSettled([transaction]));
    return transaction;
  }

  async findPlaylist(id: string): Promise<ChangedPlaylist | null> {
    return this.readValue(`playlists/${id}`);
  }

  async resolveMedia(playlists: Playlist[]): Promise<Playlist[]> {
    return playlists.map(playlist =>
      resolveOwnPlaylist(playlist, this.songsById),
    );
  }

  listPlaylistRows(): ChangedPlaylist[] {
    return this.listValues('playlists');
  }

  async countPlaylists(): Promise<number> {
    return this.readValue<number>('playlistCount') ?? 0;
  }

  async savePlaylist({ id, playlist, vector }: StoredPlaylist): Promise<void> {
    const previousPlaylist = (await this.findPlaylist(id))?.playlist;
    this.writeValue(
      'playlistCount',
      (await this.countPlaylists()) +
        (playlist ? 1 : 0) -
        (previousPlaylist ? 1 : 0),
    );
    this.writeValue(`playlists/${id}`, {
      id,
      playlist,
      vector,
      changeNumber: this.incrementChangeNumber(),
    });
  }

  async findRecord({ kind, id }: RecordKey): Promise<RecordRow | null> {
    return this.readValue(`records/${kind}/${id}`);
  }

  listRecords(): RecordRow[] {
    return this.listValues('records');
  }

  async countRecords(kind: RecordKind): Promise<number> {
    return this.listValues<RecordRow>(`records/${kind}`).filter(
      ({ value }) => value,
    ).length;
  }

  async saveRecord(record: StoredRecord): Promise<void> {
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

  async findOutcome(mutationId: string): Promise<MutationOutcome | null> {
    return this.readValue(`mutations/${mutationId}`);
  }

  async saveOutcome(
    mutationId: string,
    outcome: MutationOutcome,
  ): Promise<void> {
    this.writeValue(`mutations/${mutationId}`, outcome);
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
export function openUserTables(
  backend: FakeBackend,
  songsById: SongsById,
): FakeSyncTables {
  return new FakeSyncTables(
    backend,
    songsById,
    backend.beginAuthenticatedRequest(),
  );
}
