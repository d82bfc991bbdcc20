import { ApiError } from '../../model/errors';
import type { Playlist } from '../../model/playlist';
import type {
  RecordKey,
  RecordKind,
  SyncedRecord,
  VersionVector,
} from '../../model/sync';

export interface StoredPlaylist {
  id: string;
  /** Null in a tombstone. */
  playlist: Playlist | null;
  vector: VersionVector;
}

/** The edit that last set a field. */
export interface FieldVersion {
  revision: number;
  updatedAt: string;
  /** Absent in the rows of release 0.1.0. */
  vector?: VersionVector;
}

export interface StoredRecord extends SyncedRecord {
  fieldVersions: Record<string, FieldVersion>;
}

/** What the server remembers of a mutation, to respond to a repeat of it. */
export interface MutationOutcome {
  acceptedRevision: number | null;
  conflictCopyId: string | null;
}

/** One user's sync data, inside a transaction that the user's other writes wait for. */
export interface AccountTables {
  readonly userId: string;
  /** Changes whenever the database may have been restored. */
  readonly epoch: string;
  findPlaylist(id: string): Promise<StoredPlaylist | null>;
  countPlaylists(): Promise<number>;
  savePlaylist(stored: StoredPlaylist): Promise<void>;
  /** Adds the media of each track's song. */
  resolveMedia(playlists: Playlist[]): Promise<Playlist[]>;
  findRecord(key: RecordKey): Promise<StoredRecord | null>;
  countRecords(kind: RecordKind): Promise<number>;
  saveRecord(record: StoredRecord): Promise<void>;
  findOutcome(mutationId: string): Promise<MutationOutcome | null>;
  saveOutcome(mutationId: string, outcome: MutationOutcome): Promise<void>;
}

/** Throws `conflict` when a request's revisions and cursor belong to an earlier epoch. */
export function assertEpoch(
  requestEpoch: string | undefined,
  currentEpoch: string,
): void {
  if (requestEpoch !== undefined && requestEpoch !== currentEpoch) {
    throw new ApiError('conflict', 'The server has restarted. Try again.');
  }
}

/** Runs `write` unless `mutationId` has run before. Returns the first outcome. */
export async function runMutation(
  tables: AccountTables,
  mutationId: string,
  write: () => Promise<MutationOutcome>,
): Promise<MutationOutcome> {
  const storedOutcome = await tables.findOutcome(mutationId);
  if (storedOutcome) {
    return storedOutcome;
  }
  const outcome = await write();
  await tables.saveOutcome(mutationId, outcome);
  return outcome;
}
