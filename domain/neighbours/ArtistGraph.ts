/** The language of an artist whose titles show no other. Its charts are mainstream in every locale. */
export const DEFAULT_LANGUAGE = 'en';

/** What the catalogue knows about an artist. */
export interface ArtistFeatures {
  id: string;
  name: string;
  /** The strongest first. */
  genres: string[];
  /** How clearly the labels support each of `genres`, from 0 to 1. */
  genreConfidences: Record<string, number>;
  /** The weight of each detailed label, such as "pop punk". */
  labelWeights: Record<string, number>;
  collaboratorIds: string[];
  /** An ISO 639-1 code. */
  language: string;
  year: number | null;
  /** The popularity of the artist's most popular song. */
  popularity: number | null;
  songCount: number;
  /** The number of co-listening lists that have the artist. */
  listCount: number;
  /** The artist's nearest neighbours in those lists. */
  listeningNeighbourIds: string[];
}

export interface Neighbour {
  artistId: string;
  /** From 0 to 1. */
  similarity: number;
}

export interface ArtistNeighbours {
  artistId: string;
  name: string;
  language: string;
  genres: string[];
  /** The most similar first. */
  neighbours: Neighbour[];
}

export interface ChartKey {
  language: string;
  genre: string;
}

/** The typical artists of one language and genre, the best known first. */
export interface ArtistChart extends ChartKey {
  artistIds: string[];
}

export interface ArtistGraph {
  neighbours: ArtistNeighbours[];
  charts: ArtistChart[];
}
