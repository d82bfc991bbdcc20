import { useState, type ReactElement } from 'react';
import { ButtonRow } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import type { Track } from '../../model/track';
import { Column, Row } from '../../theme/layout';
import type { PendingEdit, PlaylistEdits } from './createPlaylistEdits';
import { NeverSheet } from './NeverSheet';
import { TrackActionButton } from './TrackActionButton';
import { useTrackBlock } from './useTrackBlock';
import { useTrackLike } from './useTrackLike';

interface TrackActionsProps {
  playlistId: string;
  track: Track;
  isLast: boolean;
  edits: PlaylistEdits;
  pendingEdit: PendingEdit | null;
}

/** The buttons of an expanded track. The second row, shown on request, has one for each gesture. */
export function TrackActions({
  playlistId,
  track,
  isLast,
  edits,
  pendingEdit,
}: TrackActionsProps): ReactElement {
  const { isLiked, toggleLike } = useTrackLike(track);
  const block = useTrackBlock();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [hasSecondRow, setHasSecondRow] = useState(false);
  const { position, title } = track;
  const isBusy = pendingEdit !== null || block.isPending;
  return (
    <Column $gap="sm">
      <ButtonRow>
        <TrackActionButton
          icon={isLiked ? 'heart' : 'heart-outline'}
          label={isLiked ? 'Liked' : 'Like'}
          isSelected={isLiked}
          disabled={block.isPending}
          onPress={toggleLike}
        />
        <TrackActionButton
          icon="autorenew"
          label="Swap"
          disabled={isBusy}
          isLoading={pendingEdit === 'swap'}
          onPress={() => edits.swapTrack(track)}
        />
        <TrackActionButton
          icon="cancel"
          label="Never"
          disabled={isBusy}
          isLoading={block.isPending}
          onPress={() => setIsSheetOpen(true)}
        />
        <IconButton
          variant="outlined"
          icon="dots-horizontal"
          label={hasSecondRow ? 'Fewer song actions' : 'More song actions'}
          color={hasSecondRow ? 'accent' : 'textPrimary'}
          onPress={() => setHasSecondRow(!hasSecondRow)}
        />
      </ButtonRow>
      {hasSecondRow && (
        <Row $gap="sm" $align="stretch">
          <TrackActionButton
            icon="playlist-plus"
            label="More like this"
            disabled={isBusy}
            isLoading={pendingEdit === 'moreLikeThis'}
            onPress={() => edits.addSimilarTracks(track)}
          />
          <IconButton
            variant="outlined"
            icon="arrow-up"
            label="Move up"
            disabled={position === 0}
            onPress={() => edits.shiftTrack(track, -1)}
          />
          <IconButton
            variant="outlined"
            icon="arrow-down"
            label="Move down"
            disabled={isLast}
            onPress={() => edits.shiftTrack(track, 1)}
          />
          <IconButton
            variant="danger"
            icon="trash-can-outline"
            label={`Remove ${title}`}
            onPress={() => edits.removeTrack(track)}
          />
        </Row>
      )}
      {isSheetOpen && (
        <NeverSheet
          track={track}
          onBlock={artist => block.mutate({ playlistId, track, artist })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
