import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ListCard, ListRow } from '../../components/ListRow';
import { formatCount } from '../../domain/format/numbers';
import { listLikedArtists } from '../../domain/taste/UserTaste';
import type { Navigation } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';

export function MusicLinks(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { taste } = useStores();
  const artistCount = useStore(taste, state => listLikedArtists(state).length);
  const importCount = useStore(taste, state => state.library.imports.length);
  return (
    <ListCard>
      <ListRow
        icon="music-box-multiple-outline"
        label="My music"
        hasChevron
        onPress={() => navigation.navigate('MyMusic')}
      />
      <ListRow
        icon="heart-outline"
        label="Your taste"
        value={artistCount > 0 ? formatCount(artistCount, 'artist') : undefined}
        hasChevron
        onPress={() => navigation.navigate('Taste')}
      />
      <ListRow
        icon="tray-arrow-down"
        label="Bring your library"
        value={importCount > 0 ? formatCount(importCount, 'import') : undefined}
        hasChevron
        onPress={() => navigation.navigate('LibraryImport')}
      />
    </ListCard>
  );
}
