import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListCard, ListRow } from '../../components/ListRow';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';

/** Leads back to the last generated playlist until it is saved or replaced. */
export function UnsavedPlaylistNotice(): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const playlist = useStore(useStores().draft, state => state.playlist);
  return (
    playlist && (
      <ListCard>
        <ListRow
          icon="history"
          label={playlist.title}
          value="Not saved yet"
          onPress={() =>
            navigation.navigate('PlaylistDetail', { playlistId: playlist.id })
          }
        />
      </ListCard>
    )
  );
}
