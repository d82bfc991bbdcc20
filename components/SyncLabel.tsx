import type { ReactElement } from 'react';
import type { SavedPlaylist } from '../model/playlist';
import { StatusLabel, type StatusDescription } from './StatusLabel';

export function describePlaylistSync({
  syncState,
  rejectionMessage,
  conflictOfId,
}: SavedPlaylist): StatusDescription {
  if (rejectionMessage !== null) {
    return { text: "Can't sync", icon: 'cloud-alert-outline', color: 'error' };
  }
  if (syncState === 'conflict') {
    return {
      text: conflictOfId ? 'Copy to compare' : 'Two versions',
      icon: 'call-split',
      color: 'warning',
    };
  }
  if (syncState !== 'synced') {
    return {
      text: 'Waiting to sync',
      icon: 'cloud-sync-outline',
      color: 'warning',
    };
  }
  // One device deleted the original while another edited it.
  return conflictOfId
    ? { text: 'Recovered edit', icon: 'history', color: 'textSecondary' }
    : { text: 'Synced', icon: 'cloud-check-outline', color: 'success' };
}

export function SyncLabel({
  playlist,
}: {
  playlist: SavedPlaylist;
}): ReactElement {
  return <StatusLabel {...describePlaylistSync(playlist)} />;
}
