import type { GenerateRequest, GenerateResponse } from '../../model/generation';
import { fillPlaylist } from './fillPlaylist';
import { findMissingArtists } from './findMissingArtists';
import { createGenerationContext } from './GenerationContext';
import type { SongSource } from './SongSource';

export async function generatePlaylist(
  source: SongSource,
  request: GenerateRequest,
): Promise<GenerateResponse> {
  const seedSongs = await source.findSongs(request.tuning.seedSongIds);
  const context = await createGenerationContext(source, request, {
    seedSongs,
    excludedSongs: seedSongs,
  });
  const response = await fillPlaylist(context, [], []);
  return {
    ...response,
    missingArtists: await findMissingArtists(source, request, response.tracks),
  };
}
