import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { Button, ButtonRow } from '../../components/Button';
import { PlaylistSummary } from '../../components/PlaylistSummary';
import { TrackLegend } from '../../components/TrackLegend';
import { TrackRow } from '../../components/TrackRow';
import type { PublicPlaylist } from '../../model/playlist';
import type { Track } from '../../model/track';
import { useAudioResolver } from '../../stores/player/useAudioResolver';
import { useStores } from '../../stores/StoresContext';
import { Column, Gutter, Row } from '../../theme/layout';
import { SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
import { AppBanner } from './AppBanner';
import { PlayPreviewsButton } from './PlayPreviewsButton';
import { findSavedPlaylistId } from './useSaveSharedPlaylist';

interface SharedPlaylistContentProps {
  playlist: PublicPlaylist;
  shareId: string;
  onExport(): void;
  onSave(): Promise<void>;
  onOpenSaved(playlistId: string): void;
}

export function SharedPlaylistContent({
  playlist,
  shareId,
  onExport,
  onSave,
  onOpenSaved,
}: SharedPlaylistContentProps): ReactElement {
  const { shelf } = useStores();
  const savedPlaylistId = useStore(shelf, state =>
    findSavedPlaylistId(state, playlist),
  );
  const saving = useMutation({ mutationFn: onSave });
  const { isWide } = useLayoutSize();
  const hasPreviews = useAudioResolver(({ findListenSource }) =>
    playlist.tracks.some(findListenSource),
  );
  const hasPublicTrack = playlist.tracks.some(track => !track.isPrivate);

  const summary = (
    <Summary $gap="md">
      <PlaylistSummary playlist={playlist} />
      <ButtonRow>
        {hasPreviews && <PlayPreviewsButton playlist={playlist} />}
        <Button
          grow
          variant={hasPreviews ? 'outlined' : 'primary'}
          icon="export-variant"
          label="Export"
          disabled={!hasPublicTrack}
          onPress={onExport}
        />
      </ButtonRow>
      {savedPlaylistId ? (
        <Button
          icon="check"
          label="Open on my Shelf"
          onPress={() => onOpenSaved(savedPlaylistId)}
        />
      ) : (
        <Button
          icon="bookmark-outline"
          label="Save to my Shelf"
          disabled={!hasPublicTrack}
          isLoading={saving.isPending}
          onPress={() => saving.mutate()}
        />
      )}
    </Summary>
  );

  return (
    <>
      <Row $grow $align="stretch">
        {isWide && (
          <Column $grow>
            <ScrollView>{summary}</ScrollView>
          </Column>
        )}
        <Column $grow>
          <FlashList
            data={playlist.tracks}
            renderItem={renderTrack}
            ListHeaderComponent={isWide ? null : summary}
            ListFooterComponent={
              <ListEnd>
                <TrackLegend tracks={playlist.tracks} />
              </ListEnd>
            }
          />
        </Column>
      </Row>
      <AppBanner shareId={shareId} />
    </>
  );
}

function renderTrack({ item }: { item: Track }): ReactElement {
  return (
    <Gutter>
      <TrackRow track={item} />
    </Gutter>
  );
}

const Summary = styled(Gutter)`
  padding-bottom: ${SPACING.md}px;
`;

const ListEnd = styled(Gutter)`
  margin: ${SPACING.md}px 0;
`;
