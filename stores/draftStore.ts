import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { playlistSchema, type Playlist } from '../model/playlist';
import type { KeyValueStore } from '../services/KeyValueStore';
import { StoredValue } from './StoredValue';

export interface DraftState {
  /** The last generated playlist, until it is saved or replaced. */
  playlist: Playlist | null;
  /** True when the user has changed `playlist` since it was generated. */
  isEdited: boolean;
  setPlaylist(playlist: Playlist | null): void;
  editPlaylist(playlist: Playlist): void;
}

export type DraftStore = StoreApi<DraftState>;

/** Returns the draft if discarding it would lose an edit. */
export function selectEditedDraft(state: DraftState): Playlist | null {
  return state.isEdited ? state.playlist : null;
}

/** The draft is stored, because the system can end the app while the user reads the sign-in email. */
export function createDraftStore(keyValueStore: KeyValueStore): DraftStore {
  const storedDraft = new StoredValue(
    keyValueStore,
    'draft',
    playlistSchema.nullable(),
  );
  const storedIsEdited = new StoredValue(
    keyValueStore,
    'draftIsEdited',
    z.boolean(),
  );
  const store = createStore<DraftState>(set => ({
    playlist: storedDraft.readValue(),
    // A draft that was stored without the flag may have edits.
    isEdited: storedIsEdited.readValue() ?? true,
    setPlaylist: playlist => set({ playlist, isEdited: false }),
    editPlaylist: playlist => set({ playlist, isEdited: true }),
  }));
  store.subscribe(({ playlist, isEdited }) => {
    storedDraft.writeValueIfPossible(playlist);
    storedIsEdited.writeValueIfPossible(isEdited);
  });
  return store;
}
