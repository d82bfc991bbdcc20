import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemCover } from '../../components/player/ItemCover';
import type { QueueItem } from '../../domain/playback/createQueue';
import { getTempoPlan } from '../../domain/playlist/TempoTarget';
import type { PublicPlaylist } from '../../model/playlist';
import { Centered, Column } from '../../theme/layout';
import { RADII, SHADOWS, SIZES } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { CueControls } from './CueControls';
import { ItemHeading } from './ItemHeading';
import { NextItemCaption } from './NextItemCaption';
import { PanelLayout } from './PanelLayout';
import { PlaybackNotice } from './PlaybackNotice';
import { QueueChart } from './QueueChart';
import { SeekBar } from './SeekBar';
import { SoundChips } from './SoundChips';
import { LiveCadenceRow } from './steps/LiveCadenceRow';
import { TransportControls } from './TransportControls';

interface NowPlayingPanelProps {
  playlist: PublicPlaylist;
  item: QueueItem;
}

export function NowPlayingPanel({
  playlist,
  item,
}: NowPlayingPanelProps): ReactElement {
  const isSteady = getTempoPlan(playlist).type === 'steady';
  const { isNarrow, isShort } = useLayoutSize();
  // The Sound and Queue sheets have the same controls and tempos.
  const hasSpaceForShortcuts = !isNarrow || !isShort;
  return (
    <PanelLayout picture={<Artwork item={item} />}>
      <LiveCadenceRow playlist={playlist} />
      <PlaybackNotice playlist={playlist} />
      <Column>
        <ItemHeading playlist={playlist} item={item} />
        <SeekBar item={item} />
      </Column>
      <TransportControls hasRatings />
      {playlist.swing && <CueControls swing={playlist.swing} />}
      {hasSpaceForShortcuts && (
        <>
          {!isSteady && <QueueChart />}
          <SoundChips playlist={playlist} />
          <NextItemCaption />
        </>
      )}
    </PanelLayout>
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
        {size >= SIZES.coverLarge && (
          <View style={styles.cover}>
            <ItemCover item={item} size={size} radius={RADII.card} />
          </View>
        )}
      </Centered>
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { borderRadius: RADII.card, boxShadow: SHADOWS.raised },
});
