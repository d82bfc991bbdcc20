import { sql } from 'kysely';
import type { Database } from '../../database/Database';
import type { ArtistProfile, SongsTable } from '../CatalogTables';

const ARTIST_SONG_COLUMNS = [
  'id',
  'title',
  'artistIds',
  'labels',
  'genres',
  'year',
  'energy',
  'acousticness',
  'searchName',
  'workKey',
  'corrections',
] as const;

export type ArtistSong = Pick<SongsTable, (typeof ARTIST_SONG_COLUMNS)[number]>;

export interface ArtistProfileRow extends ArtistProfile {
  id: string;
}

export async function insertStaleArtistIds(
  database: Database,
  artistIds: string[],
): Promise<void> {
  await sql`
    INSERT INTO stale_artists SELECT unnest(${artistIds}::text[]) ON CONFLICT DO NOTHING
  `.execute(database);
}

/** Deletes up to `limit` ids from the queue, and returns them. */
export async function dequeueStaleArtistIds(
  database: Database,
  limit: number,
): Promise<string[]> {
  const rows = await database
    .deleteFrom('staleArtists')
    .where(
      'id',
      'in',
      database.selectFrom('staleArtists').select('id').limit(limit),
    )
    .returning('id')
    .execute();
  return rows.map(row => row.id);
}

/** Returns the shared, playlist-eligible songs that credit one of `artistIds`. */
export async function findCreditedSongs(
  database: Database,
  artistIds: string[],
): Promise<ArtistSong[]> {
  // Each lookup would otherwise read the whole pending list that recent writes have left.
  await sql`SELECT gin_clean_pending_list('songs_artist_ids_idx')`.execute(
    database,
  );
  return database
    .selectFrom('songs')
    .innerJoin(sql`unnest(${artistIds}::text[])`.as('artistId'), join =>
      join.on(sql<boolean>`artist_ids @> ARRAY[artist_id]`),
    )
    .select(ARTIST_SONG_COLUMNS)
    .distinctOn('id')
    .where(sql<boolean>`is_playlist_eligible AND owner_id IS NULL`)
    .execute();
}

/** Deletes each artist whose profile counts no song. */
export async function updateArtistProfiles(
  database: Database,
  profiles: ArtistProfileRow[],
): Promise<void> {
  const emptyArtistIds = profiles
    .filter(profile => profile.songCount === 0)
    .map(profile => profile.id);
  await sql`DELETE FROM artists WHERE id = ANY(${emptyArtistIds})`.execute(
    database,
  );
  await sql`
    UPDATE artists
    SET (genres, genre_confidences, label_weights, year, song_count)
      = (profile.genres, "genreConfidences", "labelWeights", profile.year, "songCount")
    FROM json_to_recordset(${JSON.stringify(profiles)})
      AS profile (id text, genres text[], "genreConfidences" jsonb, "labelWeights" jsonb, year smallint, "songCount" integer)
    WHERE artists.id = profile.id
  `.execute(database);
}

export async function updateArtistSongs(
  database: Database,
  songs: ArtistSong[],
): Promise<void> {
  const changes = songs.map(({ id, genres, workKey }) => ({
    id,
    genres,
    workKey,
  }));
  await sql`
    UPDATE songs SET (genres, work_key) = (change.genres, "workKey")
    FROM json_to_recordset(${JSON.stringify(changes)}) AS change (id uuid, genres text[], "workKey" text)
    WHERE songs.id = change.id
  `.execute(database);
}
