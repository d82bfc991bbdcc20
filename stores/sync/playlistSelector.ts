import { z } from 'zod';
import {
  getLocalValue,
  isPending,
  type SyncEntry,
} from '../../domain/sync/SyncEntry';
import { parseKnownValues } from '../../model/knownValues';
import {
  playlistSchema,
  type SavedPlaylist,
  type SyncState,
} from '../../model/playlist';
import type { PlaylistJson } from '../../model/syncJson';
import type { Entries } from './EntryTable';

/** Compiling the schema costs about as much as validating this many playlists without it. */
const MIN_COMPILED_PLAYLIST_COUNT = 60;

export type SavedPlaylists = Readonly<Record<string, SavedPlaylist>>;

export interface ShelfContent {
  playlists: SavedPlaylists;
  /** The number of stored playlists that only a newer release can show. */
  unsupportedCount: number;
}

/** The returned function keeps the identity of each unchanged playlist, so that its row does not re-render. */
export function createPlaylistSelector(): (
  entries: Entries<PlaylistJson>,
) => ShelfContent {
  const playlistByEntry = new WeakMap<
    SyncEntry<PlaylistJson>,
    SavedPlaylist | null
  >();
  const conflictedVersions = new WeakMap<SavedPlaylist, SavedPlaylist>();
  let compiledSchema: typeof playlistSchema | undefined;

  function getPlaylist(entry: SyncEntry<PlaylistJson>): SavedPlaylist | null {
    if (!playlistByEntry.has(entry)) {
      playlistByEntry.set(
        entry,
        parseEntry(entry, compiledSchema ?? playlistSchema),
      );
    }
    return playlistByEntry.get(entry) ?? null;
  }

  function markConflicted(playlist: SavedPlaylist): SavedPlaylist {
    const conflictedVersion = conflictedVersions.get(playlist) ?? {
      ...playlist,
      syncState: 'conflict',
    };
    conflictedVersions.set(playlist, conflictedVersion);
    return conflictedVersion;
  }

  return entries => {
    if (entries.size >= MIN_COMPILED_PLAYLIST_COUNT) {
      compiledSchema ??= z.compile(playlistSchema);
    }
    const playlists: Record<string, SavedPlaylist> = {};
    let unsupportedCount = 0;
    for (const [id, entry] of entries) {
      const playlist = getPlaylist(entry);
      if (playlist) {
        playlists[id] = playlist;
      } else if (getLocalValue(entry)) {
        unsupportedCount += 1;
      }
    }
    for (const id of findConflictedIds(playlists)) {
      playlists[id] = markConflicted(playlists[id]);
    }
    return { playlists, unsupportedCount };
  };
}

function parseEntry(
  entry: SyncEntry<PlaylistJson>,
  schema: typeof playlistSchema,
): SavedPlaylist | null {
  const json = getLocalValue(entry);
  const playlist = json && parseKnownValues(schema, json).data;
  if (!playlist) {
    return null;
  }
  return {
    ...playlist,
    shareId: entry.snapshot.value?.shareId ?? null,
    syncState: getUploadState(entry),
    rejectionMessage: entry.rejectionMessage,
  };
}

/** A conflict lasts while both the copy and the playlist that it refers to exist. */
function findConflictedIds(playlists: SavedPlaylists): Set<string> {
  return new Set(
    Object.values(playlists).flatMap(({ id, conflictOfId }) =>
      conflictOfId && conflictOfId in playlists ? [id, conflictOfId] : [],
    ),
  );
}

function getUploadState(entry: SyncEntry<PlaylistJson>): SyncState {
  if (!isPending(entry)) {
    return 'synced';
  }
  return entry.snapshot.value ? 'pending' : 'local';
}
