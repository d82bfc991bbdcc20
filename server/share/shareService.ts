import { randomBytes } from 'node:crypto';
import { createShareId, revokeShareId } from '../../domain/sync/playlistWrites';
import { createPublicPlaylist } from '../../domain/sync/resolveTracks';
import type { PublicPlaylist } from '../../model/playlist';
import { getShareUrl, type ShareLink } from '../../model/share';
import { findUploadIds } from '../audio/uploads/uploadRepository';
import { findSharedPlaylist } from '../playlists/playlistRepository';
import { findTrackSongs } from '../playlists/playlistService';
import type { ServerContext } from '../ServerContext';
import { runSyncTransaction } from '../sync/runSyncTransaction';

const SHARE_ID_LENGTH_BYTES = 16;

/** Returns the playlist's link, and creates it if there is none. */
export async function createShareLink(
  context: ServerContext,
  userId: string,
  playlistId: string,
): Promise<ShareLink> {
  const newShareId = randomBytes(SHARE_ID_LENGTH_BYTES).toString('base64url');
  const shareId = await runSyncTransaction(context, userId, tables =>
    createShareId(tables, playlistId, newShareId),
  );
  return { shareId, url: getShareUrl(context.config.publicUrl, shareId) };
}

export function revokeShareLink(
  context: ServerContext,
  userId: string,
  playlistId: string,
): Promise<void> {
  return runSyncTransaction(context, userId, tables =>
    revokeShareId(tables, playlistId),
  );
}

/** The result is the same for every viewer, the owner included. */
export async function findPublicPlaylist(
  { database }: ServerContext,
  shareId: string,
): Promise<PublicPlaylist | null> {
  const playlist = await findSharedPlaylist(database, shareId);
  if (!playlist) {
    return null;
  }
  const songIds = playlist.tracks.map(track => track.songId);
  return createPublicPlaylist(
    playlist,
    await findTrackSongs(database, null, [playlist]),
    await findUploadIds(database, songIds),
  );
}
