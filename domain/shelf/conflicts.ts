import { MAX_TITLE_LENGTH, type Playlist } from '../../model/playlist';
import type { Track } from '../../model/track';
import { truncateText } from '../format/truncateText';

const COPY_SUFFIX = ' (copy)';

export interface Conflict {
  /** The version that won. It has the original id and the share link. */
  latest: Playlist;
  copy: Playlist;
}

export function listConflicts(
  playlistsById: Readonly<Record<string, Playlist>>,
): Conflict[] {
  return Object.values(playlistsById).flatMap(copy => {
    const latest = copy.conflictOfId && playlistsById[copy.conflictOfId];
    return latest ? { latest, copy } : [];
  });
}

export function listUniqueTracks(playlist: Playlist, other: Playlist): Track[] {
  const otherSongIds = new Set(other.tracks.map(({ songId }) => songId));
  return playlist.tracks.filter(({ songId }) => !otherSongIds.has(songId));
}

/** Among the songs that both versions have, returns the first that `playlist` orders differently. */
export function findFirstMovedTrack(
  playlist: Playlist,
  other: Playlist,
): Track | undefined {
  const otherTracks = listCommonTracks(other, playlist);
  return listCommonTracks(playlist, other).find(
    ({ songId }, index) => songId !== otherTracks[index]?.songId,
  );
}

/** Returns a title for the copy that differs from the latest version's. */
export function getCopyTitle({ latest, copy }: Conflict): string {
  return copy.title === latest.title
    ? truncateText(copy.title, MAX_TITLE_LENGTH - COPY_SUFFIX.length) +
        COPY_SUFFIX
    : copy.title;
}

function listCommonTracks(playlist: Playlist, other: Playlist): Track[] {
  const uniqueTracks = new Set(listUniqueTracks(playlist, other));
  return playlist.tracks.filter(track => !uniqueTracks.has(track));
}
