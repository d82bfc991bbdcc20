import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { CoverBackdrop } from '../../components/CoverBackdrop';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { formatTempoTarget } from '../../domain/format/playlistText';
import { hasSongs } from '../../domain/playback/playbackMode';
import type { ScreenProps } from '../../navigation/routes';
import { selectCanFollow } from '../../stores/steps/stepStore';
import { useStores } from '../../stores/StoresContext';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { NoAudioOptions } from './NoAudioOptions';
import { NowPlayingPanel } from './NowPlayingPanel';
import { PlaybackNotice } from './PlaybackNotice';
import { PreviewOptions } from './PreviewOptions';
import { QueueSheet } from './QueueSheet';
import { SectionPanel } from './SectionPanel';
import { SoundSheet } from './SoundSheet';
import { FollowPanel } from './steps/FollowPanel';
import { TempoModeControl } from './steps/TempoModeControl';
import { TransportControls } from './TransportControls';

export function ListenScreen({
  navigation,
}: ScreenProps<'Listen'>): ReactElement {
  const { player, steps } = useStores();
  const listen = useStore(player.listen);
  const isFollowOn = useStore(steps, state => state.isFollowOn);
  const canFollow = selectCanFollow(listen);
  const [sheetName, setSheetName] = useState<'queue' | 'sound' | null>(null);
  const { playlist, mode, section, item, selectMode } = listen;
  const hasSectionPanel = item && section && section.type !== 'step';
  const { isWide } = useLayoutSize();

  function renderContent(): ReactElement {
    if (!playlist) {
      return (
        <EmptyState
          illustration="headphones"
          title="Nothing playing"
          message="Open a playlist and press Listen."
        >
          <Button
            label="Open Shelf"
            variant="primary"
            onPress={() => navigation.popTo('Tabs', { screen: 'Shelf' })}
          />
        </EmptyState>
      );
    }
    if (hasSectionPanel) {
      return <SectionPanel playlist={playlist} section={section} item={item} />;
    }
    if (item && canFollow && isFollowOn) {
      return <FollowPanel playlist={playlist} item={item} />;
    }
    if (item) {
      return <NowPlayingPanel playlist={playlist} item={item} />;
    }
    if (!mode && listen.availability !== 'none') {
      return <PreviewOptions playlist={playlist} onSelect={selectMode} />;
    }
    const playableCount = listen.queue.length - listen.skippedItems.length;
    if (playableCount <= 0 && (!mode || hasSongs(mode))) {
      return <NoAudioOptions playlist={playlist} onSelect={selectMode} />;
    }
    return (
      <EmptyState
        illustration="flag-checkered"
        title="Finished"
        message={`${playlist.title} · ${formatTempoTarget(playlist)}`}
      >
        <PlaybackNotice playlist={playlist} />
        <Button label="Done" variant="primary" onPress={navigation.goBack} />
        <Button
          label="Play again"
          icon="replay"
          onPress={listen.resumePlayback}
        />
      </EmptyState>
    );
  }

  return (
    <Screen
      hasTwoColumns
      backdrop={<CoverBackdrop track={item?.track} height="100%" />}
      header={
        <StackHeader dismissal="minimize" title={playlist?.title ?? 'Listen'}>
          {item && (
            <IconButton
              icon="volume-high"
              label="Sound"
              onPress={() => setSheetName('sound')}
            />
          )}
          {item && listen.queue.length > 0 && (
            <IconButton
              icon="playlist-music"
              label="Queue"
              onPress={() => setSheetName('queue')}
            />
          )}
        </StackHeader>
      }
      footer={hasSectionPanel && !isWide && <TransportControls />}
    >
      {item && canFollow && <TempoModeControl />}
      {renderContent()}
      {playlist && sheetName === 'queue' && (
        <QueueSheet playlist={playlist} onClose={() => setSheetName(null)} />
      )}
      {playlist && sheetName === 'sound' && (
        <SoundSheet playlist={playlist} onClose={() => setSheetName(null)} />
      )}
    </Screen>
  );
}
