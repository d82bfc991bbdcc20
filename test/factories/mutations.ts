import { createUuid } from '../../domain/createUuid';
import type { Playlist } from '../../model/playlist';
import {
  SETTINGS_RECORD_ID,
  type PutPlaylistRequest,
  type PutRecordRequest,
} from '../../model/sync';
import { createPlaylist } from './playlist';

/** Returns a request that applies `changes` to `playlist`, based on that playlist's revision. */
export function createPutRequest(
  playlist = createPlaylist(),
  changes: Partial<Playlist> = {},
): PutPlaylistRequest {
  return {
    mutationId: createUuid(),
    baseRevision: playlist.revision,
    playlist: { ...playlist, ...changes },
  };
}

/** By default, the first edit of the profile. */
export function createRecordRequest(
  overrides: Partial<PutRecordRequest> = {},
): PutRecordRequest {
  return {
    mutationId: createUuid(),
    kind: 'profile',
    id: SETTINGS_RECORD_ID,
    baseRevision: 0,
    updatedAt: '2026-01-01T00:00:00.000Z',
    value: { heightCm: 180 },
    ...overrides,
  };
}
