import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import type { SongNote } from '../../components/SongRow';
import { SortHandle } from '../../components/sortable/SortHandle';
import { TrackRow } from '../../components/TrackRow';
import type { Track } from '../../model/track';
import { RADII, SPACING } from '../../theme/themes';
import type { PendingEdit, PlaylistEdits } from './createPlaylistEdits';
import { SwipeToRemove } from './SwipeToRemove';
import { TrackActions } from './TrackActions';
import { TrackReasonLine } from './TrackReasonLine';
import { TrackScoreBars } from './TrackScoreBars';

interface EditableTrackRowProps {
  playlistId: string;
  track: Track;
  note?: SongNote;
  isLast: boolean;
  isExpanded: boolean;
  edits: PlaylistEdits;
  pendingEdit: PendingEdit | null;
  onExpand(songId: string | null): void;
}

/** A track that can be swiped away, dragged by its handle, and expanded to its scores and actions. */
export const EditableTrackRow = memo(function EditableTrackRowView({
  playlistId,
  track,
  note,
  isLast,
  isExpanded,
  edits,
  pendingEdit,
  onExpand,
}: EditableTrackRowProps): ReactElement {
  return (
    <SwipeToRemove
      itemKey={track.songId}
      onRemove={() => edits.removeTrack(track)}
    >
      <Panel $isExpanded={isExpanded}>
        <TrackRow
          track={track}
          note={note}
          isExpanded={isExpanded}
          onPress={() => onExpand(isExpanded ? null : track.songId)}
        >
          <SortHandle />
        </TrackRow>
        {isExpanded && (
          <Details>
            {track.reason && <TrackReasonLine reason={track.reason} />}
            {track.scores && <TrackScoreBars scores={track.scores} />}
            <TrackActions
              playlistId={playlistId}
              track={track}
              isLast={isLast}
              edits={edits}
              pendingEdit={pendingEdit}
            />
          </Details>
        )}
      </Panel>
    </SwipeToRemove>
  );
});

/** Flattening this view when a drag collapses the row would reparent the handle, and cancel its gesture. */
const Panel = styled.View.attrs({ collapsable: false })<{
  $isExpanded: boolean;
}>`
  margin: 0 ${SPACING.sm}px;
  padding-left: ${SPACING.sm}px;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme, $isExpanded }) => ($isExpanded ? theme.colors.surface : 'transparent')};
`;

const Details = styled.View`
  gap: ${SPACING.md}px;
  padding: ${SPACING.xs}px ${SPACING.sm}px ${SPACING.sm}px 0;
`;
