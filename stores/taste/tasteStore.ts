import { createStore, type StoreApi } from 'zustand/vanilla';
import { ImportedLibrary } from '../../domain/taste/ImportedLibrary';
import type { UserTaste } from '../../domain/taste/UserTaste';
import type { Playlist } from '../../model/playlist';
import {
  MAX_RECENT_SONGS_PER_PLAYLIST,
  RECENT_PLAYLIST_COUNT,
  type ListedSong,
  type Verdict,
} from '../../model/rating';
import type { Artist } from '../../model/song';
import { SYSTEM_CLOCK, type Clock } from '../sync/Clock';
import type { UndoRating } from '../sync/ratingStore';
import type { TasteRecordStores } from '../sync/TasteRecordStores';

/** Read it with the functions of domain/taste/UserTaste. A rating returns null when the storage is full. */
export interface TasteState extends UserTaste {
  rateSong(song: ListedSong, verdict: Verdict): UndoRating | null;
  rateArtist(artist: Artist, verdict: Verdict): UndoRating | null;
  /** Records the songs of `playlist` as recent, in place of its earlier version. */
  rememberPlaylist(playlist: Pick<Playlist, 'id' | 'tracks'>): void;
}

export type TasteStore = StoreApi<TasteState>;

/** Combines the synced records that make up a user's taste. */
export function createTasteStore(
  {
    songRatings,
    artistRatings,
    playlistHistory,
    libraryImports,
  }: TasteRecordStores,
  clock: Clock = SYSTEM_CLOCK,
): TasteStore {
  const store = createStore<TasteState>((_set, get) => ({
    songRatings: songRatings.getState().ratings,
    artistRatings: artistRatings.getState().ratings,
    recentPlaylists: playlistHistory.getState().value.recentPlaylists,
    library: new ImportedLibrary(libraryImports.getState().items),

    rateSong(
      { id, title, artist, bpm, beatDivision, durationS, verified },
      verdict,
    ) {
      const ratedAt = clock.getTimestamp();
      const needsRating =
        verdict !== 'neutral' || get().library.getIndex().songsById.has(id);
      const song = { title, artist, bpm, beatDivision, durationS, verified };
      return songRatings
        .getState()
        .setRating(id, needsRating ? { ...song, verdict, ratedAt } : null);
    },

    rateArtist({ id, name }, verdict) {
      const ratedAt = clock.getTimestamp();
      const needsRating =
        verdict !== 'neutral' || get().library.getIndex().artistsById.has(id);
      return artistRatings
        .getState()
        .setRating(id, needsRating ? { name, verdict, ratedAt } : null);
    },

    rememberPlaylist({ id, tracks }) {
      const songIds = tracks
        .slice(0, MAX_RECENT_SONGS_PER_PLAYLIST)
        .map(({ songId }) => songId);
      const otherPlaylists = get()
        .recentPlaylists.filter(playlist => playlist.id !== id)
        .slice(0, RECENT_PLAYLIST_COUNT - 1);
      playlistHistory.getState().updateFields({
        recentPlaylists: [{ id, songIds }, ...otherPlaylists],
      });
    },
  }));

  songRatings.subscribe(({ ratings }) =>
    store.setState({ songRatings: ratings }),
  );
  artistRatings.subscribe(({ ratings }) =>
    store.setState({ artistRatings: ratings }),
  );
  playlistHistory.subscribe(({ value }) =>
    store.setState({ recentPlaylists: value.recentPlaylists }),
  );
  libraryImports.subscribe(({ items }) =>
    store.setState({ library: new ImportedLibrary(items) }),
  );
  return store;
}
