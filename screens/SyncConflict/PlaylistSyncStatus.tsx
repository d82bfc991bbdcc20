import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { SyncLabel } from '../../components/SyncLabel';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';

interface PlaylistSyncProps {
  playlistId: string;
}

/** A playlist's sync state. It renders nothing for an unsaved playlist. */
export function PlaylistSyncStatus({
  playlistId,
}: PlaylistSyncProps): ReactElement | null {
  const playlist = useStore(
    useStores().shelf,
    state => state.playlists[playlistId],
  );
  return playlist ? <SyncLabel playlist={playlist} /> : null;
}

/** Explains a rejected edit, or leads to the two versions of a conflict. */
export function PlaylistSyncNotice({
  playlistId,
}: PlaylistSyncProps): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const playlist = useStore(
    useStores().shelf,
    state => state.playlists[playlistId],
  );
  if (playlist?.rejectionMessage) {
    return (
      <Notice
        tone="error"
        message={`Saved on this device only. ${playlist.rejectionMessage}`}
      />
    );
  }
  if (playlist?.syncState !== 'conflict') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="call-split"
      message="Edited on two devices."
      action={{
        label: 'Compare',
        onPress: () => navigation.navigate('SyncConflict', { playlistId }),
      }}
    />
  );
}
