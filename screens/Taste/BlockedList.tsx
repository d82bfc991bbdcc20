import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { ScrollPanel } from '../../components/ScrollPanel';
import { SearchableList } from '../../components/SearchableList';
import { TasteRow } from '../../components/taste/TasteRow';
import { TextButton } from '../../components/TextButton';
import { useToasts } from '../../components/useToasts';
import { listRatedItems } from '../../domain/taste/UserTaste';
import { useStores } from '../../stores/StoresContext';
import type { TasteState } from '../../stores/taste/tasteStore';

interface BlockedItem {
  kind: 'song' | 'artist';
  id: string;
  name: string;
  detail: string;
  removeBlock(): (() => void) | null;
}

export function BlockedList(): ReactElement {
  const taste = useStore(useStores().taste);
  const items = useMemo(() => listBlockedItems(taste), [taste]);
  if (items.length === 0) {
    return (
      <ScrollPanel>
        <EmptyState
          illustration="cancel"
          title="Nothing blocked"
          message="Tap a song in a playlist and choose Never to keep it, or its artist, out for good."
        />
      </ScrollPanel>
    );
  }
  return (
    <SearchableList
      items={items}
      searchLabel="Search blocked"
      getSearchText={getSearchText}
      renderItem={item => <BlockedRow {...item} />}
    />
  );
}

function listBlockedItems(taste: TasteState): BlockedItem[] {
  const artists = listRatedItems(taste.artistRatings, 'blocked').map(
    (artist): BlockedItem => ({
      kind: 'artist',
      id: artist.id,
      name: artist.name,
      detail: 'All songs',
      removeBlock: () => taste.rateArtist(artist, 'neutral'),
    }),
  );
  const songs = listRatedItems(taste.songRatings, 'blocked').map(
    (song): BlockedItem => ({
      kind: 'song',
      id: song.id,
      name: song.title,
      detail: song.artist,
      removeBlock: () => taste.rateSong(song, 'neutral'),
    }),
  );
  return [...artists, ...songs];
}

function getSearchText({ kind, name, detail }: BlockedItem): string {
  return kind === 'song' ? `${name} ${detail}` : name;
}

function BlockedRow({ removeBlock, ...row }: BlockedItem): ReactElement {
  const { showUndoToast } = useToasts();
  return (
    <TasteRow {...row}>
      <TextButton
        label="Unblock"
        accessibilityLabel={`Unblock ${row.name}`}
        onPress={() => showUndoToast(`Unblocked “${row.name}”`, removeBlock())}
      />
    </TasteRow>
  );
}
