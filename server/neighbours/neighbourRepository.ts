import { sql } from 'kysely';
import type {
  ArtistChart,
  ArtistNeighbours,
  ChartKey,
  Neighbour,
} from '../../domain/neighbours/ArtistGraph';
import type { Database } from '../database/Database';
import type { StoredNeighbour } from './NeighbourTables';

/** Returns a row for each known artist of `artistIds`, in any order. */
export async function findArtistNeighbours(
  database: Database,
  artistIds: string[],
): Promise<ArtistNeighbours[]> {
  if (artistIds.length === 0) {
    return [];
  }
  const rows = await database
    .selectFrom('artistNeighbours')
    .selectAll()
    .where(sql<boolean>`artist_id = ANY(${artistIds})`)
    .execute();
  return rows.map(row => ({
    ...row,
    neighbours: row.neighbours.map(decodeNeighbour),
  }));
}

export async function insertArtistNeighbours(
  database: Database,
  rows: ArtistNeighbours[],
): Promise<void> {
  await sql`
    INSERT INTO artist_neighbours (artist_id, name, language, genres, neighbours)
    SELECT * FROM json_to_recordset(${encodeRows(rows)})
      AS ("artistId" text, name text, language text, genres text[], neighbours json)
  `.execute(database);
}

/** Returns the first `length` artists of each existing chart, in the order of `keys`. */
export async function findArtistCharts(
  database: Database,
  keys: ChartKey[],
  length: number,
): Promise<ArtistChart[]> {
  // JSON decodes several times faster than an array.
  const { rows } = await sql<ArtistChart>`
    SELECT language, genre, to_json(artist_ids[1:${length}]) AS artist_ids
    FROM unnest(${keys.map(key => key.language)}::text[], ${keys.map(key => key.genre)}::text[])
      WITH ORDINALITY AS key (language, genre)
    JOIN artist_charts USING (language, genre)
    ORDER BY key.ordinality
  `.execute(database);
  return rows;
}

export async function insertArtistCharts(
  database: Database,
  charts: ArtistChart[],
): Promise<void> {
  if (charts.length > 0) {
    await database.insertInto('artistCharts').values(charts).execute();
  }
}

export async function deleteArtistGraph(database: Database): Promise<void> {
  await database.deleteFrom('artistNeighbours').execute();
  await database.deleteFrom('artistCharts').execute();
}

export async function findListeningNeighbours(
  database: Database,
  artistIds: string[],
): Promise<Map<string, Neighbour[]>> {
  const rows = await database
    .selectFrom('listeningNeighbours')
    .select(['artistId', 'neighbours'])
    .where(sql<boolean>`artist_id = ANY(${artistIds})`)
    .execute();
  return new Map(
    rows.map(row => [row.artistId, row.neighbours.map(decodeNeighbour)]),
  );
}

export async function insertListeningNeighbours(
  database: Database,
  rows: { artistId: string; listCount: number; neighbours: Neighbour[] }[],
): Promise<void> {
  await sql`
    INSERT INTO listening_neighbours (artist_id, list_count, neighbours)
    SELECT * FROM json_to_recordset(${encodeRows(rows)})
      AS ("artistId" text, "listCount" integer, neighbours json)
  `.execute(database);
}

export async function deleteListeningNeighbours(
  database: Database,
): Promise<void> {
  await database.deleteFrom('listeningNeighbours').execute();
}

function encodeRows(rows: { neighbours: Neighbour[] }[]): string {
  return JSON.stringify(
    rows.map(row => ({
      ...row,
      neighbours: row.neighbours.map(encodeNeighbour),
    })),
  );
}

function encodeNeighbour({ artistId, similarity }: Neighbour): StoredNeighbour {
  return [artistId, similarity];
}

function decodeNeighbour([artistId, similarity]: StoredNeighbour): Neighbour {
  return { artistId, similarity };
}
