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
          <Row>
            <Caption numberOfLines={1}>{artist}</Caption>
            {item.track && !(isNarrow && hasLargeText) && (
              <SongStatus item={item} />
            )}
          </Row>
        </Column>
        {track && (
          <Row>
            <LikeButton track={track} />
            <NeverButton track={track} />
          </Row>
        )}
        {mode === 'coach' && <ClickChip />}
      </Row>
    </Card>
  );
}

function SongStatus({ item }: { item: QueueItem }): ReactElement {
  const listen = useStore(useStores().player.listen);
  const remainingS = Math.max(listen.durationS - usePositionS(), 0);
  const text =
    describeSource(item, listen) || `${formatClock(remainingS)} left`;
  return <Status>{`\u00a0· ${text}`}</Status>;
}

/** A long artist name is shortened first. */
const Status = styled(Caption)`
  flex-shrink: 0;
`;
