/** Maintains the tables that summarize the shared songs: artists, genre counts and vocabulary. */
import { sql } from 'kysely';
import { extractSearchWords } from '../../domain/song/extractSearchWords';
import type { Database } from '../database/Database';
import { insertStaleArtistIds } from './artists/artistProfileRepository';
import type { ArtistProfile, ArtistsTable, SongsTable } from './CatalogTables';
import type { CreditedSongRow } from './createSongRow';
import { getHigherPopularity } from './mergeSongRows';

type ArtistRow = Omit<ArtistsTable, keyof ArtistProfile>;

/** Records that `songs` were written, and that `replacedRows` were overwritten or deleted. */
export async function updateSummaries(
  database: Database,
  songs: CreditedSongRow[],
  replacedRows: SongsTable[],
): Promise<void> {
  const rows = songs.map(song => song.row);
  await upsertArtists(database, collectArtists(songs));
  await insertStaleArtistIds(
    database,
    listEligibleArtistIds([...rows, ...replacedRows]),
  );
  await updateGenreCounts(
    database,
    listEligibleGenres(rows),
    listEligibleGenres(replacedRows),
  );
  await insertVocabulary(database, rows);
}

export async function clearSummaries(database: Database): Promise<void> {
  await database.deleteFrom('artists').execute();
  await database.deleteFrom('genreCounts').execute();
  await database.deleteFrom('vocabulary').execute();
}

/** Refreshes the planner's statistics and flushes the GIN pending lists after a bulk write. */
export async function vacuumCatalog(database: Database): Promise<void> {
  await sql`VACUUM (ANALYZE) songs, artists, vocabulary, genre_counts`.execute(
    database,
  );
}

export async function findGenreIdsWithSongs(
  database: Database,
): Promise<string[]> {
  const rows = await database
    .selectFrom('genreCounts')
    .select('genreId')
    .where('songCount', '>', 0)
    .execute();
  return rows.map(row => row.genreId);
}

function collectArtists(songs: CreditedSongRow[]): ArtistRow[] {
  const artistsById = new Map<string, ArtistRow>();
  const eligibleSongs = songs.filter(song => song.row.isPlaylistEligible);
  for (const { row, artists } of eligibleSongs) {
    for (const { id, name } of artists) {
      const artist = artistsById.get(id) ?? {
        id,
        name,
        popularity: null,
        searchWords: extractSearchWords(name),
      };
      artist.popularity = getHigherPopularity(
        artist.popularity,
        row.popularity,
      );
      artistsById.set(id, artist);
    }
  }
  return [...artistsById.values()];
}

async function upsertArtists(
  database: Database,
  artists: ArtistRow[],
): Promise<void> {
  await sql`
    INSERT INTO artists (id, name, popularity, search_words)
    SELECT * FROM json_to_recordset(${JSON.stringify(artists)})
      AS (id text, name text, popularity smallint, "searchWords" text[])
    ON CONFLICT (id) DO UPDATE
      SET (name, popularity, search_words) = (excluded.name, excluded.popularity, excluded.search_words)
      WHERE excluded.popularity > coalesce(artists.popularity, -1)
  `.execute(database);
}

export async function updateGenreCounts(
  database: Database,
  addedGenreIds: string[],
  removedGenreIds: string[],
): Promise<void> {
  await sql`
    INSERT INTO genre_counts (genre_id, song_count)
    SELECT genre_id, sum(delta) FROM (
      SELECT unnest(${addedGenreIds}::text[]), 1
      UNION ALL
      SELECT unnest(${removedGenreIds}::text[]), -1
    ) AS changes (genre_id, delta)
    GROUP BY genre_id
    ON CONFLICT (genre_id) DO UPDATE SET song_count = genre_counts.song_count + excluded.song_count
  `.execute(database);
}

function listEligibleArtistIds(rows: SongsTable[]): string[] {
  const eligibleRows = rows.filter(row => row.isPlaylistEligible);
  return [...new Set(eligibleRows.flatMap(row => row.artistIds))];
}

function listEligibleGenres(rows: SongsTable[]): string[] {
  return rows.filter(row => row.isPlaylistEligible).flatMap(row => row.genres);
}

async function insertVocabulary(
  database: Database,
  rows: SongsTable[],
): Promise<void> {
  const words = [...new Set(rows.flatMap(row => row.searchWords))];
  await sql`
    INSERT INTO vocabulary SELECT unnest(${words}::text[]) ON CONFLICT DO NOTHING
  `.execute(database);
}
