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

  function readDraft(): Pick<DraftState, 'playlist' | 'isEdited'> {
    return {
      playlist: storedDraft.readValue(),
      // A draft that was stored without the flag may have edits.
      isEdited: storedIsEdited.readValue() ?? true,
    };
  }

  let isLoading = false;
  const store = createStore<DraftState>(set => ({
    ...readDraft(),
    setPlaylist: playlist => set({ playlist, isEdited: false }),
    editPlaylist: playlist => set({ playlist, isEdited: true }),
  }));

  /** Another tab's draft is not written back, because that could replace the tab's next edit. */
  function loadExternalDraft(): void {
    isLoading = true;
    store.setState(readDraft());
    isLoading = false;
  }

  store.subscribe(({ playlist, isEdited }) => {
    if (!isLoading) {
      storedDraft.writeValueIfPossible(playlist);
      storedIsEdited.writeValueIfPossible(isEdited);
    }
  });
  storedDraft.subscribeToExternalChanges(loadExternalDraft);
  storedIsEdited.subscribeToExternalChanges(loadExternalDraft);
  return store;
}
