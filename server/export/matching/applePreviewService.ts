import { ApiError } from '../../../model/errors';
import type { ApplePreview } from '../../../model/export';
import { findSongsByIds } from '../../catalog/songRepository';
import type { ServerContext } from '../../ServerContext';
import { findProvider } from '../findProvider';
import { matchSongs } from './matchSongs';

/** Looks up the catalogue songs that have no audio of their own. Apple's URLs are never stored. */
export async function findApplePreviews(
  context: ServerContext,
  songIds: string[],
): Promise<ApplePreview[]> {
  const { database, logger } = context;
  const catalog = findProvider(context, 'appleMusic')?.previewCatalog;
  const songs = (await findSongsByIds(database, songIds, null)).filter(
    song => song.previewUrl === null && song.audioUrl === null,
  );
  if (!catalog || songs.length === 0) {
    return [];
  }

  try {
    const remoteIds = await matchSongs(database, catalog, songs);
    const foundIds = remoteIds.filter(id => id !== null);
    if (foundIds.length === 0) {
      return [];
    }
    const mediaById = await catalog.getMedia(foundIds);
    return songs.flatMap((song, index) => {
      const media = mediaById.get(remoteIds[index] ?? '');
      return media ? { songId: song.id, ...media } : [];
    });
  } catch (error) {
    logger.warn({ err: error }, 'findApplePreviews failed');
    throw new ApiError(
      'service_unavailable',
      "Apple Music isn't answering. Try again later.",
    );
  }
}
