import { MAX_TITLE_LENGTH, type Playlist } from '../../model/playlist';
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

/** Returns a title for the copy that differs from the latest version's. */
export function getCopyTitle({ latest, copy }: Conflict): string {
  return copy.title === latest.title
    ? truncateText(copy.title, MAX_TITLE_LENGTH - COPY_SUFFIX.length) +
        COPY_SUFFIX
    : copy.title;
}
