import type { GeneratedAlways, JSONColumnType } from 'kysely';
import type { FieldVersion } from '../../domain/sync/resolveRecordWrite';
import type { Playlist } from '../../model/playlist';
import type { RecordFields, RecordKind } from '../../model/sync';

type NullableJson<Value extends object> = JSONColumnType<
  Value | null,
  string | null,
  string | null
>;

/** What the server remembers of a mutation, to answer a repeat of it. */
export interface MutationOutcome {
  acceptedRevision: number | null;
  conflictCopyId: string | null;
}

export interface SyncTables {
  /** The number of the user's latest change. Its row lock serializes the user's writes. */
  changeCounters: { userId: string; changeNumber: number };
  playlists: {
    userId: string;
    id: string;
    /** Null in a tombstone. */
    content: NullableJson<Playlist>;
    sizeBytes: GeneratedAlways<number>;
    /** Repeats `content.shareId`, for the index. */
    shareId: string | null;
    changeNumber: number;
  };
  records: {
    userId: string;
    kind: RecordKind;
    id: string;
    revision: number;
    /** Null in a tombstone. */
    value: NullableJson<RecordFields>;
    sizeBytes: GeneratedAlways<number>;
    fieldVersions: JSONColumnType<Record<string, FieldVersion>>;
    changeNumber: number;
  };
  mutations: MutationOutcome & { userId: string; id: string; expiresAt: Date };
}
