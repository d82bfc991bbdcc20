import type { GeneratedAlways, JSONColumnType } from 'kysely';
import type {
  FieldVersion,
  MutationOutcome,
} from '../../domain/sync/AccountTables';
import type { Playlist } from '../../model/playlist';
import type { RecordFields, RecordKind, VersionVector } from '../../model/sync';

type NullableJson<Value extends object> = JSONColumnType<
  Value | null,
  string | null,
  string | null
>;

export interface SyncTables {
  /** The number of the user's latest change. */
  changeCounters: { userId: string; changeNumber: number };
  playlists: {
    userId: string;
    id: string;
    /** Null in a tombstone. */
    content: NullableJson<Playlist>;
    sizeBytes: GeneratedAlways<number>;
    /** Repeats `content.shareId`, for the index. */
    shareId: string | null;
    /** Repeats `content.revision`. */
    revision: number | null;
    vector: JSONColumnType<VersionVector>;
    changeNumber: number;
  };
  records: {
    userId: string;
    kind: RecordKind;
    id: string;
    revision: number;
    vector: JSONColumnType<VersionVector>;
    /** Null in a tombstone. */
    value: NullableJson<RecordFields>;
    sizeBytes: GeneratedAlways<number>;
    fieldVersions: JSONColumnType<Record<string, FieldVersion>>;
    changeNumber: number;
  };
  mutations: MutationOutcome & { userId: string; id: string; expiresAt: Date };
}
