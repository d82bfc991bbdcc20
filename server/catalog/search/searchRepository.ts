import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/Database';
import { formatTsquery, type SearchTerm } from './SearchTerm';

/** The values of get_popularity_tier, most popular first. Each has its own full-text index. */
export const POPULAR_TIERS = [0, 1, 2];
export const ALL_TIERS = [...POPULAR_TIERS, 3];

const MAX_CANDIDATE_COUNT = 40;
/** Bounds the rows that one query reads, however many match. */
const MAX_SCANNED_ROW_COUNT = 600;
/** The trigram indexes hold only the songs from this popularity. */
export const MIN_WELL_KNOWN_POPULARITY = 60;
const MAX_WELL_KNOWN_SONG_COUNT = 20;
const LAST_CODE_POINT = '\u{10ffff}';

/** The fields of a song or artist that ranking needs. */
export interface SearchCandidate {
  id: string;
  popularity: number | null;
  /** The title or artist name, as displayed. */
  name: string;
  searchName: string;
  searchWords: string[];
  /** Null for an artist. */
  mainArtistId: string | null;
}

export type SearchTable = 'songs' | 'artists';

const SONG_CANDIDATES = sql`
  SELECT id, popularity, title AS name, search_name, search_words, artist_ids[1] AS main_artist_id
  FROM songs`;

const SHARED_CANDIDATES: Record<SearchTable, RawBuilder<unknown>> = {
  songs: sql`(${SONG_CANDIDATES} WHERE owner_id IS NULL) AS candidates`,
  artists: sql`(
    SELECT id, popularity, name, id AS search_name, search_words, NULL AS main_artist_id FROM artists
  ) AS candidates`,
};

export interface WordQuery {
  /** Looked up in the index. */
  terms: SearchTerm[];
  /** Tested on the rows that `terms` find. */
  filterTerm?: SearchTerm;
}

/** Returns the rows named exactly `prefix`, most popular first, and then those that continue it. */
export async function findByNamePrefix(
  database: Database,
  table: SearchTable,
  prefix: string,
): Promise<SearchCandidate[]> {
  const { rows } = await sql<SearchCandidate>`
    SELECT * FROM ${SHARED_CANDIDATES[table]}
    WHERE search_name BETWEEN ${prefix} AND ${prefix + LAST_CODE_POINT}
    ORDER BY search_name, popularity DESC NULLS LAST
    LIMIT ${MAX_CANDIDATE_COUNT}
  `.execute(database);
  return rows;
}

export async function findByWords(
  database: Database,
  table: SearchTable,
  tier: number,
  { terms, filterTerm }: WordQuery,
): Promise<SearchCandidate[]> {
  const { rows } = await sql<SearchCandidate>`
    SELECT * FROM (
      SELECT * FROM ${SHARED_CANDIDATES[table]}
      WHERE get_popularity_tier(popularity) = ${sql.lit(tier)} AND ${matchTerms(terms)}
      LIMIT ${MAX_SCANNED_ROW_COUNT}
    ) AS matches
    WHERE ${filterTerm ? matchTerms([filterTerm]) : true}
    ORDER BY popularity DESC NULLS LAST
    LIMIT ${MAX_CANDIDATE_COUNT}
  `.execute(database);
  return rows;
}

/** Returns the popular songs whose title, alone or with the artist, shares the most trigrams with each of `texts`. */
export async function findWellKnownSongs(
  database: Database,
  texts: string[],
): Promise<SearchCandidate[]> {
  const fullName = sql`(search_name || ' ' || artist_ids[1])`;
  const { rows } = await sql<SearchCandidate>`
    SELECT DISTINCT matches.* FROM unnest(${texts}::text[]) AS query, LATERAL (
      ${SONG_CANDIDATES}
      WHERE popularity >= ${sql.lit(MIN_WELL_KNOWN_POPULARITY)} AND owner_id IS NULL
        AND (search_name % query OR ${fullName} % query)
      ORDER BY greatest(similarity(search_name, query), similarity(${fullName}, query)) * popularity DESC
      LIMIT ${MAX_WELL_KNOWN_SONG_COUNT}
    ) AS matches
  `.execute(database);
  return rows;
}

/** Returns all of a user's private songs, which the upload quota bounds. */
export async function findPrivateCandidates(
  database: Database,
  userId: string,
): Promise<SearchCandidate[]> {
  const { rows } = await sql<SearchCandidate>`
    ${SONG_CANDIDATES} WHERE owner_id = ${userId}
  `.execute(database);
  return rows;
}

export async function findKnownWords(
  database: Database,
  words: string[],
): Promise<string[]> {
  const { rows } = await sql<{ word: string }>`
    SELECT word FROM vocabulary WHERE word = ANY(${words})
  `.execute(database);
  return rows.map(row => row.word);
}

/** Returns up to `limit` words for each of `prefixes`. */
export async function findCompletions(
  database: Database,
  prefixes: string[],
  limit: number,
): Promise<string[]> {
  const { rows } = await sql<{ word: string }>`
    SELECT DISTINCT word FROM unnest(${prefixes}::text[]) AS prefix, LATERAL (
      SELECT word FROM vocabulary
      WHERE word BETWEEN prefix AND prefix || ${LAST_CODE_POINT}
      ORDER BY word LIMIT ${limit}
    ) AS completions
  `.execute(database);
  return rows.map(row => row.word);
}

/** Returns the words that share the most trigrams with `word`. */
export async function findSimilarWords(
  database: Database,
  word: string,
  limit: number,
): Promise<string[]> {
  const { rows } = await sql<{ word: string }>`
    SELECT word FROM vocabulary WHERE word % ${word}
    ORDER BY similarity(word, ${word}) DESC, word LIMIT ${limit}
  `.execute(database);
  return rows.map(row => row.word);
}

function matchTerms(terms: SearchTerm[]): RawBuilder<boolean> {
  return sql`array_to_tsvector(search_words) @@ ${formatTsquery(terms)}::tsquery`;
}
