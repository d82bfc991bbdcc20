import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { DISABLED_SCROLL_ANCHORING } from '../../components/scrollAnchoring';
import { searchShelf, type ShelfItem } from '../../domain/shelf/searchShelf';
import {
  sortPlaylists,
  type SortOrder,
} from '../../domain/shelf/sortPlaylists';
import type { SavedPlaylist } from '../../model/playlist';
import { useStores } from '../../stores/StoresContext';
import { Card, Column, Gutter, Row } from '../../theme/layout';
import { SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { PlaylistRow } from './PlaylistRow';
import { PlaylistSheet, type OpenPlaylistSheet } from './PlaylistSheet';
import {
  DEFAULT_FILTERS,
  ModeFilter,
  ShelfSearch,
  type ShelfFilters,
} from './ShelfControls';
import { SyncNotice } from './SyncNotice';

/** The saved playlists, with their search, sort and filter. */
export function PlaylistBrowser(): ReactElement {
  const { appearance, shelf, sync } = useStores();
  const { isWide } = useLayoutSize();
  const columnCount = isWide ? 2 : 1;
  const playlists = useStore(shelf, state => state.playlists);
  const sortOrder = useStore(appearance, state => state.shelfSortOrder);
  const listRef = useRef<FlashListRef<ShelfItem>>(null);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [openSheet, setOpenSheet] = useState<OpenPlaylistSheet | null>(null);
  const openMenu = useCallback(
    (playlist: SavedPlaylist) => setOpenSheet({ name: 'menu', playlist }),
    [],
  );
  const deferredFilters = useDeferredValue(filters);
  const items = useMemo(
    () => listItems(Object.values(playlists), deferredFilters, sortOrder),
    [playlists, deferredFilters, sortOrder],
  );
  useScrollToTop(listRef);

  function changeFilters(changes: Partial<ShelfFilters>): void {
    setFilters(previousFilters => ({ ...previousFilters, ...changes }));
    listRef.current?.scrollToTop();
  }

  function changeSortOrder(newSortOrder: SortOrder): void {
    appearance.getState().setShelfSortOrder(newSortOrder);
    listRef.current?.scrollToTop();
  }

  async function refreshPlaylists(): Promise<void> {
    setIsRefreshing(true);
    await sync.getState().syncNow();
    setIsRefreshing(false);
  }

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<ShelfItem>): ReactElement {
    const row = <PlaylistRow {...item} onOpenMenu={openMenu} />;
    return isWide ? (
      <GridCard $isFirstColumn={index % columnCount === 0}>{row}</GridCard>
    ) : (
      row
    );
  }

  const modeFilter = <ModeFilter filters={filters} onChange={changeFilters} />;
  return (
    <>
      <Section>
        <Row $gap="lg">
          <Column $grow>
            <ShelfSearch
              filters={filters}
              onChange={changeFilters}
              sortOrder={sortOrder}
              onSort={changeSortOrder}
            />
          </Column>
          {isWide && <Column $grow>{modeFilter}</Column>}
        </Row>
      </Section>
      <FlashList
        // FlashList keeps the row heights of a grid when `numColumns` changes.
        key={columnCount}
        ref={listRef}
        data={items}
        numColumns={columnCount}
        keyExtractor={({ playlist }) => playlist.id}
        renderItem={renderItem}
        maintainVisibleContentPosition={DISABLED_SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshing={isRefreshing}
        onRefresh={refreshPlaylists}
        ListHeaderComponent={
          <Section $gap="md">
            {!isWide && modeFilter}
            <SyncNotice />
          </Section>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="magnify"
            title="No playlists match"
            message="Try another name, song, artist, tempo or mode."
          >
            <Button
              label="Show all playlists"
              onPress={() => changeFilters(DEFAULT_FILTERS)}
            />
          </EmptyState>
        }
      />
      {openSheet && (
        <PlaylistSheet
          {...openSheet}
          onOpen={setOpenSheet}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

function listItems(
  playlists: SavedPlaylist[],
  { query, mode }: ShelfFilters,
  sortOrder: SortOrder,
): ShelfItem[] {
  const modePlaylists = playlists.filter(
    playlist => mode === 'all' || playlist.mode === mode,
  );
  return searchShelf(sortPlaylists(modePlaylists, sortOrder), query);
}

const Section = styled(Gutter)`
  padding-bottom: ${SPACING.md}px;
`;

const GridCard = styled(Card)<{ $isFirstColumn: boolean }>`
  flex-grow: 1;
  justify-content: center;
  margin-bottom: ${SPACING.lg}px;
  margin-left: ${({ $isFirstColumn }) => ($isFirstColumn ? SPACING.lg : SPACING.sm)}px;
  margin-right: ${({ $isFirstColumn }) => ($isFirstColumn ? SPACING.sm : SPACING.lg)}px;
  padding: ${SPACING.sm}px 0;
`;
