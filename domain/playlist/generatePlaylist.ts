import type { GenerateRequest, GenerateResponse } from '../../model/generation';
import { fillPlaylist } from './fillPlaylist';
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
  return fillPlaylist(context, [], []);
}
