import type { SongLabels } from '../../domain/song/songLabels';
import type { Artist, Song } from '../../model/song';

export type SourceKind = 'seed' | 'dump' | 'import' | 'ingest' | 'upload';

export interface SongsTable extends Omit<Song, 'isPrivate'> {
  /** The user who uploaded a private song; null for the shared catalogue. */
  ownerId: string | null;
  /** The hash of the identity key. Null for a private song, which never merges. */
  identityHash: string | null;
  source: SourceKind;
  /** The evidence from which `genres` is chosen. */
  labels: SongLabels;
  /** True for speech, noise, children's tracks and seasonal songs. */
  hasExcludedContent: boolean;
  /** The normalized title without qualifiers. */
  searchName: string;
  searchWords: string[];
  /** The fields that the operator has set, which no merge changes. */
  corrections: Partial<Omit<SongsTable, 'corrections'>>;
}

/** The fields that `refreshArtists` derives from an artist's songs. */
export interface ArtistProfile {
  /** The strongest genre first. */
  genres: string[];
  /** How clearly the labels support each of `genres`, from 0 to 1. */
  genreConfidences: Record<string, number>;
  /** The weight of each detailed label, above 0 and at most 1. */
  labelWeights: Record<string, number>;
  /** The median year of the artist's songs. */
  year: number | null;
  /** Counts the playlist-eligible songs that credit the artist. */
  songCount: number;
}

/** The artists of shared, playlist-eligible songs. */
export interface ArtistsTable extends Artist, ArtistProfile {
  /** The popularity of the artist's most popular song. */
  popularity: number | null;
  searchWords: string[];
}

export interface CatalogTables {
  songs: SongsTable;
  /** The songs that the operator has removed, which an import skips. */
  removedSongs: Pick<SongsTable, 'id' | 'identityHash'>;
  artists: ArtistsTable;
  /** The artists whose songs have changed since their profile was computed. */
  staleArtists: { id: string };
  /** Counts shared, playlist-eligible songs. */
  genreCounts: { genreId: string; songCount: number };
  /** Every search word of the shared songs, for spelling correction. */
  vocabulary: { word: string };
}
