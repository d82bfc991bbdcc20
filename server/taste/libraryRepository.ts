import { sql } from 'kysely';
import { truncateText } from '../../domain/format/truncateText';
import type {
  CandidateSong,
  LibraryCatalog,
} from '../../domain/library/matchSongNames';
import { MAX_SEARCH_QUERY_LENGTH } from '../../model/catalog';
import type { Database } from '../database/Database';

export function createDatabaseLibraryCatalog(
  database: Database,
): LibraryCatalog {
  return {
    async findVersions(keys) {
      const searchNames = keys.map(({ baseTitle }) =>
        truncateText(baseTitle, MAX_SEARCH_QUERY_LENGTH),
      );
      const artistIds = keys.map(({ artistId }) => artistId);
      const workKeys = keys.map(({ workKey }) => workKey);
      const { rows } = await sql<CandidateSong & { keyIndex: number }>`
        SELECT keys.ordinal::integer - 1 AS key_index,
          id, title, artist, bpm, beat_division, duration_s, verified, popularity, is_playlist_eligible
        FROM unnest(${searchNames}::text[], ${artistIds}::text[], ${workKeys}::text[])
          WITH ORDINALITY AS keys (search_name, artist_id, work_key, ordinal)
        JOIN songs ON songs.search_name = keys.search_name
        WHERE owner_id IS NULL
          AND (songs.work_key = keys.work_key OR keys.artist_id = ANY(artist_ids))
      `.execute(database);
      const versionLists = keys.map((): CandidateSong[] => []);
      for (const { keyIndex, ...song } of rows) {
        versionLists[keyIndex].push(song);
      }
      return versionLists;
    },

    findArtists: artistIds =>
      database
        .selectFrom('artists')
        .select(['id', 'name'])
        .where(sql<boolean>`id = ANY(${artistIds})`)
        .execute(),
  };
}
