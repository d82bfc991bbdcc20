import type { Generated } from 'kysely';
import type { Song } from '../../model/song';

export type SongSource = 'seed' | 'import' | 'ingest' | 'upload';

export interface SongsTable extends Omit<Song, 'id' | 'isPrivate'> {
  id: Generated<string>;
  /** The user who uploaded a private song; null for the shared catalogue. */
  ownerId: string | null;
  source: SongSource;
}

export interface CatalogTables {
  songs: SongsTable;
}
