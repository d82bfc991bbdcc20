import { applyCatalogMatch } from '../../domain/music/deviceSongEdits';
import { needsAnalysis } from '../../domain/music/deviceSongStatus';
import { MAX_MATCH_BATCH_SIZE } from '../../model/library';
import type { TasteApi } from '../../services/api/TasteApi';
import type { SongTable, SongUpdate } from './SongTable';

/**
 * Gives the songs that still wait for a tempo the catalogue's. Only songs with an artist tag are
 * sent, by title and artist.
 */
export async function matchCatalogTempos(
  api: Pick<TasteApi, 'matchSongs'>,
  table: SongTable,
): Promise<void> {
  const songs = table
    .listSongs()
    .filter(song => needsAnalysis(song) && song.bpm === null && song.artist);
  for (let start = 0; start < songs.length; start += MAX_MATCH_BATCH_SIZE) {
    const batch = songs.slice(start, start + MAX_MATCH_BATCH_SIZE);
    const matches = await api.matchSongs(
      batch.map(({ title, artist }) => ({ title, artist })),
    );
    await table.updateSongs(
      matches.flatMap(({ song: match }, index): SongUpdate[] =>
        match
          ? [[batch[index].id, song => applyCatalogMatch(song, match)]]
          : [],
      ),
    );
  }
}
