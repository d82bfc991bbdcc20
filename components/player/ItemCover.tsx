import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { QueueItem } from '../../domain/playback/createQueue';
import { RADII } from '../../theme/themes';
import { CoverArt } from '../CoverArt';
import { Icon } from '../Icon';

const ICON_SIZE_RATIO = 0.55;

interface ItemCoverProps {
  item: QueueItem;
  size: number;
  radius?: number;
}

/** The cover of the item's song, or a metronome where only the click plays. */
export function ItemCover({
  item: { track },
  size,
  radius = RADII.control,
}: ItemCoverProps): ReactElement {
  return track ? (
    <CoverArt
      songId={track.songId}
      artUrl={track.artUrl}
      size={size}
      radius={radius}
    />
  ) : (
    <Tile $size={size} $radius={radius}>
      <Icon name="metronome" color="accent" size={size * ICON_SIZE_RATIO} />
    </Tile>
  );
}

const Tile = styled.View<{ $size: number; $radius: number }>`
  align-self: center;
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $radius }) => $radius}px;
  background-color: ${({ theme }) => theme.colors.surfaceRaised};
`;
