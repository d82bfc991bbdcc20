import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { ItemCover } from '../../components/player/ItemCover';
import type { QueueItem } from '../../domain/playback/createQueue';
import { getTempoPlan } from '../../domain/playlist/TempoTarget';
import type { PublicPlaylist } from '../../model/playlist';
import { Centered, Column } from '../../theme/layout';
import { RADII, SIZES, SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { CueControls } from './CueControls';
import { ItemHeading } from './ItemHeading';
import { NextItemCaption } from './NextItemCaption';
import { PlaybackNotice } from './PlaybackNotice';
import { QueueChart } from './QueueChart';
import { SeekBar } from './SeekBar';
import { SegmentProgress } from './SegmentProgress';
import { SoundChips } from './SoundChips';
import { TransportControls } from './TransportControls';

interface NowPlayingPanelProps {
  playlist: PublicPlaylist;
  item: QueueItem;
}

export function NowPlayingPanel({
  playlist,
  item,
}: NowPlayingPanelProps): ReactElement {
  const { isNarrow, isWide } = useLayoutSize();
  const plan = getTempoPlan(playlist);
  return (
    <Container $isWide={isWide}>
      <Artwork item={item} />
      <Column $gap={isNarrow ? 'sm' : 'md'} $grow={isWide} $justify="center">
        <PlaybackNotice playlist={playlist} />
        <Column>
          <ItemHeading playlist={playlist} item={item} />
          <SeekBar item={item} />
        </Column>
        <TransportControls />
        {plan.type === 'segments' && (
          <SegmentProgress
            playlist={playlist}
            segments={plan.segments}
            item={item}
          />
        )}
        {plan.type !== 'segments' && !playlist.swing && (
          <QueueChart isSteady={plan.type === 'steady'} />
        )}
        {playlist.swing && <CueControls />}
        <SoundChips playlist={playlist} />
        <NextItemCaption playlist={playlist} />
      </Column>
    </Container>
  );
}

/** The largest square that fits into the space that the controls leave. */
function Artwork({ item }: { item: QueueItem }): ReactElement {
  const [size, setSize] = useState(0);
  return (
    <Column
      $grow
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.floor(Math.min(layout.width, layout.height)))
      }
    >
      <Centered style={StyleSheet.absoluteFill}>
        {size >= SIZES.coverSmall && (
          <ItemCover item={item} size={size} radius={RADII.card} />
        )}
      </Centered>
    </Column>
  );
}

const Container = styled.View<{ $isWide: boolean }>`
  flex-grow: 1;
  flex-direction: ${({ $isWide }) => ($isWide ? 'row' : 'column')};
  gap: ${({ $isWide }) => ($isWide ? 2 * SPACING.xl : SPACING.md)}px;
`;
