import { memo, type ReactElement } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import styled from 'styled-components/native';
import { shallow } from 'zustand/shallow';
import type { SongNote } from '../../components/SongRow';
import { SortHandle } from '../../components/SortHandle';
import { TrackRow } from '../../components/TrackRow';
import type { Track } from '../../model/track';
import { Body } from '../../theme/text';
import { RADII, SIZES, SPACING } from '../../theme/themes';
import { TrackActions } from './TrackActions';
import { TrackReasonLine } from './TrackReasonLine';
import { TrackScoreBars } from './TrackScoreBars';
import type { PendingEdit, PlaylistEdits } from './createPlaylistEdits';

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
    <Swipeable
      rightThreshold={SIZES.coverLarge}
      overshootRight={false}
      renderRightActions={renderRemoveLabel}
      onSwipeableOpen={() => edits.removeTrack(track)}
    >
      <Backdrop>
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
      </Backdrop>
    </Swipeable>
  );
}, hasSameContent);

/** An edit replaces every Track object, because it renumbers the tracks and validates the playlist. */
function hasSameContent(
  previous: EditableTrackRowProps,
  next: EditableTrackRowProps,
): boolean {
  return next.isExpanded
    ? shallow(previous, next)
    : shallow(getCollapsedFields(previous), getCollapsedFields(next));
}

/** Only an expanded row uses the fields that are set to null. */
function getCollapsedFields({
  track,
  note,
  ...props
}: EditableTrackRowProps): object {
  return {
    ...props,
    ...track,
    ...note,
    artistIds: null,
    position: null,
    reason: null,
    scores: null,
  };
}

function renderRemoveLabel(): ReactElement {
  return (
    <RemoveLabel aria-hidden>
      <Body
        $color="background"
        $weight="semiBold"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        Remove
      </Body>
    </RemoveLabel>
  );
}

const Backdrop = styled.View`
  padding: 0 ${SPACING.sm}px;
  background-color: ${({ theme }) => theme.colors.background};
`;

const Panel = styled.View<{ $isExpanded: boolean }>`
  padding-left: ${SPACING.sm}px;
  border-radius: ${RADII.card}px;
  background-color: ${({ theme, $isExpanded }) => theme.colors[$isExpanded ? 'surface' : 'background']};
`;

const Details = styled.View`
  gap: ${SPACING.md}px;
  padding: ${SPACING.xs}px ${SPACING.sm}px ${SPACING.sm}px 0;
`;

/** The margin keeps it hidden behind a row whose edge falls between two pixels. */
const RemoveLabel = styled.View`
  align-items: center;
  justify-content: center;
  width: ${SIZES.illustration}px;
  margin: ${SIZES.hairline}px;
  background-color: ${({ theme }) => theme.colors.error};
`;
