import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { ItemCover } from '../../components/player/ItemCover';
import { formatClock } from '../../domain/format/time';
import type { QueueItem } from '../../domain/playback/createQueue';
import { describeItem } from '../../domain/playback/describeItem';
import type { PublicPlaylist } from '../../model/playlist';
import { useStores } from '../../stores/StoresContext';
import { Card, Column, Row } from '../../theme/layout';
import { Caption, Label } from '../../theme/text';
import { SIZES } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { describeSource } from './describeSource';
import { LikeButton, NeverButton, useRatableTrack } from './RatingButtons';
import { ClickChip } from './SoundChips';
import { usePositionS } from './usePositionS';

interface SongCardProps {
  playlist: PublicPlaylist;
  item: QueueItem;
}

/** The current song in one row, for a view whose subject is the workout. */
export function SongCard({ playlist, item }: SongCardProps): ReactElement {
  const mode = useStore(useStores().player.listen, state => state.mode);
  const { hasLargeText, isNarrow } = useLayoutSize();
  const track = useRatableTrack();
  const { title, artist } = describeItem(item, playlist, mode);
  return (
    <Card $padding={isNarrow ? 'md' : 'sm'}>
      <Row $gap="md">
        {!isNarrow && <ItemCover item={item} size={SIZES.coverMedium} />}
        <Column $grow>
          <Label numberOfLines={1}>{title}</Label>
          {item.track ? (
            <ArtistLine item={item} artist={artist} />
          ) : (
            <Caption numberOfLines={1}>{artist}</Caption>
          )}
        </Column>
        {track && (
          <Row>
            <LikeButton track={track} />
            <NeverButton track={track} />
          </Row>
        )}
        {mode === 'coach' && !hasLargeText && <ClickChip />}
      </Row>
    </Card>
  );
}

interface ArtistLineProps {
  item: QueueItem;
  artist: string;
}

/** The artist and the song's status. A narrow card has no room for the remaining time. */
function ArtistLine({ item, artist }: ArtistLineProps): ReactElement {
  const listen = useStore(useStores().player.listen);
  const { isNarrow } = useLayoutSize();
  const remainingS = Math.max(listen.durationS - usePositionS(), 0);
  const sourceText = describeSource(item, listen);
  if (isNarrow) {
    return (
      <Caption numberOfLines={1}>
        {sourceText ? `${sourceText} · ${artist}` : artist}
      </Caption>
    );
  }
  const statusText = sourceText || `${formatClock(remainingS)} left`;
  return (
    <Row>
      <Caption numberOfLines={1}>{artist}</Caption>
      <Status>{`\u00a0· ${statusText}`}</Status>
    </Row>
  );
}

/** A long artist name is shortened first. */
const Status = styled(Caption)`
  flex-shrink: 0;
`;
