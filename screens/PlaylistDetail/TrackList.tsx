import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Entrance } from '../../components/Entrance';
import { SegmentSheet } from '../../components/section/SegmentSheet';
import { SkeletonRows } from '../../components/Skeleton';
import { SortableList } from '../../components/sortable/SortableList';
import { TrackLegend } from '../../components/TrackLegend';
import { getSegments } from '../../domain/playlist/TempoTarget';
import type { Playlist } from '../../model/playlist';
import { Gutter } from '../../theme/layout';
import { SIZES, SPACING } from '../../theme/themes';
import type { PendingEdit, PlaylistEdits } from './createPlaylistEdits';
import { EditableTrackRow } from './EditableTrackRow';
import { SegmentHeading } from './SegmentHeading';
import {
  createTrackListItems,
  getDropLocation,
  type TrackListItem,
} from './trackListItems';
import { useRowInView } from './useRowInView';

/** After the cover, the title and the buttons. */
const FIRST_ROW_ENTRANCE_ORDER = 3;

interface TrackListProps {
  playlist: Playlist;
  edits: PlaylistEdits;
  pendingEdit: PendingEdit | null;
  header: ReactElement | null;
  /** `segmentRef` is null for the whole playlist. */
  onAddSong(segmentRef: number | null): void;
  onScrollOffset(offset: number): void;
}

export function TrackList({
  playlist,
  edits,
  pendingEdit,
  header,
  onAddSong,
  onScrollOffset,
}: TrackListProps): ReactElement {
  const listRef = useRef<FlashListRef<TrackListItem>>(null);
  const segments = getSegments(playlist);
  const items = useMemo(() => createTrackListItems(playlist), [playlist]);
  const [expandedSongId, setExpandedSongId] = useState<string | null>(null);
  const [editedSegmentRef, setEditedSegmentRef] = useState<number | null>(null);
  const expandedIndex = items.findIndex(({ key }) => key === expandedSongId);
  const isRegenerating = pendingEdit === 'regenerate';
  useRowInView(listRef, expandedSongId, expandedIndex);

  function collapseRow(index: number): void {
    if (index === expandedIndex) {
      setExpandedSongId(null);
    }
  }

  function moveRow(fromIndex: number, toIndex: number): void {
    const item = items[fromIndex];
    if (item.type === 'track') {
      edits.moveTrack(item.track, getDropLocation(items, fromIndex, toIndex));
    }
  }

  function renderRow(item: TrackListItem): ReactElement {
    if (item.type === 'segment') {
      return (
        <SegmentHeading
          segments={item.segments}
          segmentRef={item.segmentRef}
          onEdit={setEditedSegmentRef}
          onAddSong={onAddSong}
        />
      );
    }
    const isExpanded = item.track.songId === expandedSongId;
    return (
      <EditableTrackRow
        playlistId={playlist.id}
        track={item.track}
        note={item.note}
        isLast={item.track.position === playlist.tracks.length - 1}
        isExpanded={isExpanded}
        edits={edits}
        pendingEdit={isExpanded ? pendingEdit : null}
        onExpand={setExpandedSongId}
      />
    );
  }

  const placeholder = pendingEdit ? (
    <Gutter>
      <SkeletonRows label="Picking songs" />
    </Gutter>
  ) : (
    <EmptyState
      illustration="playlist-music-outline"
      title="No songs"
      message="Add your own, or let Instep pick some."
    />
  );

  return (
    <>
      <SortableList
        ref={listRef}
        items={isRegenerating ? [] : items}
        renderItem={({ item, index }) => (
          <Entrance order={FIRST_ROW_ENTRANCE_ORDER + index}>
            {renderRow(item)}
          </Entrance>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={placeholder}
        ListFooterComponent={
          <ListEnd $gap="lg">
            <Button
              icon="plus"
              label="Add a song"
              disabled={isRegenerating}
              onPress={() => onAddSong(null)}
            />
            <TrackLegend tracks={playlist.tracks} />
          </ListEnd>
        }
        onDragStart={collapseRow}
        onMove={moveRow}
        onScroll={event => onScrollOffset(event.nativeEvent.contentOffset.y)}
      />
      {segments && editedSegmentRef !== null && (
        <SegmentSheet
          segments={segments}
          segmentRef={editedSegmentRef}
          isSaving={pendingEdit === 'segmentMusic'}
          getSaveLabel={bpm => `Pick songs at ${bpm} BPM`}
          onSave={edits.changeSegmentMusic}
          onClose={() => setEditedSegmentRef(null)}
        />
      )}
    </>
  );
}

const ListEnd = styled(Gutter)`
  margin: ${SPACING.md}px 0 ${SIZES.toastClearance}px;
`;
