import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useStores } from '../../stores/StoresContext';
import { EmptyShelf } from './EmptyShelf';
import { PlaylistBrowser } from './PlaylistBrowser';

export function ShelfScreen(): ReactElement {
  const isEmpty = useStore(
    useStores().shelf,
    state => Object.keys(state.playlists).length === 0,
  );
  return (
    <Screen
      hasTwoColumns
      isScrollable={isEmpty}
      header={<TabHeader title="Shelf" />}
    >
      {isEmpty ? <EmptyShelf /> : <PlaylistBrowser />}
    </Screen>
  );
}
