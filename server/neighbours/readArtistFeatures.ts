import { sql } from 'kysely';
import type { ArtistFeatures } from '../../domain/neighbours/ArtistGraph';
import type { Database } from '../database/Database';
import { detectArtistLanguage } from './detectArtistLanguage';

/** These limits bound the memory of a refresh, whatever the size of the catalogue. */
const MAX_ARTIST_COUNT = 100_000;
const MAX_COLLABORATOR_COUNT = 100;
const MAX_LISTENING_NEIGHBOUR_COUNT = 20;
const MAX_TITLES_LENGTH = 200;

const GRAPH_ARTISTS = sql`(
  SELECT * FROM artists
  ORDER BY popularity DESC NULLS LAST, song_count DESC, id
  LIMIT ${MAX_ARTIST_COUNT}
)`;

type ArtistRow = Omit<ArtistFeatures, 'language'> & { titles: string };

/** Returns the ids of the artists that get neighbours. */
export async function readGraphArtistIds(
  database: Database,
): Promise<string[]> {
  const { rows } = await sql<{
    id: string;
  }>`SELECT id FROM ${GRAPH_ARTISTS} AS artist`.execute(database);
  return rows.map(row => row.id);
}

export async function readArtistFeatures(
  database: Database,
): Promise<ArtistFeatures[]> {
  const { rows } = await sql<ArtistRow>`
    WITH credit AS (
      SELECT unnest(artist_ids) COLLATE "C" AS id, artist_ids, search_name, popularity
      FROM songs WHERE is_playlist_eligible AND owner_id IS NULL
    ), title AS (
      SELECT id, string_agg(search_name, ' ' ORDER BY popularity DESC NULLS LAST, search_name) AS titles
      FROM credit GROUP BY id
    ), collaboration AS (
      SELECT id, array_agg(DISTINCT other_id) AS other_ids
      FROM credit, unnest(artist_ids) AS other_id WHERE other_id <> id GROUP BY id
    )
    SELECT id, name, genres, genre_confidences, label_weights, year, popularity, song_count,
      coalesce(list_count, 0) AS list_count,
      ARRAY(
        SELECT neighbour ->> 0 FROM json_array_elements(neighbours) AS neighbour
        LIMIT ${MAX_LISTENING_NEIGHBOUR_COUNT}
      ) AS listening_neighbour_ids,
      coalesce(other_ids[1:${MAX_COLLABORATOR_COUNT}], '{}') AS collaborator_ids,
      left(titles, ${MAX_TITLES_LENGTH}) AS titles
    FROM ${GRAPH_ARTISTS} AS artist
    JOIN title USING (id)
    LEFT JOIN collaboration USING (id)
    LEFT JOIN listening_neighbours ON artist_id = id
    ORDER BY id
  `.execute(database);
  return rows.map(({ titles, ...artist }) => ({
    ...artist,
    language: detectArtistLanguage(titles, artist.labelWeights),
  }));
}
