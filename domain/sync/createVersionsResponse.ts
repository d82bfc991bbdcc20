import {
  DELETED_REVISION,
  type RecordKey,
  type Version,
  type VersionsResponse,
  type VersionVector,
} from '../../model/sync';
import { formatRecordKey } from './recordKey';

export interface PlaylistVersion {
  id: string;
  /** Null in a tombstone. */
  revision: number | null;
  vector: VersionVector;
}

export function createVersionsResponse(
  epoch: string,
  playlists: PlaylistVersion[],
  records: (RecordKey & Version)[],
): VersionsResponse {
  return {
    epoch,
    playlists: Object.fromEntries(
      playlists.map(({ id, revision, vector }) => [
        id,
        { revision: revision ?? DELETED_REVISION, vector },
      ]),
    ),
    records: Object.fromEntries(
      records.map(({ revision, vector, ...key }) => [
        formatRecordKey(key),
        { revision, vector },
      ]),
    ),
  };
}
