import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Platform, ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { BottomBar } from '../../components/BottomBar';
import { Button, ButtonRow } from '../../components/Button';
import { PlaylistSummary } from '../../components/PlaylistSummary';
import { TextButton } from '../../components/TextButton';
import { TrackLegend } from '../../components/TrackLegend';
import { TrackRow } from '../../components/TrackRow';
import { APP_SCHEME } from '../../model/browserFlow';
import type { PublicPlaylist } from '../../model/playlist';
import type { Track } from '../../model/track';
import { useServices } from '../../services/ServicesContext';
import { useAudioResolver } from '../../stores/player/useAudioResolver';
import { useStores } from '../../stores/StoresContext';
import { Column, Gutter, Row } from '../../theme/layout';
import { Caption } from '../../theme/text';
import { SIZES, SPACING } from '../../theme/themes';
import { useLayoutSize } from '../../theme/useLayoutSize';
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
  const { shareService } = useServices();
  const { player, shelf } = useStores();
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
        {hasPreviews && (
          <Button
            grow
            variant="primary"
            icon="play"
            label="Play previews"
            onPress={() =>
              player.listen.getState().startPlaylist(playlist, 'sequence')
            }
          />
        )}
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
      {Platform.OS === 'web' && (
        <AppBanner>
          <Caption>Have Instep?</Caption>
          <TextButton
            icon="cellphone"
            label="Open in the app"
            onPress={() =>
              shareService.openUrl(
                `${APP_SCHEME}://s/${encodeURIComponent(shareId)}`,
              )
            }
          />
        </AppBanner>
      )}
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

const AppBanner = styled(BottomBar)`
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: ${SPACING.sm}px;
  padding: ${SPACING.xs}px ${SPACING.lg}px;
  border-top-width: ${SIZES.hairline}px;
  border-top-color: ${({ theme }) => theme.colors.surfaceRaised};
`;
