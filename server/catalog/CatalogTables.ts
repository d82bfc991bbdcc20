import type { Artist, Song } from '../../model/song';

export type SongSource = 'seed' | 'dump' | 'import' | 'ingest' | 'upload';

export interface SongsTable extends Omit<Song, 'isPrivate'> {
  /** The user who uploaded a private song; null for the shared catalogue. */
  ownerId: string | null;
  /** The hash of the identity key. Null for a private song, which never merges. */
  identityHash: string | null;
  source: SongSource;
  /** True for speech, noise and children's tracks. */
  hasExcludedContent: boolean;
  /** The normalized title without qualifiers. */
  searchName: string;
  searchWords: string[];
}

/** The artists of shared, playlist-eligible songs. */
export interface ArtistsTable extends Artist {
  /** The popularity of the artist's most popular song. */
  popularity: number | null;
  searchWords: string[];
}

export interface CatalogTables {
  songs: SongsTable;
  artists: ArtistsTable;
  /** Counts shared, playlist-eligible songs. */
  genreCounts: { genreId: string; songCount: number };
  /** Every search word of the shared songs, for spelling correction. */
  vocabulary: { word: string };
}
