import { Migrator, type Migration } from 'kysely';
import type { Database } from './Database';
import * as accounts from './migrations/001_accounts';
import * as catalog from './migrations/002_catalog';
import * as generation from './migrations/003_generation';
import * as audio from './migrations/004_audio';
import * as sync from './migrations/005_sync';
import * as streamingExport from './migrations/006_export';
import * as songDetails from './migrations/007_song_details';
import * as artistGraph from './migrations/008_artist_graph';
import * as versionVectors from './migrations/009_version_vectors';
import * as signUpPeriods from './migrations/010_sign_up_periods';
import * as songCorrections from './migrations/011_song_corrections';
import * as tempoMeasurements from './migrations/012_tempo_measurements';
import * as songTrigrams from './migrations/013_song_trigrams';
import * as genreConfidences from './migrations/014_genre_confidences';

/** Applied in key order. A released migration never changes; add a new one. */
const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_catalog': catalog,
  '003_generation': generation,
  '004_audio': audio,
  '005_sync': sync,
  '006_export': streamingExport,
  '007_song_details': songDetails,
  '008_artist_graph': artistGraph,
  '009_version_vectors': versionVectors,
  '010_sign_up_periods': signUpPeriods,
  '011_song_corrections': songCorrections,
  '012_tempo_measurements': tempoMeasurements,
  '013_song_trigrams': songTrigrams,
  '014_genre_confidences': genreConfidences,
};

/** Applies the pending migrations in one transaction, under a lock that other instances wait for. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
