import { randomBytes } from 'node:crypto';
import { createPublicPlaylist } from '../../domain/sync/resolveTracks';
import { ApiError } from '../../model/errors';
import type { Playlist, PublicPlaylist } from '../../model/playlist';
import {
  getShareUrl,
  NOT_AVAILABLE_MESSAGE,
  type ShareLink,
} from '../../model/share';
import { findUploadIds } from '../audio/uploads/uploadRepository';
import { runUserTransaction } from '../auth/runUserTransaction';
import type { Database } from '../database/Database';
import {
  findPlaylist,
  findSharedPlaylist,
  savePlaylist,
} from '../playlists/playlistRepository';
import { findTrackSongs } from '../playlists/playlistService';
import type { ServerContext } from '../ServerContext';

const SHARE_ID_LENGTH_BYTES = 16;

/** Returns the playlist's link, and creates it if there is none. */
export function createShareLink(
  { config, database }: ServerContext,
  userId: string,
  playlistId: string,
): Promise<ShareLink> {
  return runUserTransaction(database, userId, async transaction => {
    const playlist = await requirePlaylist(transaction, userId, playlistId);
    const shareId =
      playlist.shareId ??
      randomBytes(SHARE_ID_LENGTH_BYTES).toString('base64url');
    // The revision stays, so that sharing never conflicts with another device's pending edit.
    await savePlaylist(transaction, userId, { ...playlist, shareId });
    return { shareId, url: getShareUrl(config.publicUrl, shareId) };
  });
}

export function revokeShareLink(
  { database }: ServerContext,
  userId: string,
  playlistId: string,
): Promise<void> {
  return runUserTransaction(database, userId, async transaction => {
    const playlist = await requirePlaylist(transaction, userId, playlistId);
    await savePlaylist(transaction, userId, { ...playlist, shareId: null });
  });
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

async function requirePlaylist(
  database: Database,
  userId: string,
  playlistId: string,
): Promise<Playlist> {
  const playlist = await findPlaylist(database, userId, playlistId);
  if (!playlist) {
    throw new ApiError('not_found', NOT_AVAILABLE_MESSAGE);
  }
  return playlist;
}
