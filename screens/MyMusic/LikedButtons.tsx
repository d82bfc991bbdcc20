import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../components/Button';
import { isDeviceSongId } from '../../domain/song/songOrigin';
import { listLikedSongs } from '../../domain/taste/UserTaste';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { BuildFromButton } from './BuildFromButton';

export function LikedButtons(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const taste = useStore(useStores().taste);
  // The server builds from liked songs, and does not know the device's.
  const songs = useMemo(
    () => listLikedSongs(taste).filter(({ id }) => !isDeviceSongId(id)),
    [taste],
  );
  if (songs.length === 0) {
    return (
      <Button
        variant="primary"
        label="Bring your library"
        onPress={() => navigation.navigate('LibraryImport')}
      />
    );
  }
  return (
    <ButtonRow>
      <BuildFromButton
        label="Build from liked songs"
        source="liked"
        listSongs={() => songs}
      />
    </ButtonRow>
  );
}
