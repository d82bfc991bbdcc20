import type { ReactElement } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { TextButton } from '../../components/TextButton';
import type { Track } from '../../model/track';
import { Column, Row } from '../../theme/layout';
import type { PendingEdit, PlaylistEdits } from './createPlaylistEdits';

interface TrackActionsProps {
  track: Track;
  isLast: boolean;
  edits: PlaylistEdits;
  pendingEdit: PendingEdit | null;
}

/** The buttons of an expanded track, which include one for each gesture. */
export function TrackActions({
  track,
  isLast,
  edits,
  pendingEdit,
}: TrackActionsProps): ReactElement {
  const { position, title } = track;
  const isBusy = pendingEdit !== null;
  return (
    <Column>
      <ButtonRow>
        <Button
          grow
          icon="autorenew"
          label="Swap"
          disabled={isBusy}
          isLoading={pendingEdit === 'swap'}
          onPress={() => edits.swapTrack(track)}
        />
        <Button
          grow
          label="More like this"
          disabled={isBusy}
          isLoading={pendingEdit === 'moreLikeThis'}
          onPress={() => edits.addSimilarTracks(track)}
        />
      </ButtonRow>
      <Row $justify="space-between" $wrap>
        <TextButton
          icon="arrow-up"
          label="Move up"
          disabled={position === 0}
          onPress={() => edits.moveTrack(position, position - 1)}
        />
        <TextButton
          icon="arrow-down"
          label="Move down"
          disabled={isLast}
          onPress={() => edits.moveTrack(position, position + 1)}
        />
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={`Remove ${title}`}
          onPress={() => edits.removeTrack(track)}
        />
      </Row>
    </Column>
  );
}
