import type { Playlist } from '../../model/playlist';
import type { Track } from '../../model/track';
import { findFirstMovedTrack, subtractTracks } from './trackDifferences';

/** A playlist immediately before and after one edit. */
export interface PlaylistEdit {
  before: Playlist;
  after: Playlist;
}

export function getAddedTracks({ before, after }: PlaylistEdit): Track[] {
  return subtractTracks(after.tracks, before.tracks);
}

export function getRemovedTracks({ before, after }: PlaylistEdit): Track[] {
  return subtractTracks(before.tracks, after.tracks);
}

/** Returns whether the tracks that stayed are in another order. */
export function hasReorderedTracks({ before, after }: PlaylistEdit): boolean {
  return findFirstMovedTrack(after.tracks, before.tracks) !== undefined;
}
