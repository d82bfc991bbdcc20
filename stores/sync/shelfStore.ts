import { createStore, type StoreApi } from 'zustand/vanilla';
import { createUuid } from '../../domain/createUuid';
import { preserveUnknownValues } from '../../domain/sync/preserveUnknownValues';
import {
  applySnapshot,
  canCancelDeletion,
  cancelDeletion,
  getLocalValue,
  type SyncEntry,
} from '../../domain/sync/SyncEntry';
import {
  incrementVector,
  REVOCATIONS_KEY,
} from '../../domain/sync/versionVector';
import { parseKnownValues } from '../../model/knownValues';
import { playlistSchema, type Playlist } from '../../model/playlist';
import { playlistJsonSchema, type PlaylistJson } from '../../model/syncJson';
import type { Clock } from './Clock';
import type { EntryTable, UndoDeletion } from './EntryTable';
import { createPlaylistSelector, type ShelfContent } from './playlistSelector';

/** A deletion is not sent for this long, so that Undo keeps the playlist's id and share link. */
export const UNDO_TIMEOUT_MS = 8000;

/** An action that returns false or null has changed nothing. */
export interface ShelfState extends ShelfContent {
  /** Requires a user. Returns false when the storage is full. */
  savePlaylist(playlist: Playlist): boolean;
  /** Passes the latest stored version to `edit`. Returns false when there is none, or the storage is full. */
  updatePlaylist(
    playlistId: string,
    edit: (playlist: Playlist) => Playlist,
  ): boolean;
  deletePlaylist(playlistId: string): UndoDeletion | null;
  /** Records the server's response to creating or revoking a link. It is not an edit. */
  setShareId(playlistId: string, shareId: string | null): void;
}

export type ShelfStore = StoreApi<ShelfState>;

interface ShelfStoreOptions {
  table: EntryTable<PlaylistJson>;
  getUserId(): string | null;
  undoablePlaylistIds: Set<string>;
  clock: Clock;
}

export function createShelfStore({
  table,
  getUserId,
  undoablePlaylistIds,
  clock,
}: ShelfStoreOptions): ShelfStore {
  const selectPlaylists = createPlaylistSelector();
  const store = createStore<ShelfState>(() => ({
    ...selectPlaylists(table.cache.getState()),
    savePlaylist,
    updatePlaylist(playlistId, edit) {
      const playlist = parsePlaylist(
        getLocalValue(table.readEntry(playlistId)),
      );
      return (
        playlist !== null && savePlaylist({ ...edit(playlist), id: playlistId })
      );
    },
    deletePlaylist,
    setShareId(playlistId, shareId) {
      table.updateEntry(playlistId, entry => {
        const { revision, vector, value } = entry.snapshot;
        return value && value.shareId !== shareId
          ? applySnapshot(entry, {
              revision,
              vector: shareId
                ? vector
                : incrementVector(vector, REVOCATIONS_KEY),
              value: { ...value, shareId },
            })
          : entry;
      });
    },
  }));

  function savePlaylist(playlist: Playlist): boolean {
    if (!getUserId()) {
      throw new Error('savePlaylist requires a session with a user');
    }
    const updatedAt = clock.getTimestamp();
    // An edit makes the copy of a deleted playlist an ordinary playlist.
    const hasOriginal =
      playlist.conflictOfId !== null &&
      playlist.conflictOfId in store.getState().playlists;
    const conflictOfId = hasOriginal ? playlist.conflictOfId : null;
    const stored = getLocalValue(table.readEntry(playlist.id));
    const json = preserveUnknownValues({
      stored,
      parsed: parsePlaylist(stored),
      edited: playlistSchema.parse({ ...playlist, updatedAt, conflictOfId }),
    });
    return table.queueValue(
      playlist.id,
      playlistJsonSchema.parse(json),
      updatedAt,
    );
  }

  function deletePlaylist(playlistId: string): UndoDeletion | null {
    const userId = getUserId();
    const previousEntry = table.readEntry(playlistId);
    const playlist = getLocalValue(previousEntry);
    if (
      !playlist ||
      !table.queueValue(playlistId, null, clock.getTimestamp())
    ) {
      return null;
    }
    undoablePlaylistIds.add(playlistId);
    const cancelTimer = clock.startTimer(() => {
      undoablePlaylistIds.delete(playlistId);
      // Schedules the sync that sends the deletion.
      table.editListeners.emit({ isStored: true });
    }, UNDO_TIMEOUT_MS);

    let isUndone = false;
    return () => {
      if (isUndone || getUserId() !== userId) {
        return null;
      }
      isUndone = true;
      cancelTimer();
      undoablePlaylistIds.delete(playlistId);
      return restorePlaylist(playlist, previousEntry);
    };
  }

  function restorePlaylist(
    playlist: PlaylistJson,
    previousEntry: SyncEntry<PlaylistJson>,
  ): string | null {
    if (canCancelDeletion(table.readEntry(playlist.id))) {
      const isCancelled = table.applyUserEdit(playlist.id, entry =>
        cancelDeletion(entry, previousEntry),
      );
      return isCancelled ? playlist.id : null;
    }
    // The server never reuses the id of a deleted playlist.
    const id = createUuid();
    const updatedAt = clock.getTimestamp();
    const value = { ...playlist, id, updatedAt, conflictOfId: null };
    return table.queueValue(id, value, updatedAt) ? id : null;
  }

  table.cache.subscribe(entries => store.setState(selectPlaylists(entries)));
  return store;
}

function parsePlaylist(json: PlaylistJson | null): Playlist | null {
  return json && (parseKnownValues(playlistSchema, json).data ?? null);
}
