import { Migrator, sql } from 'kysely';
import { createEmptyDatabase } from '../../test/server/temporaryDatabase';
import { refreshArtists } from '../catalog/artists/refreshArtists';
import { createDatabase } from './Database';
import { migrateDatabase } from './migrateDatabase';
import * as accounts from './migrations/001_accounts';
import * as catalog from './migrations/002_catalog';

let songsByTitle;

beforeAll(async () => {
  const { url, drop } = await createEmptyDatabase();
  const database = createDatabase(url);
  const migrations = { '001_accounts': accounts, '002_catalog': catalog };
  await new Migrator({
    db: database,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  await sql`
    INSERT INTO songs (
      title, artist, artist_ids, work_key, search_name, explicit, genres, search_words,
      source, bpm, verified, has_excluded_content, is_playlist_eligible
    )
    SELECT
      title, artist, ARRAY[lower(artist)], lower(artist || '|' || title), lower(title), explicit, genres, '{}',
      'import', 120, false, false, true
    FROM (VALUES
      ('Harbour', 'Tides y Gulls', false, ARRAY['pop']),
      ('Storm', 'Waves', true, '{}'),
      ('Fuck It', 'Waves', false, '{}'),
      ('Christmas Tide', 'Waves', false, '{}')
    ) AS rows (title, artist, explicit, genres);
    INSERT INTO artists SELECT DISTINCT artist_ids[1], artist, 0, search_words FROM songs;
  `.execute(database);

  await migrateDatabase(database);
  await refreshArtists(database);

  const songs = await database.selectFrom('songs').selectAll().execute();
  songsByTitle = Object.fromEntries(songs.map(song => [song.title, song]));
  await database.destroy();
  return drop;
});

describe('a catalogue stored by 0.1.0', () => {
  it.each([
    ['no longer counts a false rating as clean', 'Harbour', { isRated: false }],
    ['keeps an explicit rating', 'Storm', { explicit: true, isRated: true }],
    ['rates an explicit title', 'Fuck It', { explicit: true, isRated: true }],
    ['keeps a genre that no label contradicts', 'Harbour', { genres: ['pop'] }],
    ['keys a work by its lead name', 'Harbour', { workKey: 'tides|harbour' }],
    [
      'takes a seasonal song out of playlists',
      'Christmas Tide',
      { isPlaylistEligible: false },
    ],
  ])('%s', (_case, title, expectedFields) => {
    expect(songsByTitle[title]).toMatchObject(expectedFields);
  });
});
